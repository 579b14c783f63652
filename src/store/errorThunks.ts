import noop from 'lodash/noop';

import type { AppThunk } from './rootReducer';
import { selectIsUsable, selectSettings } from './selectors';

/** A load error must change nothing stored, so reports stay in memory until it is resolved. */
export function flushErrorReports(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { errorReports }) => {
    if (selectIsUsable(getState())) {
      // Reporting a failed flush would recurse. Its reports stay queued for the next one.
      await errorReports.flush().catch(noop);
    }
  };
}

export function reportError(operation: string, error: unknown): AppThunk {
  return (dispatch, getState, { services, errorReports }) => {
    errorReports.add({
      id: services.ids.createUuid(),
      installId: selectSettings(getState()).installId,
      appVersion: services.deviceInfo.getAppVersion(),
      occurredAt: services.clock.now(),
      operation,
      message: String(error),
      stack: error instanceof Error ? (error.stack ?? null) : null,
    });
    void dispatch(flushErrorReports());
  };
}
