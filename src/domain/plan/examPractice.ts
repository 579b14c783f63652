import sortBy from 'lodash/sortBy';

import { getActiveCards, getCard, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import type { Preferences } from '../settings/settings';
import { getUnseenIds } from '../study/newCards';
import { getDailyUsage } from './dailyUsage';
import { getExamCountdown } from './examDate';
import { getQuestionWeight, getRecallGain } from './expectedScore';
import {
  countRequiredToday,
  countUncovered,
  getRemainingPace,
  type PaceSettings,
  type Workload,
} from './pace';

export type PlanPreferences = Pick<Preferences, 'newPerDay' | 'dailyGoal' | 'examDate'>;

export interface RankedQuestion {
  questionId: string;
  isUnseen: boolean;
  /** Question weight times the gain in exam-day retrievability from one answer today. */
  gain: number;
}

/** Every question, largest gain first. Unseen questions of equal gain keep the review's order. */
export function rankQuestions(
  progress: Progress,
  bank: QuestionBank,
  now: number,
  daysUntilExam: number,
): RankedQuestion[] {
  const cards = [
    ...getUnseenIds(progress, bank).map(id => getCard(progress, id)),
    ...getActiveCards(progress, bank).filter(card => card.state !== 'new'),
  ];
  const questions = cards.map(card => ({
    questionId: card.questionId,
    isUnseen: card.state === 'new',
    gain:
      getQuestionWeight(bank, bank.getQuestion(card.questionId)) *
      getRecallGain(card, now, daysUntilExam),
  }));
  return sortBy(questions, ({ gain }) => -gain);
}

export function getWorkload(
  progress: Progress,
  bank: QuestionBank,
  now: number,
  daysUntilExam: number,
): Workload {
  return {
    unseenCount: getUnseenIds(progress, bank).length,
    studyDayCount: daysUntilExam,
    usage: getDailyUsage(progress, now),
  };
}

/** The best questions of `ranking` that fit into the rest of today's goal. */
export function selectPractice(
  ranking: RankedQuestion[],
  settings: PaceSettings,
  workload: Workload,
): RankedQuestion[] {
  const size = Math.max(0, settings.dailyGoal - workload.usage.answerCount);
  const useful = ranking.filter(({ gain }) => gain > 0);
  if (workload.studyDayCount === 0) {
    return useful.slice(0, size);
  }
  const requiredCount = Math.min(
    countRequiredToday(settings, workload),
    getRemainingPace(settings, workload.usage),
  );
  const required = useful.filter(({ isUnseen }) => isUnseen).slice(0, requiredCount);
  const isBehind = countUncovered(settings, workload) > 0;
  const optional = useful.filter(q => !q.isUnseen || (!isBehind && !required.includes(q)));
  return [...required, ...optional].slice(0, size);
}

/**
 * The exam-day practice session, to be studied with source `drill`. It holds the rest of today's
 * goal, or a full `dailyGoal` of questions when nothing is left of it. Empty without an exam date
 * or with a past one.
 */
export function getExamPracticeIds(
  progress: Progress,
  bank: QuestionBank,
  preferences: PlanPreferences,
  now: number,
): string[] {
  const { daysUntilExam } = getExamCountdown(preferences.examDate, now);
  if (daysUntilExam === null) {
    return [];
  }
  const ranking = rankQuestions(progress, bank, now, daysUntilExam);
  const workload = getWorkload(progress, bank, now, daysUntilExam);
  const planned = selectPractice(ranking, preferences, workload);
  const session = planned.length > 0 ? planned : ranking.slice(0, preferences.dailyGoal);
  return session.map(({ questionId }) => questionId);
}
