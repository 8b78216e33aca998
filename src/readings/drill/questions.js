import {calculateChart} from '../../bazi/chart';
import {
  MS_PER_MINUTE,
  toDateString,
  toTimeString,
  toWallTime,
} from '../../utils/dates';
import {listPrefectures} from '../../utils/places';
import {pickInteger, pickItem, shuffleItems} from '../../utils/sampling';
import {canBuildQuestion, QUESTION_BUILDERS} from './question_kinds';

const DISTRACTOR_COUNT = 3;
const FIRST_BIRTH_WALL_TIME = toWallTime('1940-01-01');
const BIRTH_RANGE_MINUTES =
  (toWallTime('2025-01-01') - FIRST_BIRTH_WALL_TIME) / MS_PER_MINUTE;

/** The question kinds of each topic. A kind that is listed twice is asked twice as often. */
export const KINDS_BY_TOPIC = {
  basics: ['elementPolarity', 'elementCycle'],
  tenGods: ['tenGod'],
  all: [...Object.keys(QUESTION_BUILDERS), 'tenGod'],
};

function pickBirth(random) {
  const wallTime =
    FIRST_BIRTH_WALL_TIME +
    pickInteger(random, BIRTH_RANGE_MINUTES) * MS_PER_MINUTE;
  const prefecture = pickItem(random, listPrefectures());
  return {
    birthDate: toDateString(wallTime),
    birthTime: toTimeString(wallTime),
    sex: pickItem(random, ['female', 'male']),
    prefectureCode: prefecture.code,
    longitude: prefecture.longitude,
  };
}

/**
 * Returns a question about the chart of a random birth, as `{kind, birth, chart, subjects,
 * choices, answer}`. Of the four `choices`, only `answer` is right.
 *
 * @param {function(): number} random A function like Math.random.
 * @param {string} topic A key of KINDS_BY_TOPIC.
 * @param {object} [calculationMethod]
 */
export function generateQuestion(random, topic, calculationMethod) {
  const birth = pickBirth(random);
  const chart = calculateChart(birth, calculationMethod);
  const kind = pickItem(
    random,
    KINDS_BY_TOPIC[topic].filter(candidate =>
      canBuildQuestion(chart, candidate),
    ),
  );
  const {distractors, ...question} = QUESTION_BUILDERS[kind](chart, random);
  const choices = shuffleItems(random, [
    question.answer,
    ...distractors.slice(0, DISTRACTOR_COUNT),
  ]);
  return {...question, kind, birth, chart, choices};
}
