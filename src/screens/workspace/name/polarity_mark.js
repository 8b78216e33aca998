import {View} from 'react-native';
import {createThemedStyles} from '../../../components/themed_styles';
import {RADII} from '../../../theme/metrics';

/** An open circle for yang, and a filled one for yin. */
export default function PolarityMark({polarity, size}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        polarity === 'yin' && styles.filled,
        {width: size, height: size},
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    borderRadius: RADII.pill,
    borderWidth: 1.25,
    borderColor: colors.textSecondary,
  },
  filled: {backgroundColor: colors.textSecondary},
}));
