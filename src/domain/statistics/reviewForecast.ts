import range from 'lodash/range';

import { getSeenCards, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { type Card, isAnsweredCorrectlyToday, isDue } from '../scheduling/card';
import { addLocalDays, countCalendarDays, type LocalDate, toLocalDate } from '../time/localDate';

export const FORECAST_DAY_COUNT = 7;

export interface ForecastDay {
  date: LocalDate;
  /** Local calendar days from today. */
  dayOffset: number;
  dueCount: number;
}

/** An overdue card counts for today. A card that was answered correctly today never does. */
function getDueDayOffset(card: Card, now: number): number {
  if (isDue(card, now)) {
    return 0;
  }
  return Math.max(countCalendarDays(now, card.due), isAnsweredCorrectlyToday(card, now) ? 1 : 0);
}

function getDueDayOffsets(
  progress: Pick<Progress, 'cards'>,
  bank: QuestionBank,
  now: number,
): number[] {
  return getSeenCards(progress, bank).map(card => getDueDayOffset(card, now));
}

function createForecastDay(dueDayOffsets: number[], dayOffset: number, now: number): ForecastDay {
  return {
    date: addLocalDays(toLocalDate(now), dayOffset),
    dayOffset,
    dueCount: dueDayOffsets.filter(dueDayOffset => dueDayOffset === dayOffset).length,
  };
}

/** `FORECAST_DAY_COUNT` days, starting today. */
export function getReviewForecast(
  progress: Pick<Progress, 'cards'>,
  bank: QuestionBank,
  now: number,
): ForecastDay[] {
  const dueDayOffsets = getDueDayOffsets(progress, bank, now);
  return range(FORECAST_DAY_COUNT).map(dayOffset =>
    createForecastDay(dueDayOffsets, dayOffset, now),
  );
}

/** The first day that has a review, which can be today. Null while every question is unseen. */
export function getNextReviewDay(
  progress: Pick<Progress, 'cards'>,
  bank: QuestionBank,
  now: number,
): ForecastDay | null {
  const dueDayOffsets = getDueDayOffsets(progress, bank, now);
  return dueDayOffsets.length === 0
    ? null
    : createForecastDay(dueDayOffsets, Math.min(...dueDayOffsets), now);
}
