import {getRoot, types} from 'mobx-state-tree';

/** Presentation mode, in which the client `clientId` looks at their own workspace. */
const Presentation = types
  .model('Presentation', {clientId: types.maybeNull(types.string)})
  .views(self => ({
    get isActive() {
      return self.clientId !== null;
    },
  }))
  .actions(self => ({
    startPresentation(clientId) {
      const workspace = getRoot(self).workspaces.get(clientId);
      if (workspace.activeTabId === 'notes') {
        workspace.selectTab('board');
      }
      self.clientId = clientId;
    },

    endPresentation() {
      self.clientId = null;
    },
  }));

export default Presentation;
