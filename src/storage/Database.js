import {chunk} from 'es-toolkit/array/chunk';
import {union} from 'es-toolkit/array/union';
import {noop} from 'es-toolkit/function/noop';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {forEachInBatches} from '../utils/batches';
import AutosaveBuffer from './AutosaveBuffer';
import ChangeTracker from './ChangeTracker';
import {HEADER_KEY, parseHeader} from './header';
import IndexedStorage from './IndexedStorage';
import {buildCollectionPath, buildRecordKey} from './keys';
import {CLIENT_SCOPED_TYPES} from './record_types';
import RecordDecoder, {TOMBSTONE} from './RecordDecoder';

// Sized so that one batch of background work takes less than a frame.
const SCAN_KEYS_PER_READ = 250;
const SCAN_CHARACTERS_PER_BATCH = 8000;

/**
 * Reads and writes typed records, one key each. Every storage call goes through one queue, so
 * calls take effect in the order they were made. `type` is a key of RECORD_TYPES, and an
 * `identity` is a record or just its id field and `clientId`.
 */
export default class Database {
  constructor(storage) {
    this.storage = new IndexedStorage(storage);
    this.enqueue = limitAsync(task => task(), 1);
    this.autosaveBuffer = new AutosaveBuffer();
    this.decoder = new RecordDecoder();
    this.changeTracker = new ChangeTracker(this.storage);
    this.generation = null;
    // Differs from `generation` only while the stores reload after a restore.
    this.writeGeneration = null;
  }

  get unreadableCount() {
    return this.decoder.unreadableValues.size;
  }

  get hasFailedAutosaves() {
    return this.autosaveBuffer.hasFailures;
  }

  get isBackedUp() {
    return this.changeTracker.hasMarker.get() && !this.hasFailedAutosaves;
  }

  open() {
    return this.enqueue(async () => {
      await this.storage.open();
      const [[, headerValue]] = await this.storage.readPairs([HEADER_KEY]);
      this.generation = parseHeader(headerValue).generation;
      this.writeGeneration = this.generation;
      this.changeTracker.open(this.generation);
    });
  }

  /** Resolves to the record, or to null when it is absent or unreadable. */
  async readRecord(type, identity = {}) {
    const [[key, value]] = await this.enqueue(() =>
      this.readLatestPairs([this.buildKey(type, identity)]),
    );
    return this.decoder.decodeRecord(type, key, value);
  }

  /** Resolves to the readable records of `type`; for a client-scoped type, those of `clientId`. */
  async readRecords(type, clientId) {
    const pairs = await this.enqueue(() =>
      this.readLatestPairs(this.listKeys(type, clientId)),
    );
    return pairs
      .map(([key, value]) => this.decoder.decodeRecord(type, key, value))
      .filter(Boolean);
  }

  /** Passes each record of a client-scoped `type` of `clientIds` to `visit`, in short batches. */
  async scanRecords(type, clientIds, visit) {
    const visitPair = ([key, value]) => {
      const record = this.decoder.decodeRecord(type, key, value);
      if (record) {
        visit(record);
      }
    };
    const keys = clientIds.flatMap(clientId => this.listKeys(type, clientId));
    for (const keyBatch of chunk(keys, SCAN_KEYS_PER_READ)) {
      const pairs = await this.enqueue(() => this.readLatestPairs(keyBatch));
      await forEachInBatches(pairs, visitPair, {
        costPerBatch: SCAN_CHARACTERS_PER_BATCH,
        getCost: ([, value]) => value?.length ?? 0,
      });
    }
  }

  /**
   * Writes `entries`, each `{type, record}`, and rejects on failure. Up to 500 are atomic. An
   * entry with `isRemoval` removes its record in the same transaction.
   */
  writeRecords(entries) {
    const pairs = entries.map(({type, record, isRemoval}) => [
      this.buildWriteKey(type, record),
      isRemoval ? TOMBSTONE : JSON.stringify(record),
    ]);
    return this.enqueue(async () => {
      await this.writePairs(pairs);
      this.autosaveBuffer.discardChanges(key =>
        pairs.some(([writtenKey]) => writtenKey === key),
      );
      const tombstoneKeys = pairs
        .filter(([, value]) => value === TOMBSTONE)
        .map(([key]) => key);
      await this.removeKeys(tombstoneKeys).catch(noop);
    });
  }

