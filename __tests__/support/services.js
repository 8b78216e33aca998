import {isEmptyObject} from 'es-toolkit/predicate/isEmptyObject';
import FakeBilling from '../../dev/billing.fake';
import {createSeededRandom, createSeededUuid} from '../../dev/samples/random';
import FaultyStorage from '../../dev/services/FaultyStorage';
import MemoryStorage from '../../dev/services/MemoryStorage';
import Database from '../../src/storage/Database';
import {createFileServices} from './file_services';

function createAppLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      listeners.forEach(listener => listener(isForeground));
    },
  };
}

/** Returns in-memory services. The device is English, and a free user confirms every dialog. */
export function createTestServices(overrides) {
  const uuidRandom = createSeededRandom(2);
  return {
    ...createFileServices(),
    appLifecycle: createAppLifecycle(),
    appVersion: '1.0.0',
    billing: new FakeBilling(),
    clock: {now: () => Date.now()},
    crashReporter: {setAnonymousId: jest.fn(), reportError: jest.fn()},
    createUuid: () => createSeededUuid(uuidRandom),
    dialog: {
      requestConfirmation: jest.fn(async () => true),
      requestChoice: jest.fn(async () => null),
    },
    getDeviceLocale: () => 'en-GB',
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
    random: createSeededRandom(1),
    storage: new FaultyStorage(new MemoryStorage()),
    toast: {showMessage: jest.fn()},
    ...overrides,
  };
}

export function createProServices(overrides) {
  return createTestServices({
    billing: new FakeBilling({result: 'pro'}),
    ...overrides,
  });
}

export function createLapsedServices(overrides) {
  return createTestServices({
    billing: new FakeBilling({result: 'lapsed'}),
    ...overrides,
  });
}

/** Each `[tier, createServices]` in which paid features are locked. */
export const UNPAID_TIERS = [
  ['free', createTestServices],
  ['lapsed', createLapsedServices],
];

/** Stores `recordsByType`, such as `{client: [buildClient()]}`, before a launch. */
export async function storeRecords(storage, recordsByType) {
  if (isEmptyObject(recordsByType)) {
    return;
  }
  const database = new Database(storage);
  await database.open();
  await database.writeRecords(
    Object.entries(recordsByType).flatMap(([type, records]) =>
      records.map(record => ({type, record})),
    ),
  );
}

/** Returns the stored `[key, value]` pairs of the record `type`. */
export function listStoredPairs(storage, type) {
  return Array.from(storage.backend.values).filter(
    ([key]) => key.split('/')[1] === type,
  );
}

export function listStoredRecords(storage, type) {
  return listStoredPairs(storage, type).map(([, value]) => JSON.parse(value));
}
