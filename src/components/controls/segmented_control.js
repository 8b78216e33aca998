import {View} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme/metrics';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';
import Touchable from './touchable';

/** Chooses one of `options`, each `{value, label, disabled}`. `value` may match none. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              isBold={isSelected}
              isCompact>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.surface},
}));
