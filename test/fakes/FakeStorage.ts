import type { Storage } from '../../src/services/storage';

const MAX_READABLE_LENGTH = 2_000_000;

/** An in-memory store that fails in the ways that AsyncStorage does. */
export class FakeStorage implements Storage {
  values: Map<string, string>;
  /** Completed `set` and `remove` calls. */
  writeCount = 0;
  failsReads = false;
  failsWrites = false;
  /** Once `writeCount` reaches this, every write fails, as if the app had been killed. */
  maxWriteCount = Infinity;
  /** A failing write takes effect before it rejects, as an iOS write of a value file can. */
  appliesFailedWrites = false;
  /** The iOS fault: the next read throws, and storage looks empty from then on. */
  losesManifest = false;
  private isManifestLost = false;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async get(key: string) {
    return this.readValue(key);
  }

  async getMany(keys: string[]) {
    return keys.map(key => this.readValue(key));
  }

  async listKeys() {
    return [...this.getReadableValues().keys()];
  }

  async set(key: string, value: string) {
    this.applyWrite(() => this.values.set(key, value));
  }

  async remove(keys: string[]) {
    this.applyWrite(() => keys.forEach(key => this.values.delete(key)));
  }

  private readValue(key: string) {
    const value = this.getReadableValues().get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_LENGTH) {
      throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
    }
    return value;
  }

  private getReadableValues() {
    if (this.failsReads) {
      throw new Error('Read failed');
    }
    if (this.losesManifest && !this.isManifestLost) {
      this.isManifestLost = true;
      throw new Error('Failed to read manifest');
    }
    return this.losesManifest ? new Map<string, string>() : this.values;
  }

  private applyWrite(write: () => void) {
    const isFailing = this.failsWrites || this.writeCount >= this.maxWriteCount;
    if (!isFailing || this.appliesFailedWrites) {
      write();
    }
    if (isFailing) {
      throw new Error('Write failed');
    }
    this.writeCount += 1;
  }
}
