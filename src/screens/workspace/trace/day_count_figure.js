import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../../../components/icon';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {formatJstInstant} from '../../../locales/formatters';
import {RADII, SPACING} from '../../../theme/metrics';

function DateBox({date, label}) {
  const styles = useStyles();
  return (
    <View style={styles.dateBox}>
      <AppText variant="heading" align="center" isCompact>
        {date}
      </AppText>
      <AppText variant="caption" align="center" isCompact>
        {label}
      </AppText>
    </View>
  );
}

/** The two dates from which `chart.termDayCount` is counted. */
export default function DayCountFigure({chart}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const term = t(`terms.solarTerm.${chart.termEntry.index}`);
  const termDate = formatJstInstant(t, chart.termEntry.instantUtc, 'monthDay');
  const birthDate = formatJstInstant(t, chart.birthInstantUtc, 'monthDay');
  return (
    <View
      accessible
      role="img"
      aria-label={t('trace.dayCountLabel', {term, termDate, birthDate})}
      style={styles.figure}>
      <Row justify="center">
        <DateBox date={termDate} label={term} />
        <Icon name="arrowRight" size={28} color="accent" />
        <DateBox date={birthDate} label={t('trace.birth')} />
      </Row>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('trace.standardTime')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  figure: {gap: SPACING.sm},
  dateBox: {
    flex: 1,
    alignSelf: 'stretch',
    maxWidth: 128,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
