import {observer} from 'mobx-react';
import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Button from '../../components/controls/button';
import SegmentedControl from '../../components/controls/segmented_control';
import StudyTerms from '../../components/glossary/study_terms';
import useChangeAnnouncement from '../../components/hooks/use_change_announcement';
import ScrollPage from '../../components/layout/scroll_page';
import LoadStatus from '../../components/status/load_status';
import AppText from '../../components/text/app_text';
import {describeQuestion} from '../../readings/drill/question_text';
import {KINDS_BY_TOPIC} from '../../readings/drill/questions';
import DrillChoices from './drill_choices';
import DrillQuestion from './drill_question';
import DrillStats from './drill_stats';

const DrillPage = observer(function DrillPage({drill}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const {question, isAnswered} = drill;
  const {prompt, formatChoice, explanation, termIds} = describeQuestion(
    t,
    question,
  );
  const verdict = t(drill.isCorrect ? 'drill.correct' : 'drill.incorrect');
  useChangeAnnouncement(isAnswered ? `${verdict} ${explanation}` : prompt);

  async function scrollToFeedback() {
    if (drill.isAnswered) {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      scrollRef.current?.scrollToEnd({animated: !isMotionReduced});
    }
  }

  function showNextQuestion() {
    drill.showNextQuestion();
    scrollRef.current.scrollTo({y: 0, animated: false});
  }

  return (
    <ScrollPage ref={scrollRef} onContentSizeChange={scrollToFeedback}>
      <DrillStats summary={drill.summary} />
      <SegmentedControl
        label={t('drill.topicSelector')}
        options={Object.keys(KINDS_BY_TOPIC).map(value => ({
          value,
          label: t(`drill.topics.${value}`),
        }))}
        value={drill.topic}
        onChange={drill.selectTopic}
      />
      <DrillQuestion
        question={question}
        prompt={prompt}
        isAnswered={isAnswered}
      />
      <DrillChoices
        question={question}
        selectedChoice={drill.selectedChoice}
        formatChoice={formatChoice}
        onSelectChoice={drill.submitAnswer}
      />
      {isAnswered && (
        <>
          <View>
            <AppText>
              <AppText isBold>{verdict}</AppText> {explanation}
            </AppText>
            <StudyTerms termIds={termIds} />
          </View>
          <Button label={t('drill.next')} onPress={showNextQuestion} />
        </>
      )}
    </ScrollPage>
  );
});

export default observer(function Drill() {
  const {drill} = useStore();

  // A layout effect, so that the question of the previous visit is never painted.
  useLayoutEffect(() => {
    drill.load();
    drill.showNextQuestion();
  }, [drill]);

  if (drill.status !== 'ready' || !drill.question) {
    return (
      <LoadStatus
        hasFailed={drill.status === 'failed'}
        onRetry={() => drill.load()}
      />
    );
  }
  return <DrillPage drill={drill} />;
});
