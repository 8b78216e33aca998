import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {summarizeDrillStats} from '../readings/drill/stats';

/** The drill's current question and its daily statistics. */
const Drill = types
  .model('Drill', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
  })
  .volatile(() => ({stats: []}))
  .views(self => ({
    get summary() {
      return summarizeDrillStats(self.stats, getRoot(self).calendar.today);
    },
  }))
  .actions(self => ({
    /** Reads the statistics again on every call, because a restore can replace them. */
    load: flow(function* () {
      self.status = 'loading';
      try {
        self.stats = yield getEnv(self).database.readRecords('drillStat');
        self.status = 'ready';
      } catch {
        self.status = 'failed';
      }
    }),
  }));

export default Drill;
