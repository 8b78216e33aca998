import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';

/** Lays children out left to right, centred vertically. `gap` is a key of SPACING, or null. */
export default function Row({
  gap = 'sm',
  justify,
  canWrap = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        canWrap && styles.wrapping,
        {gap: SPACING[gap], justifyContent: justify},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', flexShrink: 1},
});
