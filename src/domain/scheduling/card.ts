import { countCalendarDays, exceedsMaxDaysAhead } from '../time/localDate';
import type { MemoryState } from './fsrs';

export const CARD_STATES = ['new', 'learning', 'review', 'relearning'] as const;

export type CardState = (typeof CARD_STATES)[number];

/** Times are epoch milliseconds. `stability` and `difficulty` are 0 until the first answer. */
export interface Card extends MemoryState {
  questionId: string;
  state: CardState;
  due: number;
  lastReview: number | null;
  reps: number;
  lapses: number;
  bookmarked: boolean;
}

export function createCard(questionId: string, now: number): Card {
  return {
    questionId,
    state: 'new',
    stability: 0,
    difficulty: 0,
    due: now,
    lastReview: null,
    reps: 0,
    lapses: 0,
    bookmarked: false,
  };
}

export function getMemoryState(card: Card): MemoryState | null {
  return card.state === 'new' ? null : card;
}

/** Local calendar days since the last review, never below 0. */
export function getElapsedDays({ lastReview }: Card, now: number): number {
  return lastReview === null ? 0 : Math.max(0, countCalendarDays(lastReview, now));
}

/** Whether `lastReview` is further in the future than a time zone change can explain. */
function hasInvalidLastReview({ lastReview }: Card, now: number): boolean {
  return (
    lastReview !== null &&
    lastReview > now &&
    exceedsMaxDaysAhead(countCalendarDays(lastReview, now))
  );
}

export function isAnsweredToday(card: Card, now: number): boolean {
  return (
    card.state !== 'new' && getElapsedDays(card, now) === 0 && !hasInvalidLastReview(card, now)
  );
}

/**
 * A correct answer to such a card is logged but not scheduled: six Easy answers in one day would
 * otherwise raise stability from 16 to over 1,000 days.
 */
export function isAnsweredCorrectlyToday(card: Card, now: number): boolean {
  return card.state !== 'relearning' && isAnsweredToday(card, now);
}

export function isDue(card: Card, now: number): boolean {
  if (card.state === 'new') {
    return false;
  }
  // After a westward time zone change, `due` can fall on the date of `lastReview`. A correct answer
  // on that date would not reschedule the card, so it is not due until the next.
  return card.due <= now ? !isAnsweredCorrectlyToday(card, now) : hasInvalidLastReview(card, now);
}
