import range from 'lodash/range';

import { DAILY_GOAL_RANGE, NEW_PER_DAY_RANGE, type Preferences } from '../settings/settings';
import type { DailyUsage } from './dailyUsage';

export type PaceSettings = Pick<Preferences, 'newPerDay' | 'dailyGoal'>;

export interface Workload {
  unseenCount: number;
  /** Today and each later day before the exam date. At least 1. */
  studyDayCount: number;
  usage: DailyUsage;
}

export interface PaceWarning {
  /** New questions a day under the current settings: the lower of `newPerDay` and `dailyGoal`. */
  currentPace: number;
  /** Questions that are still unseen on the exam date at `currentPace`. */
  uncoveredCount: number;
  /** The preferences to save. Neither value is lowered. Null when no higher value helps. */
  fix: PaceSettings | null;
  /** Above 0 when even the highest settings cannot cover every question. */
  uncoveredCountAfterFix: number;
}

function getPace({ newPerDay, dailyGoal }: PaceSettings): number {
  return Math.min(newPerDay, dailyGoal);
}

/** The new questions that `settings` still allow today. */
export function getRemainingPace(settings: PaceSettings, usage: DailyUsage): number {
  return Math.max(
    0,
    Math.min(settings.newPerDay - usage.introducedCount, settings.dailyGoal - usage.answerCount),
  );
}

/** The unseen questions that do not fit into the days after today. */
export function countRequiredToday(settings: PaceSettings, workload: Workload): number {
  return Math.max(0, workload.unseenCount - (workload.studyDayCount - 1) * getPace(settings));
}

export function countUncovered(settings: PaceSettings, workload: Workload): number {
  return Math.max(
    0,
    countRequiredToday(settings, workload) - getRemainingPace(settings, workload.usage),
  );
}

function findLowestValue(min: number, max: number, predicate: (value: number) => boolean): number {
  return range(min, max).find(predicate) ?? max;
}

/** Null when `settings` cover every unseen question before the exam date. */
export function getPaceWarning(settings: PaceSettings, workload: Workload): PaceWarning | null {
  const uncoveredCount = countUncovered(settings, workload);
  if (uncoveredCount === 0) {
    return null;
  }
  const uncoveredCountAfterFix = countUncovered(
    { newPerDay: NEW_PER_DAY_RANGE.max, dailyGoal: DAILY_GOAL_RANGE.max },
    workload,
  );
  const isSufficient = (candidate: PaceSettings): boolean =>
    countUncovered(candidate, workload) === uncoveredCountAfterFix;
  const newPerDay = findLowestValue(settings.newPerDay, NEW_PER_DAY_RANGE.max, value =>
    isSufficient({ newPerDay: value, dailyGoal: DAILY_GOAL_RANGE.max }),
  );
  const dailyGoal = findLowestValue(settings.dailyGoal, DAILY_GOAL_RANGE.max, value =>
    isSufficient({ newPerDay, dailyGoal: value }),
  );
  return {
    currentPace: getPace(settings),
    uncoveredCount,
    fix: uncoveredCountAfterFix < uncoveredCount ? { newPerDay, dailyGoal } : null,
    uncoveredCountAfterFix,
  };
}
