import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import TextButton from '../controls/text_button';
import Icon from '../icon';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {useColors} from '../themed_styles';

const TONES = {
  info: {color: 'accent', icon: 'info', role: 'status'},
  warning: {color: 'warning', icon: 'warning', role: 'alert'},
  error: {color: 'danger', icon: 'warning', role: 'alert'},
};

/** A message within a page, with an optional action. */
export default function Banner({
  message,
  tone = 'warning',
  actionLabel,
  onAction,
}) {
  const colors = useColors();
  const {color, icon, role} = TONES[tone];

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  return (
    <Row style={[styles.banner, {backgroundColor: colors[`${color}Tint`]}]}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        role={role}
        aria-live="polite"
        variant="footnote"
        color={color}
        style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <TextButton
          label={actionLabel}
          color={color}
          isBold
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACING.md, borderRadius: RADII.control},
  message: {flex: 1, paddingVertical: SPACING.md},
  action: {paddingHorizontal: 0},
});
