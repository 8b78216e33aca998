import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../../components/app_context';
import FactRow from '../../../components/cells/fact_row';
import {rowStyles} from '../../../components/cells/row_styles';
import RelationBadge from '../../../components/chart/relation_badge';
import {CardList} from '../../../components/layout/card';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {formatSignedMinutes, joinParts} from '../../../locales/formatters';
import {
  describeDaylightSaving,
  describeSolarTime,
  describeTermEntry,
  describeTimeCorrection,
} from '../../../readings/chart_conditions';

function getRelationKey({type, characters}) {
  return type + [...characters].sort().join('');
}

function SolarTimeRow({chart, client}) {
  const {t} = useTranslation();
  if (!chart.solarTime) {
    return (
      <FactRow
        label={t('board.solarTime.label')}
        detail={t('board.solarTime.unknownTime')}>
        <AppText>{t('board.solarTime.notApplied')}</AppText>
      </FactRow>
    );
  }
  return (
    <FactRow
      label={t('board.solarTime.label')}
      detail={describeTimeCorrection(t, chart, client)}>
      <AppText align="right" style={rowStyles.fill}>
        {describeSolarTime(t, chart)}
      </AppText>
      <Badge label={formatSignedMinutes(t, chart.solarTime.offsetMinutes)} />
    </FactRow>
  );
}

/** The void branches, the conditions of the calculation, and the relations within the chart. */
export default function ChartFacts({chart, client}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const relations = uniqBy(chart.relations, getRelationKey);
  return (
    <CardList>
      <FactRow label={t('board.voidBranches')}>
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
      <FactRow label={t('board.termEntry')}>
        <AppText align="right" style={rowStyles.fill}>
          {describeTermEntry(t, chart)}
        </AppText>
        <Badge label={t('board.termDay', {dayCount: chart.termDayCount})} />
      </FactRow>
      {chart.clockState === 'daylightSaving' && (
        <FactRow
          label={t('board.daylightSaving.label')}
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
      <FactRow label={t('board.relations')}>
        {relations.map(relation => (
          <RelationBadge key={getRelationKey(relation)} relation={relation} />
        ))}
        {relations.length === 0 && <AppText>{t('board.noRelations')}</AppText>}
      </FactRow>
    </CardList>
  );
}
