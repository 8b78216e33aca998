// Turns the results of analyzeName into text. `t` is the i18next translator.
import {formatStrength, joinParts} from '../locales/formatters';
import {GRID_IDS, rateGridNumber} from '../name_analysis/grids';

export const POLARITY_SYMBOLS = {yang: '○', yin: '●'};

function describeGridNumber(t, grids, gridId) {
  const number = grids[gridId];
  if (gridId === 'heaven') {
    return {
      rating: 'unrated',
      title: t('name.heavenTitle'),
      meaning: t('name.heavenMeaning'),
    };
  }
  // A number that recurs refers to its first grid, so that no meaning is printed twice.
  const firstGridId = GRID_IDS.find(
    id => id !== 'heaven' && grids[id] === number,
  );
  return {
    rating: rateGridNumber(number),
    title: t(`name.numbers.${number}.title`),
    meaning:
      firstGridId === gridId
        ? t(`name.numbers.${number}.meaning`)
        : t(`name.repeatedMeanings.${gridId}`, {
            grid: t(`name.grids.${firstGridId}.label`),
          }),
  };
}

function describeGrid(t, grids, gridId) {
  const description = describeGridNumber(t, grids, gridId);
  return {
    ...description,
    gridId,
    number: grids[gridId],
    label: t(`name.grids.${gridId}.label`),
    scope: t(`name.grids.${gridId}.scope`),
    ratingLabel: t(`name.ratings.${description.rating}`),
  };
}

function describeLink(t, {id, type, direction}) {
  const textKey = ['name.threeTalents', id, type, direction]
    .filter(Boolean)
    .join('.');
  return {
    id,
    direction,
    title: t(`name.threeTalents.${id}.title`),
    typeLabel: t(`name.threeTalents.linkTypes.${type}`),
    text: t(textKey),
  };
}

function describeYinYang(t, {polarities, pattern}) {
  const textId = pattern === 'oneSided' ? polarities[0] : pattern;
  return {
    symbols: polarities.map(polarity => POLARITY_SYMBOLS[polarity]).join(''),
    patternLabel: t(`name.yinYang.patterns.${pattern}`),
    text: t(`name.yinYang.texts.${textId}`),
  };
}

function describeCrossCheck(t, crossCheck) {
  const {isStrong, favorableElements, checks} = crossCheck;
  const strength = isStrong ? 'strong' : 'weak';
  const favorableCount = checks.filter(check => check.isFavorable).length;
  return {
    headline: t(`name.crossCheck.headlines.${favorableCount}`),
    basis: t('name.crossCheck.basis', {
      strength: formatStrength(t, crossCheck),
      elements: joinParts(
        t,
        favorableElements.map(element => t(`terms.element.${element}`)),
      ),
    }),
    checks: checks.map(check => {
      const outcome = check.isFavorable ? 'favorable' : 'unfavorable';
      return {
        ...check,
        label: t(`name.grids.${check.gridId}.label`),
        outcomeLabel: t(`name.crossCheck.outcomes.${outcome}`),
        text: t(`name.crossCheck.${check.gridId}.${strength}.${outcome}`, {
          element: t(`terms.element.${check.element}`),
        }),
      };
    }),
  };
}

/** Returns the text of `results`, which are those of analyzeName and not null. */
export function describeNameResults(
  t,
  {grids, threeTalents, yinYang, crossCheck},
) {
  return {
    grids: GRID_IDS.map(gridId => describeGrid(t, grids, gridId)),
    threeTalents: {
      elements: threeTalents.elements,
      links: threeTalents.links.map(link => describeLink(t, link)),
    },
    yinYang: {polarities: yinYang.polarities, ...describeYinYang(t, yinYang)},
    crossCheck: describeCrossCheck(t, crossCheck),
  };
}
