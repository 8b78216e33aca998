import {StyleSheet, View} from 'react-native';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {rowStyles} from './row_styles';

/** A read-only row: `label`, its value as `children`, and an optional `detail` line. */
export default function FactRow({label, detail, children}) {
  return (
    <View style={rowStyles.stack}>
      <Row gap="md">
        <AppText variant="footnote" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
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

const styles = StyleSheet.create({label: {maxWidth: '45%'}});
