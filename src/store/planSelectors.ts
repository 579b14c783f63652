import { createSelector } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import { getDailyPlan } from '../domain/plan/dailyPlan';
import { getExamPracticeIds } from '../domain/plan/examPractice';
import { getReadiness } from '../domain/plan/readiness';
import { selectNow, selectProgress, selectSettings } from './selectors';

export const selectReadiness = createSelector([selectProgress, selectNow], (progress, now) =>
  getReadiness(progress, questionBank, now),
);

export const selectDailyPlan = createSelector(
  [selectProgress, selectSettings, selectNow],
  (progress, settings, now) => getDailyPlan(progress, questionBank, settings, now),
);

/** Ranks the whole bank, so it is read when practice starts and not during a render. */
export const selectExamPracticeIds = createSelector(
  [selectProgress, selectSettings, selectNow],
  (progress, settings, now) => getExamPracticeIds(progress, questionBank, settings, now),
);
