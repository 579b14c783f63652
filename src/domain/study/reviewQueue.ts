import sortBy from 'lodash/sortBy';

import { getActiveCards, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { isDue } from '../scheduling/card';
import { toLocalDate } from '../time/localDate';
import { getNewCardUsage, getUnseenIds } from './newCards';

export interface ReviewQueue {
  /** Most overdue first. */
  dueIds: string[];
  /** Up to what is left of today's new limit. */
  newIds: string[];
}

export function getReviewQueue(
  progress: Pick<Progress, 'cards' | 'newCardUsage'>,
  bank: QuestionBank,
  newPerDay: number,
  now: number,
): ReviewQueue {
  const dueCards = getActiveCards(progress, bank).filter(card => isDue(card, now));
  const newAllowance = Math.max(0, newPerDay - getNewCardUsage(progress, toLocalDate(now)).count);
  return {
    dueIds: sortBy(dueCards, 'due').map(card => card.questionId),
    newIds: getUnseenIds(progress, bank).slice(0, newAllowance),
  };
}
