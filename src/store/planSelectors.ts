import { createSelector } from '@reduxjs/toolkit';

import { questionBank } from '../content';
import { getDailyPlan } from '../domain/plan/dailyPlan';
import { getReadiness } from '../domain/plan/readiness';
import { selectNow, selectProgress, selectSettings } from './selectors';

export const selectReadiness = createSelector([selectProgress, selectNow], (progress, now) =>
  getReadiness(progress, questionBank, now),
);

export const selectDailyPlan = createSelector(
  [selectProgress, selectSettings, selectNow],
  (progress, settings, now) => getDailyPlan(progress, questionBank, settings, now),
);
