import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { getCard, getSeenCards, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { type Card, isAnsweredCorrectlyToday } from '../scheduling/card';
import type { Preferences } from '../settings/settings';
import { getUnseenIds } from '../study/newCards';
import { getExamCountdown } from './examDate';
import { sortByExamGain } from './examGain';
import { countRemainingGoal, getUnseenRange, type PaceSettings } from './pace';
import { getWorkload, type Workload } from './workload';

export type PlanPreferences = Pick<Preferences, 'newPerDay' | 'dailyGoal' | 'examDate'>;

/** A second correct answer on one day leaves a card unchanged, so a completed card gains nothing. */
function partitionSeenCards(
  progress: Progress,
  bank: QuestionBank,
  now: number,
): { completedCards: Card[]; pendingCards: Card[] } {
  const [completedCards, pendingCards] = partition(getSeenCards(progress, bank), card =>
    isAnsweredCorrectlyToday(card, now),
  );
  return { completedCards, pendingCards };
}

/** The size of the practice that the plan recommends. It needs no ranking, so Home stays fast. */
export function countPlannedPractice(
  progress: Progress,
  bank: QuestionBank,
  settings: PaceSettings,
  workload: Workload,
  now: number,
): number {
  const { pendingCards } = partitionSeenCards(progress, bank, now);
  const candidateCount = pendingCards.length + getUnseenRange(settings, workload).max;
  return Math.min(candidateCount, countRemainingGoal(settings, workload));
}

/**
 * Fills the positions of the unseen cards from `unseenCards`, in order. Unseen cards differ only by
 * the nearly equal weights of their areas, which would otherwise repeat one area for days.
 */
function restoreIntroductionOrder(rankedCards: Card[], unseenCards: Card[]): Card[] {
  const remainingCards = [...unseenCards];
  return rankedCards.flatMap(card => (card.state === 'new' ? remainingCards.splice(0, 1) : card));
}

/** Puts the `min` best unseen cards first and drops those beyond `max`. */
function applyUnseenRange(rankedCards: Card[], { min, max }: { min: number; max: number }): Card[] {
  const unseenCards = rankedCards.filter(card => card.state === 'new');
  const requiredCards = unseenCards.slice(0, min);
  return [...requiredCards, ...difference(rankedCards, requiredCards, unseenCards.slice(max))];
}

/**
 * The exam-day practice session, to be studied with source `drill`. It holds the rest of today's
 * goal, or a full `dailyGoal` of questions when the plan has none left for today. Empty without an
 * exam date or with a past one.
 */
export function getExamPracticeIds(
  progress: Progress,
  bank: QuestionBank,
  preferences: PlanPreferences,
  now: number,
): string[] {
  const { dailyGoal, examDate } = preferences;
  const { daysUntilExam } = getExamCountdown(examDate, now);
  if (daysUntilExam === null) {
    return [];
  }
  const unseenCards = getUnseenIds(progress, bank).map(id => getCard(progress, id));
  const { completedCards, pendingCards } = partitionSeenCards(progress, bank, now);
  const rankedCards = restoreIntroductionOrder(
    sortByExamGain([...unseenCards, ...pendingCards], bank, now, { daysUntilExam, dailyGoal }),
    unseenCards,
  );
  const workload = getWorkload(progress, bank, now, daysUntilExam);
  const plannedCount = countPlannedPractice(progress, bank, preferences, workload, now);
  const cards =
    plannedCount > 0
      ? applyUnseenRange(rankedCards, getUnseenRange(preferences, workload)).slice(0, plannedCount)
      : [...rankedCards, ...completedCards].slice(0, dailyGoal);
  return cards.map(card => card.questionId);
}
