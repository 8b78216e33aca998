import {getElement, getPolarity} from '../../bazi/elements';
import {TEN_GODS_BY_GROUP} from '../../bazi/ten_gods';
import {
  ELEMENT_LINKS,
  formatDayRanges,
  formatElementLink,
  formatPolarityAndElement,
} from './phrases';

function listStemTermIds(stem) {
  return [`polarity.${getPolarity(stem)}`, `element.${getElement(stem)}`];
}

function describeDayCount(t, {chart}) {
  const {hiddenStemTable} = chart.calculationMethod;
  return {
    headline: t('board.detail.dayCount', {dayCount: chart.termDayCount}),
    body: t(`trace.steps.dayCount.body.${hiddenStemTable}`),
    termIds: ['termEntry', `solarTerm.${chart.termEntry.index}`],
  };
}

function getHiddenStemState({pillar, stem}) {
  if (pillar.hiddenStems.length === 1) {
    return 'single';
  }
  return stem === pillar.activeHiddenStem ? 'active' : 'inactive';
}

function describeHiddenStem(t, trace) {
  const {chart, pillar, role, stem} = trace;
  const state = getHiddenStemState(trace);
  const values = {
    stem,
    branch: pillar.branch,
    activeStem: pillar.activeHiddenStem,
    dayCount: chart.termDayCount,
    ranges: formatDayRanges(t, pillar.hiddenStems),
  };
  return {
    headline: t(`trace.steps.hiddenStem.headline.${state}`, values),
    body: t(`trace.steps.hiddenStem.body.${state}`, values),
    termIds: ['hiddenStems', `hiddenStemRole.${role}`],
  };
}

function describeDayMaster(t, {chart: {dayMaster}}) {
  const values = {
    stem: dayMaster,
    polarityAndElement: formatPolarityAndElement(t, dayMaster),
  };
  return {
    headline: t('trace.steps.dayMaster.headline', values),
    body: t('trace.steps.dayMaster.body', values),
    termIds: ['dayMaster', ...listStemTermIds(dayMaster)],
  };
}

function describeStem(t, {stem}) {
  return {
    headline: t('trace.steps.stem.headline', {
      stem,
      polarityAndElement: formatPolarityAndElement(t, stem),
    }),
    body: t('trace.steps.stem.body'),
    termIds: ['stem', ...listStemTermIds(stem)],
  };
}

function describeElements(t, {chart, derivation: {tenGodGroup}}) {
  const {type} = ELEMENT_LINKS[tenGodGroup];
  return {
    headline: formatElementLink(t, chart.dayMaster, tenGodGroup),
    body: t(`trace.steps.elements.body.${tenGodGroup}`),
    termIds: [type === 'same' ? 'element' : type, `tenGodGroup.${tenGodGroup}`],
  };
}

function describePolarity(t, {stem, derivation}) {
  const {tenGodGroup, isSamePolarity} = derivation;
  const [sameTenGod, oppositeTenGod] = TEN_GODS_BY_GROUP[tenGodGroup];
  return {
    headline: t(
      `trace.steps.polarity.headline.${isSamePolarity ? 'same' : 'opposite'}`,
      {polarity: t(`terms.polarity.${getPolarity(stem)}`)},
    ),
    body: t('trace.steps.polarity.body', {
      group: t(`terms.tenGodGroup.${tenGodGroup}`),
      sameTenGod: t(`terms.tenGod.${sameTenGod}`),
      oppositeTenGod: t(`terms.tenGod.${oppositeTenGod}`),
    }),
    termIds: ['polarity', 'tenGod'],
  };
}

function describeTenGod(t, {chart, stem, derivation: {tenGod}}) {
  return {
    headline: t('trace.steps.tenGod.headline', {
      stem,
      dayMaster: chart.dayMaster,
      tenGod: t(`terms.tenGod.${tenGod}`),
    }),
    body: t(`trace.steps.tenGod.body.${tenGod}`),
    termIds: [`tenGod.${tenGod}`],
  };
}

function describeGroups(t) {
  return {
    headline: t('trace.steps.groups.headline'),
    body: t('trace.steps.groups.body'),
    termIds: ['generates', 'controls'],
  };
}

function describeNoTenGod(t, {stem}) {
  return {
    headline: t('trace.steps.noTenGod.headline'),
    body: t('trace.steps.noTenGod.body', {stem}),
    termIds: ['tenGod', 'tenGod.friend'],
  };
}

const STEP_DESCRIBERS = {
  dayCount: describeDayCount,
  hiddenStem: describeHiddenStem,
  dayMaster: describeDayMaster,
  stem: describeStem,
  elements: describeElements,
  polarity: describePolarity,
  tenGod: describeTenGod,
  groups: describeGroups,
  noTenGod: describeNoTenGod,
};

/** Returns `{headline, body, termIds}` for the step `stepId` of `trace`. */
export function describeTraceStep(t, trace, stepId) {
  return STEP_DESCRIBERS[stepId](t, trace);
}
