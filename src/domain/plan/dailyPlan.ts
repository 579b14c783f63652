import type { Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { getReviewQueue } from '../study/reviewQueue';
import { type ExamCountdown, getExamCountdown } from './examDate';
import { countPlannedPractice, type PlanPreferences } from './examPractice';
import { getPaceWarning, type PaceWarning } from './pace';
import { estimateMinutes } from './studyTime';
import { getWorkload, type Workload } from './workload';

const FINAL_PERIOD_DAYS = 30;
const AMPLE_ANSWERS_PER_QUESTION = 8;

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
 * Practice is the better use of time when the exam is near or answers are scarce. Before that, the
 * review leads to nearly the same exam-day score with fewer answers.
 */
function isPracticePreferred(
  bank: QuestionBank,
  dailyGoal: number,
  daysUntilExam: number,
): boolean {
  return (
    daysUntilExam <= FINAL_PERIOD_DAYS ||
    daysUntilExam * dailyGoal <= AMPLE_ANSWERS_PER_QUESTION * bank.questions.length
  );
}

/** `workload` is null without an exam date or with a past one. */
function chooseSession(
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
  const session = chooseSession(progress, bank, preferences, workload, now);
  const questionCount = countQuestions(session);
  return {
    ...countdown,
    action: questionCount === 0 ? { kind: 'done' } : session,
    estimatedMinutes: estimateMinutes(progress, questionCount),
    paceWarning: workload === null ? null : getPaceWarning(preferences, workload),
  };
}
