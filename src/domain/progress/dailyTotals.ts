import type { LocalDate } from '../time/localDate';

export interface DailyTotal {
  answerCount: number;
  correctCount: number;
  challengeCompleted: boolean;
}

/** A date without an answer or a completed challenge has no entry. */
export type DailyTotals = Record<LocalDate, DailyTotal>;

const EMPTY_DAILY_TOTAL: DailyTotal = {
  answerCount: 0,
  correctCount: 0,
  challengeCompleted: false,
};

export function getDailyTotal(dailyTotals: DailyTotals, date: LocalDate): DailyTotal {
  return dailyTotals[date] ?? EMPTY_DAILY_TOTAL;
}
