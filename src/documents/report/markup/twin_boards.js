// The screen stands the two boards side by side. Here the same geometry is transposed, with one
// board above the other, because a wide figure leaves less of a gap at a page break than a tall one.
import {
  RELATION_LINE_STYLES,
  TWIN_BOARD_LAYOUT,
  buildTwinBoards,
} from '../../../diagrams/twin_boards';
import {renderFootnote, renderLineSample, renderPersonName} from './parts';
import {markup} from './template';

const {tileSize, tileGap, pillarGap} = TWIN_BOARD_LAYOUT;
const TILE_MARGIN = 7;
const TILE_PITCH = tileSize + 2 * TILE_MARGIN + tileGap;
const LABELS_HEIGHT = 36;
const CAPTION_HEIGHT = 11;
const LINE_AREA_HEIGHT = 76;

function renderSvgTile({character, element, caption}, index) {
  return markup`
    <g class="${element ?? 'unknown'}" transform="translate(${index * TILE_PITCH} 0)">
      <rect class="tinted" width="${tileSize}" height="${tileSize}" rx="8"/>
      <text class="${element && 'serif'}" x="${tileSize / 2}" y="26" font-size="22">${character}</text>
      <text class="muted" x="${tileSize / 2}" y="${tileSize + CAPTION_HEIGHT}" font-size="8.5">${caption}</text>
    </g>`;
}

function renderPillar(
  {label, stemRole, tiles},
  {x, y, width, height, labelsY, tilesY},
) {
  const centerX = width / 2 - TILE_MARGIN;
  return markup`
    <g transform="translate(${x} ${y})">
      <rect class="frame" x="${-TILE_MARGIN}" width="${width}" height="${height}" rx="10"/>
      <text class="muted" x="${centerX}" y="${labelsY + 13}" font-size="10">${label}</text>
      <text class="emphasized" x="${centerX}" y="${labelsY + 28}" font-size="11">${stemRole}</text>
      <g transform="translate(0 ${tilesY})">${tiles.map(renderSvgTile)}</g>
    </g>`;
}

function renderLine({type, path, start, end}) {
  const {width, dashPattern = 'none'} = RELATION_LINE_STYLES[type];
  return markup`
    <path class="line" d="${path}" stroke-width="${width}" stroke-dasharray="${dashPattern}"/>
    ${[start, end].map(({x, y}) => markup`<circle cx="${x}" cy="${y}" r="3"/>`)}`;
}

function renderDiagram({sides, relations, diagramLabel}) {
  const {
    height: width,
    pillarHeight: pillarWidth,
    lines,
  } = buildTwinBoards(relations, LINE_AREA_HEIGHT, 2 * TILE_MARGIN);
  const hasCaptions = sides[0].pillars.some(({tiles}) => tiles[0].caption);
  const tilesHeight =
    TILE_MARGIN + tileSize + (hasCaptions ? CAPTION_HEIGHT : 0);
  const boardHeight = LABELS_HEIGHT + tilesHeight;
  // Each board has its tiles on the edge that faces the lines.
  const sideLayouts = [
    {y: 0, labelsY: 1, tilesY: LABELS_HEIGHT},
    {
      y: boardHeight + LINE_AREA_HEIGHT,
      labelsY: tilesHeight,
      tilesY: TILE_MARGIN,
    },
  ];
  const boards = sides.map(({pillars}, sideIndex) =>
    pillars.map((pillar, index) =>
      renderPillar(pillar, {
        ...sideLayouts[sideIndex],
        x: index * (pillarWidth + pillarGap),
        width: pillarWidth,
        height: boardHeight,
      }),
    ),
  );
  const viewBox = `${-TILE_MARGIN} 0 ${width} ${2 * boardHeight + LINE_AREA_HEIGHT}`;
  return markup`
    <svg class="diagram" viewBox="${viewBox}" role="img" aria-label="${diagramLabel}">
      ${boards}
      <g transform="matrix(0 1 1 0 0 ${boardHeight})">${lines.map(renderLine)}</g>
    </svg>`;
}

export function renderTwinBoards(block) {
  const names = block.sides.map(({name, honorific}) =>
    renderPersonName(name, honorific),
  );
  return markup`
    <h3 class="pair-headline">${block.headline}</h3>
    <div class="twin-boards">
      <div class="pair-names fill">${names}</div>
      <div class="pair-diagram">${renderDiagram(block)}</div>
    </div>`;
}

function renderRelation({type, text}) {
  return markup`
    <div class="relation">
      ${renderLineSample(RELATION_LINE_STYLES[type].dashPattern)}
      <div class="fill">${text}</div>
    </div>`;
}

export function renderRelations({relations, notes}) {
  return [relations.map(renderRelation), notes.map(renderFootnote)];
}
