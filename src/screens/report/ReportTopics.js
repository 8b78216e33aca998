import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import PaidFeature from '../../components/subscription/paid_feature';
import AppText from '../../components/text/app_text';
import ReviewBanner from './review_banner';
import TopicRow from './topic_row';
import withWorkspace from './with_workspace';

/** The twelve topics of a client's report, each to be left out or opened for rewriting. */
const ReportTopics = observer(function ReportTopics({navigation, workspace}) {
  const {t} = useTranslation();
  const {clientId} = workspace;
  const {wording} = workspace.report;
  return (
    <PaidFeature feature="report">
      <ScrollPage>
        <ReviewBanner wording={wording} />
        <AppText variant="footnote" color="textSecondary">
          {t('reportBuilder.topics.instructions')}
        </AppText>
        <CardList>
          {wording.describeTopics(t).map(topic => (
            <TopicRow
              key={topic.id}
              topic={topic}
              onToggle={() =>
                wording.setTopicOmitted(topic.id, !topic.isOmitted)
              }
              onEdit={() =>
                navigation.navigate('TopicEditor', {
                  clientId,
                  topicId: topic.id,
                })
              }
              onMarkReviewed={() => wording.markTopicReviewed(topic.id)}
            />
          ))}
        </CardList>
      </ScrollPage>
    </PaidFeature>
  );
});

export default withWorkspace(ReportTopics);
