import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import zipObject from 'lodash/zipObject';

import type { SubmittedMock } from '../domain/mockExam/mockAttempt';
import type { Archive } from '../domain/progress/archive';
import type { Progress } from '../domain/progress/progress';
import type { ReviewLog } from '../domain/progress/reviewLog';
import type { Storage } from '../services/storage';
import { reviewLogsSchema, submittedMockSchema } from './archiveSchemas';
import type { ProgressCallback } from './progressCallback';
import {
  getLogChunkKey,
  getMockAttemptKey,
  isArchiveKey,
  listLogChunkKeys,
  listMockAttemptKeys,
} from './storageKeys';
import { parseStoredValue, writeValue } from './storedValue';

/** Keys per read, and per progress report of a write. */
const BATCH_SIZE = 10;

/** The progress with all its logs and submitted mock exams, oldest first. */
export interface FullHistory {
  progress: Progress;
  /** Serialized while they are read: one `JSON.stringify` of them all would block input. */
  reviewLogTexts: string[];
  mockAttemptTexts: string[];
}

function listArchiveEntries(generation: string, archive: Archive): [string, unknown][] {
  return [
    ...archive.logChunks.map(({ index, logs }): [string, unknown] => [
      getLogChunkKey(generation, index),
      logs,
    ]),
    ...archive.mockAttempts.map((attempt): [string, unknown] => [
      getMockAttemptKey(generation, attempt.id),
      attempt,
    ]),
  ];
}

export async function writeArchive(
  storage: Storage,
  generation: string,
  archive: Archive,
  onProgress?: ProgressCallback,
): Promise<void> {
  const batches = chunk(listArchiveEntries(generation, archive), BATCH_SIZE);
  for (const [batchIndex, entries] of batches.entries()) {
    for (const [key, value] of entries) {
      await writeValue(storage, key, value);
    }
    await onProgress?.((batchIndex + 1) / batches.length);
  }
}

export async function readLogChunk(
  storage: Storage,
  generation: string,
  index: number,
): Promise<ReviewLog[]> {
  const key = getLogChunkKey(generation, index);
  return parseStoredValue(reviewLogsSchema, key, await storage.get(key));
}

export async function readMockAttempt(
  storage: Storage,
  generation: string,
  attemptId: string,
): Promise<SubmittedMock> {
  const key = getMockAttemptKey(generation, attemptId);
  return parseStoredValue(submittedMockSchema, key, await storage.get(key));
}

/** Takes a record from `unsavedArchive` when it is there, so that export works while saves fail. */
export async function readFullHistory(
  storage: Storage,
  generation: string,
  progress: Progress,
  unsavedArchive: Archive,
  onProgress: ProgressCallback,
): Promise<FullHistory> {
  const unsavedValues = new Map(listArchiveEntries(generation, unsavedArchive));
  const logChunkKeys = new Set(listLogChunkKeys(generation, progress));
  const reviewLogTexts: string[] = [];
  const mockAttemptTexts: string[] = [];
  const appendLogs = (logs: ReviewLog[]): void => {
    reviewLogTexts.push(...logs.map(log => JSON.stringify(log)));
  };
  const batches = chunk(
    [...logChunkKeys, ...listMockAttemptKeys(generation, progress)],
    BATCH_SIZE,
  );
  for (const [batchIndex, keys] of batches.entries()) {
    const storedKeys = keys.filter(key => !unsavedValues.has(key));
    const storedTexts = zipObject(storedKeys, await storage.getMany(storedKeys));
    for (const key of keys) {
      const text = unsavedValues.has(key)
        ? JSON.stringify(unsavedValues.get(key))
        : storedTexts[key];
      if (logChunkKeys.has(key)) {
        appendLogs(parseStoredValue(reviewLogsSchema, key, text));
      } else {
        mockAttemptTexts.push(JSON.stringify(parseStoredValue(submittedMockSchema, key, text)));
      }
    }
    await onProgress((batchIndex + 1) / batches.length);
  }
  appendLogs(progress.recentLogs);
  return { progress, reviewLogTexts, mockAttemptTexts };
}

/** Removes deleted attempts, earlier generations and the orphaned keys of an interrupted write. */
export async function removeUnreferencedKeys(
  storage: Storage,
  generation: string,
  progress: Progress,
): Promise<void> {
  const unreferencedKeys = difference(
    (await storage.listKeys()).filter(isArchiveKey),
    listLogChunkKeys(generation, progress),
    listMockAttemptKeys(generation, progress),
  );
  if (unreferencedKeys.length > 0) {
    await storage.remove(unreferencedKeys);
  }
}
