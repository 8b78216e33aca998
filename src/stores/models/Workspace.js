import {noop} from 'es-toolkit/function/noop';
import {attemptAsync} from 'es-toolkit/util/attemptAsync';
import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {getBirthInput} from '../../bazi/chart';
import {hashChartInputs} from '../../storage/chart_hash';
import {createExclusiveFlow} from '../exclusive_flow';
import Journal from './Journal';
import NameAnalysis from './NameAnalysis';
import NoteDraft from './NoteDraft';
import Report from './Report';

const INITIAL_TAB_ID = 'board';

/** What is in memory while one client's workspace is open. */
const Workspace = types
  .model('Workspace', {
    clientId: types.identifier,
    status: types.optional(
      types.enumeration(['closed', 'loading', 'ready', 'failed']),
      'closed',
    ),
    activeTabId: INITIAL_TAB_ID,
    partnerClientId: types.maybeNull(types.string),
    nameAnalysis: types.optional(NameAnalysis, {}),
    report: types.optional(Report, {}),
    journal: types.optional(Journal, {}),
    noteDraft: types.optional(NoteDraft, {}),
  })
  .volatile(() => ({chartCache: null, latestLoadId: 0}))
  .views(self => ({
    get client() {
      return getRoot(self).clients.getClient(self.clientId);
    },

    /** The second client of the compatibility reading, while that record exists. */
    get partner() {
      return getRoot(self).clients.getClient(self.partnerClientId);
    },

    get chart() {
      return self.chartCache && JSON.parse(self.chartCache.chartJson);
    },

    get inputsHash() {
      return hashChartInputs(
        getBirthInput(self.client),
        getRoot(self).calculationMethod,
        getEnv(self).appVersion,
      );
    },

    get isChartStale() {
      return (
        self.status === 'ready' &&
        self.chartCache?.inputsHash !== self.inputsHash
      );
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    return {
      afterAttach() {
        addDisposer(
          self,
          reaction(
            () => self.isChartStale,
            isChartStale => isChartStale && self.recalculateChart(),
          ),
        );
      },

      load: flow(function* () {
        const loadId = ++self.latestLoadId;
        self.noteDraft.save();
        self.status = 'loading';
        const [error] = yield attemptAsync(self.readRecords);
        if (loadId !== self.latestLoadId) {
          return;
        }
        // The user may have left, or the client may be gone, in the meantime.
        if (self.status === 'closed' || !self.client) {
          self.unload();
        } else {
          self.noteDraft.loadTodaysNote();
          self.status = error ? 'failed' : 'ready';
        }
      }),

      // Exclusive, so that it sees the result of a save that is still under way.
      readRecords: createExclusiveFlow(self, function* () {
        self.chartCache = yield database.readRecord('chartCache', {
          clientId: self.clientId,
        });
        yield self.journal.load();
        yield self.report.load();
        yield self.nameAnalysis.load();
      }),

      selectTab(tabId) {
        self.noteDraft.save();
        self.activeTabId = tabId;
      },

      selectPartner(clientId) {
        self.partnerClientId = clientId;
      },

      recalculateChart() {
        const chart = getRoot(self).calculateClientChart(self.client);
        self.chartCache = {
          clientId: self.clientId,
          inputsHash: self.inputsHash,
          chartJson: JSON.stringify(chart),
        };
        // A cache that is not written is recomputed next time.
        database
          .writeRecords([{type: 'chartCache', record: self.chartCache}])
          .catch(noop);
      },

      /** Saves the note draft and releases the records. */
      close() {
        self.noteDraft.save();
        self.unload();
      },

      /** Releases the records and drops the note draft unsaved. */
      unload() {
        self.status = 'closed';
        self.activeTabId = INITIAL_TAB_ID;
        self.chartCache = null;
        self.journal.unload();
        self.report.unload();
        self.nameAnalysis.unload();
        self.noteDraft.loadTodaysNote();
      },
    };
  });

export default Workspace;
