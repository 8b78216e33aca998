import {getCycleIndex, getCyclePillar, STEMS} from '../../bazi/cycle';
import {getElement} from '../../bazi/elements';
import {getRelationTypes, RELATION_PAIRS} from '../../bazi/relations';
import {deriveTenGod} from '../../bazi/ten_gods';
import {joinParts} from '../../locales/formatters';
import {joinCharacterGroups} from '../line_breaks';
import {
  ELEMENT_LINKS,
  formatDayRanges,
  formatElementLink,
  formatPolarityAndElement,
} from '../trace/phrases';

/** Formats a term in Japanese, followed by its translation when that differs. */
function formatTermChoice(t, termKey) {
  const japaneseName = t(termKey, {lng: 'ja'});
  const name = t(termKey);
  return name === japaneseName ? name : `${japaneseName} ${name}`;
}

function formatCharacterChoice(t, characters) {
  const names = Array.from(characters, character =>
    t(`terms.character.${character}`),
  );
  return `${characters} ${joinParts(t, names)}`;
}

function formatCyclePillar(cycleIndex) {
  const {stem, branch} = getCyclePillar(cycleIndex);
  return stem + branch;
}

function formatRelationPairs(t, relationType) {
  return t(`drill.relationRule.${relationType}`, {
    pairs: RELATION_PAIRS[relationType].join(t('trace.listSeparator')),
  });
}

function describeElementPolarity(t, {answer}) {
  return {
    prompt: t('drill.elementPolarity.prompt'),
    formatChoice: stem => formatPolarityAndElement(t, stem),
    explanation: t('drill.elementPolarity.explanation', {
      stem: answer,
      polarityAndElement: formatPolarityAndElement(t, answer),
    }),
    termIds: ['element', 'polarity'],
  };
}

function describeElementCycle(t, {chart: {dayMaster}, tenGodGroup}) {
  return {
    prompt: t(`drill.elementCycle.prompt.${tenGodGroup}`, {
      element: t(`terms.element.${getElement(dayMaster)}`),
    }),
    formatChoice: element => formatTermChoice(t, `terms.element.${element}`),
    explanation: t('drill.elementCycle.explanation', {
      link: formatElementLink(t, dayMaster, tenGodGroup),
      rule: t(`trace.steps.elements.body.${tenGodGroup}`),
    }),
    termIds: [ELEMENT_LINKS[tenGodGroup].type, `tenGodGroup.${tenGodGroup}`],
  };
}

function describeTenGod(t, {subjects}) {
  const [dayMaster, stem] = subjects.map(subject => subject.character);
  const {tenGodGroup, isSamePolarity, tenGod} = deriveTenGod(dayMaster, stem);
  return {
    prompt: t('drill.tenGod.prompt'),
    formatChoice: choice => formatTermChoice(t, `terms.tenGod.${choice}`),
    explanation: t(
      `drill.tenGod.explanation.${isSamePolarity ? 'same' : 'opposite'}`,
      {
        dayMaster,
        stem,
        link: formatElementLink(t, dayMaster, tenGodGroup),
        group: t(`terms.tenGodGroup.${tenGodGroup}`),
        tenGod: t(`terms.tenGod.${tenGod}`),
      },
    ),
    termIds: [`tenGodGroup.${tenGodGroup}`, `tenGod.${tenGod}`],
  };
}

function describeHiddenStem(t, {chart, subjects: [subject], answer}) {
  const {branch, hiddenStems} = chart.pillars[subject.position];
  const {role} = hiddenStems.find(part => part.stem === answer);
  const dayCount = chart.termDayCount;
  return {
    prompt: t('drill.hiddenStem.prompt', {dayCount}),
    formatChoice: stem => formatCharacterChoice(t, stem),
    explanation: t(
      `drill.hiddenStem.explanation.${hiddenStems.length === 1 ? 'single' : 'multiple'}`,
      {
        branch,
        dayCount,
        stem: answer,
        ranges: formatDayRanges(t, hiddenStems),
      },
    ),
    termIds: ['hiddenStems', `hiddenStemRole.${role}`],
  };
}

function describeVoidBranches(t, {chart}) {
  const {day} = chart.pillars;
  const firstCycleIndex = getCycleIndex(day) - STEMS.indexOf(day.stem);
  const [firstBranch, secondBranch] = chart.voidBranches;
  return {
    prompt: t('drill.voidBranches.prompt'),
    formatChoice: branches => formatCharacterChoice(t, branches),
    explanation: t('drill.voidBranches.explanation', {
      dayPillar: day.stem + day.branch,
      firstPillar: formatCyclePillar(firstCycleIndex),
      lastPillar: formatCyclePillar(firstCycleIndex + STEMS.length - 1),
      firstBranch,
      secondBranch,
    }),
    termIds: ['voidBranches'],
  };
}

function describeRelationPartner(
  t,
  {relationType, subjects: [subject], answer},
) {
  return {
    prompt: t(`drill.relationPartner.prompt.${relationType}`),
    formatChoice: character => formatCharacterChoice(t, character),
    explanation: t('drill.relationPartner.explanation', {
      character: subject.character,
      partner: answer,
      rule: formatRelationPairs(t, relationType),
    }),
    termIds: [`relation.${relationType}`],
  };
}

function describeRelationType(t, {subjects, answer}) {
  const [first, second] = subjects.map(subject => subject.character);
  const relationTypes = getRelationTypes(first, second);
  const otherType = relationTypes.find(type => type !== answer);
  const rule = formatRelationPairs(t, answer);
  return {
    prompt: t('drill.relationType.prompt'),
    formatChoice: type => formatTermChoice(t, `terms.relation.${type}`),
    explanation: otherType
      ? t('drill.relationType.explanationWithOther', {
          rule,
          otherRelation: t(`terms.relation.${otherType}`),
        })
      : rule,
    termIds: relationTypes.map(type => `relation.${type}`),
  };
}

const QUESTION_DESCRIBERS = {
  elementPolarity: describeElementPolarity,
  elementCycle: describeElementCycle,
  tenGod: describeTenGod,
  hiddenStem: describeHiddenStem,
  voidBranches: describeVoidBranches,
  relationPartner: describeRelationPartner,
  relationType: describeRelationType,
};

/** Returns `{prompt, formatChoice, explanation, termIds}` for `question`. */
export function describeQuestion(t, question) {
  const text = QUESTION_DESCRIBERS[question.kind](t, question);
  return {...text, explanation: joinCharacterGroups(text.explanation)};
}
