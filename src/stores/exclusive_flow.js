import {flow, getEnv} from 'mobx-state-tree';

/**
 * Like `flow`, but starts only after every earlier exclusive flow of the tree has ended. Use it
 * for actions that read state, write to storage and then update state. They must not nest.
 */
export function createExclusiveFlow(node, generator) {
  return flow(function* (...args) {
    const {mutationLock} = getEnv(node);
    yield mutationLock.acquire();
    try {
      return yield* generator(...args);
    } finally {
      mutationLock.release();
    }
  });
}
