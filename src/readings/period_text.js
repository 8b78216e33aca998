// Turns the day, month, year and luck readings into text. `t` is the i18next translator.
import {formatJstInstant, joinParts} from '../locales/formatters';
import {MAX_SCORE, SCORE_AXES} from './period_scores';

/** Returns the passages of a day or luck reading as one paragraph. */
export function describePassages(t, {passageKeys}) {
  return passageKeys.map(key => t(key)).join(t('format.sentenceSeparator'));
}

/** Returns a period's pillar with its ten god, such as 丁未・正財. */
export function describePeriodPillar(t, {stem, branch, stemTenGod}) {
  return joinParts(t, [stem + branch, t(`terms.tenGod.${stemTenGod}`)]);
}

/** Returns the `scores` of `axes` in words, such as "Work 4 out of 5". */
export function describeScores(t, scores, axes = SCORE_AXES) {
  return joinParts(
    t,
    axes.map(axis =>
      t('scores.label', {
        axis: t(`scores.axes.${axis}`),
        score: scores[axis].score,
        maxScore: MAX_SCORE,
      }),
    ),
  );
}

/** Returns the date of `termEntry` as a start, such as 8月8日〜. */
export function describeMonthStart(t, termEntry) {
  return t('monthly.start', {
    date: formatJstInstant(t, termEntry.instantUtc, 'monthDay'),
  });
}

/** Returns the ages of a luck period, such as 33〜42歳. */
export function describeAgeRange(t, {startAge, endAge}) {
  return startAge === endAge
    ? t('format.age', {age: startAge})
    : t('format.ageRange', {startAge, endAge});
}

/** Returns the direction and start of the result of calculateLuck, such as 逆行・立運 3歳（3年11か月）. */
export function describeLuckStart(t, {direction, startAge, exactStart}) {
  return joinParts(t, [
    t(`luck.direction.${direction}`),
    t('luck.start', {startAge, ...exactStart}),
  ]);
}
