import {
  RELATION_LINE_STYLES,
  TWIN_BOARD_LAYOUT,
  buildTwinBoards,
} from '../../../diagrams/twin_boards';
import {renderFootnote, renderLineSample, renderPersonName} from './parts';
import {markup} from './template';

const {tileSize, tileGap, pillarGap} = TWIN_BOARD_LAYOUT;
const LABEL_WIDTH = 104;
const BOARD_WIDTH = LABEL_WIDTH + tileSize;
const LINE_AREA_WIDTH = 130;
const WIDTH = 2 * BOARD_WIDTH + LINE_AREA_WIDTH;
const CAPTION_HEIGHT = 14;
const SIDE_LAYOUTS = [
  {labelX: LABEL_WIDTH / 2, tileX: LABEL_WIDTH},
  {labelX: WIDTH - LABEL_WIDTH / 2, tileX: WIDTH - BOARD_WIDTH},
];

function renderTile({character, element, caption}, x, y) {
  return markup`
    <g class="${element ?? 'unknown'}" transform="translate(${x} ${y})">
      <rect class="tinted" width="${tileSize}" height="${tileSize}" rx="8"/>
      <text class="serif" x="${tileSize / 2}" y="26" font-size="22">${character}</text>
      <text class="muted" x="${tileSize / 2}" y="${tileSize + 11}" font-size="10">${caption}</text>
    </g>`;
}

function renderPillar(
  {label, stemRole, tiles},
  {labelX, tileX, top, captionHeight},
) {
  const [stem, branch] = tiles;
  return markup`
    <text class="muted" x="${labelX}" y="${top + 13}" font-size="11">${label}</text>
    <text class="emphasized" x="${labelX}" y="${top + 30}" font-size="12">${stemRole}</text>
    ${renderTile(stem, tileX, top)}
    ${renderTile(branch, tileX, top + tileSize + captionHeight + tileGap)}`;
}

function renderLine({type, path, start, end}) {
  const {width, dashPattern = 'none'} = RELATION_LINE_STYLES[type];
  return markup`
    <path class="line" d="${path}" stroke-width="${width}" stroke-dasharray="${dashPattern}"/>
    ${[start, end].map(({x, y}) => markup`<circle cx="${x}" cy="${y}" r="3"/>`)}`;
}

function renderDiagram({sides, relations, diagramLabel}) {
  const hasCaptions = sides[0].pillars.some(({tiles}) => tiles[0].caption);
  const captionHeight = hasCaptions ? CAPTION_HEIGHT : 0;
  const {height, pillarHeight, lines} = buildTwinBoards(
    relations,
    LINE_AREA_WIDTH,
    captionHeight,
  );
  const boards = sides.map(({pillars}, sideIndex) =>
    pillars.map((pillar, index) =>
      renderPillar(pillar, {
        ...SIDE_LAYOUTS[sideIndex],
        top: index * (pillarHeight + pillarGap),
        captionHeight,
      }),
    ),
  );
  return markup`
    <svg class="diagram" viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${diagramLabel}">
      ${boards}
      <g transform="translate(${BOARD_WIDTH} 0)">${lines.map(renderLine)}</g>
    </svg>`;
}

function renderRelation({type, text}) {
  return markup`
    <div class="relation">
      ${renderLineSample(RELATION_LINE_STYLES[type].dashPattern)}
      <div class="fill">${text}</div>
    </div>`;
}

export function renderTwinBoards(block) {
  const {headline, sides, relationsTitle, relations, notes} = block;
  return markup`
    <h3 class="pair-headline">${headline}</h3>
    <div class="columns">
      <div class="twin-boards">
        <div class="pair-names">${sides.map(({name, honorific}) => renderPersonName(name, honorific))}</div>
        ${renderDiagram(block)}
      </div>
      <div class="card relations">
        <div class="passage-label">${relationsTitle}</div>
        ${relations.map(renderRelation)}
        ${notes.map(renderFootnote)}
      </div>
    </div>`;
}
