import { countDaysBetween, isCurrentDate, type LocalDate } from '../time/localDate';

export interface Streak {
  /** The length of the streak that ended on `lastCompletedDate`. */
  current: number;
  best: number;
  lastCompletedDate: LocalDate | null;
}

/** The streak as it stands on `today`: 0 once a day has been missed. */
export function getActiveStreakLength(streak: Streak, today: LocalDate): number {
  const { current, lastCompletedDate } = streak;
  const isActive =
    lastCompletedDate !== null &&
    (isCurrentDate(lastCompletedDate, today) || countDaysBetween(lastCompletedDate, today) === 1);
  return isActive ? current : 0;
}

export function extendStreak(streak: Streak, completedDate: LocalDate): Streak {
  if (streak.lastCompletedDate !== null && isCurrentDate(streak.lastCompletedDate, completedDate)) {
    return streak;
  }
  const current = getActiveStreakLength(streak, completedDate) + 1;
  return { current, best: Math.max(streak.best, current), lastCompletedDate: completedDate };
}
