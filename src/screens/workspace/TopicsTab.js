import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import ScrollPage from '../../components/layout/scroll_page';
import ReadingCard from '../../components/readings/reading_card';
import PaidFeature from '../../components/subscription/paid_feature';
import {readTopics} from '../../readings/topics';

export default observer(function TopicsTab({chart}) {
  const {today} = useStore().calendar;
  const [freeCard, ...paidCards] = readTopics(chart, today).map(topic => (
    <ReadingCard
      key={topic.id}
      testID={`topic-${topic.id}`}
      chart={chart}
      reading={topic}
    />
  ));
  return (
    <ScrollPage>
      {freeCard}
      <PaidFeature feature="topics" isInline>
        {paidCards}
      </PaidFeature>
    </ScrollPage>
  );
});
