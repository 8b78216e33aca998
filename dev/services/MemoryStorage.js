// The limit of SQLite variables on older Android versions.
const MAX_KEY_COUNT = 999;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new RangeError(
      `keys must have at most ${MAX_KEY_COUNT} elements, got ${keys.length}`,
    );
  }
}

/** A backend for FaultyStorage in tests and benchmarks. */
export default class MemoryStorage {
  values = new Map();

  getAllKeys() {
    return Array.from(this.values.keys());
  }

  getMany(keys) {
    assertKeyCount(keys);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  setMany(valuesByKey) {
    assertKeyCount(Object.keys(valuesByKey));
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  removeMany(keys) {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }
}
