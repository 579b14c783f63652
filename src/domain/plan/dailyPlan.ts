import type { Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { getReviewQueue } from '../study/reviewQueue';
import { type ExamCountdown, getExamCountdown } from './examDate';
import { getWorkload, type PlanPreferences, rankQuestions, selectPractice } from './examPractice';
import { getPaceWarning, type PaceWarning } from './pace';
import { estimateMinutes } from './studyTime';

/** The questions of `examPractice` are those of `getExamPracticeIds`. */
export type PlanAction =
  | { kind: 'review'; dueCount: number; newCount: number }
  | { kind: 'examPractice'; questionCount: number }
  | { kind: 'done' };

export interface DailyPlan extends ExamCountdown {
  /** The one next action for Home. */
  action: PlanAction;
  /** Whole minutes for `action`. 0 when it is `done`. */
  estimatedMinutes: number;
  /** Null unless the exam is upcoming and the settings leave questions unseen. */
  paceWarning: PaceWarning | null;
}

function countQuestions(action: PlanAction): number {
  switch (action.kind) {
    case 'review':
      return action.dueCount + action.newCount;
    case 'examPractice':
      return action.questionCount;
    case 'done':
      return 0;
  }
}

export function getDailyPlan(
  progress: Progress,
  bank: QuestionBank,
  preferences: PlanPreferences,
  now: number,
): DailyPlan {
  const countdown = getExamCountdown(preferences.examDate, now);
  const { daysUntilExam } = countdown;
  const { dueIds, newIds } = getReviewQueue(progress, bank, preferences.newPerDay, now);
  let action: PlanAction = { kind: 'review', dueCount: dueIds.length, newCount: newIds.length };
  let paceWarning: PaceWarning | null = null;
  if (daysUntilExam !== null) {
    const workload = getWorkload(progress, bank, now, daysUntilExam);
    const ranking = rankQuestions(progress, bank, now, daysUntilExam);
    const practice = selectPractice(ranking, preferences, workload);
    action = { kind: 'examPractice', questionCount: practice.length };
    paceWarning = daysUntilExam > 0 ? getPaceWarning(preferences, workload) : null;
  }
  const questionCount = countQuestions(action);
  return {
    ...countdown,
    action: questionCount === 0 ? { kind: 'done' } : action,
    estimatedMinutes: estimateMinutes(progress, questionCount),
    paceWarning,
  };
}
