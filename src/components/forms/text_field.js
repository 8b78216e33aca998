import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AppTextInput from '../controls/app_text_input';
import {FieldRow} from './field_frame';

/** A one-line text field. `maxLength` only appears in the error message. */
export default function TextField({name, label, maxLength, ...inputProps}) {
  const {field, fieldState} = useController({name});
  return (
    <FieldRow label={label} error={fieldState.error} maxLength={maxLength}>
      <AppTextInput
        ref={field.ref}
        label={label}
        initialText={field.value}
        onChangeText={field.onChange}
        style={styles.input}
        {...inputProps}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({input: {flex: 1, textAlign: 'right'}});
