import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useNativeComponents} from '../app_context';
import {RevealOnExpand} from '../layout/scroll_page';
import {PickerRow} from './field_frame';

/** Chooses one of `options`, each `{value, label}` with a string value. Unset is null. */
export default function OptionField({
  name,
  label,
  options,
  disabledText,
  onChange,
}) {
  const {t} = useTranslation();
  const {OptionPicker} = useNativeComponents();
  const {field, fieldState} = useController({name});
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(pickerValue) {
    const value = pickerValue === '' ? null : pickerValue;
    if (value !== field.value) {
      field.onChange(value);
      onChange?.(value);
    }
  }

  return (
    <>
      <PickerRow
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={disabledText}
        error={fieldState.error}
        isOpen={isOpen}
        disabled={Boolean(disabledText)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      <RevealOnExpand>
        <OptionPicker
          label={label}
          isOpen={isOpen}
          options={[{value: '', label: t('common.notSelected')}, ...options]}
          value={field.value ?? ''}
          onChange={selectValue}
          onClose={() => setIsOpen(false)}
        />
      </RevealOnExpand>
    </>
  );
}
