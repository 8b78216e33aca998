// The geometry of two charts side by side, each a column of tiles. All values are in points.
import {DISPLAY_POSITIONS} from '../bazi/cycle';

export const TWIN_BOARD_LAYOUT = {tileSize: 36, tileGap: 2, pillarGap: 10};

/** A line's pattern tells its type, so that no colour suggests good or bad. */
export const RELATION_LINE_STYLES = {
  stemCombination: {width: 1.5},
  branchCombination: {width: 1.5},
  halfTrine: {width: 1.25, dashPattern: '12 3'},
  clash: {width: 1.5, dashPattern: '4 4'},
  punishment: {width: 1.25, dashPattern: '8 3 2 3'},
  harm: {width: 1.5, dashPattern: '1.5 3'},
};

const LINE_INSET = 7;

/**
 * Returns `{width, height, pillarHeight, lines}` for the space between the boards. Each line is
 * `{id, type, start, end, path}`.
 *
 * @param {object[]} relations From listPairRelations.
 * @param {number} width The distance between the two columns of tiles.
 * @param {number} [captionHeight] The height of the caption under each tile.
 */
export function buildTwinBoards(relations, width, captionHeight = 0) {
  const {tileSize, tileGap, pillarGap} = TWIN_BOARD_LAYOUT;
  const branchOffset = tileSize + captionHeight + tileGap;
  const pillarHeight = 2 * branchOffset - tileGap;
  const getTileCenterY = (position, type) =>
    DISPLAY_POSITIONS.indexOf(position) * (pillarHeight + pillarGap) +
    (type === 'stemCombination' ? 0 : branchOffset) +
    tileSize / 2;

  return {
    width,
    height: DISPLAY_POSITIONS.length * (pillarHeight + pillarGap) - pillarGap,
    pillarHeight,
    lines: relations.map(({id, type, positions}) => {
      const start = {x: LINE_INSET, y: getTileCenterY(positions[0], type)};
      const end = {
        x: width - LINE_INSET,
        y: getTileCenterY(positions[1], type),
      };
      const middleX = width / 2;
      return {
        id,
        type,
        start,
        end,
        path: `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`,
      };
    }),
  };
}
