import {chunk} from 'es-toolkit/array/chunk';
import {noop} from 'es-toolkit/function/noop';
import {buildBackupMarker} from './ChangeTracker';
import {HEADER_KEY, serializeHeader} from './header';
import {buildRecordKey, isOfOtherGeneration} from './keys';

const RECORDS_PER_WRITE = 250;
const COLLECTIONS_PER_REMOVAL = 50;

async function removeOtherGenerations({storage, generation}) {
  const paths = storage
    .listCollectionPaths()
    .filter(path => isOfOtherGeneration(path, generation));
  for (const pathBatch of chunk(paths, COLLECTIONS_PER_REMOVAL)) {
    await storage.removeKeys(pathBatch.flatMap(path => storage.listKeys(path)));
  }
}

async function writeAllRecords(storage, generation, recordsByType, onProgress) {
  const batches = Object.entries(recordsByType).flatMap(([type, allRecords]) =>
    chunk(allRecords, RECORDS_PER_WRITE).map(records => ({type, records})),
  );
  for (const [index, {type, records}] of batches.entries()) {
    await storage.writePairs(
      records.map(record => [
        buildRecordKey(generation, type, record),
        JSON.stringify(record),
      ]),
    );
    onProgress((index + 1) / batches.length);
  }
  await storage.writePairs([buildBackupMarker(generation)]);
}

/**
 * Replaces all user data of `database` with `recordsByType`, or rejects and changes nothing: the
 * records go into a new generation, and one write of the header makes that the current one.
 *
 * Reads then return the new records, but writes go to the old generation until
 * retireOldGeneration, so that a store that has not reloaded yet cannot bring old records back.
 */
export function switchGeneration(database, recordsByType, onProgress) {
  return database.enqueue(async () => {
    const {storage} = database;
    const generation = database.generation + 1;
    // An interrupted attempt may have left records under the same prefix.
    await removeOtherGenerations(database);
    try {
      await writeAllRecords(storage, generation, recordsByType, onProgress);
    } catch (error) {
      await removeOtherGenerations(database).catch(noop);
      throw error;
    }
    await storage.writePairs([[HEADER_KEY, serializeHeader(generation)]]);
    database.generation = generation;
    database.changeTracker.open(generation);
  });
}

/**
 * Sends writes to the current generation, and removes the old one with its unsaved autosaves. It
 * does not reject: the sweep at the next launch removes what remains.
 */
export function retireOldGeneration(database) {
  const {autosaveBuffer, decoder, generation} = database;
  const isOldKey = key => isOfOtherGeneration(key, generation);
  database.writeGeneration = generation;
  return database.enqueue(() => {
    autosaveBuffer.discardChanges(isOldKey);
    decoder.untrackKeys(
      Array.from(decoder.unreadableValues.keys()).filter(isOldKey),
    );
    return removeOtherGenerations(database).catch(noop);
  });
}
