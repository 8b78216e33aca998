import {useController} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {COMPACT_MAX_FONT_SCALE} from '../../theme/typography';
import AppTextInput from '../controls/app_text_input';
import {FieldRow} from './field_frame';

/** A form row with a one-line input. `maxLength` only appears in the error message. */
export function TextRow({label, error, maxLength, ...inputProps}) {
  // Large text leaves too little room beside the label, so the input takes a line of its own.
  const isStacked = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  return (
    <FieldRow
      label={label}
      error={error}
      maxLength={maxLength}
      isStacked={isStacked}>
      <AppTextInput
        label={label}
        style={!isStacked && styles.inlineInput}
        {...inputProps}
      />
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

const styles = StyleSheet.create({inlineInput: {flex: 1, textAlign: 'right'}});
