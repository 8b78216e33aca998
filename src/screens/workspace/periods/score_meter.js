import {range} from 'es-toolkit/math/range';
import {View} from 'react-native';
import {createThemedStyles} from '../../../components/themed_styles';
import {MAX_SCORE} from '../../../readings/period_scores';

/** Draws `score` as filled segments. The enclosing element gives it in words. */
export default function ScoreMeter({score}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {range(MAX_SCORE).map(index => (
        <View
          key={index}
          style={[styles.segment, index < score && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: {flexDirection: 'row', gap: 2, width: 43, maxWidth: '100%'},
  segment: {
    flex: 1,
    height: 14,
    borderRadius: 2.5,
    backgroundColor: colors.border,
  },
  filled: {backgroundColor: colors.accent},
}));
