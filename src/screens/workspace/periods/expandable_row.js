import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Touchable from '../../../components/controls/touchable';
import Icon from '../../../components/icon';
import FadeIn from '../../../components/layout/fade_in';
import {SPACING} from '../../../theme/metrics';

const CHEVRON_SIZE = 14;

/** The width that a row keeps to the right of its summary. */
export const SUMMARY_END_INSET = CHEVRON_SIZE + SPACING.xs + SPACING.sm;

/** A row of a CardList that shows `summary`, read out as `label`, and opens to its children. */
export default function ExpandableRow({label, summary, children}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[rowStyles.row, styles.row]}>
        <View style={rowStyles.fill}>{summary}</View>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          size={CHEVRON_SIZE}
        />
      </Touchable>
      {isExpanded && <FadeIn style={styles.detail}>{children}</FadeIn>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.sm},
  detail: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
