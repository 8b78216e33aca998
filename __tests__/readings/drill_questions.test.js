import {countBy} from 'es-toolkit/array/countBy';
import {LunarUtil} from 'lunar-javascript';
import {createSeededRandom} from '../../dev/samples/random';
import i18n from '../../src/locales/i18n';
import {describeQuestion} from '../../src/readings/drill/question_text';
import {generateQuestion} from '../../src/readings/drill/questions';

// The reference answers use lunar-javascript and the tables below, and nothing from src/bazi.
// prettier-ignore
const CHINESE_NAMES = {
  wood: '木', fire: '火', earth: '土', metal: '金', water: '水',
  friend: '比肩', robWealth: '劫财', eatingGod: '食神', hurtingOfficer: '伤官',
  indirectWealth: '偏财', directWealth: '正财', sevenKillings: '七杀', directOfficer: '正官',
  indirectResource: '偏印', directResource: '正印',
};
// In each sequence, the element of the group follows that of the day master.
const ELEMENT_SEQUENCES = {
  output: '木火土金水木',
  wealth: '木土水火金木',
  officer: '木金火水土木',
  resource: '木水金土火木',
};
// Each stem is followed by the last day that it governs.
// prettier-ignore
const THREE_PART_ROWS = {
  子: '壬10 癸', 丑: '癸9 辛12 己', 寅: '戊7 丙14 甲', 卯: '甲10 乙',
  辰: '乙9 癸12 戊', 巳: '戊7 庚14 丙', 午: '丙10 己20 丁', 未: '丁9 乙12 己',
  申: '戊7 壬14 庚', 酉: '庚10 辛', 戌: '辛9 丁12 戊', 亥: '戊7 甲14 壬',
};
// prettier-ignore
const TWENTY_EIGHT_ROWS = {
  ...THREE_PART_ROWS,
  子: '癸', 卯: '乙', 酉: '辛', 午: '己19 丁', 亥: '甲12 壬', 巳: '戊5 庚14 丙', 申: '戊10 壬13 庚',
};

function findActiveHiddenStem(branch, dayCount, hiddenStemTable) {
  if (hiddenStemTable === 'mainOnly') {
    return LunarUtil.ZHI_HIDE_GAN[branch][0];
  }
  const rows =
    hiddenStemTable === 'threePart' ? THREE_PART_ROWS : TWENTY_EIGHT_ROWS;
  return rows[branch]
    .split(' ')
    .find(part => part.length === 1 || dayCount <= Number(part.slice(1)))[0];
}

function hasRelation(type, first, second) {
  const sequence =
    type === 'stemCombination'
      ? '甲乙丙丁戊己庚辛壬癸'
      : '子丑寅卯辰巳午未申酉戌亥';
  const indexSum = sequence.indexOf(first) + sequence.indexOf(second);
  const distance = Math.abs(sequence.indexOf(first) - sequence.indexOf(second));
  const punishmentPattern =
    first === second ? /[辰午酉亥]/ : /[寅巳申]{2}|[丑戌未]{2}|[子卯]{2}/;
  return {
    stemCombination: distance === 5,
    branchCombination: indexSum % 12 === 1,
    halfTrine: [4, 8].includes(distance) && /[子卯午酉]/.test(first + second),
    clash: distance === 6,
    punishment: punishmentPattern.test(first + second),
    harm: indexSum % 12 === 7,
  }[type];
}

function isCorrectChoice(question, choice, hiddenStemTable) {
  const [first, second] = question.subjects.map(subject => subject.character);
  switch (question.kind) {
    case 'elementPolarity':
      return LunarUtil.SHI_SHEN[first + choice] === CHINESE_NAMES.friend;
    case 'elementCycle':
      return ELEMENT_SEQUENCES[question.tenGodGroup].includes(
        LunarUtil.WU_XING_GAN[first] + CHINESE_NAMES[choice],
      );
    case 'tenGod':
      return LunarUtil.SHI_SHEN[first + second] === CHINESE_NAMES[choice];
    case 'hiddenStem':
      return (
        findActiveHiddenStem(
          first,
          question.chart.termDayCount,
          hiddenStemTable,
        ) === choice
      );
    case 'voidBranches':
      return LunarUtil.getXunKong(first + second) === choice;
    case 'relationPartner':
      return hasRelation(question.relationType, first, choice);
    case 'relationType':
      return hasRelation(choice, first, second);
    default:
      throw new Error(
        `question.kind has no reference answer, got ${question.kind}`,
      );
  }
}

function generateQuestions({topic = 'all', hiddenStemTable} = {}) {
  const random = createSeededRandom(1);
  return Array.from({length: 1000}, () =>
    generateQuestion(random, topic, {hiddenStemTable}),
  );
}

it.each(['threePart', 'twentyEight', 'mainOnly'])(
  'gives each of 1,000 questions exactly one right choice with the %s table',
  hiddenStemTable => {
    for (const question of generateQuestions({hiddenStemTable})) {
      const correctChoices = question.choices.filter(choice =>
        isCorrectChoice(question, choice, hiddenStemTable),
      );

      expect(correctChoices).toEqual([question.answer]);
    }
  },
);

it('names the second relation of a pair that holds two', () => {
  const question = generateQuestions().find(
    ({kind, answer, subjects}) =>
      kind === 'relationType' &&
      answer === 'clash' &&
      /[丑未寅申]/.test(subjects[0].character),
  );

  expect(
    describeQuestion(i18n.getFixedT('en'), question).explanation,
  ).toContain('a second relation: Punishment');
});

it('allows no line break within a listed pair', () => {
  const question = generateQuestions().find(
    ({relationType}) => relationType === 'clash',
  );

  expect(
    describeQuestion(i18n.getFixedT('en'), question).explanation,
  ).toContain('子\u2060午, 丑\u2060未');
});

it('spreads the answer evenly over the four choices', () => {
  const countsByIndex = countBy(generateQuestions(), ({choices, answer}) =>
    choices.indexOf(answer),
  );

  expect(Math.max(...Object.values(countsByIndex))).toBeLessThan(300);
});

it.each([
  ['basics', ['elementPolarity', 'elementCycle']],
  ['tenGods', ['tenGod']],
  [
    'all',
    [
      'elementPolarity',
      'elementCycle',
      'tenGod',
      'hiddenStem',
      'voidBranches',
      'relationPartner',
      'relationType',
    ],
  ],
])('asks the kinds of the topic %s', (topic, expected) => {
  const kinds = generateQuestions({topic}).map(question => question.kind);

  expect(new Set(kinds)).toEqual(new Set(expected));
});

describe.each(['ja', 'en'])('in %s', language => {
  const t = i18n.getFixedT(language);

  it('gives each question four distinct labels', () => {
    for (const question of generateQuestions()) {
      const {formatChoice} = describeQuestion(t, question);

      expect(new Set(question.choices.map(formatChoice)).size).toBe(4);
    }
  });

  it('leaves no text key or placeholder', () => {
    for (const question of generateQuestions()) {
      const {prompt, explanation} = describeQuestion(t, question);

      expect(prompt + explanation).not.toMatch(
        /\{\{|\$t|(drill|trace|terms)\.\w/,
      );
    }
  });
});
