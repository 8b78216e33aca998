import {BlurView} from '@sbaiahmed1/react-native-blur';
import {useColorScheme} from 'react-native';
import {useColors} from '../themed_styles';

// On the library's scale of 0 to 100.
const BLUR_AMOUNT = 30;

/** An overlay that blurs what is behind it. Under iOS's Reduce Transparency it is opaque. */
export default function Blur({style}) {
  const isDark = useColorScheme() === 'dark';
  const colors = useColors();
  return (
    <BlurView
      blurType={isDark ? 'dark' : 'light'}
      blurAmount={BLUR_AMOUNT}
      reducedTransparencyFallbackColor={colors.background}
      style={style}
    />
  );
}
