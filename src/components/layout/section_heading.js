import {StyleSheet} from 'react-native';
import AppText from '../text/app_text';
import Row from './row';

/** A serif heading with an optional `note` or controls (`children`) at its end. */
export default function SectionHeading({title, note, children}) {
  return (
    <Row justify="space-between" gap="xs" canWrap>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {note && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {note}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({text: {flexShrink: 1}});
