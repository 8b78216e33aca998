import {ELEMENTS} from '../bazi/elements';

const WIDTH = 260;
const HEIGHT = 240;
const CENTER = {x: 130, y: 129};
const RING_RADIUS = 94;
const NODE_RADIUS = 32;
const ARROW_GAP = 5;
const ARROW_HEAD = {length: 8, halfWidth: 4};
const STEPS_BY_ARROW_TYPE = {generates: 1, controls: 2};

function buildNode(element, index) {
  const angle = (2 * Math.PI * index) / ELEMENTS.length;
  return {
    element,
    x: CENTER.x + RING_RADIUS * Math.sin(angle),
    y: CENTER.y - RING_RADIUS * Math.cos(angle),
  };
}

/** Returns the SVG paths of an arrow between the rims of two nodes. */
function buildArrowPaths(source, target) {
  const distance = Math.hypot(target.x - source.x, target.y - source.y);
  const unitX = (target.x - source.x) / distance;
  const unitY = (target.y - source.y) / distance;
  const formatPoint = (along, across) => {
    const x = source.x + unitX * along - unitY * across;
    const y = source.y + unitY * along + unitX * across;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };

  const tail = NODE_RADIUS + ARROW_GAP;
  const tip = distance - tail;
  const headBase = tip - ARROW_HEAD.length;
  const headPoints = [
    formatPoint(tip, 0),
    formatPoint(headBase, ARROW_HEAD.halfWidth),
    formatPoint(headBase, -ARROW_HEAD.halfWidth),
  ];
  return {
    linePath: `M${formatPoint(tail, 0)}L${formatPoint(headBase, 0)}`,
    headPath: `M${headPoints.join('L')}Z`,
  };
}

/**
 * Returns the geometry of the five-element diagram: nodes on a ring with wood on top, and the
 * generating and controlling arrows. Arrows that touch `focusElement` have `isFocused`.
 */
export function buildElementCycle(focusElement) {
  const nodes = ELEMENTS.map(buildNode);
  const arrows = Object.entries(STEPS_BY_ARROW_TYPE).flatMap(
    ([type, stepCount]) =>
      nodes.map((source, index) => {
        const target = nodes[(index + stepCount) % nodes.length];
        return {
          type,
          isFocused:
            source.element === focusElement || target.element === focusElement,
          ...buildArrowPaths(source, target),
        };
      }),
  );
  return {width: WIDTH, height: HEIGHT, nodeRadius: NODE_RADIUS, nodes, arrows};
}
