import {createRootStore} from '../../src/stores/Root';
import {createProServices, createTestServices, storeRecords} from './services';

/** Lets pending promises settle and the fake clock advance by `durationMs`. */
export function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Resolves to the result of `promise`, whose work needs timers. */
export async function runToCompletion(promise) {
  await advanceTime(100);
  return promise;
}

/** Stores `records` by type, launches a root store on `services`, and waits for its background work. */
export async function launchStore({
  records = {},
  services = createTestServices(),
} = {}) {
  await storeRecords(services.storage, records);
  const store = createRootStore(services);
  store.launch();
  await advanceTime();
  return {store, services};
}

export function launchProStore(records) {
  return launchStore({records, services: createProServices()});
}

/** Simulates a force quit, which runs no pending timer, and a new launch. */
export async function relaunchStore(services) {
  jest.clearAllTimers();
  const {store} = await launchStore({services});
  return store;
}
