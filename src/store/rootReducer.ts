import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ErrorReportQueue } from '../persistence/errorReportQueue';
import type { Repository } from '../persistence/repository';
import type { Services } from '../services';
import type { SerialQueue } from '../services/serialQueue';
import { clockSlice } from './clockSlice';
import { historySlice } from './historySlice';
import { reminderSlice } from './reminderSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { statusSlice } from './statusSlice';

export const rootReducer = combineSlices(
  clockSlice,
  historySlice,
  reminderSlice,
  sessionSlice,
  settingsSlice,
  statusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies {
  services: Services;
  repository: Repository;
  errorReports: ErrorReportQueue;
  /** Every storage operation goes through this one queue. */
  enqueueStorageTask: SerialQueue;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
