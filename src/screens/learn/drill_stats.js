import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MISSING_VALUE} from '../../components/chart/character_tile';
import Card from '../../components/layout/card';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';

function StatCard({label, value, accessibleValue = value}) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${accessibleValue}`}
      style={styles.card}>
      <AppText variant="large" align="center" isBold isCompact>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" isCompact>
        {label}
      </AppText>
    </Card>
  );
}

export default function DrillStats({summary}) {
  const {t} = useTranslation();
  const {accuracyPercent, streakDayCount} = summary;
  const {asked, correct} = summary.todayStat;
  const accuracy = accuracyPercent === null ? null : `${accuracyPercent}%`;
  return (
    <Row style={styles.row}>
      <StatCard
        label={t('drill.stats.accuracy')}
        value={accuracy ?? MISSING_VALUE}
        accessibleValue={accuracy ?? t('drill.stats.noAnswers')}
      />
      <StatCard label={t('drill.stats.streak')} value={streakDayCount} />
      <StatCard
        label={t('drill.stats.today')}
        value={`${correct} / ${asked}`}
        accessibleValue={t('drill.stats.todayLabel', {asked, correct})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
  card: {
    flex: 1,
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
