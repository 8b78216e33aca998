import {attempt} from 'es-toolkit/util/attempt';
import {observable, runInAction} from 'mobx';
import * as v from 'valibot';
import {RECORD_TYPES} from './record_types';

/** Reads as absent. Storage has no call that both writes and removes in one transaction. */
export const TOMBSTONE = 'null';

export function isAbsentValue(value) {
  return value === null || value === TOMBSTONE;
}

/** Turns stored text into validated records, and tracks the values that are not valid. */
export default class RecordDecoder {
  constructor() {
    this.unreadableValues = observable.map();
  }

  /** Returns the record of `type` stored as `value`, or null when it is absent or unreadable. */
  decodeRecord(type, key, value) {
    if (isAbsentValue(value)) {
      return null;
    }
    const {schema, isDerived} = RECORD_TYPES[type];
    const [error, record] = attempt(() => v.parse(schema, JSON.parse(value)));
    if (error && !isDerived) {
      runInAction(() => this.unreadableValues.set(key, value));
    }
    return record;
  }

  /** Returns `pairs`, preceded by a copy of each unreadable value that they would overwrite. */
  addUnreadableCopies(pairs) {
    const copies = pairs
      .filter(([key]) => this.unreadableValues.has(key))
      .map(([key]) => [`${key}.unreadable`, this.unreadableValues.get(key)]);
    return [...copies, ...pairs];
  }

  /** Stops reporting `keys`, which have been removed from storage. */
  untrackKeys(keys) {
    runInAction(() => keys.forEach(key => this.unreadableValues.delete(key)));
  }
}
