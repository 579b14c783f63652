import type { Progress } from '../progress/progress';

export type AnswerStatus = 'unseen' | 'missed' | 'correct';

/**
 * Any wrong answer among the recent results makes a question `missed`. The latest result alone
 * would hide most misses, because a review session repeats a question until it is correct.
 */
export function getAnswerStatus(
  { questionResults }: Pick<Progress, 'questionResults'>,
  questionId: string,
): AnswerStatus {
  const history = questionResults[questionId];
  if (history === undefined) {
    return 'unseen';
  }
  return history.recentResults.includes(false) ? 'missed' : 'correct';
}
