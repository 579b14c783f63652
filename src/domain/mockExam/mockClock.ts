import type { RunningMock } from './mockAttempt';

const WARNING_SEC = 600;
const CRITICAL_SEC = 60;

export type TimerLevel = 'normal' | 'warning' | 'critical';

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

/** Rounds up, so that the countdown reaches 0 at the deadline and not a second earlier. */
export function getRemainingSec(mock: RunningMock, now: number): number {
  return Math.ceil(getRemainingMs(mock, now) / 1000);
}

/** The inverse of `getElapsedMs`: the clock reading at which `elapsedMs` has been used. */
export function getClockReading(mock: RunningMock, elapsedMs: number): number {
  return mock.startedAt + elapsedMs - mock.clockRollbackMs;
}

export function getTimerLevel(remainingSec: number): TimerLevel {
  if (remainingSec <= CRITICAL_SEC) {
    return 'critical';
  }
  return remainingSec <= WARNING_SEC ? 'warning' : 'normal';
}
