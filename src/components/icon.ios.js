import {View} from 'react-native';
import {SFSymbol} from 'react-native-sfsymbols';
import {ICONS} from './icon_table';
import {useColors} from './themed_styles';

// A symbol is drawn larger than its point size. This ratio matches the SVG icons.
const POINT_SIZE_RATIO = 0.8;

/** A decorative icon. `name` is a key of ICONS, and `color` is a colour token. */
export default function Icon({name, size = 20, color = 'textSecondary'}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <SFSymbol
        name={ICONS[name].symbol}
        color={colors[color]}
        size={size * POINT_SIZE_RATIO}
        weight="medium"
        style={{width: size, height: size}}
      />
    </View>
  );
}
