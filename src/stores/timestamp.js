import {getEnv} from 'mobx-state-tree';

/** Returns the current time of the clock service of `node`, as ISO 8601 text in UTC. */
export function createTimestamp(node) {
  return new Date(getEnv(node).clock.now()).toISOString();
}
