import range from 'lodash/range';

import { DAILY_GOAL_RANGE, NEW_PER_DAY_RANGE, type Preferences } from '../settings/settings';
import type { Workload } from './workload';

export type PaceSettings = Pick<Preferences, 'newPerDay' | 'dailyGoal'>;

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

export function countRemainingGoal({ dailyGoal }: PaceSettings, workload: Workload): number {
  return Math.max(0, dailyGoal - workload.answeredTodayCount);
}

/** The new questions that `settings` still allow today. */
function countAllowedToday(settings: PaceSettings, workload: Workload): number {
  const remainingLimit = Math.max(0, settings.newPerDay - workload.introducedTodayCount);
  return Math.min(remainingLimit, countRemainingGoal(settings, workload));
}

/** The unseen questions that do not fit into the study days after today. */
function countRequiredToday(settings: PaceSettings, workload: Workload): number {
  return Math.max(0, workload.unseenCount - (workload.daysUntilExam - 1) * getPace(settings));
}

/** 0 on the exam date, when no pace can change the coverage any more. */
function countUncovered(settings: PaceSettings, workload: Workload): number {
  return workload.daysUntilExam === 0
    ? 0
    : Math.max(0, countRequiredToday(settings, workload) - countAllowedToday(settings, workload));
}

/**
 * How many unseen questions today's practice holds, so that following the plan does what the pace
 * warning says: it covers every question without a warning, and keeps to the stated pace with one.
 */
export function getUnseenRange(
  settings: PaceSettings,
  workload: Workload,
): { min: number; max: number } {
  if (countUncovered(settings, workload) > 0) {
    const allowedCount = countAllowedToday(settings, workload);
    return { min: allowedCount, max: allowedCount };
  }
  const min = workload.daysUntilExam === 0 ? 0 : countRequiredToday(settings, workload);
  return { min, max: workload.unseenCount };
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
