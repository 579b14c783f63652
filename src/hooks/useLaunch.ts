import { useEffect } from 'react';

import { loadData } from '../store/dataThunks';
import { flushErrorReports, reportError } from '../store/errorThunks';
import { checkLaunchRecords } from '../store/integrityThunks';
import { useAppDispatch } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';
import { waitForFrame } from './waitForFrame';

/**
 * Loads the saved data behind the splash screen, and checks other stored values once the first
 * screen is drawn. Retries queued reports on foreground.
 */
export function useLaunch(): void {
  const dispatch = useAppDispatch();
  const { splashScreen } = useServices();

  useEffect(() => {
    dispatch(loadData())
      .finally(() => splashScreen.hide())
      .then(waitForFrame)
      .then(() => dispatch(checkLaunchRecords()))
      .catch((error: unknown) => dispatch(reportError('launch', error)));
  }, [dispatch, splashScreen]);

  useLifecycle('foreground', () => dispatch(flushErrorReports()));
}
