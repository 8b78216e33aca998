import {uniqBy} from 'es-toolkit/array/uniqBy';
import {calculateThreeTalents, calculateYinYang} from './arrangements';
import {NAME_PARTS, detectNameForm, listNameCharacters} from './characters';
import {calculateGrids, getNumberElement} from './grids';

const CROSS_CHECKED_GRID_IDS = ['person', 'earth', 'total'];

function crossCheckGrids(
  grids,
  {isStrong, strengthPercent, favorableElements},
) {
  return {
    isStrong,
    strengthPercent,
    favorableElements,
    checks: CROSS_CHECKED_GRID_IDS.map(gridId => {
      const element = getNumberElement(grids[gridId]);
      return {
        gridId,
        element,
        isFavorable: favorableElements.includes(element),
      };
    }),
  };
}

/** Returns the distinct `characters` that lack a count. A 々 needs none of its own. */
export function listMissingCharacters(characters) {
  return uniqBy(
    characters.filter(
      ({strokes, isRepetition}) => strokes === null && !isRepetition,
    ),
    ({char}) => char,
  );
}

function calculateResults(characters, chart) {
  const [familyStrokes, givenStrokes] = NAME_PARTS.map(part =>
    characters
      .filter(character => character.part === part)
      .map(({strokes}) => strokes),
  );
  const isCountable = strokes => strokes.length > 0 && !strokes.includes(null);
  if (!isCountable(familyStrokes) || !isCountable(givenStrokes)) {
    return null;
  }
  const grids = calculateGrids(familyStrokes, givenStrokes);
  return {
    grids,
    threeTalents: calculateThreeTalents(grids),
    yinYang: calculateYinYang(familyStrokes, givenStrokes),
    crossCheck: crossCheckGrids(grids, chart),
  };
}

/**
 * Returns `{form, characters, missingCharacters, results}`. `results` is null while a character
 * lacks a count, or when the family or given name has no countable character.
 *
 * @param {{familyName: string, givenName: string}} client
 * @param {object} chart The client's chart, from calculateChart.
 * @param {{char: string, form: string, strokes: number}[]} [overrides] Of either form.
 * @param {?('new'|'old')} [chosenForm] Without it, the form that the name was typed in.
 */
export function analyzeName(client, chart, overrides = [], chosenForm = null) {
  const form = chosenForm ?? detectNameForm(client);
  const characters = listNameCharacters(client, overrides, form);
  return {
    form,
    characters,
    missingCharacters: listMissingCharacters(characters),
    results: calculateResults(characters, chart),
  };
}
