import { getAllRecords, getLaunchRecords, type RecordSet } from '../persistence/integrityCheck';
import { reportError } from './errorThunks';
import { damagedRecordsDiscarded } from './events';
import type { AppThunk, RootState } from './rootReducer';
import { selectDamagedRecords, selectIsReady } from './selectors';
import { recordsChecked } from './statusSlice';

/** Selects the records inside the storage task, so that no save can remove one before its read. */
function enqueueDamageSearch(
  selectRecords: (state: RootState) => RecordSet | null,
): AppThunk<Promise<RecordSet | null>> {
  return (_dispatch, getState, { repository, enqueueStorageTask }) =>
    enqueueStorageTask(async () => {
      const records = selectRecords(getState());
      return records && repository.findDamagedRecords(records);
    });
}

/** Finds every damaged record in one pass, so that the learner is asked about it only once. */
function checkAllRecords(): AppThunk<Promise<void>> {
  return async dispatch => {
    const damagedRecords = await dispatch(
      enqueueDamageSearch(state => getAllRecords(state.history)),
    );
    dispatch(recordsChecked({ damagedRecords }));
    if (damagedRecords !== null) {
      dispatch(reportError('checkRecords', `Damaged records: ${JSON.stringify(damagedRecords)}`));
    }
  };
}

/** Checks a sample of the values that the load did not read. Rejects if storage has failed. */
export function checkLaunchRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const damagedRecords = await dispatch(
      enqueueDamageSearch(state =>
        selectIsReady(state) ? getLaunchRecords(state.history, services.clock.now()) : null,
      ),
    );
    if (damagedRecords !== null) {
      await dispatch(checkAllRecords());
    }
  };
}

/** Runs `read` in the storage queue. If it rejects, looks for damaged records and rejects too. */
export function readArchive<Result>(read: () => Promise<Result>): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { enqueueStorageTask }) => {
    try {
      return await enqueueStorageTask(read);
    } catch (error) {
      await dispatch(checkAllRecords());
      throw error;
    }
  };
}

/** Rejects if storage has failed. */
export function recheckDamagedRecords(): AppThunk<Promise<void>> {
  return async dispatch => {
    const damagedRecords = await dispatch(enqueueDamageSearch(selectDamagedRecords));
    dispatch(recordsChecked({ damagedRecords }));
  };
}

/**
 * Reads the damaged records once more, and deletes only those that still fail. Rejects, and deletes
 * nothing, if storage has failed.
 */
export function discardDamagedRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { errorReports }) => {
    const damagedRecords = await dispatch(enqueueDamageSearch(selectDamagedRecords));
    dispatch(
      damagedRecords === null
        ? recordsChecked({ damagedRecords })
        : damagedRecordsDiscarded(damagedRecords),
    );
    await errorReports.removeDamagedQueue();
  };
}
