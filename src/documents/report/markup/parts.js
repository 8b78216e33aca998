import {countCharacters} from '../../../utils/text';
import {markup} from './template';

const MAX_FULL_SIZE_NAME_LENGTH = 16;

export function renderPersonName(name, honorific) {
  const isLong = countCharacters(name) > MAX_FULL_SIZE_NAME_LENGTH;
  return markup`<div class="${isLong && 'long-name'}">${name}${honorific && markup`<span class="honorific">&nbsp;${honorific}</span>`}</div>`;
}

/** Renders a result of buildTile. The enclosing element sets its size through `--tile`. */
export function renderTile({character, element, caption}) {
  return markup`
    <div class="captioned-tile">
      <div class="tile ${element ?? 'unknown'}">${character}</div>
      ${caption && markup`<div class="caption">${caption}</div>`}
    </div>`;
}

export function renderTag(label) {
  return label && markup`<span class="tag">${label}</span>`;
}

export function renderBadge(label) {
  return label && markup`<span class="tag badge">${label}</span>`;
}

export function renderFact({label, value}) {
  return markup`<span>${label}<span class="value">${value}</span></span>`;
}

export function renderFootnote(text) {
  return text && markup`<div class="footnote">${text}</div>`;
}

/** Renders a short stretch of a diagram's line, for its legend. */
export function renderLineSample(dashPattern = 'none') {
  return markup`
    <svg class="sample" width="24" height="4" aria-hidden="true">
      <path class="line" d="M0 2H24" stroke-width="1.5" stroke-dasharray="${dashPattern}"/>
    </svg>`;
}
