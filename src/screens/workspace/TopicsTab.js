import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import ScrollPage from '../../components/layout/scroll_page';
import ReadingCard from '../../components/readings/reading_card';
import PaidFeature from '../../components/subscription/paid_feature';
import {readTopics} from '../../readings/topics';
import {SPACING} from '../../theme/metrics';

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
        <View style={styles.paidCards}>{paidCards}</View>
      </PaidFeature>
    </ScrollPage>
  );
});

const styles = StyleSheet.create({paidCards: {gap: SPACING.md}});
