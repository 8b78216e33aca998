import {observable, runInAction} from 'mobx';

/**
 * Holds the changes that the screen already shows until storage has them too. A change is
 * `{key, value}`, and a null value removes the key. The state is observable.
 */
export default class AutosaveBuffer {
  constructor() {
    this.changes = observable.map(undefined, {deep: false});
    this.failedKeys = observable.set();
  }

  get hasFailures() {
    return this.failedKeys.size > 0;
  }

  /** Returns 'saved', 'saving' or 'failed'. */
  getSaveState(key) {
    if (this.failedKeys.has(key)) {
      return 'failed';
    }
    return this.changes.has(key) ? 'saving' : 'saved';
  }

  listRemovedKeys() {
    return Array.from(this.changes.values())
      .filter(change => change.value === null)
      .map(change => change.key);
  }

  /** Returns a buffer with the current changes, which later changes do not reach. */
  createCopy() {
    const copy = new AutosaveBuffer();
    this.changes.forEach(change => copy.addChange(change));
    return copy;
  }

  listKeys(keyPrefix) {
    if (this.changes.size === 0) {
      return [];
    }
    return Array.from(this.changes.keys()).filter(key =>
      key.startsWith(keyPrefix),
    );
  }

  /** Returns the stored `[key, value]` pairs with the unsaved values in place. */
  applyChanges(pairs) {
    if (this.changes.size === 0) {
      return pairs;
    }
    return pairs.map(([key, value]) => [
      key,
      this.changes.has(key) ? this.changes.get(key).value : value,
    ]);
  }

  addChange(change) {
    runInAction(() => this.changes.set(change.key, change));
  }

  discardChanges(shouldDiscardKey) {
    const keys = Array.from(this.changes.keys()).filter(shouldDiscardKey);
    runInAction(() => {
      for (const key of keys) {
        this.changes.delete(key);
        this.failedKeys.delete(key);
      }
    });
  }

  /** Passes every change to `writeChange`. One that fails stays for the next flush. */
  async flushChanges(writeChange) {
    for (const change of Array.from(this.changes.values())) {
      try {
        await writeChange(change);
        // A newer change to the same key may have arrived during the write.
        this.discardChanges(key => this.changes.get(key) === change);
      } catch {
        runInAction(() => this.failedKeys.add(change.key));
      }
    }
  }
}
