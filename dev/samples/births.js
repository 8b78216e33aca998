import {
  MAX_DATE,
  MIN_DATE,
  MS_PER_MINUTE,
  toDateString,
  toTimeString,
  toWallTime,
} from '../../src/utils/dates';
import {pickInteger, pickItem} from '../../src/utils/sampling';
import {createSeededRandom} from './random';

const RANGE_MINUTES =
  (toWallTime(MAX_DATE, '23:59') - toWallTime(MIN_DATE)) / MS_PER_MINUTE;
const LONGITUDES = {west: 123, east: 146};

/** Returns `count` repeatable inputs for calculateChart, spread over 1900 to 2100 and all Japan. */
export function buildSeededBirths(count, seed = 1) {
  const random = createSeededRandom(seed);
  return Array.from({length: count}, () => {
    const wallTime =
      toWallTime(MIN_DATE) + pickInteger(random, RANGE_MINUTES) * MS_PER_MINUTE;
    return {
      birthDate: toDateString(wallTime),
      birthTime: toTimeString(wallTime),
      sex: pickItem(random, ['female', 'male']),
      longitude:
        LONGITUDES.west + random() * (LONGITUDES.east - LONGITUDES.west),
    };
  });
}
