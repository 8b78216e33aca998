import {getRoot, types} from 'mobx-state-tree';

/** The two clients of the Compare tab. Side 0 is on the left, and side 1 on the right. */
const Comparison = types
  .model('Comparison', {
    clientIds: types.optional(types.array(types.maybeNull(types.string)), [
      null,
      null,
    ]),
  })
  .views(self => ({
    /** The client of each side; undefined until one is chosen, and after it is deleted. */
    get selectedClients() {
      return self.clientIds.map(clientId =>
        getRoot(self).clients.getClient(clientId),
      );
    },

    get isComplete() {
      return self.selectedClients.every(Boolean);
    },
  }))
  .actions(self => ({
    selectClient(sideIndex, clientId) {
      getRoot(self).subscription.assertCanUse('compare');
      if (clientId === self.clientIds[1 - sideIndex]) {
        throw new Error(
          'clientId must differ from the client of the other side',
        );
      }
      self.clientIds[sideIndex] = clientId;
    },

    clearSelection() {
      self.clientIds = [null, null];
    },

    swapClients() {
      getRoot(self).subscription.assertCanUse('compare');
      self.clientIds = [self.clientIds[1], self.clientIds[0]];
    },
  }));

export default Comparison;
