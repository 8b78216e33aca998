import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {findExcerpt} from '../utils/excerpt';
import {foldText} from '../utils/text_folding';
import {EMPTY_DOCUMENT, appendEntries, listEntries} from './search_document';

const TEXT_FIELDS = {note: 'body', historyEntry: 'summary'};

function getDocument(documentsByClientId, clientId) {
  return documentsByClientId.get(clientId) ?? EMPTY_DOCUMENT;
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

    /** Resolves to the excerpt of a matching entry, or to null when it no longer matches. */
    async readExcerpt(clientId, {type, id}, foldedQuery) {
      const record = await getEnv(self).database.readRecord(type, {
        id,
        clientId,
      });
      return record && findExcerpt(record[TEXT_FIELDS[type]], foldedQuery);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    function appendRecord(documentsByClientId, type, record) {
      const entry = {
        type,
        id: database.internRecordId(type, record),
        foldedText: foldText(record[TEXT_FIELDS[type]]),
      };
      documentsByClientId.set(
        record.clientId,
        appendEntries(getDocument(documentsByClientId, record.clientId), [
          entry,
        ]),
      );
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
          for (const type of Object.keys(TEXT_FIELDS)) {
            yield database.scanRecords(type, clientIds, record => {
              if (!changedIds.has(record.id)) {
                appendRecord(documentsByClientId, type, record);
              }
            });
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
        appendRecord(self.index.documentsByClientId, type, record);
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
