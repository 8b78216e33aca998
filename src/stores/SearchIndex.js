import {chunk} from 'es-toolkit/array/chunk';
import {groupBy} from 'es-toolkit/array/groupBy';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {foldText} from '../utils/text_folding';
import {EMPTY_DOCUMENT, appendEntries, listEntries} from './search_document';

const TEXT_FIELDS = {note: 'body', historyEntry: 'summary'};
const CLIENTS_PER_BATCH = 25;

function getDocument(documentsByClientId, clientId) {
  return documentsByClientId.get(clientId) ?? EMPTY_DOCUMENT;
}

function addEntries(documentsByClientId, entries) {
  const entriesByClientId = groupBy(entries, entry => entry.clientId);
  for (const [clientId, clientEntries] of Object.entries(entriesByClientId)) {
    documentsByClientId.set(
      clientId,
      appendEntries(getDocument(documentsByClientId, clientId), clientEntries),
    );
  }
}

/** The folded text of every note and history entry. The originals stay in storage. */
const SearchIndex = types
  .model('SearchIndex', {
    status: types.optional(
      types.enumeration(['building', 'ready', 'failed']),
      'building',
    ),
  })
  .volatile(() => ({
    // The map is too large to observe, so a change replaces its wrapper instead.
    index: {documentsByClientId: new Map()},
    idsChangedDuringBuild: new Set(),
  }))
  .views(self => ({
    /** Returns a function from a client id to whether any of its texts contains `foldedQuery`. */
    createMatcher(foldedQuery) {
      const {documentsByClientId} = self.index;
      return clientId =>
        getDocument(documentsByClientId, clientId).foldedTexts.includes(
          foldedQuery,
        );
    },

    /** Returns the first entry of `clientId` that contains `foldedQuery`, or undefined. */
    findEntry(clientId, foldedQuery) {
      return listEntries(
        getDocument(self.index.documentsByClientId, clientId),
      ).find(entry => entry.foldedText.includes(foldedQuery));
    },

    /** Resolves to the text of a record as it was typed, or to null when the record is absent. */
    async readText(type, identity) {
      const record = await getEnv(self).database.readRecord(type, identity);
      return record && record[TEXT_FIELDS[type]];
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    function buildEntry(type, record) {
      return {
        type,
        id: database.internRecordId(type, record),
        clientId: record.clientId,
        foldedText: foldText(record[TEXT_FIELDS[type]]),
      };
    }

    async function readEntries(clientIds) {
      const entries = [];
      for (const type of Object.keys(TEXT_FIELDS)) {
        await database.scanRecords(type, clientIds, record =>
          entries.push(buildEntry(type, record)),
        );
      }
      return entries;
    }

    function notifyObservers() {
      self.index = {...self.index};
    }

    return {
      build: flow(function* () {
        const documentsByClientId = new Map();
        const changedIds = new Set();
        const clientIds = getRoot(self).clients.all.map(client => client.id);
        self.index = {documentsByClientId};
        self.idsChangedDuringBuild = changedIds;
        self.status = 'building';

        let status = 'ready';
        try {
          for (const clientIdBatch of chunk(clientIds, CLIENTS_PER_BATCH)) {
            const entries = yield readEntries(clientIdBatch);
            addEntries(
              documentsByClientId,
              entries.filter(entry => !changedIds.has(entry.id)),
            );
          }
        } catch {
          status = 'failed';
        }
        const isLatestBuild =
          self.index.documentsByClientId === documentsByClientId;
        if (isLatestBuild) {
          self.status = status;
          notifyObservers();
        }
      }),

      setRecord(type, record) {
        self.removeRecord(record);
        addEntries(self.index.documentsByClientId, [buildEntry(type, record)]);
      },

      removeRecord({id, clientId}) {
        const {documentsByClientId} = self.index;
        const otherEntries = listEntries(
          getDocument(documentsByClientId, clientId),
        ).filter(entry => entry.id !== id);
        documentsByClientId.set(
          clientId,
          appendEntries(EMPTY_DOCUMENT, otherEntries),
        );
        self.idsChangedDuringBuild.add(id);
        notifyObservers();
      },

      removeClient(clientId) {
        self.index.documentsByClientId.delete(clientId);
      },
    };
  });

export default SearchIndex;
