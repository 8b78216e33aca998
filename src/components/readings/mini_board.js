import {uniq} from 'es-toolkit/array/uniq';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {getElement} from '../../bazi/elements';
import {buildMiniBoard} from '../../diagrams/mini_board';
import {joinParts} from '../../locales/formatters';
import {describeCell} from '../../readings/basis';
import {useLanguage} from '../app_context';
import {useColors} from '../themed_styles';
import DiagramText from './diagram_text';

const DIMMED_OPACITY = 0.5;
const RING_OFFSET = 3;
const SHARE_DASH_PATTERN = '3 3';
// Fractions of the tile size.
const RADIUS_RATIO = 0.22;
const FONT_SIZE_RATIO = 0.6;
const BASELINE_RATIO = 0.72;

function getSquareProps({centerX, y, size}, outset) {
  return {
    x: centerX - size / 2 - outset,
    y: y - outset,
    width: size + 2 * outset,
    height: size + 2 * outset,
    rx: size * RADIUS_RATIO + outset,
  };
}

function Tile({tile, basis, hasCaption}) {
  const {t} = useTranslation();
  const colors = useColors();
  const {position, part, character, centerX, y, size, captionY} = tile;
  const element = getElement(character);
  const facts = basis.filter(({cells}) =>
    cells.some(cell => cell.position === position && cell.part === part),
  );
  const isHighlighted = facts.length > 0;
  const isShareOnly = facts.every(fact => fact.isShare);
  return (
    <G>
      <G opacity={isHighlighted ? 1 : DIMMED_OPACITY}>
        <Rect {...getSquareProps(tile, 0)} fill={colors[`${element}Tint`]} />
        <DiagramText
          x={centerX}
          y={y + size * BASELINE_RATIO}
          fontSize={size * FONT_SIZE_RATIO}
          color={element}>
          {character}
        </DiagramText>
      </G>
      {isHighlighted && (
        <Rect
          {...getSquareProps(tile, RING_OFFSET)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={isShareOnly ? 1.25 : 2}
          strokeDasharray={isShareOnly ? SHARE_DASH_PATTERN : undefined}
        />
      )}
      {hasCaption && (
        <DiagramText x={centerX} y={captionY} fontSize={10}>
          {t(`terms.character.${character}`)}
        </DiagramText>
      )}
    </G>
  );
}

/** The pillars of `chart`, with a ring around each cell that a fact of `basis` reads. */
export default function MiniBoard({chart, basis}) {
  const {t} = useTranslation();
  const hasCaptions = useLanguage() === 'en';
  const {width, height, columns} = buildMiniBoard(chart.pillars, hasCaptions);
  const cellNames = uniq(
    basis.flatMap(fact => fact.cells).map(cell => describeCell(t, cell)),
  );
  const label =
    cellNames.length > 0
      ? t('basis.board.labelWithCells', {cells: joinParts(t, cellNames)})
      : t('basis.board.label');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {columns.map(({position, centerX, headingY, tiles}) => (
          <G key={position}>
            <DiagramText x={centerX} y={headingY} fontSize={12}>
              {t(`terms.position.${position}`)}
            </DiagramText>
            {tiles.map(tile => (
              <Tile
                key={tile.part}
                tile={tile}
                basis={basis}
                hasCaption={hasCaptions}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
