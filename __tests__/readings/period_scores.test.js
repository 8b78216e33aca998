import {SCORE_AXES, scorePeriod} from '../../src/readings/period_scores';
import {buildChart} from '../support/charts';

function scorePillar([stem, branch], birthOverrides) {
  return scorePeriod(buildChart(birthOverrides), {
    stem,
    branch,
  });
}

it.each([
  ['丁未', [2, 3, 3, 5]],
  ['壬寅', [2, 3, 3, 2]],
  ['辛丑', [3, 4, 3, 4]],
  ['乙巳', [3, 1, 3, 3]],
  ['戊申', [3, 5, 3, 4]],
  ['庚戌', [2, 4, 2, 3]],
  ['壬子', [5, 4, 4, 3]],
])('scores %s as %j', (characters, expected) => {
  const scores = scorePillar(characters);

  expect(SCORE_AXES.map(axis => scores[axis].score)).toEqual(expected);
});

it.each([
  ['壬子', 'female', 'overall', ['favorable', 'dayHalfTrine']],
  ['乙巳', 'female', 'overall', ['dayBranchCombination', 'unfavorable']],
  ['戊辰', 'female', 'work', ['officer', 'unfavorable']],
  ['戊申', 'female', 'work', ['officer', 'monthBranchCombination']],
  ['乙亥', 'female', 'work', ['monthClash', 'hurtingOfficerStem']],
  ['甲午', 'female', 'money', ['wealth', 'eatingGodStem', 'unfavorable']],
  ['癸亥', 'female', 'money', ['favorable', 'robWealthStem', 'void']],
  ['丁卯', 'female', 'love', ['stemCombination']],
  ['丁卯', 'male', 'love', ['spouseStar', 'stemCombination']],
  ['癸卯', 'female', 'love', []],
  ['癸卯', 'male', 'love', ['robWealthStemForMan']],
  ['乙卯', 'female', 'love', ['hurtingOfficerStemForWoman']],
  ['乙卯', 'male', 'love', []],
])(
  'gives %s, for a %s client, the %s reasons %j',
  (characters, sex, axis, expected) => {
    const {reasons} = scorePillar(characters, {sex})[axis];

    expect(reasons.map(reason => reason.condition)).toEqual(expected);
  },
);

it('clamps a total of 6 to 5', () => {
  // The day pillar is 己丑, so 甲子 is the spouse star and combines with both its characters.
  const {love} = scorePillar('甲子', {birthDate: '1988-08-02'});

  expect(love).toMatchObject({
    score: 5,
    reasons: [{points: 1}, {points: 1}, {points: 1}],
  });
});
