/** A key-value store. Every method rejects when the underlying store fails. */
export interface Storage {
  /** Resolves to null when `key` holds no value. */
  get(key: string): Promise<string | null>;
  /** Resolves to one value per key, in the order of `keys`. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** `value` is JSON text. A later read may return it with trailing whitespace. */
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}
