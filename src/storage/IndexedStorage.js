import {chunk} from 'es-toolkit/array/chunk';
import {difference} from 'es-toolkit/array/difference';
import {union} from 'es-toolkit/array/union';

// Each key is an SQL variable, and older Android versions allow 999 in a statement.
export const MAX_KEYS_PER_CALL = 500;

/** Wraps the storage service with an in-memory index of its keys, and splits large calls. */
export default class IndexedStorage {
  constructor(storage) {
    this.storage = storage;
    // The ids are in arrays: on Hermes, Sets take twice the memory and twice the time to fill.
    this.idsByCollection = new Map();
  }

  async open() {
    await this.storage.open();
    this.idsByCollection = groupIdsByCollection(
      await this.storage.getAllKeys(),
    );
  }

  listCollectionPaths() {
    return Array.from(this.idsByCollection.keys());
  }

  listIds(collectionPath) {
    return this.idsByCollection.get(collectionPath) ?? [];
  }

  listKeys(collectionPath) {
    return this.listIds(collectionPath).map(id => `${collectionPath}/${id}`);
  }

  hasKey(key) {
    return this.listKeys(getCollectionPath(key)).includes(key);
  }

  /** Resolves to a `[key, value]` pair for each of `keys`. An absent key has the value null. */
  async readPairs(keys) {
    const pairs = [];
    for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
      const values = await this.storage.getMany(keyBatch);
      keyBatch.forEach(key => pairs.push([key, values[key]]));
    }
    return pairs;
  }

  /** Writes `[key, value]` pairs. Up to MAX_KEYS_PER_CALL of them are one transaction. */
  async writePairs(pairs) {
    for (const pairBatch of chunk(pairs, MAX_KEYS_PER_CALL)) {
      await this.storage.setMany(Object.fromEntries(pairBatch));
      this.updateIndex(
        pairBatch.map(([key]) => key),
        union,
      );
    }
  }

  async removeKeys(keys) {
    for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(keyBatch);
      this.updateIndex(keyBatch, difference);
    }
  }

  /** Sets the ids of each collection in `keys` to `combineIds(indexedIds, idsOfKeys)`. */
  updateIndex(keys, combineIds) {
    groupIdsByCollection(keys).forEach((changedIds, collectionPath) => {
      const ids = combineIds(this.listIds(collectionPath), changedIds);
      if (ids.length > 0) {
        this.idsByCollection.set(collectionPath, ids);
      } else {
        this.idsByCollection.delete(collectionPath);
      }
    });
  }
}

function getCollectionPath(key) {
  return key.slice(0, key.lastIndexOf('/'));
}

function groupIdsByCollection(keys) {
  const idsByCollection = new Map();
  keys.forEach(key => {
    const collectionPath = getCollectionPath(key);
    const id = key.slice(collectionPath.length + 1);
    const ids = idsByCollection.get(collectionPath);
    if (ids) {
      ids.push(id);
    } else {
      idsByCollection.set(collectionPath, [id]);
    }
  });
  return idsByCollection;
}
