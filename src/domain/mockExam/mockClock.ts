import type { RunningMock } from './mockAttempt';

/**
 * Records the clock reading `now`. If it precedes `previousNow` or the last saved reading, the
 * clock was set back and the difference counts as time used.
 */
export function observeClock(mock: RunningMock, now: number, previousNow = now): RunningMock {
  const rollbackMs = Math.max(mock.lastObservedAt, previousNow, now) - now;
  return { ...mock, lastObservedAt: now, clockRollbackMs: mock.clockRollbackMs + rollbackMs };
}

/** Keeps growing past the time limit. */
export function getElapsedMs(mock: RunningMock, now: number): number {
  return Math.max(now, mock.lastObservedAt) + mock.clockRollbackMs - mock.startedAt;
}

export function getRemainingMs(mock: RunningMock, now: number): number {
  return Math.max(0, mock.durationLimitSec * 1000 - getElapsedMs(mock, now));
}
