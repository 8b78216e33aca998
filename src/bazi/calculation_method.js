import {mapValues} from 'es-toolkit/object/mapValues';

/** The values of each setting on which schools differ. The first is the default. */
export const CALCULATION_METHOD_OPTIONS = {
  timeCorrection: ['trueSolar', 'longitude', 'none'],
  lateRatHour: ['nextDayStem', 'sameDayStem', 'nextDay'],
  hiddenStemTable: ['threePart', 'twentyEight', 'mainOnly'],
  luckRounding: ['down', 'nearest', 'up'],
};

export const DEFAULT_CALCULATION_METHOD = mapValues(
  CALCULATION_METHOD_OPTIONS,
  values => values[0],
);

/** Returns a calculation method with the default in place of each omitted setting. */
export function completeCalculationMethod({
  timeCorrection = DEFAULT_CALCULATION_METHOD.timeCorrection,
  lateRatHour = DEFAULT_CALCULATION_METHOD.lateRatHour,
  hiddenStemTable = DEFAULT_CALCULATION_METHOD.hiddenStemTable,
  luckRounding = DEFAULT_CALCULATION_METHOD.luckRounding,
} = {}) {
  return {timeCorrection, lateRatHour, hiddenStemTable, luckRounding};
}
