import {sortBy} from 'es-toolkit/array/sortBy';
import {memoize} from 'es-toolkit/function/memoize';
import {foldText} from '../utils/text_folding';
import englishEntries from './en/glossary.json';
import relatedTermIds from './glossary_links.json';
import japaneseEntries from './ja/glossary.json';

/** In study order, which is also the order of the entries. */
export const GLOSSARY_CATEGORIES = [
  'basics',
  'elements',
  'stems',
  'branches',
  'tenGods',
  'chart',
  'lifeStages',
  'relations',
  'luck',
  'calendar',
  'name',
  'schools',
];

const ENTRIES = {ja: japaneseEntries, en: englishEntries};
const PLAIN_VOWELS = {ō: 'o', ū: 'u'};

/** Returns `{id, category, term, reading, aliases, body}` for `termId` in `language`. */
export function getGlossaryEntry(language, termId) {
  const entry = ENTRIES[language].find(({id}) => id === termId);
  if (!entry) {
    throw new RangeError(`termId must be a glossary id, got ${termId}`);
  }
  return entry;
}

export function listRelatedEntries(language, termId) {
  return relatedTermIds[termId].map(id => getGlossaryEntry(language, id));
}

/** Romanised readings are typed without their macrons and punctuation. */
function foldGlossaryText(text) {
  return foldText(text)
    .replace(/[ōū]/g, vowel => PLAIN_VOWELS[vowel])
    .replace(/[-'’・]/g, '');
}

const getSearchKeys = memoize(entry => {
  const translations = Object.keys(ENTRIES).map(language =>
    getGlossaryEntry(language, entry.id),
  );
  return {
    terms: translations.map(({term}) => foldGlossaryText(term)),
    names: translations
      .flatMap(({term, reading, aliases}) => [term, reading, ...aliases])
      .map(foldGlossaryText),
    body: foldGlossaryText(entry.body),
  };
});

// From the best kind of match to the weakest.
const MATCHERS = [
  ({terms}, query) => terms.includes(query),
  ({names}, query) => names.includes(query),
  ({names}, query) => names.some(name => name.startsWith(query)),
  ({names}, query) => names.some(name => name.includes(query)),
  ({body}, query) => body.includes(query),
];

/**
 * Returns the entries of `language` that match `query`, best match first. Terms, readings and
 * aliases match in both languages. A blank `query` or a null `category` excludes nothing.
 */
export function searchGlossary(language, {query = '', category = null} = {}) {
  const entries = ENTRIES[language].filter(
    entry => category === null || entry.category === category,
  );
  const foldedQuery = foldGlossaryText(query);
  if (foldedQuery === '') {
    return entries;
  }
  const matches = entries
    .map(entry => ({
      entry,
      rank: MATCHERS.findIndex(isMatch =>
        isMatch(getSearchKeys(entry), foldedQuery),
      ),
    }))
    .filter(({rank}) => rank !== -1);
  return sortBy(matches, ['rank']).map(({entry}) => entry);
}
