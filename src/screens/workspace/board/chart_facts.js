import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../../components/app_context';
import FactRow from '../../../components/cells/fact_row';
import {rowStyles} from '../../../components/cells/row_styles';
import RelationBadge from '../../../components/chart/relation_badge';
import TermButton, {
  INLINE_HIT_SLOP,
} from '../../../components/glossary/term_button';
import {CardList} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {formatSignedMinutes, joinParts} from '../../../locales/formatters';
import {
  describeCalculationMethod,
  describeDaylightSaving,
  describeMethodStatus,
  describeSolarTime,
  describeSolarTimeLabel,
  describeTermEntry,
  describeTimeCorrection,
} from '../../../readings/chart_conditions';
import {MIN_TARGET_SIZE, SPACING} from '../../../theme/metrics';

function getRelationKey({type, characters}) {
  return type + [...characters].sort().join('');
}

function SolarTimeRow({chart, client}) {
  const {t} = useTranslation();
  const hasCorrection = chart.calculationMethod.timeCorrection !== 'none';
  const label = describeSolarTimeLabel(t, chart);
  if (!chart.solarTime) {
    return (
      <FactRow
        label={
          hasCorrection ? label : t('method.settings.timeCorrection.label')
        }
        termId="solarTime"
        detail={t('board.solarTime.unknownTime')}>
        <AppText>{t('board.solarTime.notApplied')}</AppText>
      </FactRow>
    );
  }
  return (
    <FactRow
      label={label}
      termId="solarTime"
      detail={describeTimeCorrection(t, chart, client)}>
      <AppText align="right" style={rowStyles.fill}>
        {describeSolarTime(t, chart)}
      </AppText>
      {hasCorrection && (
        <Badge label={formatSignedMinutes(t, chart.solarTime.offsetMinutes)} />
      )}
    </FactRow>
  );
}

function RelationsRow({chart}) {
  const {t} = useTranslation();
  const relations = uniqBy(chart.relations, getRelationKey);
  return (
    <FactRow label={t('board.relations')} termId="relation">
      {relations.length === 0 ? (
        <AppText>{t('board.noRelations')}</AppText>
      ) : (
        <Row justify="flex-end" gap={null} canWrap style={styles.relations}>
          {relations.map(relation => (
            <TermButton
              key={getRelationKey(relation)}
              termId={`relation.${relation.type}`}
              style={styles.relation}>
              <RelationBadge relation={relation} />
            </TermButton>
          ))}
        </Row>
      )}
    </FactRow>
  );
}

function MethodRow({calculationMethod}) {
  const {t} = useTranslation();
  const lines = describeCalculationMethod(t, calculationMethod).map(setting =>
    t('method.settingLine', setting),
  );
  return (
    <FactRow label={t('method.title')} detail={lines.join('\n')}>
      <AppText>{describeMethodStatus(t, calculationMethod)}</AppText>
    </FactRow>
  );
}

/** The void branches, the conditions of the calculation, and the relations within the chart. */
export default function ChartFacts({chart, client}) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <CardList>
      <FactRow label={t('board.voidBranches')} termId="voidBranches">
        {language === 'en' && (
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              t,
              chart.voidBranches.map(branch => t(`terms.character.${branch}`)),
            )}
          </AppText>
        )}
        <AppText variant="heading">{joinParts(t, chart.voidBranches)}</AppText>
      </FactRow>
      <FactRow label={t('board.termEntry')} termId="termEntry">
        <TermButton
          termId={`solarTerm.${chart.termEntry.index}`}
          hitSlop={INLINE_HIT_SLOP}
          style={rowStyles.fill}>
          <AppText align="right" isCompact>
            {describeTermEntry(t, chart)}
          </AppText>
        </TermButton>
        <Badge label={t('board.termDay', {dayCount: chart.termDayCount})} />
      </FactRow>
      {chart.clockState === 'daylightSaving' && (
        <FactRow
          label={t('board.daylightSaving.label')}
          termId="daylightSaving"
          detail={describeDaylightSaving(t, chart)}>
          <Badge
            label={formatSignedMinutes(
              t,
              -chart.solarTime.daylightSavingMinutes,
            )}
          />
        </FactRow>
      )}
      <SolarTimeRow chart={chart} client={client} />
      <RelationsRow chart={chart} />
      <MethodRow calculationMethod={chart.calculationMethod} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the badges, and extend into the row's padding.
  relations: {columnGap: SPACING.sm, marginVertical: -SPACING.sm},
  relation: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
