import type { Storage } from '../../src/services/storage';

const MAX_READABLE_LENGTH = 2_000_000;

/** An in-memory store that fails in the ways that AsyncStorage does. */
export class FakeStorage implements Storage {
  values = new Map<string, string>();
  /** Completed `set` and `remove` calls. */
  writeCount = 0;
  failsReads = false;
  failsWrites = false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async get(key) {
    return this.readValue(key);
  }

  async getMany(keys) {
    return keys.map(key => this.readValue(key));
  }

  async listKeys() {
    this.checkRead();
    return [...this.values.keys()];
  }

  async set(key, value) {
    this.checkWrite();
    this.values.set(key, value);
  }

  async remove(keys) {
    this.checkWrite();
    keys.forEach(key => this.values.delete(key));
  }

  private readValue(key) {
    this.checkRead();
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_LENGTH) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  private checkRead() {
    if (this.failsReads) {
      throw new Error('Read failed');
    }
  }

  private checkWrite() {
    if (this.failsWrites) {
      throw new Error('Write failed');
    }
    this.writeCount += 1;
  }
}
