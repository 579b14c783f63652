import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import range from 'lodash/range';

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

/** Keys per progress report of a write. */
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
  storage: Pick<Storage, 'get'>,
  generation: string,
  index: number,
): Promise<ReviewLog[]> {
  const key = getLogChunkKey(generation, index);
  return parseStoredValue(reviewLogsSchema, key, await storage.get(key));
}

export async function readMockAttempt(
  storage: Pick<Storage, 'get'>,
  generation: string,
  attemptId: string,
): Promise<SubmittedMock> {
  const key = getMockAttemptKey(generation, attemptId);
  return parseStoredValue(submittedMockSchema, key, await storage.get(key));
}

function serializeLogs(logs: ReviewLog[]): string[] {
  return logs.map(log => JSON.stringify(log));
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
  const source: Pick<Storage, 'get'> = {
    get: async key =>
      unsavedValues.has(key) ? JSON.stringify(unsavedValues.get(key)) : storage.get(key),
  };
  const { logChunkCount, mockSummaries, recentLogs } = progress;
  const recordCount = logChunkCount + mockSummaries.length;

  const reviewLogTexts: string[] = [];
  for (const index of range(logChunkCount)) {
    reviewLogTexts.push(...serializeLogs(await readLogChunk(source, generation, index)));
    await onProgress((index + 1) / recordCount);
  }
  reviewLogTexts.push(...serializeLogs(recentLogs));

  const mockAttemptTexts: string[] = [];
  for (const [index, { id }] of mockSummaries.entries()) {
    mockAttemptTexts.push(JSON.stringify(await readMockAttempt(source, generation, id)));
    await onProgress((logChunkCount + index + 1) / recordCount);
  }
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
