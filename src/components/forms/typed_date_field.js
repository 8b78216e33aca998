import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {formatDateInput, parseBirthDate} from '../../utils/date_parser';
import {isBlank} from '../../utils/text';
import {Divider} from '../layout/card';
import {DateTimeRow} from './date_time_field';
import {TextRow} from './text_field';

/**
 * A wheel and a text input for one date. The form value is the text: the wheel's row shows how
 * it is read, and the wheel rewrites it, so the two cannot disagree.
 */
export default function TypedDateField({
  name,
  inputLabel,
  inputPlaceholder,
  ...wheelProps
}) {
  const {field, fieldState} = useController({name});
  const {clearErrors, trigger} = useFormContext();
  // The input is uncontrolled, so it shows the wheel's date by remounting.
  const [inputKey, setInputKey] = useState(0);

  function handleWheelChange(date) {
    handleTextChange(formatDateInput(date));
    setInputKey(inputKey + 1);
  }

  function handleTextChange(text) {
    clearErrors(name);
    field.onChange(text);
  }

  function handleBlur() {
    if (!isBlank(field.value)) {
      trigger(name);
    }
  }

  return (
    <>
      <DateTimeRow
        {...wheelProps}
        mode="date"
        value={parseBirthDate(field.value)}
        onChange={handleWheelChange}
      />
      <Divider isInset />
      <TextRow
        key={inputKey}
        ref={field.ref}
        label={inputLabel}
        placeholder={inputPlaceholder}
        initialText={field.value}
        error={fieldState.error}
        enterKeyHint="done"
        onChangeText={handleTextChange}
        onBlur={handleBlur}
      />
    </>
  );
}
