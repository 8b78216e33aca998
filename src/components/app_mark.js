import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import appIcon from '../theme/app_icon.json';

/** The app icon, as decoration. */
export default function AppMark({size}) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${appIcon.size} ${appIcon.size}`}>
        <Rect
          width={appIcon.size}
          height={appIcon.size}
          rx={appIcon.cornerRadius}
          fill={appIcon.background}
        />
        {appIcon.tiles.map((tile, index) => (
          <Rect key={index} {...appIcon.tile} {...tile} />
        ))}
      </Svg>
    </View>
  );
}
