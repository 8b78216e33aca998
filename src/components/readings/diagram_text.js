import {Text as SvgText} from 'react-native-svg';
import {SERIF_FONT_FAMILY} from '../../theme/typography';
import {useColors} from '../themed_styles';

/** SVG text centred on `x`, with its baseline at `y`. `color` is a colour token. */
export default function DiagramText({color = 'textSecondary', ...textProps}) {
  const colors = useColors();
  return (
    <SvgText
      fontFamily={SERIF_FONT_FAMILY}
      fontSize={11}
      textAnchor="middle"
      fill={colors[color]}
      {...textProps}
    />
  );
}
