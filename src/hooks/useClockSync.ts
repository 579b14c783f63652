import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect } from 'react';

import { clockTicked } from '../store/clockSlice';
import { useAppDispatch } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';

/** Updates the store's clock on every full minute, midnight included, and on foreground. */
export function useClockSync(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const syncClock = useCallback(
    () => dispatch(clockTicked({ now: clock.now() })),
    [clock, dispatch],
  );

  useLifecycle('foreground', syncClock);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const runTick = (): void => {
      syncClock();
      timeout = setTimeout(runTick, millisecondsInMinute - (clock.now() % millisecondsInMinute));
    };
    runTick();
    return () => clearTimeout(timeout);
  }, [clock, syncClock]);
}
