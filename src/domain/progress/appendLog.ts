import type { QuestionBank } from '../questions/questionBank';
import { toLocalDate } from '../time/localDate';
import { getDailyTotal } from './dailyTotals';
import type { Progress, ResultHistory } from './progress';
import type { ReviewLog } from './reviewLog';

export const TOPIC_RESULT_WINDOW = 20;
const QUESTION_RESULT_WINDOW = 5;

function appendResult(
  histories: Record<string, ResultHistory>,
  id: string,
  correct: boolean,
  windowSize: number,
): Record<string, ResultHistory> {
  const { attemptCount, recentResults } = histories[id] ?? { attemptCount: 0, recentResults: [] };
  return {
    ...histories,
    [id]: {
      attemptCount: attemptCount + 1,
      recentResults: [...recentResults, correct].slice(-windowSize),
    },
  };
}

/** Appends `log` and updates every summary that derives from the log. */
export function appendLog(progress: Progress, bank: QuestionBank, log: ReviewLog): Progress {
  const { questionId, correct } = log;
  const { topicId } = bank.getQuestion(questionId);
  const date = toLocalDate(log.answeredAt);
  const total = getDailyTotal(progress.dailyTotals, date);
  return {
    ...progress,
    recentLogs: [...progress.recentLogs, log],
    topicResults: appendResult(progress.topicResults, topicId, correct, TOPIC_RESULT_WINDOW),
    questionResults: appendResult(
      progress.questionResults,
      questionId,
      correct,
      QUESTION_RESULT_WINDOW,
    ),
    dailyTotals: {
      ...progress.dailyTotals,
      [date]: {
        ...total,
        answerCount: total.answerCount + 1,
        correctCount: total.correctCount + Number(correct),
      },
    },
  };
}
