import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../app_context';

/**
 * Returns `confirmAndDelete({title, message, doneMessage, deleteRecord})`. It asks first, offers
 * Retry when `deleteRecord` rejects, and resolves to whether the record was deleted.
 */
export default function useConfirmedDeletion() {
  const {t} = useTranslation();
  const {dialog, toast} = useServices();

  return useCallback(
    async ({title, message, doneMessage, deleteRecord}) => {
      let question = {title, message, confirmLabel: t('common.delete')};
      while (
        await dialog.requestConfirmation({
          ...question,
          cancelLabel: t('common.cancel'),
          isDestructive: true,
        })
      ) {
        try {
          await deleteRecord();
          toast.showMessage(doneMessage);
          return true;
        } catch {
          question = {
            title: t('common.deleteFailed.title'),
            message: t('common.deleteFailed.message'),
            confirmLabel: t('common.retry'),
          };
        }
      }
      return false;
    },
    [t, dialog, toast],
  );
}
