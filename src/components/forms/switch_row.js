import {Switch} from 'react-native';
import {LIGHT_COLORS} from '../../theme/colors';
import {useColors} from '../themed_styles';
import {FieldRow} from './field_frame';

export default function SwitchRow({label, value, onChange}) {
  const colors = useColors();
  return (
    <FieldRow label={label}>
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
