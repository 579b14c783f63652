import { useEffect, useEffectEvent } from 'react';

import type { RunningMock } from '../domain/mockExam/mockAttempt';
import { getElapsedMs } from '../domain/mockExam/mockClock';
import { useServices } from './useServices';

const TICK_MS = 1000;

/** Calls `listener` when `mock` changes and on every full second of its clock. Null pauses it. */
export function useMockTicks(mock: RunningMock | null, listener: (now: number) => void): void {
  const { clock } = useServices();
  const handleTick = useEffectEvent(listener);
  useEffect(() => {
    if (mock === null) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    const runTick = (): void => {
      const now = clock.now();
      timeout = setTimeout(runTick, TICK_MS - (getElapsedMs(mock, now) % TICK_MS));
      handleTick(now);
    };
    runTick();
    return () => clearTimeout(timeout);
  }, [clock, mock]);
}
