import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import TextButton from '../controls/text_button';

export default function CancelButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TextButton
      variant="body"
      label={t('common.cancel')}
      onPress={() => navigation.goBack()}
    />
  );
}
