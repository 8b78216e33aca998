import {chunk} from 'es-toolkit/array/chunk';

// Each key is an SQL variable, and older Android versions allow 999 in a statement.
export const MAX_KEYS_PER_CALL = 500;

/** Wraps the storage service with an in-memory index of its keys, and splits large calls. */
export default class IndexedStorage {
  constructor(storage) {
    this.storage = storage;
    this.idsByCollection = new Map();
  }

  async open() {
    await this.storage.open();
    const keys = await this.storage.getAllKeys();
    this.idsByCollection.clear();
    keys.forEach(key => this.addToIndex(key));
  }

  listCollectionPaths() {
    return Array.from(this.idsByCollection.keys());
  }

  listIds(collectionPath) {
    return Array.from(this.idsByCollection.get(collectionPath) ?? []);
  }

  listKeys(collectionPath) {
    return this.listIds(collectionPath).map(id => `${collectionPath}/${id}`);
  }

  hasKey(key) {
    const {collectionPath, id} = splitKey(key);
    return this.idsByCollection.get(collectionPath)?.has(id) ?? false;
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
      pairBatch.forEach(([key]) => this.addToIndex(key));
    }
  }

  async removeKeys(keys) {
    for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(keyBatch);
      keyBatch.forEach(key => this.removeFromIndex(key));
    }
  }

  addToIndex(key) {
    const {collectionPath, id} = splitKey(key);
    let ids = this.idsByCollection.get(collectionPath);
    if (!ids) {
      ids = new Set();
      this.idsByCollection.set(collectionPath, ids);
    }
    ids.add(id);
  }

  removeFromIndex(key) {
    const {collectionPath, id} = splitKey(key);
    const ids = this.idsByCollection.get(collectionPath);
    ids?.delete(id);
    if (ids?.size === 0) {
      this.idsByCollection.delete(collectionPath);
    }
  }
}

function splitKey(key) {
  const separatorIndex = key.lastIndexOf('/');
  return {
    collectionPath: key.slice(0, separatorIndex),
    id: key.slice(separatorIndex + 1),
  };
}
