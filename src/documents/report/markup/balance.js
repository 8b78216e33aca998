import {buildElementCycle} from '../../../diagrams/element_cycle';
import {renderLineSample, renderTag, renderTile} from './parts';
import {markup} from './template';

const DASH_PATTERNS = {generates: 'none', controls: '4 4'};
// A full bar is this share, unless an element has more.
const MIN_FULL_BAR_PERCENT = 50;

function renderArrow({type, isFocused, linePath, headPath}) {
  return markup`
    <g class="${!isFocused && 'faint'}">
      <path class="line" d="${linePath}" stroke-width="${isFocused ? 2 : 1}" stroke-dasharray="${DASH_PATTERNS[type]}"/>
      <path d="${headPath}"/>
    </g>`;
}

function renderNode({x, y}, radius, {element, character, role, isDayMaster}) {
  return markup`
    <g class="${element}">
      <circle class="tinted ${isDayMaster && 'outlined'}" cx="${x}" cy="${y}" r="${radius}"/>
      <text class="serif" x="${x}" y="${y + 1}" font-size="22">${character}</text>
      <text x="${x}" y="${y + 16}" font-size="10.5">${role}</text>
    </g>`;
}

function renderCycle(shares, diagramLabel) {
  const {width, height, nodeRadius, nodes, arrows} = buildElementCycle(
    shares.find(({isDayMaster}) => isDayMaster).element,
  );
  const findShare = node =>
    shares.find(({element}) => element === node.element);
  return markup`
    <svg class="diagram" viewBox="0 0 ${width} ${height}" role="img" aria-label="${diagramLabel}">
      ${arrows.map(renderArrow)}
      ${nodes.map(node => renderNode(node, nodeRadius, findShare(node)))}
    </svg>`;
}

function renderShare(
  {element, character, caption, percent, percentLabel},
  fullBarPercent,
) {
  const barPercent = ((100 * percent) / fullBarPercent).toFixed(1);
  return markup`
    <div class="share ${element}">
      <span class="serif">${character}</span>
      ${caption && markup`<span class="share-name">${caption}</span>`}
      <div class="track"><div style="width: ${barPercent}%"></div></div>
      <span class="secondary percent">${percentLabel}</span>
    </div>`;
}

export function renderBalance({
  strength,
  badge,
  shares,
  favorableLabel,
  favorableTiles,
  diagramLabel,
  arrowLabels,
}) {
  const fullBarPercent = Math.max(
    MIN_FULL_BAR_PERCENT,
    ...shares.map(({percent}) => percent),
  );
  const legendItems = Object.entries(arrowLabels).map(
    ([type, label]) =>
      markup`<span>${renderLineSample(DASH_PATTERNS[type])}${label}</span>`,
  );
  return markup`
    <div class="columns">
      <figure class="cycle">
        ${renderCycle(shares, diagramLabel)}
        <div class="legend">${legendItems}</div>
      </figure>
      <div class="fill">
        <h3 class="strength">${strength} ${renderTag(badge)}</h3>
        ${shares.map(share => renderShare(share, fullBarPercent))}
        <div class="favorable">
          <span class="secondary">${favorableLabel}</span>
          ${favorableTiles.map(renderTile)}
        </div>
      </div>
    </div>`;
}
