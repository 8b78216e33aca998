import {valibotResolver} from '@hookform/resolvers/valibot';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import DateTimeField from '../../components/forms/date_time_field';
import EditorForm from '../../components/forms/editor_form';
import TextAreaField from '../../components/forms/text_area_field';
import {CardList} from '../../components/layout/card';
import {formatDate} from '../../locales/formatters';
import {
  MAX_SUMMARY_LENGTH,
  createHistoryEntryFieldsSchema,
} from '../../storage/schemas/history_entry';
import PartnerField from './partner_field';
import useJournalDeletion from './use_journal_deletion';

/** Edits the history entry `route.params.recordId`, or records a reading when there is none. */
export default observer(function HistoryEntryEditor({route}) {
  const {t} = useTranslation();
  const {clientId, recordId} = route.params;
  const {calendar, workspaces} = useStore();
  const {journal} = workspaces.get(clientId);
  const deleteItem = useJournalDeletion(journal);
  const [entry] = useState(() => journal.getHistoryEntry(recordId));
  const form = useForm({
    defaultValues: {
      date: entry?.date ?? calendar.today,
      summary: entry?.summary ?? '',
      partnerClientId: entry?.partnerClientId ?? null,
    },
    resolver: valibotResolver(createHistoryEntryFieldsSchema(calendar.today)),
  });

  return (
    <EditorForm
      form={form}
      onSave={fields => journal.saveHistoryEntry(fields, recordId)}
      deleteLabel={t('notes.deletion.historyEntry.action')}
      onDelete={entry && (() => deleteItem('historyEntry', recordId))}>
      <CardList>
        <DateTimeField
          name="date"
          label={t('notes.fields.date')}
          mode="date"
          formatValue={date => formatDate(t, date)}
        />
        <PartnerField clientId={clientId} />
      </CardList>
      <TextAreaField
        name="summary"
        label={t('notes.fields.summary')}
        placeholder={t('notes.summaryPlaceholder')}
        maxLength={MAX_SUMMARY_LENGTH}
      />
    </EditorForm>
  );
});
