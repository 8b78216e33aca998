import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import {useColors} from '../themed_styles';
import AppText from './app_text';

const TONES = {
  neutral: {background: 'surfaceMuted', text: 'textSecondary'},
  accent: {background: 'accentTint', text: 'accent'},
  warning: {background: 'warningTint', text: 'warning'},
};

export default function Badge({label, tone = 'neutral'}) {
  const colors = useColors();
  return (
    <View
      style={[styles.badge, {backgroundColor: colors[TONES[tone].background]}]}>
      <AppText
        variant="caption"
        color={TONES[tone].text}
        align="center"
        isBold
        isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.control,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
