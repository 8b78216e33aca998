import {buildBondTimeline} from '../../../diagrams/bond_timeline';
import {markup} from './template';

function renderBar({x, y, width, height}, isBondYear) {
  return markup`<rect class="${!isBondYear && 'pale'}" x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5"/>`;
}

function renderVoidMarker(x, y, radius) {
  return markup`<circle class="line muted" cx="${x}" cy="${y}" r="${radius}" stroke-width="0.7"/>`;
}

function renderYear(
  {year, points, isBondYear, isVoid, centerX, hasYearLabel, rect},
  baselineY,
) {
  return [
    renderBar(rect, isBondYear),
    isBondYear &&
      markup`<text class="serif" x="${centerX}" y="${rect.y - 3}" font-size="7">${points}</text>`,
    isVoid && renderVoidMarker(centerX, baselineY + 6, 2),
    hasYearLabel &&
      markup`<text class="muted" x="${centerX}" y="${baselineY + 18}" font-size="6.5">${year}</text>`,
  ];
}

function renderLegendItem(label, shape) {
  return markup`<span><svg class="sample" width="8" height="12" aria-hidden="true">${shape}</svg>${label}</span>`;
}

export function renderBondTimeline({
  introduction,
  years,
  diagramLabel,
  legend,
}) {
  const {width, height, baselineY, bars} = buildBondTimeline(years);
  return markup`
    <p>${introduction}</p>
    <figure>
      <svg class="diagram bond-timeline" viewBox="0 0 ${width} ${height}" role="img" aria-label="${diagramLabel}">
        ${bars.map(bar => renderYear(bar, baselineY))}
      </svg>
      <div class="legend">
        ${renderLegendItem(legend.bondYear, renderBar({x: 0, y: 0, width: 8, height: 12}, true))}
        ${renderLegendItem(legend.otherYear, renderBar({x: 0, y: 5, width: 8, height: 7}, false))}
        ${renderLegendItem(legend.voidYear, renderVoidMarker(4, 6, 3.25))}
      </div>
    </figure>`;
}
