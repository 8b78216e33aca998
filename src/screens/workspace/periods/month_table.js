import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import ExpandableRow, {
  DENSE_END_INSET,
} from '../../../components/cells/expandable_row';
import ElementText from '../../../components/chart/element_text';
import {CardList, Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import {PillarCaption} from '../../../components/readings/pillar_tiles';
import AppText from '../../../components/text/app_text';
import {formatJstInstant, joinParts} from '../../../locales/formatters';
import {SCORE_AXES} from '../../../readings/period_scores';
import {
  describeMonthStart,
  describePeriodPillar,
  describeScores,
} from '../../../readings/period_text';
import {SPACING} from '../../../theme/metrics';
import PeriodBadges from './period_badges';
import ScoreBreakdown from './score_breakdown';
import ScoreMeter from './score_meter';

function TableColumns({dateCell, pillarCell, renderAxis, style}) {
  return (
    <Row gap={null} style={style}>
      <View style={styles.date}>{dateCell}</View>
      <View style={styles.pillar}>{pillarCell}</View>
      {SCORE_AXES.map(axis => (
        <View key={axis} style={styles.axis}>
          {renderAxis(axis)}
        </View>
      ))}
    </Row>
  );
}

function MonthRow({month, isCurrent}) {
  const {t} = useTranslation();
  const {termEntry, pillar, scores} = month;
  const term = t(`terms.solarTerm.${termEntry.index}`);
  const name = isCurrent ? t('monthly.current') : term;

  const summary = (
    <TableColumns
      dateCell={
        <>
          <AppText
            variant="footnote"
            color={isCurrent ? 'accent' : 'text'}
            isBold
            isCompact>
            {t('monthly.shortStart', {
              date: formatJstInstant(t, termEntry.instantUtc, 'shortMonthDay'),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCompact>
            {name}
          </AppText>
        </>
      }
      pillarCell={
        <>
          <ElementText
            characters={pillar.stem + pillar.branch}
            variant="heading"
          />
          <PillarCaption pillar={pillar} />
        </>
      }
      renderAxis={axis => (
        <View style={styles.meter}>
          <ScoreMeter score={scores[axis].score} />
        </View>
      )}
    />
  );

  return (
    <ExpandableRow
      label={joinParts(t, [
        describeMonthStart(t, termEntry),
        name,
        describePeriodPillar(t, pillar),
        describeScores(t, scores),
      ])}
      summary={summary}
      isDense>
      <AppText variant="caption" color="textSecondary">
        {t('monthly.termEntry', {
          term,
          dateTime: formatJstInstant(t, termEntry.instantUtc, 'monthDayTime'),
        })}
      </AppText>
      <PeriodBadges pillar={pillar} />
      <AppText variant="reading">{t(month.adviceKey)}</AppText>
      <Divider />
      <ScoreBreakdown scores={scores} />
    </ExpandableRow>
  );
}

/** The `months` that start in one calendar year, with a column for each score. */
export default function MonthTable({months, currentMonth}) {
  const {t} = useTranslation();
  const headingVariant = useLanguage() === 'en' ? 'micro' : 'caption';
  const renderHeading = text => (
    <AppText
      variant={headingVariant}
      color="textSecondary"
      allowFontScaling={false}>
      {text}
    </AppText>
  );
  return (
    <CardList>
      <TableColumns
        dateCell={renderHeading(
          formatJstInstant(t, months[0].termEntry.instantUtc, 'year'),
        )}
        renderAxis={axis => renderHeading(t(`scores.axes.${axis}`))}
        style={styles.header}
      />
      {months.map(month => (
        <MonthRow
          key={month.termEntry.monthNumber}
          month={month}
          isCurrent={month === currentMonth}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: DENSE_END_INSET,
    paddingVertical: SPACING.sm,
  },
  date: {flex: 1.6},
  pillar: {width: 56, alignItems: 'center'},
  axis: {flex: 1, alignItems: 'center'},
  meter: {width: '82%', alignItems: 'center'},
});
