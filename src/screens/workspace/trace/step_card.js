import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getElement} from '../../../bazi/elements';
import ElementDiagram from '../../../components/chart/element_diagram';
import StudyTerms from '../../../components/glossary/study_terms';
import useChangeAnnouncement from '../../../components/hooks/use_change_announcement';
import Card from '../../../components/layout/card';
import FadeIn from '../../../components/layout/fade_in';
import AppText from '../../../components/text/app_text';
import {describeTraceStep} from '../../../readings/trace/step_text';
import {SPACING} from '../../../theme/metrics';
import DayCountFigure from './day_count_figure';
import DayRangeFigure from './day_range_figure';
import StemPairFigure from './stem_pair_figure';

function StepFigure({trace, stepId, onOpenTerm}) {
  const {chart, pillar} = trace;
  switch (stepId) {
    case 'dayCount':
      return <DayCountFigure chart={chart} />;
    case 'hiddenStem':
      return (
        <DayRangeFigure pillar={pillar} termDayCount={chart.termDayCount} />
      );
    case 'groups':
      return (
        <ElementDiagram
          dayMaster={chart.dayMaster}
          focusElement={getElement(chart.dayMaster)}
        />
      );
    default:
      return (
        <StemPairFigure trace={trace} stepId={stepId} onOpenTerm={onOpenTerm} />
      );
  }
}

/** The figure, explanation and glossary terms of the step at `stepIndex`. */
export default function StepCard({trace, stepIndex, onOpenTerm}) {
  const {t} = useTranslation();
  const stepId = trace.stepIds[stepIndex];
  const {headline, body, termIds} = describeTraceStep(t, trace, stepId);
  useChangeAnnouncement(headline);
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('trace.progress', {
          stepNumber: stepIndex + 1,
          stepCount: trace.stepIds.length,
        })}
      </AppText>
      <StepFigure trace={trace} stepId={stepId} onOpenTerm={onOpenTerm} />
      <FadeIn key={stepId} style={styles.explanation}>
        <AppText variant="title" align="center" role="heading">
          {headline}
        </AppText>
        <AppText align="center">{body}</AppText>
        <StudyTerms
          termIds={termIds}
          justify="center"
          onOpenTerm={onOpenTerm}
        />
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.md, paddingBottom: SPACING.xs},
  explanation: {gap: SPACING.xs},
});
