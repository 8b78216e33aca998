import {range} from 'es-toolkit/math/range';
import {
  renderBadge,
  renderFact,
  renderFootnote,
  renderTag,
  renderTile,
} from './parts';
import {markup} from './template';

const MAX_FULL_SIZE_CHARACTER_COUNT = 8;

export function renderEntry({
  label,
  tiles,
  number,
  headline,
  tags,
  badge,
  text,
}) {
  return markup`
    <div class="entry">
      <div class="entry-key">
        <div class="secondary">${label}</div>
        <div class="tiles">${tiles.map(renderTile)}</div>
        ${number && markup`<div class="number">${number}</div>`}
      </div>
      <div class="fill">
        <div class="entry-title">
          <h4>${headline}</h4>
          ${tags.map(renderTag)}${renderBadge(badge)}
        </div>
        <p>${text}</p>
      </div>
    </div>`;
}

export function renderFacts({title, facts}) {
  return markup`
    <div class="card facts">
      ${title && markup`<h3 class="passage-label">${title}</h3>`}
      <div class="legend fill">${facts.map(renderFact)}</div>
    </div>`;
}

function renderLuckPeriod({label, tiles, tenGod, isCurrent}) {
  return markup`
    <div class="period ${isCurrent && 'current'}">
      <div class="secondary">${label}</div>
      ${tiles.map(renderTile)}
      <div class="period-ten-god">${tenGod}</div>
    </div>`;
}

export function renderLuckOverview({periods, start, note}) {
  return markup`
    <figure class="periods">${periods.map(renderLuckPeriod)}</figure>
    <div class="legend ruled"><span>${start}</span><span>${note}</span></div>`;
}

export function renderBestMonths({facts, note}) {
  const cards = facts.map(
    ({label, value}) =>
      markup`<div class="card"><div class="secondary">${label}</div><h4>${value}</h4></div>`,
  );
  return markup`
    <div class="cards">${cards}</div>
    <div class="legend ruled">${note}</div>`;
}

function renderScore({label, score, maxScore}) {
  const segments = range(maxScore).map(
    index => markup`<span class="${index < score && 'filled'}"></span>`,
  );
  return markup`
    <div class="score" role="img" aria-label="${label} ${score}/${maxScore}">
      <div class="caption">${label}</div>
      <div class="meter">${segments}</div>
    </div>`;
}

export function renderMonth({
  year,
  start,
  term,
  tiles,
  tenGod,
  voidLabel,
  scores,
  advice,
}) {
  return markup`
    <div class="entry">
      <div class="entry-key">
        <div class="tiles">${tiles.map(renderTile)}</div>
        <div class="period-ten-god">${tenGod}</div>
      </div>
      <div class="fill">
        <div class="month-title">
          <div class="fill">
            <div class="caption">${year}&ensp;${term}</div>
            <h4>${start} ${renderTag(voidLabel)}</h4>
          </div>
          ${scores.map(renderScore)}
        </div>
        <p>${advice}</p>
      </div>
    </div>`;
}

function renderNameCharacter({character, strokes, polarity}) {
  return markup`
    <div class="name-character">
      <div class="caption">${polarity}</div>
      <div class="glyph">${character}</div>
      ${renderBadge(strokes)}
    </div>`;
}

export function renderNameCharacters({parts, note}) {
  const isCompact = parts.flat().length > MAX_FULL_SIZE_CHARACTER_COUNT;
  const groups = parts.map(
    characters =>
      markup`<div class="name-part">${characters.map(renderNameCharacter)}</div>`,
  );
  return markup`
    <div class="card name-characters ${isCompact && 'compact'}">${groups}</div>
    ${renderFootnote(note)}`;
}
