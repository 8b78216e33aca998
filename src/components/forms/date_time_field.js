import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useNativeComponents} from '../app_context';
import {PickerRow} from './field_frame';

/**
 * A form row that opens a wheel. `mode` is 'date' or 'time'. While `value` is null, the wheel
 * starts at `initialValue`.
 */
export function DateTimeRow({
  label,
  mode,
  value,
  initialValue,
  formatValue = String,
  placeholder,
  disabledText,
  error,
  onChange,
}) {
  const {DateTimePicker} = useNativeComponents();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerRow
        label={label}
        valueText={disabledText ?? (value && formatValue(value))}
        placeholder={placeholder}
        error={error}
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
        value={value ?? initialValue}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** A DateTimeRow for the form value `name`. */
export default function DateTimeField({name, ...rowProps}) {
  const {field, fieldState} = useController({name});
  return (
    <DateTimeRow
      value={field.value}
      error={fieldState.error}
      onChange={field.onChange}
      {...rowProps}
    />
  );
}
