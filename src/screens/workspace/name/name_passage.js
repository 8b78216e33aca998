import {StyleSheet, View} from 'react-native';
import {rowStyles} from '../../../components/cells/row_styles';
import Row from '../../../components/layout/row';
import AppText from '../../../components/text/app_text';
import {SPACING} from '../../../theme/metrics';

/** A passage's `text` under a line with its `title`, any `children` and a `badge`. */
export default function NamePassage({title, badge, text, children}) {
  return (
    <View accessible style={styles.passage}>
      <Row>
        <Row canWrap style={rowStyles.fill}>
          <AppText
            variant="footnote"
            color="textSecondary"
            isBold
            style={styles.title}>
            {title}
          </AppText>
          {children}
        </Row>
        {badge}
      </Row>
      <AppText variant="reading">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: {gap: SPACING.xs},
  title: {flexShrink: 1},
});
