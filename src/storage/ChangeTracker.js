import {observable, runInAction} from 'mobx';
import {BACKUP_TYPES} from './backup_types';
import {parseCollectionPath} from './keys';

/** Returns the `[key, value]` pair that marks `generation` as equal to its last backup. */
export function buildBackupMarker(generation) {
  return [`${generation}/backupMarker/main`, 'true'];
}

/**
 * Knows whether the user's records changed after the last backup. A backup stores a marker, and
 * the next change removes it first, so no later write costs anything extra.
 */
export default class ChangeTracker {
  constructor(storage) {
    this.storage = storage;
    this.generation = null;
    this.changeCount = 0;
    this.hasMarker = observable.box(false);
  }

  get markerKey() {
    return buildBackupMarker(this.generation)[0];
  }

  open(generation) {
    this.generation = generation;
    this.readMarker();
  }

  /** Call it before `keys` are written or removed. */
  async trackChange(keys) {
    if (!keys.some(key => this.isBackupKey(key))) {
      return;
    }
    this.changeCount++;
    if (this.hasMarker.get()) {
      await this.storage.removeKeys([this.markerKey]);
      this.readMarker();
    }
  }

  /** Stores the marker, unless changeCount has passed `expectedChangeCount`. */
  async markBackedUp(expectedChangeCount) {
    if (this.changeCount === expectedChangeCount) {
      await this.storage.writePairs([buildBackupMarker(this.generation)]);
      this.readMarker();
    }
  }

  isBackupKey(key) {
    const {prefix, type} = parseCollectionPath(key);
    return prefix === String(this.generation) && BACKUP_TYPES.includes(type);
  }

  readMarker() {
    runInAction(() => this.hasMarker.set(this.storage.hasKey(this.markerKey)));
  }
}
