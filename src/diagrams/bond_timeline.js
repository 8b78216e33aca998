const WIDTH = 320;
const SIDE_MARGIN = 10;
const TOP_MARGIN = 16;
const AXIS_HEIGHT = 30;
const BAR_WIDTH = 7;
const EMPTY_BAR_HEIGHT = 2;
const HEIGHT_PER_POINT = 9;
const YEARS_PER_LABEL = 5;

/** Returns the geometry of a bar chart of `years`, each `{year, points, isBondYear, isVoid}`. */
export function buildBondTimeline(years) {
  const columnWidth = (WIDTH - 2 * SIDE_MARGIN) / years.length;
  const maxPoints = Math.max(...years.map(({points}) => points));
  const baselineY = TOP_MARGIN + maxPoints * HEIGHT_PER_POINT;
  const bars = years.map(({year, points, isBondYear, isVoid}, index) => {
    const centerX = SIDE_MARGIN + (index + 0.5) * columnWidth;
    const height = Math.max(points * HEIGHT_PER_POINT, EMPTY_BAR_HEIGHT);
    return {
      year,
      points,
      isBondYear,
      isVoid,
      centerX,
      hasYearLabel: index % YEARS_PER_LABEL === 0,
      rect: {
        x: centerX - BAR_WIDTH / 2,
        y: baselineY - height,
        width: BAR_WIDTH,
        height,
      },
    };
  });
  return {width: WIDTH, height: baselineY + AXIS_HEIGHT, baselineY, bars};
}
