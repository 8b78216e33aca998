import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findCurrentLuckPeriod} from '../../../bazi/luck';
import {buildPeriodPillar} from '../../../bazi/period_pillar';
import {getTermPillars} from '../../../bazi/pillars';
import {MISSING_VALUE} from '../../../components/chart/character_tile';
import ElementText from '../../../components/chart/element_text';
import Card from '../../../components/layout/card';
import {PillarCaption} from '../../../components/readings/pillar_tiles';
import AppText from '../../../components/text/app_text';
import {joinParts} from '../../../locales/formatters';
import {SPACING} from '../../../theme/metrics';

/** `period` is null for the luck period of a future birth. */
function CurrentPeriod({chart, label, period}) {
  const {t} = useTranslation();
  const characters = period && period.stem + period.branch;
  const description = period
    ? t(`terms.tenGod.${buildPeriodPillar(chart, period).stemTenGod}`)
    : t('today.beforeBirth');
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts(t, [label, characters, description])}
      style={styles.period}>
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {label}
      </AppText>
      {period ? (
        <>
          <ElementText characters={characters} />
          <PillarCaption pillar={period} />
        </>
      ) : (
        <AppText variant="title" color="textSecondary" isCompact>
          {MISSING_VALUE}
        </AppText>
      )}
      <AppText variant="caption" align="center" isCompact>
        {description}
      </AppText>
    </View>
  );
}

/** The luck period of `chart` on the date `today`, and the year and month of `termEntry`. */
export default function CurrentPeriodsCard({chart, today, termEntry}) {
  const {t} = useTranslation();
  const periods = {
    luck: findCurrentLuckPeriod(chart, today),
    ...getTermPillars(termEntry),
  };
  return (
    <Card style={styles.card}>
      {Object.entries(periods).map(([name, period]) => (
        <CurrentPeriod
          key={name}
          chart={chart}
          label={t(`today.current.${name}`)}
          period={period}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.sm},
  period: {flex: 1, alignItems: 'center', gap: 2},
});
