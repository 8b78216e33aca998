import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {findExcerpt} from '../utils/excerpt';
import {foldText} from '../utils/text_folding';

const TEXT_FIELDS = {note: 'body', historyEntry: 'summary'};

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
    index: {entriesByClientId: new Map()},
    idsChangedDuringBuild: new Set(),
  }))
  .views(self => ({
    /** Returns a function from a client id to its first entry that contains `foldedQuery`. */
    createMatcher(foldedQuery) {
      const {entriesByClientId} = self.index;
      const isMatch = entry => entry.foldedText.includes(foldedQuery);
      return clientId => entriesByClientId.get(clientId)?.find(isMatch);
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
    function appendEntry(entriesByClientId, type, record) {
      const entries = entriesByClientId.get(record.clientId) ?? [];
      entries.push({
        type,
        id: record.id,
        foldedText: foldText(record[TEXT_FIELDS[type]]),
      });
      entriesByClientId.set(record.clientId, entries);
    }

    function notifyObservers() {
      self.index = {...self.index};
    }

    return {
      build: flow(function* () {
        const entriesByClientId = new Map();
        const changedIds = new Set();
        const clientIds = getRoot(self).clients.all.map(client => client.id);
        self.index = {entriesByClientId};
        self.idsChangedDuringBuild = changedIds;
        self.status = 'building';

        let status = 'ready';
        try {
          for (const type of Object.keys(TEXT_FIELDS)) {
            yield getEnv(self).database.scanRecords(type, clientIds, record => {
              if (!changedIds.has(record.id)) {
                appendEntry(entriesByClientId, type, record);
              }
            });
          }
        } catch {
          status = 'failed';
        }
        const isLatestBuild =
          self.index.entriesByClientId === entriesByClientId;
        if (isLatestBuild) {
          self.status = status;
          notifyObservers();
        }
      }),

      setRecord(type, record) {
        self.removeRecord(record);
        appendEntry(self.index.entriesByClientId, type, record);
      },

      removeRecord({id, clientId}) {
        const {entriesByClientId} = self.index;
        const entries = entriesByClientId.get(clientId) ?? [];
        entriesByClientId.set(
          clientId,
          entries.filter(entry => entry.id !== id),
        );
        self.idsChangedDuringBuild.add(id);
        notifyObservers();
      },

      removeClient(clientId) {
        self.index.entriesByClientId.delete(clientId);
      },
    };
  });

export default SearchIndex;
