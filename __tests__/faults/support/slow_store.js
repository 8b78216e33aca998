import {createProServices, storeRecords} from '../../support/services';
import {advanceTime, relaunchStore} from '../../support/store';
import SlowStorage from './SlowStorage';

const IDLE_TIMEOUT_MS = 30000;

/** Lets all started work end, and resolves to the result of `promise`, if there is one. */
export async function waitUntilIdle(promise) {
  const [result] = await Promise.all([promise, advanceTime(IDLE_TIMEOUT_MS)]);
  return result;
}

export function clearStorageFaults(storage) {
  storage.fault = null;
  storage.remainingWriteCount = Infinity;
  storage.isFailureTransient = false;
}

/** Simulates a force quit, after which no write starts, and resolves to the next store. */
export async function relaunchSlowStore(services) {
  services.storage.fault = 'full';
  await waitUntilIdle();
  clearStorageFaults(services.storage);
  const store = await relaunchStore(services);
  await waitUntilIdle();
  return store;
}

/** Launches a paid store on a SlowStorage that holds `recordsByType`. */
export async function launchSlowStore(recordsByType) {
  const services = createProServices();
  services.storage.backend = new SlowStorage();
  await waitUntilIdle(storeRecords(services.storage, recordsByType));
  return {store: await relaunchSlowStore(services), services};
}
