import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatInteger} from '../../locales/formatters';
import {SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Row from '../layout/row';
import AppText from '../text/app_text';

/** Shows a react-hook-form `error`, whose message is a key under `validation`. */
export function FieldError({error, maxLength}) {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.error}>
      <Icon name="warning" size={14} color="danger" />
      <AppText
        role="alert"
        variant="footnote"
        color="danger"
        style={styles.value}>
        {t(`validation.${error.message}`, {
          maxLength: maxLength && formatInteger(maxLength),
        })}
      </AppText>
    </Row>
  );
}

function FieldLabel({label, isStacked}) {
  return (
    <AppText
      variant="footnote"
      color="textSecondary"
      style={!isStacked && styles.inlineLabel}>
      {label}
    </AppText>
  );
}

/**
 * A form row: `label`, the control as `children`, and the `error` beneath. `isStacked` puts the
 * control under the label.
 */
export function FieldRow({label, error, maxLength, isStacked, children}) {
  return (
    <View>
      <View style={isStacked ? styles.stack : styles.row}>
        <FieldLabel label={label} isStacked={isStacked} />
        {children}
      </View>
      <FieldError error={error} maxLength={maxLength} />
    </View>
  );
}

/** A form row that opens a picker. It shows `valueText`, or `placeholder` when there is none. */
export function PickerRow({
  label,
  valueText,
  placeholder,
  error,
  isOpen = false,
  ...touchableProps
}) {
  const {t} = useTranslation();
  const text = valueText ?? placeholder ?? t('common.select');
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        style={styles.row}
        {...touchableProps}>
        <View style={styles.labelAndValue}>
          <FieldLabel label={label} />
          <AppText
            color={valueText ? 'text' : 'textSecondary'}
            align="right"
            style={styles.pickedValue}>
            {text}
          </AppText>
        </View>
        <Icon name={isOpen ? 'chevronDown' : 'chevronRight'} size={16} />
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
  },
  stack: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  inlineLabel: {maxWidth: '60%', flexShrink: 1},
  value: {flex: 1},
  // A value that does not fit beside its label moves beneath it whole.
  labelAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  pickedValue: {flexGrow: 1, flexShrink: 1},
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
