import {useState} from 'react';
import {TextInput} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import {createThemedStyles, useColors} from '../themed_styles';

/**
 * An uncontrolled text input. Writing `value`, `defaultValue` or `maxLength` during editing
 * breaks Japanese composition, so `initialText` is read once. Change `key` to reset the text.
 */
export default function AppTextInput({
  initialText,
  label,
  multiline = false,
  style,
  ...inputProps
}) {
  const [defaultValue] = useState(initialText);
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      multiline={multiline}
      autoComplete="off"
      cursorColor={colors.accent}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  // Longer text scrolls inside the input, which keeps the caret above the keyboard.
  multiline: {
    ...TEXT_VARIANTS.reading,
    minHeight: 130,
    maxHeight: 182,
    textAlignVertical: 'top',
  },
}));
