import {View} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';

/** A pill for a category or a related term, centred in a full-size touch target. */
export default function GlossaryChip({
  label,
  isSelected = false,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText
          variant="footnote"
          color={isSelected ? 'onAccent' : 'accent'}
          align="center"
          isBold
          isCompact>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
