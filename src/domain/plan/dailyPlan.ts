import type { Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { getReviewQueue } from '../study/reviewQueue';
import { type ExamCountdown, getExamCountdown } from './examDate';
import { countPlannedPractice, type PlanPreferences } from './examPractice';
import { getPaceWarning, type PaceWarning } from './pace';
import { estimateMinutes } from './studyTime';
import { getWorkload, type Workload } from './workload';

const FINAL_PERIOD_DAYS = 30;
/** The answer budget is the number of days until the exam times the daily goal. */
const MAX_PRACTICE_BUDGET_PER_QUESTION = 8;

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

/**
 * Practice scores higher when `daysUntilExam` or the remaining answer budget is small. Otherwise the
 * review reaches nearly the same exam-day score with fewer answers.
 */
function isPracticePreferred(
  bank: QuestionBank,
  dailyGoal: number,
  daysUntilExam: number,
): boolean {
  return (
    daysUntilExam <= FINAL_PERIOD_DAYS ||
    daysUntilExam * dailyGoal <= MAX_PRACTICE_BUDGET_PER_QUESTION * bank.questions.length
  );
}

/** `workload` is null without an exam date or with a past one. */
function chooseAction(
  progress: Progress,
  bank: QuestionBank,
  preferences: PlanPreferences,
  workload: Workload | null,
  now: number,
): PlanAction {
  if (
    workload !== null &&
    isPracticePreferred(bank, preferences.dailyGoal, workload.daysUntilExam)
  ) {
    const questionCount = countPlannedPractice(progress, bank, preferences, workload, now);
    return { kind: 'examPractice', questionCount };
  }
  const { dueIds, newIds } = getReviewQueue(progress, bank, preferences.newPerDay, now);
  return { kind: 'review', dueCount: dueIds.length, newCount: newIds.length };
}

export function getDailyPlan(
  progress: Progress,
  bank: QuestionBank,
  preferences: PlanPreferences,
  now: number,
): DailyPlan {
  const countdown = getExamCountdown(preferences.examDate, now);
  const { daysUntilExam } = countdown;
  const workload = daysUntilExam === null ? null : getWorkload(progress, bank, now, daysUntilExam);
  const action = chooseAction(progress, bank, preferences, workload, now);
  const questionCount = countQuestions(action);
  return {
    ...countdown,
    action: questionCount === 0 ? { kind: 'done' } : action,
    estimatedMinutes: estimateMinutes(progress, questionCount),
    paceWarning: workload === null ? null : getPaceWarning(preferences, workload),
  };
}
