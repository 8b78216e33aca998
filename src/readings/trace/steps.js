import {deriveTenGod} from '../../bazi/ten_gods';

const STEM_STEP_IDS = ['dayMaster', 'stem', 'elements', 'polarity', 'tenGod'];
const HIDDEN_STEM_STEP_IDS = ['dayCount', 'hiddenStem', ...STEM_STEP_IDS];
const DAY_MASTER_STEP_IDS = ['dayMaster', 'groups', 'noTenGod'];

/** Lists the stems of `pillar` as `{role, stem}`. The visible stem is first, with the role 'stem'. */
export function listTraceableStems(pillar) {
  return [{role: 'stem', stem: pillar.stem}, ...pillar.hiddenStems];
}

/**
 * Returns the trace of the stem with `role` in the pillar at `position`, or of the visible stem
 * when the pillar has no such role. `derivation` is null for the day master, which has no ten god.
 */
export function buildTrace(chart, position, role) {
  const pillar = chart.pillars[position];
  const stems = listTraceableStems(pillar);
  const target = stems.find(part => part.role === role) ?? stems[0];
  const isHidden = target.role !== 'stem';
  const trace = {chart, pillar, role: target.role, stem: target.stem, isHidden};
  if (position === 'day' && !isHidden) {
    return {...trace, derivation: null, stepIds: DAY_MASTER_STEP_IDS};
  }
  return {
    ...trace,
    derivation: deriveTenGod(chart.dayMaster, target.stem),
    stepIds: isHidden ? HIDDEN_STEM_STEP_IDS : STEM_STEP_IDS,
  };
}
