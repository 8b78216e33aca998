import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../components/cells/row_styles';
import TextButton from '../../components/controls/text_button';
import Row from '../../components/layout/row';
import AppText from '../../components/text/app_text';
import {SPACING} from '../../theme/metrics';
import Checkbox, {CHECKBOX_LABEL_INSET} from './checkbox';

/** The `description` is outside the checkbox, so that it stays legible when that is disabled. */
export default function SectionRow({
  label,
  description,
  isChecked,
  isUnavailable = false,
  onToggle,
  actionLabel,
  onAction,
}) {
  return (
    <View>
      <Row gap={null}>
        <Checkbox
          isChecked={isChecked}
          disabled={isUnavailable}
          onPress={onToggle}
          style={[rowStyles.row, styles.checkbox]}>
          <AppText style={rowStyles.fill}>{label}</AppText>
        </Checkbox>
        {onAction && (
          <TextButton
            label={actionLabel}
            isBold
            onPress={onAction}
            style={styles.action}
          />
        )}
      </Row>
      {description && (
        <AppText
          variant="footnote"
          color="textSecondary"
          style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: {flex: 1, paddingRight: 0},
  action: {maxWidth: '50%', paddingRight: SPACING.lg},
  description: {
    marginTop: -SPACING.md,
    marginBottom: SPACING.md,
    marginLeft: CHECKBOX_LABEL_INSET,
    marginRight: SPACING.lg,
    pointerEvents: 'none',
  },
});
