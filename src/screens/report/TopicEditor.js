import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import EditorForm from '../../components/forms/editor_form';
import TextAreaField from '../../components/forms/text_area_field';
import useConfirmedDeletion from '../../components/hooks/use_confirmed_deletion';
import Card from '../../components/layout/card';
import Section from '../../components/layout/section';
import SectionHeading from '../../components/layout/section_heading';
import Banner from '../../components/status/banner';
import AppText from '../../components/text/app_text';
import {
  MAX_TOPIC_BODY_LENGTH,
  MAX_TOPIC_HEADLINE_LENGTH,
  TopicFieldsSchema,
} from '../../storage/schemas/report';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import withWorkspace from './with_workspace';

/** Rewrites the topic `route.params.topicId` for one client's report. */
function TopicEditor({route, workspace}) {
  const {t} = useTranslation();
  const {wording} = workspace.report;
  const confirmAndDelete = useConfirmedDeletion();
  const [topic] = useState(() =>
    wording.describeTopics(t).find(({id}) => id === route.params.topicId),
  );
  const form = useForm({
    defaultValues: {headline: topic.headline, body: topic.body},
    resolver: valibotResolver(TopicFieldsSchema),
  });

  const resetTopic = () =>
    confirmAndDelete({
      title: t('reportBuilder.topicEditor.reset.title'),
      message: t('reportBuilder.topicEditor.reset.message'),
      doneMessage: t('reportBuilder.topicEditor.reset.done'),
      deleteRecord: () => wording.resetTopic(topic.id),
    });

  return (
    <EditorForm
      form={form}
      onSave={fields => wording.rewriteTopic(topic, fields)}
      deleteLabel={t('reportBuilder.topicEditor.reset.action')}
      onDelete={topic.isRewritten ? resetTopic : null}>
      <SectionHeading title={topic.title} />
      {topic.needsReview && topic.isRewritten && (
        <Banner message={t('reportBuilder.review.editor')} />
      )}
      {topic.isOmitted && (
        <Banner tone="info" message={t('reportBuilder.topicEditor.omitted')} />
      )}
      <TextAreaField
        name="headline"
        label={t('reportBuilder.topicEditor.headline')}
        maxLength={MAX_TOPIC_HEADLINE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.headline}
      />
      <TextAreaField
        name="body"
        label={t('reportBuilder.topicEditor.body')}
        maxLength={MAX_TOPIC_BODY_LENGTH}
        rows={7}
      />
      {topic.isRewritten && (
        <Section title={t('reportBuilder.topicEditor.original')}>
          <Card>
            <AppText variant="heading" selectable>
              {topic.original.headline}
            </AppText>
            <AppText variant="reading" color="textSecondary" selectable>
              {topic.original.body}
            </AppText>
          </Card>
        </Section>
      )}
    </EditorForm>
  );
}

export default withWorkspace(TopicEditor);

const styles = StyleSheet.create({
  headline: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
