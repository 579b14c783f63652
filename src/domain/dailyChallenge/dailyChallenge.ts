import sortBy from 'lodash/sortBy';

import { getDailyTotal } from '../progress/dailyTotals';
import { getCard, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { type RandomSource, shuffleByWeight } from '../random';
import { isAnsweredToday } from '../scheduling/card';
import { type AccuracyBand, getTopicAccuracy } from '../statistics/accuracy';
import { isCurrentDate, type LocalDate, toLocalDate } from '../time/localDate';
import { extendStreak } from './streak';

export const DAILY_CHALLENGE_SIZE = 5;

/** Relative chance of a question to be drawn, by the heatmap band of its topic. */
const BAND_WEIGHTS: Record<AccuracyBand, number> = {
  red: 12,
  orange: 8,
  yellow: 3,
  grey: 2,
  green: 1,
};

export interface DailyChallenge {
  date: LocalDate;
  questionIds: string[];
  answeredIds: string[];
  completed: boolean;
}

export function createDailyChallenge(
  progress: Progress,
  bank: QuestionBank,
  now: number,
  random: RandomSource,
): DailyChallenge {
  const drawnQuestions = shuffleByWeight(
    bank.questions,
    ({ topicId }) => BAND_WEIGHTS[getTopicAccuracy(progress, bank.getTopic(topicId)).band],
    random,
  );
  const questionIds = sortBy(drawnQuestions, ({ id }) =>
    isAnsweredToday(getCard(progress, id), now),
  )
    .slice(0, DAILY_CHALLENGE_SIZE)
    .map(question => question.id);
  return { date: toLocalDate(now), questionIds, answeredIds: [], completed: false };
}

/** The stored challenge, unless it belongs to another day. */
export function getCurrentChallenge(
  { dailyChallenge }: Pick<Progress, 'dailyChallenge'>,
  today: LocalDate,
): DailyChallenge | null {
  return dailyChallenge !== null && isCurrentDate(dailyChallenge.date, today)
    ? dailyChallenge
    : null;
}

export function getUnansweredIds({ questionIds, answeredIds }: DailyChallenge): string[] {
  return questionIds.filter(id => !answeredIds.includes(id));
}

/** The last answer credits the challenge's own date, even when it comes after midnight. */
export function recordChallengeAnswer(progress: Progress, questionId: string): Progress {
  const challenge = progress.dailyChallenge;
  if (challenge === null || !getUnansweredIds(challenge).includes(questionId)) {
    return progress;
  }
  const answeredIds = [...challenge.answeredIds, questionId];
  const completed = answeredIds.length === challenge.questionIds.length;
  const dailyChallenge = { ...challenge, answeredIds, completed };
  if (!completed) {
    return { ...progress, dailyChallenge };
  }
  const total = getDailyTotal(progress.dailyTotals, challenge.date);
  return {
    ...progress,
    dailyChallenge,
    streak: extendStreak(progress.streak, challenge.date),
    dailyTotals: {
      ...progress.dailyTotals,
      [challenge.date]: { ...total, challengeCompleted: true },
    },
  };
}
