import {joinParts} from '../../../locales/formatters';
import {getStrokePolarity} from '../../../name_analysis/arrangements';
import {NAME_PARTS} from '../../../name_analysis/characters';
import {POLARITY_SYMBOLS, describeNameResults} from '../../../readings/name';
import {
  addHeading,
  buildElementTile,
  buildEntry,
  buildPassage,
} from '../blocks';

const LINKED_GRID_IDS = {
  heavenPerson: ['heaven', 'person'],
  personEarth: ['person', 'earth'],
};

function describeCharacter(t, {char, strokes}) {
  const polarity = getStrokePolarity(strokes);
  return {
    character: char,
    strokes: t('name.shortStrokes', {strokes}),
    polarity: `${POLARITY_SYMBOLS[polarity]} ${t(`terms.polarity.${polarity}`)}`,
  };
}

function buildCharacterBlock(t, {form, characters}) {
  return {
    type: 'nameCharacters',
    parts: NAME_PARTS.map(part =>
      characters
        .filter(character => character.part === part)
        .map(character => describeCharacter(t, character)),
    ),
    note: [
      t(`report.nameForms.${form}`),
      t('name.method'),
      characters.some(({isOverridden}) => isOverridden) &&
        t('report.editedStrokes'),
    ]
      .filter(Boolean)
      .join(t('format.sentenceSeparator')),
  };
}

function buildGridEntry({
  label,
  number,
  title,
  scope,
  rating,
  ratingLabel,
  meaning,
}) {
  const isFortunate = rating === 'fortunate';
  return buildEntry({
    label,
    number,
    headline: title,
    badge: isFortunate ? ratingLabel : null,
    tags: [scope, !isFortunate && ratingLabel],
    text: meaning,
  });
}

function buildTalentEntries(t, {elements, links}) {
  return links.map(({id, title, typeLabel, text}) =>
    buildEntry({
      tiles: LINKED_GRID_IDS[id].map(gridId =>
        buildElementTile(t, elements[gridId]),
      ),
      headline: title,
      tags: [typeLabel],
      text,
    }),
  );
}

function buildCheckEntry(t, {label, element, isFavorable, outcomeLabel, text}) {
  return buildEntry({
    tiles: [buildElementTile(t, element)],
    headline: t('report.gridName', {grid: label}),
    badge: isFavorable ? outcomeLabel : null,
    tags: [!isFavorable && outcomeLabel],
    text,
  });
}

export function buildNameBlocks({t, nameAnalysis}) {
  if (!nameAnalysis?.results) {
    return [];
  }
  const {grids, threeTalents, yinYang, crossCheck} = describeNameResults(
    t,
    nameAnalysis.results,
  );
  return [
    buildCharacterBlock(t, nameAnalysis),
    ...addHeading({title: t('name.gridsTitle')}, grids.map(buildGridEntry)),
    ...addHeading(
      {title: t('name.threeTalents.title')},
      buildTalentEntries(t, threeTalents),
    ),
    ...addHeading(
      {
        title: t('name.yinYang.title'),
        note: joinParts(t, [yinYang.symbols, yinYang.patternLabel]),
      },
      [buildPassage({paragraphs: [yinYang.text]})],
    ),
    ...addHeading(
      {
        title: t('name.crossCheck.title'),
        note: crossCheck.basis,
        summary: crossCheck.headline,
      },
      crossCheck.checks.map(check => buildCheckEntry(t, check)),
    ),
  ];
}
