import {delay} from 'es-toolkit/promise/delay';
import {Mutex} from 'es-toolkit/promise/mutex';
import {addDisposer, flow, getEnv, types} from 'mobx-state-tree';
import {calculateChart, getBirthInput} from '../bazi/chart';
import Database from '../storage/Database';
import {retireOldGeneration} from '../storage/generations';
import {sweepOrphans} from '../storage/orphan_sweep';
import Backup from './Backup';
import Branding from './Branding';
import Calendar from './Calendar';
import Clients from './Clients';
import ClientSearch from './ClientSearch';
import Comparison from './Comparison';
import CsvTransfer from './CsvTransfer';
import Drill from './Drill';
import {createExclusiveFlow} from './exclusive_flow';
import Files from './Files';
import Workspace from './models/Workspace';
import Preferences from './Preferences';
import Presentation from './Presentation';
import SearchIndex from './SearchIndex';
import Settings from './Settings';
import Subscription from './Subscription';

const Root = types
  .model('Root', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    // A restore has replaced the stored records, and memory does not hold them yet.
    isReloadPending: false,
    calendar: types.optional(Calendar, {}),
    preferences: types.optional(Preferences, {}),
    subscription: types.optional(Subscription, {}),
    clients: types.optional(Clients, {}),
    clientSearch: types.optional(ClientSearch, {}),
    searchIndex: types.optional(SearchIndex, {}),
    comparison: types.optional(Comparison, {}),
    drill: types.optional(Drill, {}),
    settings: types.optional(Settings, {}),
    files: types.optional(Files, {}),
    backup: types.optional(Backup, {}),
    branding: types.optional(Branding, {}),
    csvTransfer: types.optional(CsvTransfer, {}),
    presentation: types.optional(Presentation, {}),
    workspaces: types.map(Workspace),
  })
  .views(self => ({
    get calculationMethod() {
      return self.settings.calculationMethod;
    },

    get hasUnsavedChanges() {
      return getEnv(self).database.hasFailedAutosaves;
    },

    get unreadableRecordCount() {
      return getEnv(self).database.unreadableCount;
    },

    calculateClientChart(client) {
      return calculateChart(getBirthInput(client), self.calculationMethod);
    },
  }))
  .actions(self => {
    const {appLifecycle, database} = getEnv(self);

    return {
      afterCreate() {
        addDisposer(self, appLifecycle.subscribe(self.handleLifecycleChange));
      },

      /** Loads what the first screen needs, then does the background work. */
      launch: flow(function* () {
        self.status = 'loading';
        try {
          yield database.open();
          yield self.preferences.load();
          yield self.subscription.load();
          yield self.settings.load();
          yield self.clients.load();
        } catch {
          self.status = 'failed';
          return;
        }
        if (self.isReloadPending) {
          self.isReloadPending = false;
          yield retireOldGeneration(database);
        }
        self.status = 'ready';
        self.files.clearTransfers();
        // Lets the first screen render.
        yield delay(0);
        self.subscription.startChecking();
        yield self.searchIndex.build();
        yield sweepOrphans(database);
      }),

      /**
       * Replaces everything in memory after a restore has switched the generation. Exclusive, so
       * that a save that waited for the restore ends first, in the old generation.
       */
      reloadRecords: createExclusiveFlow(self, function* () {
        self.isReloadPending = true;
        const workspaces = Array.from(self.workspaces.values());
        const openWorkspaces = workspaces.filter(
          ({status}) => status !== 'closed',
        );
        for (const workspace of workspaces) {
          workspace.unload();
          workspace.selectPartner(null);
        }
        self.comparison.clearSelection();
        try {
          yield self.settings.load();
          yield self.clients.load();
        } catch {
          self.status = 'failed';
          return;
        }
        self.isReloadPending = false;
        self.searchIndex.build();
        yield self.drill.load();
        yield retireOldGeneration(database);
        // Not awaited: they wait for this flow to end.
        openWorkspaces
          .filter(workspace => workspace.client)
          .forEach(workspace => workspace.load());
      }),

      saveNoteDrafts() {
        self.workspaces.forEach(workspace => workspace.noteDraft.save());
      },

      handleLifecycleChange(isForeground) {
        if (isForeground) {
          self.calendar.readClock();
          self.subscription.refresh();
        } else {
          self.saveNoteDrafts();
        }
        self.retrySaving();
      },

      retrySaving() {
        return database.flushAutosaves();
      },

      openWorkspace: flow(function* (clientId) {
        const workspace =
          self.workspaces.get(clientId) ?? self.workspaces.put({clientId});
        yield workspace.load();
        return workspace;
      }),
    };
  });

/** Creates the store tree. index.js lists the `services`. */
export function createRootStore(services) {
  return Root.create(
    {},
    {
      ...services,
      database: new Database(services.storage),
      mutationLock: new Mutex(),
    },
  );
}
