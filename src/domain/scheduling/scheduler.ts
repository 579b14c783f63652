import { millisecondsInMinute } from 'date-fns/constants';

import { getStartOfDay } from '../time/localDate';
import { type Card, type CardState, getElapsedDays, getMemoryState } from './card';
import { getIntervalDays, getNextMemoryState, type MemoryState, type Rating } from './fsrs';

const MAX_INTERVAL_DAYS = 365;
const RELEARNING_DELAY_MS = 10 * millisecondsInMinute;

export interface RatingOutcome {
  card: Card;
  /** 0 for Again, which falls due on the same day. */
  intervalDays: number;
}

function getNextCardState(state: CardState, rating: Rating): CardState {
  if (rating === 'again') {
    return 'relearning';
  }
  return state === 'new' && rating !== 'easy' ? 'learning' : 'review';
}

function getDueTime(now: number, intervalDays: number): number {
  return intervalDays === 0
    ? Math.min(now + RELEARNING_DELAY_MS, getStartOfDay(now, 1) - 1)
    : getStartOfDay(now, intervalDays);
}

function createOutcome(
  card: Card,
  rating: Rating,
  memoryState: MemoryState,
  uncappedIntervalDays: number,
  now: number,
): RatingOutcome {
  const intervalDays = Math.min(uncappedIntervalDays, MAX_INTERVAL_DAYS);
  return {
    intervalDays,
    card: {
      questionId: card.questionId,
      state: getNextCardState(card.state, rating),
      stability: memoryState.stability,
      difficulty: memoryState.difficulty,
      due: getDueTime(now, intervalDays),
      lastReview: now,
      reps: card.reps + 1,
      lapses: rating === 'again' ? card.lapses + 1 : card.lapses,
      bookmarked: card.bookmarked,
    },
  };
}

/** The card that each rating would leave, with Hard < Good < Easy below the interval cap. */
export function previewRatings(
  card: Card,
  now: number,
  desiredRetention: number,
): Record<Rating, RatingOutcome> {
  const memoryState = getMemoryState(card);
  const elapsedDays = getElapsedDays(card, now);
  const again = getNextMemoryState(memoryState, elapsedDays, 'again');
  const hard = getNextMemoryState(memoryState, elapsedDays, 'hard');
  const good = getNextMemoryState(memoryState, elapsedDays, 'good');
  const easy = getNextMemoryState(memoryState, elapsedDays, 'easy');
  const hardDays = Math.max(getIntervalDays(hard.stability, desiredRetention), 1);
  const goodDays = Math.max(getIntervalDays(good.stability, desiredRetention), hardDays + 1);
  const easyDays = Math.max(getIntervalDays(easy.stability, desiredRetention), goodDays + 1);
  return {
    again: createOutcome(card, 'again', again, 0, now),
    hard: createOutcome(card, 'hard', hard, hardDays, now),
    good: createOutcome(card, 'good', good, goodDays, now),
    easy: createOutcome(card, 'easy', easy, easyDays, now),
  };
}

export function scheduleCard(
  card: Card,
  rating: Rating,
  now: number,
  desiredRetention: number,
): Card {
  return previewRatings(card, now, desiredRetention)[rating].card;
}
