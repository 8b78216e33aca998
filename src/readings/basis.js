// Turns the facts of a reading into text. `t` is the i18next translator.
import {formatPercent, formatStrength} from '../locales/formatters';
import {formatPolarityAndElement} from './trace/phrases';

/** Returns the name of a board cell, such as 月柱の蔵干. */
export function describeCell(t, {position, part}) {
  return t(`basis.cell.${part}`, {position: t(`terms.position.${position}`)});
}

/** Returns the names of `characters`, an array of stems and branches, such as Snake–Monkey. */
export function formatCaption(t, characters) {
  return characters
    .map(character => t(`terms.character.${character}`))
    .join('–');
}

function describeCharacters(t, characters, value) {
  const caption = formatCaption(t, characters);
  return {
    characters: characters.join(''),
    value: t('basis.captionedValue', {caption, value}),
    caption,
    uncaptionedValue: value,
  };
}

function describeLevel(t, {type, value, tenGodGroup, percent}) {
  const termId = `tenGodGroup.${tenGodGroup}`;
  return {
    label: t(`basis.label.${type}`, {group: t(`terms.${termId}`)}),
    value: `${t(`basis.level.${value}`)} ${formatPercent(percent)}`,
    termId,
  };
}

function describeShare(t, {type, percent}, termId) {
  return {
    label: t(`basis.label.${type}`),
    value: `${t(`terms.${termId}`)} ${formatPercent(percent)}`,
    termId,
  };
}

function describeElementShare(t, fact) {
  return describeShare(t, fact, `element.${fact.element}`);
}

function describeTerm(t, label, characters, termId) {
  return {
    label,
    ...describeCharacters(t, characters, t(`terms.${termId}`)),
    termId,
  };
}

const FACT_DESCRIBERS = {
  dayMaster: (t, {stem, cells}) => ({
    label: describeCell(t, cells[0]),
    characters: stem,
    value: formatPolarityAndElement(t, stem),
    termId: `stem.${stem}`,
  }),
  tenGod: (t, {value, stem, cells}) =>
    describeTerm(t, describeCell(t, cells[0]), [stem], `tenGod.${value}`),
  unknownTime: t => ({
    label: t('basis.label.birthTime'),
    value: t('basis.unknown'),
  }),
  lifeStage: (t, {value, branch}) =>
    describeTerm(t, t('basis.label.lifeStage'), [branch], `lifeStage.${value}`),
  strength: (t, fact) => ({
    label: t('basis.label.strength'),
    value: formatStrength(t, fact),
    termId: 'dayMaster',
  }),
  groupLevel: describeLevel,
  spouseStarLevel: describeLevel,
  heaviestGroup: (t, fact) =>
    describeShare(t, fact, `tenGodGroup.${fact.tenGodGroup}`),
  heaviestElement: describeElementShare,
  lightestElement: describeElementShare,
  groupBalance: (t, {independentPercent, institutionalPercent}) => ({
    label: t('basis.label.groupBalance'),
    value: t('basis.comparison', {
      first: formatPercent(independentPercent),
      second: formatPercent(institutionalPercent),
    }),
    termId: 'tenGod',
  }),
  branchRelation: (t, {value, position, branches}) => {
    const label = t(`basis.label.branchRelation.${position}`);
    return value === 'none'
      ? {label, value: t('basis.noRelation')}
      : describeTerm(t, label, branches, `relation.${value}`);
  },
  spouseStarPosition: (t, {value, stem, tenGod, cells: [cell]}) => {
    if (!cell) {
      return {
        label: t('basis.label.spouseStar'),
        value: value === 'hidden' ? t('basis.hiddenOnly') : t('basis.notShown'),
      };
    }
    const label = t('basis.label.spouseStarCell', {
      cell: describeCell(t, cell),
    });
    return describeTerm(t, label, [stem], `tenGod.${tenGod}`);
  },
  currentPeriod: (t, {value, period, parameters}) =>
    describeTerm(
      t,
      t(`basis.label.period.${parameters.periodType}`),
      [period.stem, period.branch],
      `tenGod.${value}`,
    ),
  nextPeriod: (t, {tenGodGroup, period, parameters}) =>
    describeTerm(
      t,
      t('basis.label.period.next', parameters),
      [period.stem, period.branch],
      `tenGodGroup.${tenGodGroup}`,
    ),
  voidYears: (t, {branches, parameters}) => ({
    label: t('basis.label.voidYears'),
    ...describeCharacters(t, branches, t('basis.yearPair', parameters)),
    termId: 'voidBranches',
  }),
};

/**
 * Returns `{label, value}` for `fact`. Where they apply, it adds `characters`, the stems and
 * branches read, `caption` and `uncaptionedValue`, the two parts of an English value, and
 * `termId`, the glossary entry that explains the value.
 */
export function describeFact(t, fact) {
  return FACT_DESCRIBERS[fact.type](t, fact);
}

/** Formats `item`, a result of describeFact, such as 月柱の蔵干 庚（偏印）. */
export function formatBasisItem(t, {label, characters, value}) {
  return characters
    ? t('basis.itemWithCharacters', {label, characters, value})
    : t('basis.item', {label, value});
}

/** Joins `texts` into one line that starts with "Basis". */
export function joinBasisTexts(t, texts) {
  return t('basis.line', {items: texts.join(t('basis.separator'))});
}

/** Formats `items`, results of describeFact, as one basis line. */
export function formatBasisLine(t, items) {
  return joinBasisTexts(
    t,
    items.map(item => formatBasisItem(t, item)),
  );
}
