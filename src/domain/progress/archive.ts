import chunk from 'lodash/chunk';

import { MOCK_QUESTION_COUNT, type SubmittedMock } from '../mockExam/mockAttempt';
import type { Progress } from './progress';
import type { ReviewLog } from './reviewLog';

export const LOG_CHUNK_SIZE = 200;

/**
 * The newest logs stay out of chunks because a rating can still change one of them: the last two
 * study answers, followed by at most one auto-submitted mock exam.
 */
const MUTABLE_LOG_COUNT = 2 + MOCK_QUESTION_COUNT;

export interface LogChunk {
  index: number;
  logs: ReviewLog[];
}

/** Immutable records that `Progress` refers to but does not hold. */
export interface Archive {
  logChunks: LogChunk[];
  mockAttempts: SubmittedMock[];
}

/** A learner's progress together with all or part of its archive. */
export interface ArchivedProgress {
  progress: Progress;
  archive: Archive;
}

export const EMPTY_ARCHIVE: Archive = { logChunks: [], mockAttempts: [] };

/** Moves every full chunk from `progress.recentLogs` to `archive`. */
export function closeLogChunks({ progress, archive }: ArchivedProgress): ArchivedProgress {
  const { recentLogs, logChunkCount } = progress;
  const fullChunkCount = Math.floor((recentLogs.length - MUTABLE_LOG_COUNT) / LOG_CHUNK_SIZE);
  if (fullChunkCount <= 0) {
    return { progress, archive };
  }
  const closedLogCount = fullChunkCount * LOG_CHUNK_SIZE;
  const closedChunks = chunk(recentLogs.slice(0, closedLogCount), LOG_CHUNK_SIZE).map(
    (logs, offset) => ({ index: logChunkCount + offset, logs }),
  );
  return {
    progress: {
      ...progress,
      logChunkCount: logChunkCount + fullChunkCount,
      recentLogs: recentLogs.slice(closedLogCount),
    },
    archive: { ...archive, logChunks: [...archive.logChunks, ...closedChunks] },
  };
}
