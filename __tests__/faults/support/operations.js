// An operation takes the Simulation and a random natural `number` that selects its target. One
// that is not async only starts its work, which then overlaps the operations that follow.
import {MS_PER_DAY} from '../../../src/utils/dates';
import {pickBackup, readDatabaseText} from '../../support/backup';
import {buildClientFields, buildId} from '../../support/builders';
import {getSharedFile, setPickedFile} from '../../support/file_services';
import {listStoredRecords} from '../../support/services';
import {advanceTime} from '../../support/store';
import {mapTextsByPath} from './RecordModel';
import {
  clearStorageFaults,
  relaunchSlowStore,
  waitUntilIdle,
} from './slow_store';

/** Returns an operation that runs `operate` on one of `listTargets`, unless there is none. */
function createTargetedOperation(listTargets, operate) {
  return (simulation, number) => {
    const targets = listTargets(simulation);
    if (targets.length > 0) {
      operate(simulation, targets[number % targets.length]);
    }
  };
}

const listClients = ({store}) => store.clients.all;
const listDrafts = ({workspace}) => (workspace ? [workspace.noteDraft] : []);
const listNotes = ({workspace}) => workspace?.journal.notes ?? [];
const listEarlierNotes = ({workspace}) =>
  listNotes({workspace}).filter(({id}) => id !== workspace.noteDraft.noteId);
const listHistoryEntries = ({workspace}) =>
  workspace?.journal.historyEntries ?? [];
const listReadingDates = ({workspace}) =>
  workspace ? ['2025-06-01', '2026-06-01', '2027-01-01'] : [];

function setDraftText(simulation, draft, text) {
  draft.setText(text);
  simulation.model.allowText(
    simulation.buildJournalPath(draft.noteId),
    text || null,
  );
}

function readBackupTexts(zipBytes) {
  return mapTextsByPath(JSON.parse(readDatabaseText(zipBytes)).records);
}

export const CLIENT_OPERATIONS = {
  addClient(simulation) {
    const {model, store} = simulation;
    const fields = buildClientFields({
      familyName: simulation.createUniqueText(),
    });
    model.trackWrite(
      fields.familyName,
      fields.givenName,
      store.clients.addClient(fields),
    );
  },

  editClient: createTargetedOperation(listClients, (simulation, client) => {
    const {model, store} = simulation;
    const givenName = simulation.createUniqueText();
    model.trackWrite(
      client.familyName,
      givenName,
      store.clients.updateClient(client.id, {givenName}),
    );
  }),

  deleteClient: createTargetedOperation(listClients, ({model, store}, client) =>
    model.trackWrite(
      client.familyName,
      null,
      store.clients.deleteClient(client.id),
    ),
  ),

  openClient: createTargetedOperation(listClients, (simulation, client) =>
    simulation.openWorkspace(client.id),
  ),
};

export const JOURNAL_OPERATIONS = {
  typeNote: createTargetedOperation(listDrafts, (simulation, draft) =>
    setDraftText(simulation, draft, simulation.createUniqueText()),
  ),

  async typeNoteDuringAutosave(simulation, number) {
    JOURNAL_OPERATIONS.typeNote(simulation, number);
    simulation.store.saveNoteDrafts();
    await advanceTime();
    JOURNAL_OPERATIONS.typeNote(simulation, number);
    simulation.store.saveNoteDrafts();
  },

  clearNote: createTargetedOperation(listDrafts, (simulation, draft) =>
    setDraftText(simulation, draft, ''),
  ),

  editNote: createTargetedOperation(listEarlierNotes, (simulation, {id}) => {
    const body = simulation.createUniqueText();
    simulation.writeJournal(id, body, journal => journal.updateNote(id, body));
  }),

  deleteNote: createTargetedOperation(listNotes, (simulation, {id}) =>
    simulation.writeJournal(id, null, journal => journal.deleteNote(id)),
  ),

  recordReading: createTargetedOperation(
    listReadingDates,
    (simulation, date) => {
      const summary = simulation.createUniqueText();
      const id = buildId(simulation.serialNumber);
      simulation.writeJournal(id, summary, journal =>
        journal.saveHistoryEntry({date, summary, partnerClientId: null}, id),
      );
    },
  ),

  deleteReading: createTargetedOperation(
    listHistoryEntries,
    (simulation, {id}) =>
      simulation.writeJournal(id, null, journal =>
        journal.deleteHistoryEntry(id),
      ),
  ),
};

export const FILE_OPERATIONS = {
  async importCsv(simulation) {
    const {model, services, store} = simulation;
    const {importer} = store.csvTransfer;
    const familyName = simulation.createUniqueText();
    const body = simulation.createUniqueText();
    const csv = `姓,名,性別,生年月日,出生地,メモ\n${familyName},花子,女,1988/5/17,福岡県,${body}`;
    setPickedFile(services, Buffer.from(csv));
    await Promise.all([importer.pickFile(), advanceTime()]);
    await waitUntilIdle(importer.confirmImport());
    expect(importer.outcome).not.toBeNull();
    if (importer.outcome === 'completed') {
      const note = listStoredRecords(services.storage, 'note').find(
        record => record.body === body,
      );
      model.requireText(familyName, '花子');
      model.requireText(`${familyName}/${note.id}`, body);
    }
  },

  async exportBackup(simulation) {
    const {model, services, store} = simulation;
    const snapshot = model.createSnapshot();
    const {status} = await waitUntilIdle(store.backup.exportFile('share'));
    if (status === 'completed') {
      const {bytes} = getSharedFile(services);
      expect(snapshot.listViolations(readBackupTexts(bytes))).toEqual([]);
      simulation.backupBytes = bytes;
    }
  },

  async restoreBackup(simulation) {
    const {backupBytes, model, services, store} = simulation;
    await pickBackup(simulation, backupBytes);
    const {status} = await waitUntilIdle(store.backup.restore.replaceData());
    store.backup.restore.discardCandidate();
    if (status === 'completed') {
      model.resetTexts(readBackupTexts(backupBytes));
    }
    if (store.status === 'failed') {
      clearStorageFaults(services.storage);
      await waitUntilIdle(store.launch());
    }
  },
};

export const DEVICE_OPERATIONS = {
  failOneWrite({services: {storage}}, number) {
    storage.remainingWriteCount = number;
    storage.isFailureTransient = true;
  },

  stopWrites({services: {storage}}, number) {
    storage.remainingWriteCount = number;
    storage.isFailureTransient = false;
  },

  failReads({services: {storage}}) {
    storage.fault = 'unreadable';
  },

  clearFaults: ({services}) => clearStorageFaults(services.storage),

  enterBackground: ({store}) => store.handleLifecycleChange(false),

  /** Relaunches on the same day or the next, and verifies every record. */
  async relaunchApp(simulation, number) {
    jest.setSystemTime(Date.now() + (number % 2) * MS_PER_DAY);
    simulation.store = await relaunchSlowStore(simulation.services);
    simulation.openedWorkspace = null;
    await simulation.verifyRecords();
    await waitUntilIdle(CLIENT_OPERATIONS.openClient(simulation, number));
  },
};
