import {noop} from 'es-toolkit/function/noop';
import {forEachInBatches} from '../utils/batches';
import {isOfOtherGeneration, parseCollectionPath} from './keys';

const COLLECTIONS_PER_BATCH = 250;

/** A client whose record is unreadable still has its key, so its notes are not orphans. */
function createOrphanPredicate(database) {
  const clientIds = new Set(database.listClientIds());
  return collectionPath => {
    const {clientId} = parseCollectionPath(collectionPath);
    return (
      isOfOtherGeneration(collectionPath, database.generation) ||
      (clientId !== undefined && !clientIds.has(clientId))
    );
  };
}

/**
 * Removes from `database` the records of deleted clients and of other generations. They are
 * never read, so a failure is harmless and the promise does not reject.
 */
export async function sweepOrphans(database) {
  const {storage} = database;
  const isOrphan = createOrphanPredicate(database);
  const candidatePaths = [];
  await forEachInBatches(
    storage.listCollectionPaths(),
    path => {
      if (isOrphan(path)) {
        candidatePaths.push(path);
      }
    },
    {costPerBatch: COLLECTIONS_PER_BATCH},
  );
  const removeOrphans = () => {
    // Checked again inside the queue, where no write can intervene.
    const orphanPaths = candidatePaths.filter(createOrphanPredicate(database));
    return database.removeKeys(
      orphanPaths.flatMap(path => storage.listKeys(path)),
    );
  };
  await database.enqueue(removeOrphans).catch(noop);
}
