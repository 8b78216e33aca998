import {View} from 'react-native';
import {ICONS} from './icon_table';
import {useColors} from './themed_styles';

/** A decorative icon. `name` is a key of ICONS, and `color` is a colour token. */
export default function Icon({name, size = 20, color = 'textSecondary'}) {
  const {Svg} = ICONS[name];
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg size={size} color={colors[color]} />
    </View>
  );
}
