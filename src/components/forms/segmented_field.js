import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/metrics';
import SegmentedControl from '../controls/segmented_control';
import {FieldRow} from './field_frame';

export default function SegmentedField({name, label, options}) {
  const {field, fieldState} = useController({name});
  return (
    <FieldRow label={label} error={fieldState.error}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        style={styles.control}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  control: {width: 164, marginVertical: SPACING.xs},
});
