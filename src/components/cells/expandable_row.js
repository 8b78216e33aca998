import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import FadeIn from '../layout/fade_in';
import {rowStyles} from './row_styles';

const CHEVRON_SIZE = 18;
const DENSE_CHEVRON_SIZE = 14;

/** The width that a dense row keeps to the right of its summary. */
export const DENSE_END_INSET = DENSE_CHEVRON_SIZE + SPACING.xs + SPACING.sm;

/**
 * A row of a CardList that shows `summary` and expands to `children`. `label`, when given, replaces
 * the summary for screen readers. `isDense` reduces the padding, for the rows of a table.
 */
export default function ExpandableRow({
  label,
  summary,
  isDense = false,
  children,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[rowStyles.row, isDense && styles.denseRow]}>
        <View style={rowStyles.fill}>{summary}</View>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          size={isDense ? DENSE_CHEVRON_SIZE : CHEVRON_SIZE}
        />
      </Touchable>
      {isExpanded && <FadeIn style={styles.detail}>{children}</FadeIn>}
    </View>
  );
}

const styles = StyleSheet.create({
  denseRow: {
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  detail: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
