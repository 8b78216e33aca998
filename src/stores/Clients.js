import {observable} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import * as v from 'valibot';
import {ClientSchema} from '../storage/schemas/client';
import {sortClients} from '../utils/client_order';
import {foldText} from '../utils/text_folding';
import {createExclusiveFlow} from './exclusive_flow';
import {FREE_CLIENT_LIMIT, PaidFeatureError} from './paid_features';
import {createTimestamp} from './timestamp';

/** The reading precedes the given name too, so that さわだ恵美 matches. */
function foldNames({familyName, familyNameKana, givenName}) {
  return foldText(
    `${familyName}${givenName}\0${familyNameKana ?? ''}${givenName}`,
  );
}

/** All client records. They are immutable plain objects: a tree node each is 20 times slower. */
const Clients = types
  .model('Clients')
  .volatile(() => ({
    recordsById: observable.map(undefined, {deep: false}),
    foldedNamesById: new Map(),
  }))
  .views(self => ({
    get count() {
      return self.recordsById.size;
    },

    get canAddClient() {
      return (
        self.count < FREE_CLIENT_LIMIT ||
        getRoot(self).subscription.canUse('unlimitedClients')
      );
    },

    get all() {
      return Array.from(self.recordsById.values());
    },

    get sorted() {
      return sortClients(self.all, getRoot(self).preferences.clientSortOrder);
    },

    getClient(clientId) {
      return self.recordsById.get(clientId);
    },

    matchesName(clientId, foldedQuery) {
      return self.foldedNamesById.get(clientId).includes(foldedQuery);
    },
  }))
  .actions(self => {
    const {database, createUuid} = getEnv(self);

    function setRecord(client) {
      self.foldedNamesById.set(client.id, foldNames(client));
      self.recordsById.set(client.id, client);
    }

    return {
      load: flow(function* () {
        const clients = yield database.readRecords('client');
        self.recordsById.clear();
        self.foldedNamesById.clear();
        clients.forEach(setRecord);
      }),

      /**
       * Writes `clients` and `otherEntries`, up to 500 in all, in one transaction, and shows the
       * clients only then. Call it from an exclusive flow.
       */
      writeClients: flow(function* (clients, otherEntries = []) {
        const updatedAt = createTimestamp(self);
        const records = clients.map(client =>
          v.parse(
            ClientSchema,
            {...client, updatedAt},
            {message: 'client must match ClientSchema'},
          ),
        );
        yield database.writeRecords([
          ...records.map(record => ({type: 'client', record})),
          ...otherEntries,
        ]);
        records.forEach(setRecord);
        return records;
      }),

      /** Like writeClients, for one `client`. */
      writeClient: flow(function* (client, otherEntries) {
        const [record] = yield self.writeClients([client], otherEntries);
        return record;
      }),

      /** Rejects with a PaidFeatureError at the free tier's client limit. */
      addClient: createExclusiveFlow(self, function* (fields) {
        if (!self.canAddClient) {
          throw new PaidFeatureError('unlimitedClients');
        }
        return yield self.writeClient({
          ...fields,
          id: createUuid(),
          createdAt: createTimestamp(self),
        });
      }),

      updateClient: createExclusiveFlow(self, function* (clientId, fields) {
        return yield self.writeClient({...self.getClient(clientId), ...fields});
      }),

      deleteClient: createExclusiveFlow(self, function* (clientId) {
        // Otherwise a scheduled autosave could write the note after its removal.
        getRoot(self).workspaces.get(clientId)?.noteDraft.save();
        yield database.removeClient(clientId);
        self.recordsById.delete(clientId);
        self.foldedNamesById.delete(clientId);
        getRoot(self).searchIndex.removeClient(clientId);
        getRoot(self).workspaces.get(clientId)?.unload();
      }),
    };
  });

export default Clients;
