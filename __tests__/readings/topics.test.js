import {calculateChart} from '../../src/bazi/chart';
import i18n from '../../src/locales/i18n';
import {
  getBranchRelationFact,
  getGroupBalanceFact,
  getGroupLevelFact,
  getHeaviestGroupFact,
  getLightestElementFact,
} from '../../src/readings/chart_facts';
import {describeReading} from '../../src/readings/reading';
import {readTopics} from '../../src/readings/topics';
import {buildBirthInput} from '../support/builders';

const TODAY = '2027-01-08';
const chart = calculateChart(buildBirthInput());

function describeTopic(id, {today = TODAY, ...birth} = {}) {
  const topics = readTopics(calculateChart(buildBirthInput(birth)), today);
  return describeReading(
    i18n.getFixedT('ja'),
    topics.find(topic => topic.id === id),
  );
}

it('selects the passages of the twelve topics by their facts', () => {
  const valuesByTopic = readTopics(chart, TODAY).map(({id, basis}) => [
    id,
    ...basis.map(fact => fact.value),
  ]);

  expect(valuesByTopic).toEqual([
    ['character', '壬', 'indirectResource', 'weak'],
    ['talents', 'wealth', 'directWealth'],
    ['work', 'indirectResource', 'high'],
    ['careerChange', 'institutional', 'weak', 'branchCombination'],
    ['money', 'high', 'weak', 'low'],
    ['love', 'birth', 'high'],
    ['home', 'friend', 'branchCombination'],
    ['relationships', 'water', 'medium'],
    ['parents', 'sevenKillings', 'medium'],
    ['juniors', 'directWealth', 'low'],
    ['wellBeing', 'fire', 'wood'],
    ['turningPoints', 'robWealth', 'continuing.companion', 'consecutive'],
  ]);
});

it('states the basis on one line', () => {
  expect(describeTopic('character').basisLine).toBe(
    '根拠：日柱の天干 壬（陽の水）／月柱の蔵干 庚（偏印）／日主の強さ 身弱 26%',
  );
});

it('says that the birth time is unknown in place of the hour stem', () => {
  expect(describeTopic('juniors', {birthTime: null}).passages[0]).toMatch(
    /^出生時刻が不明のため/,
  );
});

describe('turning points', () => {
  it.each([
    ['1980-01-01', '最初の大運 丙辰（偏財）／13歳からの大運 乙卯（食傷）'],
    ['1989-01-01', '立運前（月柱） 丁巳（正財）／3歳からの大運 丙辰（財星）'],
    ['2031-05-16', 'いまの大運 癸丑（劫財）／43歳からの大運 壬子（比劫）'],
    ['2031-05-17', 'いまの大運 壬子（比肩）／53歳からの大運 辛亥（印星）'],
    ['2095-01-01', 'いまの大運 丙午（偏財）／113歳からの大運 乙巳（食傷）'],
  ])('on %s reads %s', (today, expected) => {
    expect(describeTopic('turningPoints', {today}).basisLine).toContain(
      expected,
    );
  });

  it.each([
    ['continues', '2031-05-16', /^43歳からの十年も.*主題が続きます/],
    ['changes', '2031-05-17', /^続く53歳からの大運は、知恵を深め/],
  ])('says that the theme %s after the period of %s', (_, today, expected) => {
    expect(describeTopic('turningPoints', {today}).passages[1]).toMatch(
      expected,
    );
  });

  it.each([
    ['1980-01-01', /^1994年と1995年/],
    ['2030-06-01', /^2030年と2031年/],
    ['2031-06-01', /^2031年は.*2042年/],
  ])('on %s names the void years %s', (today, expected) => {
    expect(describeTopic('turningPoints', {today}).passages[2]).toMatch(
      expected,
    );
  });
});

describe('chart facts', () => {
  const evenChart = {
    ...chart,
    elementWeights: {wood: 60, fire: 60, earth: 60, metal: 60, water: 60},
  };

  it.each([
    [29, 'low'],
    [30, 'medium'],
    [90, 'medium'],
    [91, 'high'],
  ])('rates a weight of %i in 300 as %s', (fire, expected) => {
    const weightedChart = {...chart, elementWeights: {fire}};

    expect(getGroupLevelFact(weightedChart, 'wealth').value).toBe(expected);
  });

  it('gives a tie between groups to Companion', () => {
    expect(getHeaviestGroupFact(evenChart).value).toBe('companion');
  });

  it('gives a tie in the career balance to Companion and Output', () => {
    expect(getGroupBalanceFact(evenChart).value).toBe('independent');
  });

  it('calls no element lacking when all five are equal', () => {
    expect(getLightestElementFact(evenChart).value).toBe('even');
  });

  it('marks the branches whose hidden stems count towards a share', () => {
    expect(getGroupLevelFact(chart, 'output').cells).toEqual([
      {position: 'year', part: 'branch'},
      {position: 'hour', part: 'branch'},
    ]);
  });

  it('reads a branch that is both combined and clashed as clashed', () => {
    // The day branch 申 combines with the month's 巳 and clashes with the hour's 寅.
    const clashedChart = calculateChart(buildBirthInput({birthTime: '04:00'}));

    expect(getBranchRelationFact(clashedChart, 'day').value).toBe('clash');
  });
});