  /** Removes one record, and rejects on failure. */
  removeRecord(type, identity) {
    const key = this.buildWriteKey(type, identity);
    return this.enqueue(() => this.removeKeys([key]));
  }

  /** Removes a client and then its records. It rejects only when the client is still stored. */
  removeClient(clientId) {
    return this.enqueue(async () => {
      await this.removeKeys([this.buildWriteKey('client', {id: clientId})]);
      const orphanKeys = CLIENT_SCOPED_TYPES.flatMap(type =>
        this.listKeys(type, clientId, this.writeGeneration),
      );
      this.autosaveBuffer.discardChanges(key => orphanKeys.includes(key));
      // Orphans are never read, and the next sweep removes those that remain.
      await this.removeKeys(orphanKeys).catch(noop);
    });
  }

  /** Writes `record` without rejecting. Until that succeeds it is kept, and reads return it. */
  autosaveRecord(type, record) {
    this.autosaveBuffer.addChange({
      key: this.buildWriteKey(type, record),
      value: JSON.stringify(record),
    });
    return this.flushAutosaves();
  }

  /** Removes a record with the guarantees of autosaveRecord. */
  autosaveRemoval(type, identity) {
    this.autosaveBuffer.addChange({
      key: this.buildWriteKey(type, identity),
      value: null,
    });
    return this.flushAutosaves();
  }

  flushAutosaves() {
    const writeChange = ({key, value}) =>
      value === null
        ? this.removeStoredKeys([key])
        : this.writePairs([[key, value]]);
    return this.enqueue(() => this.autosaveBuffer.flushChanges(writeChange));
  }

  /** Returns 'saved', 'saving' or 'failed' for the last autosave of a record. */
  getSaveState(type, identity) {
    return this.autosaveBuffer.getSaveState(this.buildKey(type, identity));
  }

  /** Marks the records as backed up, unless there were more than `expectedChangeCount` changes. */
  markBackedUp(expectedChangeCount) {
    return this.enqueue(() =>
      this.changeTracker.markBackedUp(expectedChangeCount),
    );
  }

  buildKey(type, identity) {
    return buildRecordKey(this.generation, type, identity);
  }

  buildWriteKey(type, identity) {
    return buildRecordKey(this.writeGeneration, type, identity);
  }

  /** Lists the id of every stored client, readable or not. */
  listClientIds() {
    return this.storage.listIds(buildCollectionPath(this.generation, 'client'));
  }

  /** Returns the key index's own copy of a record's `id`, so that keeping it costs no memory. */
  internRecordId(type, {id, clientId}) {
    const collectionPath = buildCollectionPath(this.generation, type, clientId);
    const storedIds = this.storage.listIds(collectionPath);
    return storedIds[storedIds.indexOf(id)] ?? id;
  }

  /** Lists the stored and the unsaved keys of a collection. */
  listKeys(type, clientId, generation = this.generation) {
    const collectionPath = buildCollectionPath(generation, type, clientId);
    const storedKeys = this.storage.listKeys(collectionPath);
    const unsavedKeys = this.autosaveBuffer.listKeys(`${collectionPath}/`);
    return unsavedKeys.length === 0
      ? storedKeys
      : union(storedKeys, unsavedKeys);
  }

  async readLatestPairs(keys) {
    return this.autosaveBuffer.applyChanges(await this.storage.readPairs(keys));
  }

  async writePairs(pairs) {
    await this.changeTracker.trackChange(pairs.map(([key]) => key));
    await this.storage.writePairs(this.decoder.addUnreadableCopies(pairs));
  }

  async removeStoredKeys(keys) {
    await this.changeTracker.trackChange(keys);
    await this.storage.removeKeys(keys);
  }

  async removeKeys(keys) {
    await this.removeStoredKeys(keys);
    this.autosaveBuffer.discardChanges(key => keys.includes(key));
    this.decoder.untrackKeys(keys);
  }
}
