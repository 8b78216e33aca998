import {applySnapshot, flow, getEnv, getSnapshot} from 'mobx-state-tree';

/** Returns the actions of a `node` whose snapshot is stored as the one record of `type`. */
export function createSingleRecordActions(node, type) {
  const {database} = getEnv(node);
  return {
    load: flow(function* () {
      applySnapshot(node, (yield database.readRecord(type)) ?? {});
    }),

    update(changes) {
      Object.assign(node, changes);
      return database.autosaveRecord(type, getSnapshot(node));
    },
  };
}
