import { useEffect } from 'react';

import { syncReminders } from '../store/reminderThunks';
import { selectIsReady, selectProgress, selectSettings } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLifecycle } from './useLifecycle';

/**
 * Rebuilds the pending reminders on launch, on foreground, and when a value that they depend on
 * changes. A rebuild is dozens of native calls, so answers and clock ticks must not trigger one.
 */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectIsReady);
  const { reminderOn, reminderTime, language } = useAppSelector(selectSettings);
  const lastCompletedDate = useAppSelector(state => selectProgress(state).streak.lastCompletedDate);

  useEffect(() => {
    void dispatch(syncReminders());
  }, [dispatch, isReady, reminderOn, reminderTime, language, lastCompletedDate]);

  useLifecycle('foreground', () => dispatch(syncReminders()));
}
