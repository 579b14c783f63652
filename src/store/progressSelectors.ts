import { createSelector } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import type { DailyTotals } from '../domain/progress/dailyTotals';
import { getNextReviewDay, getReviewForecast } from '../domain/statistics/reviewForecast';
import { countStages } from '../domain/statistics/stages';
import { getStudyTotals } from '../domain/statistics/studyTotals';
import type { RootState } from './rootReducer';
import { selectNow, selectProgress } from './selectors';

export const selectDailyTotals = (state: RootState): DailyTotals =>
  selectProgress(state).dailyTotals;

export const selectStudyTotals = createSelector([selectDailyTotals], dailyTotals =>
  getStudyTotals({ dailyTotals }),
);

export const selectStageCounts = createSelector([selectProgress], progress =>
  countStages(progress, questionBank),
);

export const selectReviewForecast = createSelector([selectProgress, selectNow], (progress, now) =>
  getReviewForecast(progress, questionBank, now),
);

export const selectNextReviewDay = createSelector([selectProgress, selectNow], (progress, now) =>
  getNextReviewDay(progress, questionBank, now),
);
