import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AppTextInput from '../controls/app_text_input';
import {FieldRow} from './field_frame';

/** A form row with a one-line input. `maxLength` only appears in the error message. */
export function TextRow({label, error, maxLength, ...inputProps}) {
  return (
    <FieldRow label={label} error={error} maxLength={maxLength}>
      <AppTextInput label={label} style={styles.input} {...inputProps} />
    </FieldRow>
  );
}

/** A TextRow for the form value `name`. */
export default function TextField({name, ...rowProps}) {
  const {field, fieldState} = useController({name});
  return (
    <TextRow
      ref={field.ref}
      initialText={field.value}
      error={fieldState.error}
      onChangeText={field.onChange}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({input: {flex: 1, textAlign: 'right'}});
