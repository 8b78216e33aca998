import {StyleSheet} from 'react-native';
import {formatSignedNumber} from '../../locales/formatters';
import {rowStyles} from '../cells/row_styles';
import Row from '../layout/row';
import AppText from '../text/app_text';

/** The `points` that a reason adds to a score or subtracts from it, followed by its `text`. */
export default function ScoreReason({points, text}) {
  return (
    <Row accessible gap="xs" style={styles.reason}>
      <AppText
        variant="footnote"
        color={points > 0 ? 'accent' : 'textSecondary'}
        isBold
        style={styles.points}>
        {formatSignedNumber(points)}
      </AppText>
      <AppText variant="footnote" color="textSecondary" style={rowStyles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: {alignItems: 'flex-start'},
  points: {minWidth: 20},
});
