import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '../../../components/controls/touchable';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {buildAnnualFlow} from '../../../readings/annual_flow';
import {MAX_SCORE} from '../../../readings/period_scores';
import {
  describePeriodPillar,
  describeScores,
} from '../../../readings/period_text';
import {RADII, SPACING} from '../../../theme/metrics';
import StackedPillar from './stacked_pillar';

export const COLUMN_WIDTH = 58;

const BAR_HEIGHT_PER_POINT = 7;

/** The year in which `chart` reaches `age`. Pressing the selected column selects null. */
export default memo(function YearColumn({
  chart,
  age,
  isCurrent,
  isSelected,
  onSelectAge,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {year, pillar, scores} = buildAnnualFlow(chart, age);
  const ageText = t('format.age', {age});
  return (
    <Touchable
      aria-label={joinParts(t, [
        t('luck.timeline.year', {year}),
        ageText,
        describePeriodPillar(t, pillar),
        describeScores(t, scores, ['overall']),
        isCurrent && t('luck.current'),
      ])}
      aria-expanded={isSelected}
      onPress={() => onSelectAge(isSelected ? null : age)}
      style={[
        styles.column,
        isCurrent && styles.currentColumn,
        isSelected && styles.selectedColumn,
      ]}>
      <View style={styles.barArea}>
        <View
          style={[
            styles.bar,
            !isCurrent && styles.mutedBar,
            {height: scores.overall.score * BAR_HEIGHT_PER_POINT},
          ]}
        />
      </View>
      <AppText variant="caption" isBold allowFontScaling={false}>
        {ageText}
      </AppText>
      <StackedPillar pillar={pillar} />
      <AppText variant="caption" color="textSecondary" isCompact>
        {year}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  column: {
    width: COLUMN_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentColumn: {borderColor: colors.accent},
  selectedColumn: {backgroundColor: colors.accentTint},
  barArea: {
    height: MAX_SCORE * BAR_HEIGHT_PER_POINT,
    justifyContent: 'flex-end',
  },
  bar: {width: 14, borderRadius: 4, backgroundColor: colors.accent},
  mutedBar: {opacity: 0.55},
}));
