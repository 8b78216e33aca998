import {uniqBy} from 'es-toolkit/array/uniqBy';
import {getRelationTypes} from '../bazi/relations';
import {findHeaviestElement, getElementPercent} from '../bazi/strength';
import {getTenGod, getTenGodGroup} from '../bazi/ten_gods';
import {joinParts} from '../locales/formatters';
import {formatNamedCharacter} from './chart_pair';

// Keyed by the ten-god group that one day master is to the other.
const HEADLINE_IDS = {
  companion: 'same',
  output: 'generating',
  wealth: 'controlling',
  officer: 'controlling',
  resource: 'generating',
};

/** Returns the fact that `buildFact(subjectChart, otherChart)` finds for each chart in turn. */
function buildMutualFacts(charts, buildFact) {
  return charts.map((chart, subjectIndex) => ({
    subjectIndex,
    ...buildFact(chart, charts[1 - subjectIndex]),
  }));
}

/** The first fact of `basis` decides whom the text calls `subject` and whom `other`. */
function buildPassage(textPath, basis) {
  return {textKey: `compatibility.${textPath}`, basis};
}

function buildRelationFact(type, characters) {
  return {
    type,
    subjectIndex: 0,
    characters,
    relationTypes: getRelationTypes(...characters),
  };
}

function hasDayMasterCombination([first, second]) {
  return getRelationTypes(first.dayMaster, second.dayMaster).includes(
    'stemCombination',
  );
}

function readDayMasters(charts) {
  const facts = buildMutualFacts(charts, (subject, other) => ({
    type: 'tenGod',
    characters: [subject.dayMaster, other.dayMaster],
    tenGod: getTenGod(subject.dayMaster, other.dayMaster),
  }));
  // Friend and Rob Wealth are the same in both directions, so one passage covers both people.
  const passages = uniqBy(facts, fact => fact.tenGod).map(fact =>
    buildPassage(`dayMasters.${fact.tenGod}`, [fact]),
  );
  if (!hasDayMasterCombination(charts)) {
    return passages;
  }
  const combinationFact = buildRelationFact('dayStems', facts[0].characters);
  return [
    buildPassage('dayMasters.stemCombination', [combinationFact]),
    ...passages,
  ];
}

function getDayBranchTextId({characters, relationTypes}) {
  const hasRelation = relationTypes.length > 0;
  if (characters[0] === characters[1]) {
    return hasRelation ? 'selfPunishment' : 'same';
  }
  // A pair that holds two relations has a passage of its own, such as clash_punishment.
  return hasRelation ? relationTypes.join('_') : 'none';
}

function readDayBranches(charts) {
  const fact = buildRelationFact(
    'dayBranches',
    charts.map(chart => chart.pillars.day.branch),
  );
  return [buildPassage(`dayBranches.${getDayBranchTextId(fact)}`, [fact])];
}

function readElements(charts) {
  const facts = buildMutualFacts(charts, (subject, other) => {
    const element = findHeaviestElement(other);
    return {
      type: 'element',
      element,
      percent: getElementPercent(other, element),
      favorableElements: subject.favorableElements,
      outcome: subject.favorableElements.includes(element)
        ? 'favorable'
        : 'unfavorable',
    };
  });
  const [first, second] = facts;
  if (first.element !== second.element) {
    return facts.map(fact =>
      buildPassage(`elements.${fact.element}.${fact.outcome}`, [fact]),
    );
  }
  if (first.outcome === second.outcome) {
    return [buildPassage(`elements.shared.${first.outcome}`, facts)];
  }
  // The subject of this passage is the person whom the shared element favours.
  const basis = first.outcome === 'favorable' ? facts : [second, first];
  return [buildPassage('elements.shared.mixed', basis)];
}

/**
 * Returns the compatibility summary of `chart` and `partnerChart` as `{headlineKey, sections}`.
 * Each section is `{id, passages}`, and each passage `{textKey, basis}`.
 */
export function readCompatibility(chart, partnerChart) {
  const charts = [chart, partnerChart];
  const headlineId = hasDayMasterCombination(charts)
    ? 'stemCombination'
    : HEADLINE_IDS[
        getTenGodGroup(getTenGod(chart.dayMaster, partnerChart.dayMaster))
      ];
  return {
    headlineKey: `compatibility.headlines.${headlineId}`,
    sections: [
      {id: 'dayMasters', passages: readDayMasters(charts)},
      {id: 'dayBranches', passages: readDayBranches(charts)},
      {id: 'elements', passages: readElements(charts)},
    ],
  };
}

/** Returns the interpolation values of `fact` for its passage and its basis line. */
function formatFactValues(t, fact, names) {
  const formatTerms = (kind, ids) =>
    joinParts(
      t,
      ids.map(id => t(`terms.${kind}.${id}`)),
    );
  const people = {
    subject: names[fact.subjectIndex],
    other: names[1 - fact.subjectIndex],
  };
  if (fact.type === 'element') {
    return {
      ...people,
      element: t(`terms.element.${fact.element}`),
      percent: fact.percent.toFixed(1),
      favorableElements: formatTerms('element', fact.favorableElements),
    };
  }
  return {
    ...people,
    subjectCharacter: formatNamedCharacter(t, fact.characters[0]),
    otherCharacter: formatNamedCharacter(t, fact.characters[1]),
    result:
      fact.type === 'tenGod'
        ? t(`terms.tenGod.${fact.tenGod}`)
        : formatTerms('relation', fact.relationTypes) ||
          t('compatibility.basis.noRelation'),
  };
}

/** Returns the text of `reading`, from readCompatibility. `names` are those of formatPairNames. */
export function describeCompatibility(t, reading, names) {
  const describePassage = ({textKey, basis}) => ({
    text: t(textKey, formatFactValues(t, basis[0], names)),
    basis: basis.map(fact =>
      t(`compatibility.basis.${fact.type}`, formatFactValues(t, fact, names)),
    ),
  });
  return {
    headline: t(reading.headlineKey),
    sections: reading.sections.map(({id, passages}) => ({
      id,
      title: t(`compatibility.sections.${id}`),
      passages: passages.map(describePassage),
    })),
  };
}
