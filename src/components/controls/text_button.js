import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';
import AppText from '../text/app_text';
import Touchable from './touchable';

/** A button that is only its label. `variant`, `color` and `isBold` style the text. */
export default function TextButton({
  label,
  variant = 'footnote',
  color = 'accent',
  isBold,
  style,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant={variant} color={color} isBold={isBold} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
