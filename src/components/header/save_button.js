import {useTranslation} from 'react-i18next';
import TextButton from '../controls/text_button';

export default function SaveButton({isSaving, onPress}) {
  const {t} = useTranslation();
  return (
    <TextButton
      variant="large"
      label={t('common.save')}
      isBold
      disabled={isSaving}
      onPress={onPress}
    />
  );
}
