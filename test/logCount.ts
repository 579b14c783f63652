import { LOG_CHUNK_SIZE } from '../src/domain/progress/archive';
import type { Progress } from '../src/domain/progress/progress';

/** The logs that `progress` holds or refers to, counted without its running totals. */
export function countLogs(progress: Progress): number {
  return progress.logChunkCount * LOG_CHUNK_SIZE + progress.recentLogs.length;
}
