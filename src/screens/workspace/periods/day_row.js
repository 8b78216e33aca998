import {useTranslation} from 'react-i18next';
import ExpandableRow from '../../../components/cells/expandable_row';
import {rowStyles} from '../../../components/cells/row_styles';
import {Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import PeriodSummary from '../../../components/readings/period_summary';
import AppText from '../../../components/text/app_text';
import {formatDate, joinParts} from '../../../locales/formatters';
import {
  describePassages,
  describePeriodPillar,
  describeScores,
} from '../../../readings/period_text';
import PeriodBadges from './period_badges';
import ScoreBreakdown from './score_breakdown';
import ScoreMeter from './score_meter';

/** One element of buildWeekReadings, which opens to its text and scores. */
export default function DayRow({reading, isToday}) {
  const {t} = useTranslation();
  const {pillar, scores} = reading;
  const date = joinParts(t, [
    isToday && t('common.today'),
    formatDate(t, reading.date, 'monthDayWithWeekday'),
  ]);
  const headline = t(reading.headlineKey);

  const summary = (
    <PeriodSummary pillar={pillar} title={date} isCurrent={isToday}>
      <AppText isSerif>{headline}</AppText>
      <Row>
        <ScoreMeter score={scores.overall.score} />
        <AppText variant="caption" color="textSecondary" style={rowStyles.fill}>
          {t(`terms.tenGod.${pillar.stemTenGod}`)}
        </AppText>
      </Row>
    </PeriodSummary>
  );

  return (
    <ExpandableRow
      label={joinParts(t, [
        date,
        describePeriodPillar(t, pillar),
        pillar.isVoid && t('terms.void'),
        describeScores(t, scores, ['overall']),
        headline,
      ])}
      summary={summary}
      isDense>
      <PeriodBadges pillar={pillar} relations={reading.relations} />
      <AppText variant="reading">{describePassages(t, reading)}</AppText>
      <Divider />
      <ScoreBreakdown scores={scores} />
    </ExpandableRow>
  );
}
