import { questionBank } from '../content';
import { type ArchivedProgress, EMPTY_ARCHIVE } from '../domain/progress/archive';
import { applyContentUpdate } from '../domain/progress/contentUpdate';
import { createProgress } from '../domain/progress/progress';
import type { Preferences } from '../domain/settings/settings';
import { type Backup, createBackupFile } from '../persistence/backup';
import type { ProgressCallback } from '../persistence/progressCallback';
import { StoredDataError } from '../persistence/storedValue';
import { flushErrorReports, reportError } from './errorThunks';
import { dataLoaded, loadFailed, saveSucceeded } from './events';
import { readArchive } from './integrityThunks';
import type { AppThunk } from './rootReducer';
import { selectIsReady, selectLoadStatus, selectProgress, selectSettings } from './selectors';
import { saveFailed } from './statusSlice';

/** Does nothing once the data is loaded: loading again would discard answers not yet saved. */
export function loadData(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      if (selectIsReady(getState())) {
        return;
      }
      const result = await repository.load();
      if (result.status === 'failed') {
        const { error, progress, settings } = result;
        const problem = error instanceof StoredDataError ? error.problem : 'unreadable';
        dispatch(loadFailed({ problem, progress, settings }));
        dispatch(reportError('load', error));
      } else if (result.status === 'firstLaunch') {
        const progress = createProgress(questionBank, services.clock.now());
        dispatch(dataLoaded({ progress, settings: selectSettings(getState()) }));
      } else {
        dispatch(dataLoaded({ progress: result.progress, settings: result.settings }));
      }
    });
}

/** Saves the state as it is when the queue reaches this task. Never rejects. */
export function saveChanges(): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, errorReports, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const state = getState();
      if (!selectIsReady(state)) {
        return;
      }
      try {
        await repository.save({ ...state.history, settings: state.settings });
      } catch (error) {
        dispatch(saveFailed());
        dispatch(reportError('save', error));
        return;
      }
      dispatch(saveSucceeded({ savedArchive: state.history.archive }));
      if (errorReports.hasUnsavedReports()) {
        void dispatch(flushErrorReports());
      }
    });
}

/** Keeps the progress of a load in which only the settings were damaged. Otherwise does nothing. */
export function continueWithDefaultSettings(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const status = selectLoadStatus(state);
    if (status.phase === 'failed' && status.isProgressIntact) {
      dispatch(dataLoaded({ progress: selectProgress(state), settings: selectSettings(state) }));
    }
    return dispatch(saveChanges());
  };
}

/** Rejects, and changes nothing, if the new data cannot be written. */
function replaceData(
  { progress, archive }: ArchivedProgress,
  preferences: Partial<Preferences>,
  onProgress?: ProgressCallback,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, errorReports, enqueueStorageTask }) => {
    try {
      // The state changes inside the task, so no queued save can write the old progress back.
      await enqueueStorageTask(async () => {
        const settings = { ...selectSettings(getState()), ...preferences };
        await repository.replace({ progress, archive, settings }, onProgress);
        dispatch(dataLoaded({ progress, settings }));
      });
      await errorReports.removeDamagedQueue();
    } finally {
      await dispatch(saveChanges());
    }
  };
}

export function resetProgress(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    const progress = createProgress(questionBank, services.clock.now());
    return dispatch(replaceData({ progress, archive: EMPTY_ARCHIVE }, {}));
  };
}

export function restoreBackup(
  backup: Backup,
  onProgress: ProgressCallback,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    const progress = applyContentUpdate(backup.progress, questionBank, services.clock.now());
    const { archive, preferences } = backup;
    return dispatch(replaceData({ progress, archive }, preferences, onProgress));
  };
}

export function exportBackup(onProgress: ProgressCallback): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, repository }) => {
    const history = await dispatch(
      readArchive(() => repository.readFullHistory(getState().history, onProgress)),
    );
    const file = createBackupFile(history, selectSettings(getState()), services.clock.now());
    await services.sharing.shareFile(file);
  };
}
