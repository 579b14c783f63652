import { createSelector } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import type { RunningMock } from '../domain/mockExam/mockAttempt';
import { getCard, type Progress } from '../domain/progress/progress';
import type { Settings } from '../domain/settings/settings';
import { getReviewQueue } from '../domain/study/reviewQueue';
import type { StudySession } from '../domain/study/session';
import type { LocalDate } from '../domain/time/localDate';
import type { RecordSet } from '../persistence/integrityCheck';
import type { RootState } from './rootReducer';
import type { LoadStatus } from './statusSlice';

export const selectProgress = (state: RootState): Progress => state.history.progress;

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectSession = (state: RootState): StudySession => state.session;

export const selectLoadStatus = (state: RootState): LoadStatus => state.status.load;

export const selectIsReady = (state: RootState): boolean => state.status.load.phase === 'ready';

export const selectDamagedRecords = (state: RootState): RecordSet | null =>
  state.status.damagedRecords;

/** The load failed, or a stored value that it did not read has turned out to be damaged. */
export const selectHasLoadError = (state: RootState): boolean =>
  selectLoadStatus(state).phase === 'failed' || selectDamagedRecords(state) !== null;

/** The data has loaded, and no load error is waiting for the learner. */
export const selectIsUsable = (state: RootState): boolean =>
  selectIsReady(state) && !selectHasLoadError(state);

export const selectNow = (state: RootState): number => state.clock.now;

export const selectToday = (state: RootState): LocalDate => state.clock.today;

export const selectRunningMock = (state: RootState): RunningMock | null =>
  selectProgress(state).runningMock;

export const selectIsBookmarked = (state: RootState, questionId: string): boolean =>
  getCard(selectProgress(state), questionId).bookmarked;

export const selectReviewQueue = createSelector(
  [selectProgress, selectSettings, selectNow],
  (progress, settings, now) => getReviewQueue(progress, questionBank, settings.newPerDay, now),
);
