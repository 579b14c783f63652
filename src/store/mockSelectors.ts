import { createSelector } from '@reduxjs/toolkit';

import { getMockScore, type MockScore } from '../domain/mockExam/mockScore';
import type { RootState } from './rootReducer';
import { selectProgress } from './selectors';

export interface MockHistoryEntry extends MockScore {
  id: string;
  submittedAt: number;
}

/** Newest first. */
export const selectMockHistory = createSelector(
  [(state: RootState) => selectProgress(state).mockSummaries],
  (summaries): MockHistoryEntry[] =>
    summaries.map(summary => ({ ...summary, ...getMockScore(summary) })).reverse(),
);

export const selectLatestMock = (state: RootState): MockHistoryEntry | undefined =>
  selectMockHistory(state)[0];

export const selectPendingMockResultId = (state: RootState): string | null =>
  state.status.pendingMockResultId;
