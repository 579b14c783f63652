import type { QuestionBank } from '../questions/questionBank';
import { getStudyTotals } from '../statistics/studyTotals';
import type { Progress } from './progress';

/** The totals that the restore dialog compares between the current progress and a backup. */
export interface ProgressTotals {
  answerCount: number;
  mockCount: number;
  bookmarkCount: number;
  bestStreak: number;
}

/** `progress` can predate `bank`, so a question of `bank` may have no card. */
export function getProgressTotals(progress: Progress, bank: QuestionBank): ProgressTotals {
  return {
    answerCount: getStudyTotals(progress)?.answerCount ?? 0,
    mockCount: progress.mockSummaries.length,
    bookmarkCount: bank.questions.filter(({ id }) => progress.cards[id]?.bookmarked).length,
    bestStreak: progress.streak.best,
  };
}
