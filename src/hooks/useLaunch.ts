import { useEffect } from 'react';

import { loadData } from '../store/dataThunks';
import { flushErrorReports, reportError } from '../store/errorThunks';
import { checkLaunchRecords } from '../store/integrityThunks';
import { selectIsReady } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';
import { waitForFrame } from './waitForFrame';

/**
 * Loads the saved data behind the splash screen, and checks other stored values once the first
 * screen is drawn. Retries queued reports on foreground.
 */
export function useLaunch(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectIsReady);
  const { splashScreen } = useServices();

  useEffect(() => {
    dispatch(loadData())
      .finally(() => splashScreen.hide())
      .catch((error: unknown) => dispatch(reportError('launch', error)));
  }, [dispatch, splashScreen]);

  useEffect(() => {
    if (isReady) {
      waitForFrame()
        .then(() => dispatch(checkLaunchRecords()))
        .catch((error: unknown) => dispatch(reportError('checkRecords', error)));
    }
  }, [dispatch, isReady]);

  useLifecycle('foreground', () => dispatch(flushErrorReports()));
}
