import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppTextInput from '../controls/app_text_input';
import useRecoverableText from '../hooks/use_recoverable_text';
import {CardList} from '../layout/card';
import Section from '../layout/section';
import {FieldError} from './field_frame';

/** A multi-line text field in a card of its own. `maxLength` only appears in the error message. */
export default function TextAreaField({name, label, maxLength, ...inputProps}) {
  const {field, fieldState} = useController({name});
  useRecoverableText(label, fieldState.isDirty ? field.value : '');
  return (
    <Section title={label}>
      <CardList>
        <View>
          <AppTextInput
            ref={field.ref}
            multiline
            label={label}
            initialText={field.value}
            onChangeText={field.onChange}
            style={styles.input}
            {...inputProps}
          />
          <FieldError error={fieldState.error} maxLength={maxLength} />
        </View>
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({input: {margin: SPACING.lg}});
