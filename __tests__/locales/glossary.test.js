import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {difference} from 'es-toolkit/array/difference';
import {uniq} from 'es-toolkit/array/uniq';
import {BRANCHES, POSITIONS, STEMS} from '../../src/bazi/cycle';
import {ELEMENTS, getPolarity} from '../../src/bazi/elements';
import {getHiddenStems, getMainStem} from '../../src/bazi/hidden_stems';
import {LIFE_STAGES, getLifeStage} from '../../src/bazi/life_stages';
import {RELATION_TYPES, getRelationTypes} from '../../src/bazi/relations';
import {getTermEntry} from '../../src/bazi/solar_terms';
import {TEN_GODS, TEN_GOD_GROUPS, getTenGod} from '../../src/bazi/ten_gods';
import {
  GLOSSARY_CATEGORIES,
  getGlossaryEntry,
  listRelatedEntries,
  searchGlossary,
} from '../../src/locales/glossary';
import i18n from '../../src/locales/i18n';

const ENGINE_TERM_IDS = Object.entries({
  element: ELEMENTS,
  polarity: uniq(STEMS.map(getPolarity)),
  tenGod: TEN_GODS,
  tenGodGroup: TEN_GOD_GROUPS,
  lifeStage: LIFE_STAGES,
  relation: RELATION_TYPES,
  hiddenStemRole: getHiddenStems('寅', 'threePart').map(({role}) => role),
  pillar: POSITIONS,
  solarTerm: BRANCHES.map((_, month) => getTermEntry(2000 * 12 + month).index),
}).flatMap(([type, values]) => values.map(value => `${type}.${value}`));

function listIds(language, filter) {
  return searchGlossary(language, filter).map(({id}) => id);
}

function listLiteralTermIdsInSource() {
  return readdirSync('src', {recursive: true})
    .filter(path => path.endsWith('.js'))
    .flatMap(path =>
      Array.from(
        readFileSync(join('src', path), 'utf8').matchAll(
          /termId(?:="|: ')([^"']+)/g,
        ),
        match => match[1],
      ),
    );
}

function findPartner(characters, character, relationType) {
  return characters.find(other =>
    getRelationTypes(character, other).includes(relationType),
  );
}

it('has the same entries in the same order in both languages', () => {
  expect(listIds('en')).toEqual(listIds('ja'));
});

it('has at least 120 distinct entries', () => {
  expect(uniq(listIds('ja')).length).toBeGreaterThanOrEqual(120);
});

it('has an entry for every literal termId in the source', () => {
  expect(difference(listLiteralTermIdsInSource(), listIds('ja'))).toEqual([]);
});

it('rejects an unknown termId', () => {
  expect(() => getGlossaryEntry('en', 'stem.子')).toThrow(
    'termId must be a glossary id, got stem.子',
  );
});

describe.each(['ja', 'en'])('in %s', language => {
  const entries = searchGlossary(language);

  it('names every value of the engine as the screens do', () => {
    const t = i18n.getFixedT(language);

    expect(
      ENGINE_TERM_IDS.map(id => getGlossaryEntry(language, id).term),
    ).toEqual(ENGINE_TERM_IDS.map(id => t(`terms.${id}`)));
  });

  it('gives every entry a reading and a body', () => {
    expect(entries.filter(({reading, body}) => !reading || !body)).toEqual([]);
  });

  it('lists the categories in study order', () => {
    expect(uniq(entries.map(({category}) => category))).toEqual(
      GLOSSARY_CATEGORIES,
    );
  });

  it('links every entry to existing entries', () => {
    expect(
      entries.filter(({id}) => listRelatedEntries(language, id).length === 0),
    ).toEqual([]);
  });

  it('ranks every entry first for its own term', () => {
    expect(
      entries.map(({term}) => listIds(language, {query: term})[0]),
    ).toEqual(listIds(language));
  });

  it.each([
    ['天中殺', 'voidBranches'],
    ['七殺', 'tenGod.sevenKillings'],
    ['正印', 'tenGod.directResource'],
    ['甲', 'stem.甲'],
    ['きのえ', 'stem.甲'],
    ['クウボウ', 'voidBranches'],
    ['ｿﾞｳｶﾝ', 'hiddenStems'],
    ['藏干', 'hiddenStems'],
    [' DAY  master ', 'dayMaster'],
    ['kubo', 'voidBranches'],
    ['self punishment', 'selfPunishment'],
    ['monk', 'branch.申'],
  ])('ranks the best match for "%s" first', (query, expectedId) => {
    expect(listIds(language, {query})[0]).toBe(expectedId);
  });

  it('limits a search to the category', () => {
    expect(listIds(language, {query: 'yang wood', category: 'stems'})).toEqual([
      'stem.甲',
    ]);
  });
});

describe('agreement with the engine', () => {
  const getBodies = termId =>
    ['ja', 'en'].map(language => getGlossaryEntry(language, termId).body);

  it.each(STEMS)('states the combination of the stem %s', stem => {
    const partner = findPartner(STEMS, stem, 'stemCombination');

    expect(getBodies(`stem.${stem}`)).toEqual([
      expect.stringContaining(`${partner}と干合`),
      expect.stringContaining(`combines with ${partner}`),
    ]);
  });

  it.each(BRANCHES)(
    'states the main stem and relations of the branch %s',
    branch => {
      const stem = getMainStem(branch);
      const partner = findPartner(BRANCHES, branch, 'branchCombination');
      const opposite = findPartner(BRANCHES, branch, 'clash');

      expect(getBodies(`branch.${branch}`)).toEqual([
        expect.stringMatching(
          `本気は${stem}.*${partner}と支合し、${opposite}と冲`,
        ),
        expect.stringMatching(
          `main stem is ${stem}.*combines with ${partner} and clashes with ${opposite}`,
        ),
      ]);
    },
  );

  it('names the branches whose main stem has the opposite polarity', () => {
    const branches = BRANCHES.filter(
      branch => getPolarity(branch) !== getPolarity(getMainStem(branch)),
    );

    expect(getBodies('hiddenStemRole.main')).toEqual([
      expect.stringContaining(`。${branches.join('・')}は`),
      expect.stringMatching(`In ${branches.join('(, | and )')} its`),
    ]);
  });

  it.each(STEMS)('gives %s as the example of its ten god for 甲', stem => {
    expect(getBodies(`tenGod.${getTenGod('甲', stem)}`)).toEqual([
      expect.stringContaining(`甲なら${stem}`),
      expect.stringContaining(`${stem} for a 甲`),
    ]);
  });

  it.each(BRANCHES)(
    'gives %s as the example of its life stage for 甲',
    branch => {
      expect(getBodies(`lifeStage.${getLifeStage('甲', branch)}`)).toEqual([
        expect.stringContaining(`甲なら${branch}`),
        expect.stringContaining(`meets it in ${branch}`),
      ]);
    },
  );
});
