import countBy from 'lodash/countBy';

import { getCard, type Progress } from '../progress/progress';
import { getNewCardUsage } from '../study/newCards';
import { getStartOfDay, toLocalDate } from '../time/localDate';

/** What the learner has already done today, in any kind of session. */
export interface DailyUsage {
  answerCount: number;
  /** Questions that were answered for the first time. */
  introducedCount: number;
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

export function getDailyUsage(progress: Progress, now: number): DailyUsage {
  const today = toLocalDate(now);
  return {
    answerCount: progress.dailyTotals[today]?.answerCount ?? 0,
    // `recentLogs` can lack the start of a long day, and `newCardUsage` counts only reviews.
    introducedCount: Math.max(
      countIntroducedCards(progress, now),
      getNewCardUsage(progress, today).count,
    ),
  };
}
