import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../app_context';

/** Returns `endPresentation()`, which ends presentation mode once the user confirms. */
export default function useEndPresentation() {
  const {t} = useTranslation();
  const {dialog} = useServices();
  const {presentation} = useStore();

  return async function endPresentation() {
    const isConfirmed = await dialog.requestConfirmation({
      title: t('presentation.confirmation.title'),
      message: t('presentation.confirmation.message'),
      confirmLabel: t('presentation.endShort'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      presentation.endPresentation();
    }
  };
}
