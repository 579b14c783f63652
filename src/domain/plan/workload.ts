import countBy from 'lodash/countBy';

import { getCard, getSeenCards, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { isAnsweredToday } from '../scheduling/card';
import { getNewCardUsage, getUnseenIds } from '../study/newCards';
import { getStartOfDay, toLocalDate } from '../time/localDate';

/** What is left before the exam, and what the learner has done today in any kind of session. */
export interface Workload {
  /** Also the number of study days: today and each later day before the exam date. */
  daysUntilExam: number;
  unseenCount: number;
  /** Distinct questions studied today. Mock answers change no card, so they do not count. */
  answeredTodayCount: number;
  /** Questions that were answered for the first time today. */
  introducedTodayCount: number;
}

/** A card was introduced today when today's logs account for all of its repetitions. */
function countIntroducedCards(progress: Progress, now: number): number {
  const dayStart = getStartOfDay(now, 0);
  const dayEnd = getStartOfDay(now, 1);
  const scheduledLogs = progress.recentLogs.filter(
    ({ answeredAt, rating }) => answeredAt >= dayStart && answeredAt < dayEnd && rating !== 'none',
  );
  return Object.entries(countBy(scheduledLogs, log => log.questionId)).filter(
    ([questionId, logCount]) => getCard(progress, questionId).reps === logCount,
  ).length;
}

export function getWorkload(
  progress: Progress,
  bank: QuestionBank,
  now: number,
  daysUntilExam: number,
): Workload {
  const today = toLocalDate(now);
  return {
    daysUntilExam,
    unseenCount: getUnseenIds(progress, bank).length,
    answeredTodayCount: getSeenCards(progress, bank).filter(card => isAnsweredToday(card, now))
      .length,
    // Today's earliest logs can already be archived, and `newCardUsage` counts only reviews.
    introducedTodayCount: Math.max(
      countIntroducedCards(progress, now),
      getNewCardUsage(progress, today).count,
    ),
  };
}
