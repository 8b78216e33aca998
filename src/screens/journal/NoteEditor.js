import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import EditorForm from '../../components/forms/editor_form';
import TextAreaField from '../../components/forms/text_area_field';
import {formatDate} from '../../locales/formatters';
import {MAX_NOTE_LENGTH, NoteFieldsSchema} from '../../storage/schemas/note';
import {toDeviceDate} from '../../utils/device_date';
import useJournalDeletion from './use_journal_deletion';

/** Edits the note `route.params.recordId` from an earlier day. */
export default function NoteEditor({route}) {
  const {t} = useTranslation();
  const {clientId, recordId} = route.params;
  const {journal} = useStore().workspaces.get(clientId);
  const deleteItem = useJournalDeletion(journal);
  const [note] = useState(() => journal.getNote(recordId));
  const form = useForm({
    defaultValues: {body: note.body},
    resolver: valibotResolver(NoteFieldsSchema),
  });

  return (
    <EditorForm
      form={form}
      onSave={({body}) => journal.updateNote(recordId, body)}
      deleteLabel={t('notes.deletion.note.action')}
      onDelete={() => deleteItem('note', recordId)}>
      <TextAreaField
        name="body"
        label={t('notes.noteOfDate', {
          date: formatDate(t, toDeviceDate(note.createdAt)),
        })}
        maxLength={MAX_NOTE_LENGTH}
      />
    </EditorForm>
  );
}
