import { recordChallengeAnswer } from '../dailyChallenge/dailyChallenge';
import { appendLog } from '../progress/appendLog';
import { getCard, type Progress, replaceCard } from '../progress/progress';
import type { AnswerSource, ReviewLog } from '../progress/reviewLog';
import type { Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { type Card, isAnsweredCorrectlyToday } from '../scheduling/card';
import type { CorrectRating } from '../scheduling/fsrs';
import { scheduleCard } from '../scheduling/scheduler';
import { toLocalDate } from '../time/localDate';
import { getNewCardUsage } from './newCards';

export type StudySource = Exclude<AnswerSource, 'mock'>;

export interface AnswerInput {
  logId: string;
  source: StudySource;
  chosenIndex: number | null;
  answeredAt: number;
  elapsedMs: number;
  desiredRetention: number;
}

/** A logged answer with everything that is needed to rate it again later. */
export interface StudyAnswer {
  log: ReviewLog;
  cardBefore: Card;
  desiredRetention: number;
}

/** A correct answer counts as Hard until it is rated, so leaving before rating loses nothing. */
function getInitialRating(card: Card, correct: boolean, now: number): ReviewLog['rating'] {
  if (!correct) {
    return 'again';
  }
  return isAnsweredCorrectlyToday(card, now) ? 'none' : 'hard';
}

export function createAnswer(question: Question, card: Card, input: AnswerInput): StudyAnswer {
  const correct = input.chosenIndex === question.correctIndex;
  return {
    log: {
      id: input.logId,
      questionId: question.id,
      source: input.source,
      chosenIndex: input.chosenIndex,
      correct,
      rating: getInitialRating(card, correct, input.answeredAt),
      answeredAt: input.answeredAt,
      elapsedMs: Math.max(0, Math.round(input.elapsedMs)),
    },
    cardBefore: card,
    desiredRetention: input.desiredRetention,
  };
}

export function isRatable({ log }: StudyAnswer): boolean {
  return log.correct && log.rating !== 'none';
}

export function rateAnswer(answer: StudyAnswer, rating: CorrectRating): StudyAnswer {
  return { ...answer, log: { ...answer.log, rating } };
}

function rescheduleCard(progress: Progress, answer: StudyAnswer): Progress {
  const { log, cardBefore, desiredRetention } = answer;
  if (log.rating === 'none') {
    return progress;
  }
  const card = scheduleCard(cardBefore, log.rating, log.answeredAt, desiredRetention);
  // The bookmark can have changed since `cardBefore` was captured.
  const { bookmarked } = getCard(progress, log.questionId);
  return replaceCard(progress, { ...card, bookmarked });
}

function incrementNewCardUsage(progress: Progress, answeredAt: number): Progress {
  const usage = getNewCardUsage(progress, toLocalDate(answeredAt));
  return { ...progress, newCardUsage: { ...usage, count: usage.count + 1 } };
}

export function recordAnswer(
  progress: Progress,
  bank: QuestionBank,
  answer: StudyAnswer,
): Progress {
  const { log, cardBefore } = answer;
  const updated = rescheduleCard(appendLog(progress, bank, log), answer);
  if (log.source === 'daily') {
    return recordChallengeAnswer(updated, log.questionId);
  }
  const usesNewLimit = log.source === 'review' && cardBefore.state === 'new';
  return usesNewLimit ? incrementNewCardUsage(updated, log.answeredAt) : updated;
}

/** Replaces the rating of an answer that `recordAnswer` has already recorded. */
export function recordRating(progress: Progress, ratedAnswer: StudyAnswer): Progress {
  const recentLogs = progress.recentLogs.map(log =>
    log.id === ratedAnswer.log.id ? ratedAnswer.log : log,
  );
  return rescheduleCard({ ...progress, recentLogs }, ratedAnswer);
}
