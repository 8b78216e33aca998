import {flow, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {toDeviceDate} from '../../utils/device_date';
import {compareStrings} from '../../utils/text';
import {foldText} from '../../utils/text_folding';
import {createExclusiveFlow} from '../exclusive_flow';
import {createTimestamp} from '../timestamp';

function omitRecord(records, id) {
  return records.filter(record => record.id !== id);
}

function compareNewestFirst(first, second) {
  return (
    compareStrings(second.date, first.date) ||
    compareStrings(second.createdAt, first.createdAt)
  );
}

function findLatestEntry(historyEntries) {
  return [...historyEntries].sort(compareNewestFirst)[0];
}

/**
 * One client's notes and reading history. A change cannot rely on memory alone: the workspace
 * can close, and release its records, while the change waits for the lock.
 */
const Journal = types
  .model('Journal')
  .volatile(() => ({notes: [], historyEntries: []}))
  .views(self => ({
    /** Notes and history entries together, newest first, each with `type`, `date` and `text`. */
    get items() {
      return [
        ...self.notes.map(note => ({
          ...note,
          type: 'note',
          date: toDeviceDate(note.createdAt),
          text: note.body,
        })),
        ...self.historyEntries.map(entry => ({
          ...entry,
          type: 'historyEntry',
          text: entry.summary,
        })),
      ].sort(compareNewestFirst);
    },

    get foldedTexts() {
      return self.items.map(item => foldText(item.text));
    },

    searchItems(foldedQuery) {
      const {foldedTexts} = self;
      return self.items.filter((item, index) =>
        foldedTexts[index].includes(foldedQuery),
      );
    },

    get latestHistoryEntry() {
      return findLatestEntry(self.historyEntries);
    },

    getNote(noteId) {
      return self.notes.find(note => note.id === noteId);
    },

    getHistoryEntry(entryId) {
      return self.historyEntries.find(entry => entry.id === entryId);
    },
  }))
  .actions(self => {
    const {database, createUuid} = getEnv(self);

    function readHistoryEntries() {
      return database.readRecords('historyEntry', getParent(self).clientId);
    }

    function writeLastReadingDate(historyEntries, otherEntries) {
      const latestEntry = findLatestEntry(historyEntries);
      const lastReadingAt = latestEntry
        ? `${latestEntry.date}T00:00:00.000Z`
        : null;
      return getRoot(self).clients.writeClient(
        {...getParent(self).client, lastReadingAt},
        otherEntries,
      );
    }

    return {
      load: flow(function* () {
        const {clientId} = getParent(self);
        self.notes = yield database.readRecords('note', clientId);
        self.historyEntries = yield readHistoryEntries();
      }),

      unload() {
        self.notes = [];
        self.historyEntries = [];
      },

      /** Updates memory only. */
      setNote(note) {
        self.notes = [...omitRecord(self.notes, note.id), note];
        getRoot(self).searchIndex.setRecord('note', note);
      },

      /** Updates memory only. */
      unsetNote(note) {
        self.notes = omitRecord(self.notes, note.id);
        getRoot(self).searchIndex.removeRecord(note);
      },

      updateNote: createExclusiveFlow(self, function* (noteId, body) {
        const identity = {id: noteId, clientId: getParent(self).clientId};
        const storedNote =
          self.getNote(noteId) ?? (yield database.readRecord('note', identity));
        if (!storedNote) {
          throw new Error('noteId must identify a stored note');
        }
        const note = {...storedNote, body, updatedAt: createTimestamp(self)};
        yield database.writeRecords([{type: 'note', record: note}]);
        self.setNote(note);
      }),

      deleteNote: createExclusiveFlow(self, function* (noteId) {
        const {clientId, noteDraft} = getParent(self);
        const identity = {id: noteId, clientId};
        yield database.removeRecord('note', identity);
        self.unsetNote(identity);
        if (noteId === noteDraft.noteId) {
          noteDraft.loadTodaysNote();
        }
      }),

      /** Adds a history entry with `fields`, or updates the one with `entryId`. */
      saveHistoryEntry: createExclusiveFlow(
        self,
        function* (fields, entryId = createUuid()) {
          const storedEntries = yield readHistoryEntries();
          const entry = {
            id: entryId,
            clientId: getParent(self).clientId,
            createdAt: createTimestamp(self),
            ...storedEntries.find(({id}) => id === entryId),
            ...fields,
          };
          const historyEntries = [...omitRecord(storedEntries, entryId), entry];
          yield writeLastReadingDate(historyEntries, [
            {type: 'historyEntry', record: entry},
          ]);
          self.historyEntries = historyEntries;
          getRoot(self).searchIndex.setRecord('historyEntry', entry);
        },
      ),

      deleteHistoryEntry: createExclusiveFlow(self, function* (entryId) {
        const identity = {id: entryId, clientId: getParent(self).clientId};
        const historyEntries = omitRecord(yield readHistoryEntries(), entryId);
        yield writeLastReadingDate(historyEntries, [
          {type: 'historyEntry', record: identity, isRemoval: true},
        ]);
        self.historyEntries = historyEntries;
        getRoot(self).searchIndex.removeRecord(identity);
      }),
    };
  });

export default Journal;
