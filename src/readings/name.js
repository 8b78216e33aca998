// Turns the results of analyzeName into text. `t` is the i18next translator.
import {formatStrength, joinParts} from '../locales/formatters';
import {GRID_IDS, rateGridNumber} from '../name_analysis/grids';

export const POLARITY_SYMBOLS = {yang: '○', yin: '●'};

function describeGrid(t, gridId, number) {
  // The whole family shares the heaven grid, so it is not rated.
  const rating = gridId === 'heaven' ? 'unrated' : rateGridNumber(number);
  return {
    gridId,
    number,
    rating,
    label: t(`name.grids.${gridId}.label`),
    scope: t(`name.grids.${gridId}.scope`),
    ratingLabel: t(`name.ratings.${rating}`),
    title: t(`name.numbers.${number}.title`),
    meaning:
      rating === 'unrated'
        ? t('name.heavenMeaning')
        : t(`name.numbers.${number}.meaning`),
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
    grids: GRID_IDS.map(gridId => describeGrid(t, gridId, grids[gridId])),
    threeTalents: {
      elements: threeTalents.elements,
      links: threeTalents.links.map(link => describeLink(t, link)),
    },
    yinYang: {polarities: yinYang.polarities, ...describeYinYang(t, yinYang)},
    crossCheck: describeCrossCheck(t, crossCheck),
  };
}
