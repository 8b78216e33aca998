import {sumBy} from 'es-toolkit/math/sumBy';
import {parseEpochDay} from '../../utils/dates';

/** Counts the consecutive dates with an answer that end on `today` or the day before. */
function countStreakDays(stats, today) {
  const answeredDays = new Set(
    stats.filter(stat => stat.asked > 0).map(stat => parseEpochDay(stat.date)),
  );
  const currentDay = parseEpochDay(today);
  const lastDay = answeredDays.has(currentDay) ? currentDay : currentDay - 1;
  let dayCount = 0;
  while (answeredDays.has(lastDay - dayCount)) {
    dayCount++;
  }
  return dayCount;
}

/**
 * Summarises `stats`, the `drillStat` records, as of the date `today`. `accuracyPercent` covers
 * all dates, and is null before the first answer.
 */
export function summarizeDrillStats(stats, today) {
  const askedCount = sumBy(stats, stat => stat.asked);
  const correctCount = sumBy(stats, stat => stat.correct);
  const emptyStat = {date: today, asked: 0, correct: 0};
  return {
    accuracyPercent:
      askedCount === 0 ? null : Math.round((100 * correctCount) / askedCount),
    streakDayCount: countStreakDays(stats, today),
    todayStat: stats.find(stat => stat.date === today) ?? emptyStat,
  };
}
