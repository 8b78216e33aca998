import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../controls/icon_button';

export default function CloseButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
