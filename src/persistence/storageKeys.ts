import range from 'lodash/range';

import type { Progress } from '../domain/progress/progress';

export const PROGRESS_KEY = 'progress';
export const SETTINGS_KEY = 'settings';
export const ERROR_REPORTS_KEY = 'errorReports';

const LOG_CHUNK_PREFIX = 'reviewLogs/';
const MOCK_ATTEMPT_PREFIX = 'mockAttempts/';

export function getLogChunkKey(generation: string, index: number): string {
  return `${LOG_CHUNK_PREFIX}${generation}/${index}`;
}

export function getMockAttemptKey(generation: string, attemptId: string): string {
  return `${MOCK_ATTEMPT_PREFIX}${generation}/${attemptId}`;
}

export function isArchiveKey(key: string): boolean {
  return key.startsWith(LOG_CHUNK_PREFIX) || key.startsWith(MOCK_ATTEMPT_PREFIX);
}

export function listLogChunkKeys(generation: string, progress: Progress): string[] {
  return range(progress.logChunkCount).map(index => getLogChunkKey(generation, index));
}

export function listMockAttemptKeys(generation: string, progress: Progress): string[] {
  return progress.mockSummaries.map(({ id }) => getMockAttemptKey(generation, id));
}
