import {describeFact, formatBasisLine} from './basis';

/**
 * Returns `{titleKey, headlineKey, passages, basis}`. The passages and the basis come from the
 * same facts, so they cannot disagree.
 *
 * @param {string} keyPrefix The text key under which the reading's text lives.
 * @param {Object<string, object[]>} factsByPassage The facts whose values select each passage.
 *   Those of the first passage also select the headline.
 */
export function buildReading(keyPrefix, factsByPassage) {
  const joinValues = facts => facts.map(fact => fact.value).join('.');
  const factLists = Object.values(factsByPassage);
  return {
    titleKey: `${keyPrefix}.title`,
    headlineKey: `${keyPrefix}.headline.${joinValues(factLists[0])}`,
    passages: Object.entries(factsByPassage).map(([name, facts]) => ({
      key: `${keyPrefix}.${name}.${joinValues(facts)}`,
      parameters: facts[0].parameters,
    })),
    basis: factLists.flat(),
  };
}

/**
 * Returns the text of `reading`, a topic or a spouse profile, in the language of the translator
 * `t`: `{title, headline, passages}`.
 */
export function describeReadingBody(t, {titleKey, headlineKey, passages}) {
  return {
    title: t(titleKey),
    headline: t(headlineKey),
    passages: passages.map(({key, parameters}) => t(key, parameters)),
  };
}

/** Returns the result of describeReadingBody with `basisLine`, the basis as one line. */
export function describeReading(t, reading) {
  const items = reading.basis.map(fact => describeFact(t, fact));
  return {
    ...describeReadingBody(t, reading),
    basisLine: formatBasisLine(t, items),
  };
}
