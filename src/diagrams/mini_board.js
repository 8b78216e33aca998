import {DISPLAY_POSITIONS} from '../bazi/cycle';

const COLUMN_WIDTH = 74;
const HEADING_BASELINE = 13;
const FIRST_TILE_TOP = 24;
const TILE_SIZES = {stem: 38, branch: 38, activeHiddenStem: 28};
const TILE_GAP = 10;
const CAPTION_HEIGHT = 18;
const CAPTION_BASELINE = 15;

/**
 * Returns the geometry of a small board of `pillars`: a column for each known pillar, with tiles
 * for its stem, branch and active hidden stem. `hasCaptions` leaves a line under each tile.
 */
export function buildMiniBoard(pillars, hasCaptions) {
  let top = FIRST_TILE_TOP;
  const rows = [];
  for (const [part, size] of Object.entries(TILE_SIZES)) {
    rows.push({part, size, y: top, captionY: top + size + CAPTION_BASELINE});
    top += size + TILE_GAP + (hasCaptions ? CAPTION_HEIGHT : 0);
  }

  const positions = DISPLAY_POSITIONS.filter(position => pillars[position]);
  const columns = positions.map((position, index) => {
    const centerX = (index + 0.5) * COLUMN_WIDTH;
    const tiles = rows.map(row => ({
      ...row,
      position,
      centerX,
      character: pillars[position][row.part],
    }));
    return {position, centerX, headingY: HEADING_BASELINE, tiles};
  });
  return {width: columns.length * COLUMN_WIDTH, height: top, columns};
}
