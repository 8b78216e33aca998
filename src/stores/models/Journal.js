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

/** One client's notes and reading history. */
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
        self.historyEntries = yield database.readRecords(
          'historyEntry',
          clientId,
        );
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
        const note = {
          ...self.getNote(noteId),
          body,
          updatedAt: createTimestamp(self),
        };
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
          const entry = {
            id: entryId,
            clientId: getParent(self).clientId,
            createdAt: createTimestamp(self),
            ...self.getHistoryEntry(entryId),
            ...fields,
          };
          const historyEntries = [
            ...omitRecord(self.historyEntries, entryId),
            entry,
          ];
          yield writeLastReadingDate(historyEntries, [
            {type: 'historyEntry', record: entry},
          ]);
          self.historyEntries = historyEntries;
          getRoot(self).searchIndex.setRecord('historyEntry', entry);
        },
      ),

      deleteHistoryEntry: createExclusiveFlow(self, function* (entryId) {
        const identity = {id: entryId, clientId: getParent(self).clientId};
        const historyEntries = omitRecord(self.historyEntries, entryId);
        yield writeLastReadingDate(historyEntries, [
          {type: 'historyEntry', record: identity, isRemoval: true},
        ]);
        self.historyEntries = historyEntries;
        getRoot(self).searchIndex.removeRecord(identity);
      }),
    };
  });

export default Journal;
