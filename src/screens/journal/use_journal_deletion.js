import {useTranslation} from 'react-i18next';
import useConfirmedDeletion from '../../components/hooks/use_confirmed_deletion';

/** Returns `deleteItem(type, recordId)` for a note or history entry of `journal`. It asks first. */
export default function useJournalDeletion(journal) {
  const {t} = useTranslation();
  const confirmAndDelete = useConfirmedDeletion();
  return function deleteItem(type, recordId) {
    return confirmAndDelete({
      title: t(`notes.deletion.${type}.title`),
      message: t('notes.deletion.message'),
      doneMessage: t(`notes.deletion.${type}.done`),
      deleteRecord: () =>
        type === 'note'
          ? journal.deleteNote(recordId)
          : journal.deleteHistoryEntry(recordId),
    });
  };
}
