import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import TermButton, {INLINE_HIT_SLOP} from '../glossary/term_button';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {rowStyles} from './row_styles';

/**
 * A read-only row: `label`, its value as `children`, and an optional `detail` line. With a
 * `termId`, the label opens that glossary entry.
 */
export default function FactRow({label, termId, detail, children}) {
  const labelText = (
    <AppText variant="footnote" color="textSecondary">
      {label}
    </AppText>
  );
  return (
    <View style={rowStyles.stack}>
      <Row gap="md">
        {termId ? (
          <TermButton
            termId={termId}
            hitSlop={INLINE_HIT_SLOP}
            style={[styles.label, styles.target]}>
            {labelText}
          </TermButton>
        ) : (
          <View style={styles.label}>{labelText}</View>
        )}
        <Row justify="flex-end" canWrap style={rowStyles.fill}>
          {children}
        </Row>
      </Row>
      {detail && (
        <AppText variant="caption" color="textSecondary" align="right">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '50%'},
  target: {minWidth: MIN_TARGET_SIZE},
});
