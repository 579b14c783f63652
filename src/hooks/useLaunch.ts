import { useEffect } from 'react';

import { loadData } from '../store/dataThunks';
import { flushErrorReports, reportError } from '../store/errorThunks';
import { useAppDispatch } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';

/** Loads the saved data behind the splash screen, and retries queued reports on foreground. */
export function useLaunch(): void {
  const dispatch = useAppDispatch();
  const { splashScreen } = useServices();

  useEffect(() => {
    dispatch(loadData())
      .finally(() => splashScreen.hide())
      .catch((error: unknown) => dispatch(reportError('launch', error)));
  }, [dispatch, splashScreen]);

  useLifecycle('foreground', () => dispatch(flushErrorReports()));
}
