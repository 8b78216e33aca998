import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import EditorForm from '../../components/forms/editor_form';
import TextAreaField from '../../components/forms/text_area_field';
import AppText from '../../components/text/app_text';
import {
  MAX_MESSAGE_LENGTH,
  MessageFieldsSchema,
} from '../../storage/schemas/report';
import withWorkspace from './with_workspace';

/** Edits the personal message of a client's report. */
function MessageEditor({workspace}) {
  const {t} = useTranslation();
  const {wording} = workspace.report;
  const form = useForm({
    defaultValues: {body: wording.message ?? ''},
    resolver: valibotResolver(MessageFieldsSchema),
  });
  return (
    <EditorForm form={form} onSave={({body}) => wording.saveMessage(body)}>
      <TextAreaField
        name="body"
        label={t('reportBuilder.message.title')}
        placeholder={t('reportBuilder.message.placeholder')}
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <AppText variant="caption" color="textSecondary">
        {t('reportBuilder.message.hint')}
      </AppText>
    </EditorForm>
  );
}

export default withWorkspace(MessageEditor);
