import {ActivityIndicator, StyleSheet} from 'react-native';
import {BUTTON_HEIGHT, RADII, SPACING} from '../../theme/metrics';
import Icon from '../icon';
import AppText from '../text/app_text';
import {useColors} from '../themed_styles';
import Touchable from './touchable';

const VARIANTS = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'accentTint', content: 'accent'},
  destructive: {background: 'dangerTint', content: 'danger'},
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const {background, content} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText
        variant="large"
        color={content}
        align="center"
        isBold
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: {flexShrink: 1},
});
