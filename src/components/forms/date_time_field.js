import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useNativeComponents} from '../app_context';
import {PickerRow} from './field_frame';

/**
 * A date or time field with a wheel. `mode` is 'date' or 'time'. While the field is unset, the
 * wheel starts at `initialValue`.
 */
export default function DateTimeField({
  name,
  label,
  mode,
  initialValue,
  formatValue = String,
  placeholder,
  disabledText,
}) {
  const {DateTimePicker} = useNativeComponents();
  const {field, fieldState} = useController({name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerRow
        label={label}
        valueText={disabledText ?? (field.value && formatValue(field.value))}
        placeholder={placeholder}
        error={fieldState.error}
        disabled={Boolean(disabledText)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <DateTimePicker
        label={label}
        mode={mode}
        isOpen={isOpen}
        value={field.value ?? initialValue}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
