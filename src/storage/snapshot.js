import {chunk} from 'es-toolkit/array/chunk';
import {difference} from 'es-toolkit/array/difference';
import {sumBy} from 'es-toolkit/math/sumBy';
import {forEachInBatches} from '../utils/batches';
import {BACKUP_TYPES} from './backup_types';
import {RECORD_TYPES} from './record_types';
import {isAbsentValue} from './RecordDecoder';

const CLIENTS_PER_BATCH = 250;
const KEYS_PER_READ = 250;
const CHARACTERS_PER_BATCH = 48000;

// Clients come first, because a record is kept only when its client was readable.
const ORDERED_TYPES = [
  'client',
  ...BACKUP_TYPES.filter(type => type !== 'client'),
];

/** Resolves to the keys of `type`, without those of deleted clients. */
async function listTypeKeys(database, type) {
  if (RECORD_TYPES[type].scope !== 'client') {
    return database.listKeys(type);
  }
  const keys = [];
  await forEachInBatches(
    database.listClientIds(),
    clientId => keys.push(...database.listKeys(type, clientId)),
    {costPerBatch: CLIENTS_PER_BATCH},
  );
  return keys;
}

/** Resolves to the number of records of `type`, saved or not, without reading them. */
export async function countRecords(database, type) {
  const keys = await listTypeKeys(database, type);
  return difference(keys, database.autosaveBuffer.listRemovedKeys()).length;
}

async function readAllRecords(database, visitBatch) {
  const autosaves = database.autosaveBuffer.createCopy();
  const collections = [];
  for (const type of ORDERED_TYPES) {
    collections.push({type, keys: await listTypeKeys(database, type)});
  }
  const keyCount = sumBy(collections, ({keys}) => keys.length);
  const clientIds = new Set();
  let readCount = 0;
  let omittedCount = 0;

  const isRestorable = (type, key, record) =>
    record !== null &&
    database.buildKey(type, record) === key &&
    (RECORD_TYPES[type].scope !== 'client' || clientIds.has(record.clientId));

  async function readBatch(type, keys) {
    const pairs = autosaves.applyChanges(
      await database.storage.readPairs(keys),
    );
    const records = [];
    await forEachInBatches(
      pairs.filter(([, value]) => !isAbsentValue(value)),
      ([key, value]) => {
        const record = database.decoder.decodeRecord(type, key, value);
        if (isRestorable(type, key, record)) {
          records.push(record);
        } else {
          omittedCount++;
        }
      },
      {
        costPerBatch: CHARACTERS_PER_BATCH,
        getCost: ([, value]) => value.length,
      },
    );
    return records;
  }

  for (const {type, keys} of collections) {
    for (const keyBatch of chunk(keys, KEYS_PER_READ)) {
      const records = await readBatch(type, keyBatch);
      if (type === 'client') {
        records.forEach(client => clientIds.add(client.id));
      }
      readCount += keyBatch.length;
      await visitBatch({type, records, fraction: readCount / keyCount});
    }
  }
  return {omittedCount, changeCount: database.changeTracker.changeCount};
}

/**
 * Awaits `visitBatch({type, records, fraction})` for all records of BACKUP_TYPES, type by type,
 * unsaved autosaves included. It holds the queue throughout, so no write falls between batches.
 * Resolves to `{omittedCount, changeCount}`. Unreadable records are omitted, and so are the
 * records of an unreadable client.
 */
export function readSnapshot(database, visitBatch) {
  return database.enqueue(() => readAllRecords(database, visitBatch));
}
