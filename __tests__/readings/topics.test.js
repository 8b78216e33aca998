import i18n from '../../src/locales/i18n';
import {describeReading} from '../../src/readings/reading';
import {readTopics} from '../../src/readings/topics';
import {buildChart} from '../support/charts';

const TODAY = '2027-01-08';
const chart = buildChart();

function describeTopic(id, {today = TODAY, ...birth} = {}) {
  const topics = readTopics(buildChart(birth), today);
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
