import {useTranslation} from 'react-i18next';
import {useServices} from '../app_context';

/**
 * Returns `chooseDestination(message)`, which resolves to 'share', 'save' or null on cancel. It
 * asks only where the share sheet cannot save.
 */
export default function useExportDestination() {
  const {t} = useTranslation();
  const {dialog, shareSheet} = useServices();
  return async function chooseDestination(message) {
    if (shareSheet.hasSaveTarget) {
      return 'share';
    }
    return dialog.requestChoice({
      title: t('common.exportDestination.title'),
      message,
      cancelLabel: t('common.cancel'),
      options: ['share', 'save'].map(value => ({
        value,
        label: t(`common.exportDestination.${value}`),
      })),
    });
  };
}
