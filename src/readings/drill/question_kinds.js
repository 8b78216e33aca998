// Each builder takes a chart and `random`, and returns `{subjects, answer, distractors}`. The
// distractors are all wrong, and the most instructive come first.
import {chunk} from 'es-toolkit/array/chunk';
import {difference} from 'es-toolkit/array/difference';
import {partition} from 'es-toolkit/array/partition';
import {union} from 'es-toolkit/array/union';
import {without} from 'es-toolkit/array/without';
import {BRANCHES, POSITIONS, STEMS} from '../../bazi/cycle';
import {ELEMENTS, getElement} from '../../bazi/elements';
import {getRelationTypes, RELATION_TYPES} from '../../bazi/relations';
import {
  getGroupElement,
  getTenGod,
  TEN_GOD_GROUPS,
  TEN_GODS_BY_GROUP,
} from '../../bazi/ten_gods';
import {pickItem, shuffleItems} from '../../utils/sampling';

const PILLAR_FIELDS = {
  stem: 'stem',
  branch: 'branch',
  hiddenStem: 'activeHiddenStem',
};
const STEM_PAIRS = chunk(STEMS, 2);
const VOID_PAIRS = chunk(BRANCHES, 2).map(pair => pair.join(''));
const BRANCH_RELATION_TYPES = without(RELATION_TYPES, 'stemCombination');
// The relation types in which a character has exactly one partner.
const PARTNER_RELATION_TYPES = [
  'stemCombination',
  'branchCombination',
  'clash',
];

function buildSubject(chart, position, source) {
  return {
    position,
    source,
    character: chart.pillars[position][PILLAR_FIELDS[source]],
  };
}

/** Lists the other half of the pair with `answer`, then whole pairs, so that no pair stands out. */
function listPairedDistractors(random, pairs, answer) {
  const [[answerPair], otherPairs] = partition(pairs, pair =>
    pair.includes(answer),
  );
  return [
    ...without(answerPair, answer),
    ...shuffleItems(random, otherPairs).flat(),
  ];
}

function buildElementPolarityQuestion(chart, random) {
  const subject = buildSubject(chart, pickItem(random, POSITIONS), 'stem');
  return {
    subjects: [subject],
    answer: subject.character,
    distractors: listPairedDistractors(random, STEM_PAIRS, subject.character),
  };
}

function buildElementCycleQuestion(chart, random) {
  const tenGodGroup = pickItem(random, without(TEN_GOD_GROUPS, 'companion'));
  const answer = getGroupElement(chart.dayMaster, tenGodGroup);
  return {
    tenGodGroup,
    subjects: [buildSubject(chart, 'day', 'stem')],
    answer,
    distractors: without(ELEMENTS, answer, getElement(chart.dayMaster)),
  };
}

function buildTenGodQuestion(chart, random) {
  const subject = pickItem(random, [
    ...without(POSITIONS, 'day').map(position =>
      buildSubject(chart, position, 'stem'),
    ),
    ...POSITIONS.map(position => buildSubject(chart, position, 'hiddenStem')),
  ]);
  const answer = getTenGod(chart.dayMaster, subject.character);
  return {
    subjects: [buildSubject(chart, 'day', 'stem'), subject],
    answer,
    distractors: listPairedDistractors(
      random,
      Object.values(TEN_GODS_BY_GROUP),
      answer,
    ),
  };
}

function buildHiddenStemQuestion(chart, random) {
  const position = pickItem(random, POSITIONS);
  const {hiddenStems, activeHiddenStem} = chart.pillars[position];
  const stems = union(
    hiddenStems.map(part => part.stem),
    shuffleItems(random, STEMS),
  );
  return {
    subjects: [buildSubject(chart, position, 'branch')],
    answer: activeHiddenStem,
    distractors: without(stems, activeHiddenStem),
  };
}

function buildVoidBranchesQuestion(chart, random) {
  const answer = chart.voidBranches.join('');
  return {
    subjects: [
      buildSubject(chart, 'day', 'stem'),
      buildSubject(chart, 'day', 'branch'),
    ],
    answer,
    distractors: shuffleItems(random, without(VOID_PAIRS, answer)),
  };
}

function buildRelationPartnerQuestion(chart, random) {
  const relationType = pickItem(random, PARTNER_RELATION_TYPES);
  const source = relationType === 'stemCombination' ? 'stem' : 'branch';
  const subject = buildSubject(chart, pickItem(random, POSITIONS), source);
  const [[answer], otherCharacters] = partition(
    source === 'stem' ? STEMS : BRANCHES,
    character =>
      getRelationTypes(subject.character, character).includes(relationType),
  );
  return {
    relationType,
    subjects: [subject],
    answer,
    distractors: shuffleItems(
      random,
      without(otherCharacters, subject.character),
    ),
  };
}

function listBranchRelations(chart) {
  return chart.relations.filter(({type}) =>
    BRANCH_RELATION_TYPES.includes(type),
  );
}

function buildRelationTypeQuestion(chart, random) {
  const {type, positions, characters} = pickItem(
    random,
    listBranchRelations(chart),
  );
  // A pair can hold several relations, and none of them is a distractor.
  const absentTypes = difference(
    BRANCH_RELATION_TYPES,
    getRelationTypes(...characters),
  );
  return {
    subjects: positions.map(position =>
      buildSubject(chart, position, 'branch'),
    ),
    answer: type,
    distractors: shuffleItems(random, absentTypes),
  };
}

export const QUESTION_BUILDERS = {
  elementPolarity: buildElementPolarityQuestion,
  elementCycle: buildElementCycleQuestion,
  tenGod: buildTenGodQuestion,
  hiddenStem: buildHiddenStemQuestion,
  voidBranches: buildVoidBranchesQuestion,
  relationPartner: buildRelationPartnerQuestion,
  relationType: buildRelationTypeQuestion,
};

/** Returns whether `chart` has what a question of `kind` asks about. */
export function canBuildQuestion(chart, kind) {
  return kind !== 'relationType' || listBranchRelations(chart).length > 0;
}
