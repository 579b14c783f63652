import { appendLog } from '../progress/appendLog';
import type { Progress } from '../progress/progress';
import type { ReviewLog } from '../progress/reviewLog';
import type { QuestionBank } from '../questions/questionBank';
import { type RunningMock, type SubmittedMock, summarizeMock } from './mockAttempt';
import { getElapsedMs } from './mockClock';

export interface MockSubmission {
  attempt: SubmittedMock;
  logs: ReviewLog[];
}

/** An exam whose time ran out counts as submitted at its deadline, however late `now` is. */
function scoreMock(mock: RunningMock, bank: QuestionBank, now: number): SubmittedMock {
  const elapsedMs = getElapsedMs(mock, now);
  const usedMs = Math.min(elapsedMs, mock.durationLimitSec * 1000);
  return {
    id: mock.id,
    startedAt: mock.startedAt,
    submittedAt: now - (elapsedMs - usedMs),
    durationLimitSec: mock.durationLimitSec,
    usedSec: Math.floor(usedMs / 1000),
    items: mock.items.map(item => {
      const { areaId, correctIndex } = bank.getQuestion(item.questionId);
      return { ...item, areaId, correct: item.chosenIndex === correctIndex };
    }),
  };
}

/** Blanks score as wrong and get no log. Each log takes an equal share of the time used. */
export function createMockSubmission(
  mock: RunningMock,
  bank: QuestionBank,
  now: number,
  createLogId: () => string,
): MockSubmission {
  const attempt = scoreMock(mock, bank, now);
  const answeredItems = attempt.items.filter(item => item.chosenIndex !== null);
  const logs = answeredItems.map(({ questionId, chosenIndex, correct }): ReviewLog => ({
    id: createLogId(),
    questionId,
    source: 'mock',
    chosenIndex,
    correct,
    rating: 'none',
    answeredAt: attempt.submittedAt,
    elapsedMs: Math.round((attempt.usedSec * 1000) / answeredItems.length),
  }));
  return { attempt, logs };
}

export function recordMockSubmission(
  progress: Progress,
  bank: QuestionBank,
  { attempt, logs }: MockSubmission,
): Progress {
  return {
    ...logs.reduce((updated, log) => appendLog(updated, bank, log), progress),
    runningMock: null,
    mockSummaries: [...progress.mockSummaries, summarizeMock(attempt)],
  };
}
