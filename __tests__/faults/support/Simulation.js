import {buildBackupZip} from '../../support/backup';
import RecordModel, {mapTextsByPath} from './RecordModel';
import {waitUntilIdle} from './slow_store';

const FIRST_SERIAL_NUMBER = 1000;

/** The real stores, the workspace on screen, and the model that they are compared with. */
export default class Simulation {
  model = new RecordModel();
  openedWorkspace = null;
  serialNumber = FIRST_SERIAL_NUMBER;

  constructor({store, services}, recordsByType) {
    this.store = store;
    this.services = services;
    this.backupBytes = buildBackupZip({records: recordsByType});
    this.model.resetTexts(mapTextsByPath(recordsByType));
  }

  /** The open workspace once it has loaded, and otherwise null. */
  get workspace() {
    return this.openedWorkspace?.status === 'ready'
      ? this.openedWorkspace
      : null;
  }

  createUniqueText() {
    return `text${++this.serialNumber}`;
  }

  buildJournalPath(recordId) {
    return `${this.workspace.client.familyName}/${recordId}`;
  }

  openWorkspace(clientId) {
    this.openedWorkspace?.close();
    this.store.openWorkspace(clientId);
    this.openedWorkspace = this.store.workspaces.get(clientId);
  }

  /** Starts `write(journal)`, which gives the record `recordId` the `text`. */
  writeJournal(recordId, text, write) {
    this.model.trackWrite(
      this.buildJournalPath(recordId),
      text,
      write(this.workspace.journal),
    );
  }

  /** Requires the text of the note editor when its status says that nothing is left to save. */
  observeNoteStatus() {
    const draft = this.workspace?.noteDraft;
    if (['saved', 'empty'].includes(draft?.status)) {
      const path = this.buildJournalPath(draft.noteId);
      const text = draft.text || null;
      expect(this.model.getAllowedTexts(path)).toContain(text);
      this.model.requireText(path, text);
    }
  }

  /** Opens every client, and compares what the stores show with the model. */
  async verifyRecords() {
    const recordsByType = {
      client: this.store.clients.all,
      note: [],
      historyEntry: [],
    };
    for (const client of recordsByType.client) {
      const workspace = await waitUntilIdle(
        this.store.openWorkspace(client.id),
      );
      const {notes, historyEntries, latestHistoryEntry} = workspace.journal;
      expect(client.lastReadingAt?.slice(0, 10)).toBe(latestHistoryEntry?.date);
      recordsByType.note.push(...notes);
      recordsByType.historyEntry.push(...historyEntries);
      workspace.close();
    }
    const textsByPath = mapTextsByPath(recordsByType);
    expect(this.model.listViolations(textsByPath)).toEqual([]);
    expect(this.store.unreadableRecordCount).toBe(0);
    this.model.resetTexts(textsByPath);
  }
}
