import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from '../text/app_text';

/** A labelled group in a form or in Settings. */
export default function Section({title, footer, children}) {
  return (
    <View style={styles.section}>
      <AppText variant="footnote" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
      {footer && (
        <AppText variant="caption" color="textSecondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
