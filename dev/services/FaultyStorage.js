/** Wraps a key-value `backend`. Setting `fault` to 'unreadable' or 'full' makes calls reject. */
export default class FaultyStorage {
  fault = null;
  /** The number of further writes that succeed. Lower it to simulate the app being killed. */
  remainingWriteCount = Infinity;
  /** Whether writes succeed again after the first one that exceeds remainingWriteCount. */
  isFailureTransient = false;

  constructor(backend) {
    this.backend = backend;
  }

  async open() {
    this.assertReadable();
  }

  async getAllKeys() {
    this.assertReadable();
    return this.backend.getAllKeys();
  }

  async getMany(keys) {
    this.assertReadable();
    return this.backend.getMany(keys);
  }

  async setMany(valuesByKey) {
    this.countWrite();
    return this.backend.setMany(valuesByKey);
  }

  async removeMany(keys) {
    this.countWrite();
    return this.backend.removeMany(keys);
  }

  assertReadable() {
    if (this.fault === 'unreadable') {
      throw new Error('Storage read failed: fault is "unreadable"');
    }
  }

  countWrite() {
    if (this.fault === 'full' || this.remainingWriteCount <= 0) {
      if (this.isFailureTransient) {
        this.remainingWriteCount = Infinity;
      }
      throw new Error('Storage write failed: database or disk is full');
    }
    this.remainingWriteCount--;
  }
}
