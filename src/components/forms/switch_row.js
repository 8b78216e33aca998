import {Pressable, StyleSheet, Switch} from 'react-native';
import {LIGHT_COLORS} from '../../theme/colors';
import {useColors} from '../themed_styles';
import {FieldRow} from './field_frame';

/** The whole row toggles the switch, which alone is under the minimum target size. */
export default function SwitchRow({label, value, onChange}) {
  const colors = useColors();
  return (
    <FieldRow label={label}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.border, true: colors.accent}}
        thumbColor={LIGHT_COLORS.surface}
        ios_backgroundColor={colors.border}
      />
    </FieldRow>
  );
}
