import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordSet } from '../persistence/integrityCheck';
import type { StoredDataProblem } from '../persistence/storedValue';
import {
  damagedRecordsDiscarded,
  dataLoaded,
  loadFailed,
  mockSubmitted,
  saveSucceeded,
} from './events';

export type LoadStatus =
  | { phase: 'loading' | 'ready' }
  /** `isProgressIntact` means that only the settings are damaged. */
  | { phase: 'failed'; problem: StoredDataProblem; isProgressIntact: boolean };

interface StatusState {
  load: LoadStatus;
  /** Found after a successful load. The progress and the settings are intact. */
  damagedRecords: RecordSet | null;
  hasSaveFailed: boolean;
  /** A submitted mock exam whose result has not been opened yet. */
  pendingMockResultId: string | null;
}

const initialState: StatusState = {
  load: { phase: 'loading' },
  damagedRecords: null,
  hasSaveFailed: false,
  pendingMockResultId: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    recordsChecked(state, action: PayloadAction<{ damagedRecords: RecordSet | null }>) {
      state.damagedRecords = action.payload.damagedRecords;
    },
    saveFailed(state) {
      state.hasSaveFailed = true;
    },
    mockResultOpened(state) {
      state.pendingMockResultId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataLoaded, (): StatusState => ({ ...initialState, load: { phase: 'ready' } }))
      .addCase(loadFailed, (state, { payload: { problem, progress } }) => {
        state.load = { phase: 'failed', problem, isProgressIntact: progress !== null };
      })
      .addCase(damagedRecordsDiscarded, state => {
        state.damagedRecords = null;
      })
      .addCase(saveSucceeded, state => {
        state.hasSaveFailed = false;
      })
      .addCase(mockSubmitted, (state, { payload }) => {
        state.pendingMockResultId = payload.attempt.id;
      }),
});

export const { mockResultOpened, recordsChecked, saveFailed } = statusSlice.actions;
