import { createSelector } from '@reduxjs/toolkit';
import range from 'lodash/range';

import { type DailyChallenge, getCurrentChallenge } from '../domain/dailyChallenge/dailyChallenge';
import { getActiveStreakLength } from '../domain/dailyChallenge/streak';
import { getDailyTotal } from '../domain/progress/dailyTotals';
import { addLocalDays, type LocalDate } from '../domain/time/localDate';
import { selectDailyTotals } from './progressSelectors';
import type { RootState } from './rootReducer';
import { selectProgress, selectToday } from './selectors';

export interface ChallengeDay {
  date: LocalDate;
  isCompleted: boolean;
  isToday: boolean;
}

export const selectCurrentChallenge = (state: RootState): DailyChallenge | null =>
  getCurrentChallenge(selectProgress(state), selectToday(state));

export const selectCurrentStreak = (state: RootState): number =>
  getActiveStreakLength(selectProgress(state).streak, selectToday(state));

export const selectBestStreak = (state: RootState): number => selectProgress(state).streak.best;

/** Ends on the current challenge's date, which a change of time zone can put ahead of today. */
export const selectChallengeWeek = createSelector(
  [
    selectDailyTotals,
    (state: RootState) => selectCurrentChallenge(state)?.date ?? selectToday(state),
  ],
  (dailyTotals, lastDate): ChallengeDay[] =>
    range(-6, 1).map(dayOffset => {
      const date = addLocalDays(lastDate, dayOffset);
      const isCompleted = getDailyTotal(dailyTotals, date).challengeCompleted;
      return { date, isCompleted, isToday: dayOffset === 0 };
    }),
);
