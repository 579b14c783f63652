import { millisecondsInDay } from 'date-fns/constants';
import difference from 'lodash/difference';
import range from 'lodash/range';

import type { ArchivedProgress } from '../domain/progress/archive';
import type { Storage } from '../services/storage';
import { readLogChunk, readMockAttempt } from './archiveStorage';
import { readErrorReports } from './errorReportQueue';
import { PROGRESS_KEY } from './storageKeys';
import { StoredDataError } from './storedValue';

/** Records of each kind checked per launch. The limit bounds that cost for any history. */
const LAUNCH_SAMPLE_SIZE = 10;

/** Identifies stored values that the app can start without. */
export interface RecordSet {
  logChunkIndexes: number[];
  mockAttemptIds: string[];
  includesErrorReports: boolean;
}

/** Every stored record. Those in `archive` have not been written yet. */
export function getAllRecords({ progress, archive }: ArchivedProgress): RecordSet {
  return {
    logChunkIndexes: difference(
      range(progress.logChunkCount),
      archive.logChunks.map(({ index }) => index),
    ),
    mockAttemptIds: difference(
      progress.mockSummaries.map(({ id }) => id),
      archive.mockAttempts.map(({ id }) => id),
    ),
    includesErrorReports: true,
  };
}

/** The sample advances every day, so that daily launches cover all of `items` in turn. */
function getDailySample<Item>(items: Item[], now: number): Item[] {
  const startIndex = (Math.floor(now / millisecondsInDay) * LAUNCH_SAMPLE_SIZE) % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)].slice(0, LAUNCH_SAMPLE_SIZE);
}

export function getLaunchRecords(history: ArchivedProgress, now: number): RecordSet {
  const { logChunkIndexes, mockAttemptIds, includesErrorReports } = getAllRecords(history);
  return {
    logChunkIndexes: getDailySample(logChunkIndexes, now),
    mockAttemptIds: getDailySample(mockAttemptIds, now),
    includesErrorReports,
  };
}

function isRejected(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => false,
    () => true,
  );
}

/** Reads one record at a time, so that input is handled between two of them. */
async function filterUnreadable<Id>(ids: Id[], read: (id: Id) => Promise<unknown>): Promise<Id[]> {
  const unreadableIds: Id[] = [];
  for (const id of ids) {
    if (await isRejected(read(id))) {
      unreadableIds.push(id);
    }
  }
  return unreadableIds;
}

/**
 * The `records` whose value is missing, invalid or unreadable, or null if there is none. Rejects if
 * `progress` cannot be read either: storage has then failed as a whole, and they may be intact.
 */
export async function findDamagedRecords(
  storage: Storage,
  generation: string,
  records: RecordSet,
): Promise<RecordSet | null> {
  const logChunkIndexes = await filterUnreadable(records.logChunkIndexes, index =>
    readLogChunk(storage, generation, index),
  );
  const mockAttemptIds = await filterUnreadable(records.mockAttemptIds, id =>
    readMockAttempt(storage, generation, id),
  );
  const includesErrorReports =
    records.includesErrorReports && (await isRejected(readErrorReports(storage)));
  if (logChunkIndexes.length === 0 && mockAttemptIds.length === 0 && !includesErrorReports) {
    return null;
  }
  if ((await storage.get(PROGRESS_KEY)) === null) {
    throw new StoredDataError('unreadable', PROGRESS_KEY, 'the value is missing');
  }
  return { logChunkIndexes, mockAttemptIds, includesErrorReports };
}
