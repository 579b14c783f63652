import type * as v from 'valibot';

import type { Storage } from '../services/storage';
import { isNewerFormat } from './formatVersion';
import { validateValue } from './validate';

/** Android cannot read a value over about 2 MB, so writing one would fail every later load. */
const MAX_VALUE_LENGTH = 1_900_000;

export type StoredDataProblem = 'unreadable' | 'damaged' | 'newerFormat';

export class StoredDataError extends Error {
  constructor(
    readonly problem: StoredDataProblem,
    key: string,
    detail: string,
  ) {
    super(`Cannot load key "${key}": ${detail}`);
    this.name = 'StoredDataError';
  }
}

function parseJson(key: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new StoredDataError('damaged', key, String(error));
  }
}

/** Throws `StoredDataError` if `text` is missing, invalid or written in a newer format. */
export function parseStoredValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  key: string,
  text: string | null | undefined,
): Output {
  if (text === null || text === undefined) {
    throw new StoredDataError('damaged', key, 'the value is missing');
  }
  const value = parseJson(key, text);
  if (isNewerFormat(value)) {
    throw new StoredDataError('newerFormat', key, 'formatVersion is newer than this release');
  }
  return validateValue(schema, value, detail => new StoredDataError('damaged', key, detail));
}

export async function writeValue(storage: Storage, key: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new RangeError(`Key "${key}" has ${text.length} characters; limit ${MAX_VALUE_LENGTH}`);
  }
  await storage.set(key, text);
}
