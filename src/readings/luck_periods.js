import {getPolarity} from '../bazi/elements';
import {
  calculateLuck,
  findCurrentLuckPeriod,
  findLuckPeriod,
} from '../bazi/luck';
import {buildPeriodPillar} from '../bazi/period_pillar';
import {classifyBalance} from './period_scores';

// A period that starts at 15 is mostly adult life, and one that starts at 62 mostly later life.
const MIN_ADULT_START_AGE = 15;
const MIN_SENIOR_START_AGE = 62;

function classifyStartAge(startAge) {
  if (startAge < MIN_ADULT_START_AGE) {
    return 'child';
  }
  return startAge < MIN_SENIOR_START_AGE ? 'adult' : 'senior';
}

function selectTextKeys(chart, period, pillar) {
  if (period.number === 0) {
    return {
      headlineKey: 'luck.beforeStart.headline',
      passageKeys: ['luck.beforeStart.passage'],
    };
  }
  const balance = classifyBalance(chart, pillar);
  const tenGodKey = `luck.tenGod.${pillar.stemTenGod}`;
  return {
    headlineKey: `${tenGodKey}.headline`,
    passageKeys: [
      `${tenGodKey}.${classifyStartAge(period.startAge)}`,
      `luck.lifeStage.${pillar.lifeStage}`,
      balance !== 'mixed' && `luck.balance.${balance}.${pillar.stemTenGod}`,
      pillar.isVoid && `luck.void.${getPolarity(pillar.branch)}`,
    ].filter(Boolean),
  };
}

/**
 * Returns the ten luck periods of `chart`, after the years before the start age if there are any.
 * Each period gains `{pillar, isCurrent, headlineKey, passageKeys}` as of the date `today`.
 */
export function buildLuckReadings(chart, today) {
  const {startAge, periods} = calculateLuck(chart);
  const currentPeriod = findCurrentLuckPeriod(chart, today);
  const listedPeriods =
    startAge > 0 ? [findLuckPeriod(chart, 0), ...periods] : periods;
  return listedPeriods.map(period => {
    const pillar = buildPeriodPillar(chart, period);
    return {
      ...period,
      pillar,
      isCurrent: period.number === currentPeriod?.number,
      ...selectTextKeys(chart, period, pillar),
    };
  });
}
