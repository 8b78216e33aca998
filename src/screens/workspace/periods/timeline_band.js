import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import AppText from '../../../components/text/app_text';
import {createThemedStyles} from '../../../components/themed_styles';
import {joinParts} from '../../../locales/formatters';
import {describeAgeRange} from '../../../readings/period_text';
import {SPACING} from '../../../theme/metrics';
import {COLUMN_WIDTH} from './year_column';

const MIN_FULL_LABEL_COLUMN_COUNT = 4;

function describeBand(t, period) {
  const characters = period.stem + period.branch;
  if (period.ages.length < MIN_FULL_LABEL_COLUMN_COUNT) {
    return characters;
  }
  const name =
    period.number === 0 ? t('terms.pillar.month') : t('terms.position.luck');
  return joinParts(t, [`${name} ${characters}`, describeAgeRange(t, period)]);
}

/** A luck `period` as a band over its year columns. Its label follows the animated `scrollOffset`. */
export default function TimelineBand({period, scrollOffset, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [labelWidth, setLabelWidth] = useState(0);
  const startOffset = period.startAge * COLUMN_WIDTH;
  // At least 1, because interpolation divides by the length of inputRange.
  const maxTranslation = Math.max(
    period.ages.length * COLUMN_WIDTH - labelWidth,
    1,
  );
  const translateX = scrollOffset.interpolate({
    inputRange: [startOffset, startOffset + maxTranslation],
    outputRange: [0, maxTranslation],
    extrapolate: 'clamp',
  });
  return (
    <View>
      <View style={[styles.band, period.number % 2 === 1 && styles.oddBand]}>
        <Animated.View
          onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
          style={[styles.label, {transform: [{translateX}]}]}>
          <AppText
            variant="caption"
            color="accent"
            numberOfLines={1}
            isBold
            allowFontScaling={false}>
            {describeBand(t, period)}
          </AppText>
        </Animated.View>
      </View>
      <View style={styles.columns}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: {flexDirection: 'row', backgroundColor: colors.accentTint},
  oddBand: {backgroundColor: colors.surfaceMuted},
  label: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  columns: {flexDirection: 'row', paddingTop: SPACING.sm},
}));
