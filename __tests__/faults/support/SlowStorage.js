import {delay} from 'es-toolkit/promise/delay';
import MemoryStorage from '../../../dev/services/MemoryStorage';

export const LATENCY_MS = 100;

/** A backend for FaultyStorage whose reads and writes take time, so that operations overlap. */
export default class SlowStorage extends MemoryStorage {
  getMany(keys) {
    return delay(LATENCY_MS).then(() => super.getMany(keys));
  }

  setMany(valuesByKey) {
    return delay(LATENCY_MS).then(() => super.setMany(valuesByKey));
  }

  removeMany(keys) {
    return delay(LATENCY_MS).then(() => super.removeMany(keys));
  }
}
