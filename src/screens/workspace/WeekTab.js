import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import ExpandableRow from '../../components/cells/expandable_row';
import {rowStyles} from '../../components/cells/row_styles';
import {CardList, Divider} from '../../components/layout/card';
import Row from '../../components/layout/row';
import ScrollPage from '../../components/layout/scroll_page';
import AppText from '../../components/text/app_text';
import {formatDate, joinParts} from '../../locales/formatters';
import {buildWeekReadings} from '../../readings/daily';
import {
  describePassages,
  describePeriodPillar,
  describeScores,
} from '../../readings/period_text';
import {SPACING} from '../../theme/metrics';
import PeriodBadges from './periods/period_badges';
import PillarTiles from './periods/pillar_tiles';
import ScoreBreakdown from './periods/score_breakdown';
import ScoreMeter from './periods/score_meter';

function DayRow({reading, isToday}) {
  const {t} = useTranslation();
  const {pillar, scores} = reading;
  const date = joinParts(t, [
    isToday && t('common.today'),
    formatDate(t, reading.date, 'monthDayWithWeekday'),
  ]);
  const headline = t(reading.headlineKey);
  const voidMark = pillar.isVoid && t('terms.void');

  const summary = (
    <Row gap="md" style={styles.summary}>
      <PillarTiles pillar={pillar} />
      <View style={styles.text}>
        <AppText variant="footnote" color={isToday ? 'accent' : 'text'} isBold>
          {date}
        </AppText>
        <AppText isSerif>{headline}</AppText>
        <Row>
          <ScoreMeter score={scores.overall.score} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={rowStyles.fill}>
            {joinParts(t, [t(`terms.tenGod.${pillar.stemTenGod}`), voidMark])}
          </AppText>
        </Row>
      </View>
    </Row>
  );

  return (
    <ExpandableRow
      label={joinParts(t, [
        date,
        describePeriodPillar(t, pillar),
        voidMark,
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

export default observer(function WeekTab({chart}) {
  const {t} = useTranslation();
  const {today} = useStore().calendar;
  return (
    <ScrollPage>
      <CardList>
        {buildWeekReadings(chart, today).map(reading => (
          <DayRow
            key={reading.date}
            reading={reading}
            isToday={reading.date === today}
          />
        ))}
      </CardList>
      <AppText variant="caption" color="textSecondary">
        {t('today.weekLegend')}
      </AppText>
    </ScrollPage>
  );
});

const styles = StyleSheet.create({
  summary: {paddingVertical: SPACING.xs},
  text: {flex: 1, gap: 2},
});
