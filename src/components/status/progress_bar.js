import {View} from 'react-native';
import {RADII, SPACING} from '../../theme/metrics';
import {rowStyles} from '../cells/row_styles';
import Row from '../layout/row';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';

/** Shows how far long work has come. `fraction` runs from 0 to 1. */
export default function ProgressBar({label, fraction}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <Row>
        <AppText variant="footnote" style={rowStyles.fill}>
          {label}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary">{`${percent}%`}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {alignSelf: 'stretch', gap: SPACING.sm},
  track: {borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted},
  bar: {
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
