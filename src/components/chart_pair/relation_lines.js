import {sortBy} from 'es-toolkit/array/sortBy';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {RELATION_LINE_STYLES} from '../../diagrams/twin_boards';
import {useColors} from '../themed_styles';

const SELECTED_LINE_WIDTH = 3;
const DIMMED_OPACITY = 0.25;
const ENDPOINT_RADIUS = 3;
const SAMPLE_SIZE = {width: 28, height: 4};

/** A short stretch of the line of the relation `type`. */
export function LineSample({type}) {
  const colors = useColors();
  const {width, dashPattern} = RELATION_LINE_STYLES[type];
  return (
    <Svg {...SAMPLE_SIZE}>
      <Path
        d={`M0 ${SAMPLE_SIZE.height / 2}H${SAMPLE_SIZE.width}`}
        stroke={colors.accent}
        strokeWidth={width}
        strokeDasharray={dashPattern}
      />
    </Svg>
  );
}

function RelationLine({line, isSelected, isDimmed}) {
  const colors = useColors();
  const {width, dashPattern} = RELATION_LINE_STYLES[line.type];
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <Path
        testID={`relation-line-${line.id}`}
        d={line.path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={isSelected ? SELECTED_LINE_WIDTH : width}
        strokeDasharray={dashPattern}
      />
      {[line.start, line.end].map(({x, y}) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={ENDPOINT_RADIUS}
          fill={isSelected ? colors.accent : colors.surface}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      ))}
    </G>
  );
}

/** Draws the lines of `diagram`, from buildTwinBoards, with the selected one on top. */
export default function RelationLines({diagram, selectedId}) {
  const {width, height, lines} = diagram;
  const hasSelection = lines.some(({id}) => id === selectedId);
  return (
    <Svg width={width} height={height}>
      {sortBy(lines, [({id}) => Number(id === selectedId)]).map(line => (
        <RelationLine
          key={line.id}
          line={line}
          isSelected={line.id === selectedId}
          isDimmed={hasSelection && line.id !== selectedId}
        />
      ))}
    </Svg>
  );
}
