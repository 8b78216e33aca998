// The parts that sections share. A block is the unit that stays on one page. It has a `type`, and
// may have a `heading` of `{title, note, summary}`. `t` is the i18next translator.
import {ELEMENT_CHARACTERS, getElement} from '../../bazi/elements';

export const MISSING_VALUE = '—';

function hasCaptions(t) {
  return t('format.language') === 'en';
}

/** Returns `{character, element, caption}` for a stem or branch, or a dash without one. */
export function buildTile(t, character) {
  if (!character) {
    return {character: MISSING_VALUE, element: null, caption: null};
  }
  return {
    character,
    element: getElement(character),
    caption: hasCaptions(t) ? t(`terms.character.${character}`) : null,
  };
}

/** Returns the stem's and the branch's tile. `pillar` is null for an unknown hour. */
export function buildPillarTiles(t, pillar) {
  return [buildTile(t, pillar?.stem), buildTile(t, pillar?.branch)];
}

export function buildElementTile(t, element) {
  return {
    character: ELEMENT_CHARACTERS[element],
    element,
    caption: hasCaptions(t) ? t(`terms.element.${element}`) : null,
  };
}

/** Running text, with an optional `label` and `headline` above and a `basis` line below. */
export function buildPassage({label, headline, paragraphs, basis}) {
  return {type: 'passage', label, headline, paragraphs, basis};
}

/**
 * A row of a list: a `label` above `tiles` or a `number`, beside a `headline`, `tags` and `text`.
 * `badge` is the one tag to emphasise. Falsy tags are dropped.
 */
export function buildEntry({
  label,
  tiles = [],
  number,
  headline,
  badge,
  tags = [],
  text,
}) {
  return {
    type: 'entry',
    label,
    tiles,
    number,
    headline,
    badge,
    tags: tags.filter(Boolean),
    text,
  };
}

/** Small print below a figure. As its own block, it never pushes the figure to the next page. */
export function buildFootnotes(notes) {
  return {type: 'footnotes', notes: notes.filter(Boolean)};
}

export function buildNotice(text) {
  return {type: 'notice', text};
}

/** Returns `blocks` with `heading` on the first, so that a page break cannot separate the two. */
export function addHeading(heading, blocks) {
  const [firstBlock, ...otherBlocks] = blocks;
  return [{...firstBlock, heading}, ...otherBlocks];
}
