import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../controls/icon_button';

export default function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
