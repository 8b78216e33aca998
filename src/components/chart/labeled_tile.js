import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from '../text/app_text';

/** Stacks a tile (`children`), its `label` and an optional `caption`. */
export default function LabeledTile({label, caption, children}) {
  return (
    <View style={styles.column}>
      {children}
      <AppText variant="caption" align="center" isCompact style={styles.label}>
        {label}
      </AppText>
      {caption && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          isCompact>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', flexShrink: 1},
  label: {marginTop: SPACING.sm},
});
