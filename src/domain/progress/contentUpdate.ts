import type { RunningMock } from '../mockExam/mockAttempt';
import type { QuestionBank } from '../questions/questionBank';
import { createCards, type Progress } from './progress';

function removeRetiredQuestions(mock: RunningMock, bank: QuestionBank): RunningMock | null {
  const items = mock.items.filter(item => bank.hasQuestion(item.questionId));
  return items.length === 0
    ? null
    : { ...mock, items, currentIndex: Math.min(mock.currentIndex, items.length - 1) };
}

/**
 * Adapts stored progress to the bundled questions. New questions get cards. Retired questions keep
 * their cards and history, and leave the running mock exam and an unfinished daily challenge.
 */
export function applyContentUpdate(progress: Progress, bank: QuestionBank, now: number): Progress {
  const { dailyChallenge, runningMock } = progress;
  const isChallengeUsable =
    dailyChallenge !== null &&
    (dailyChallenge.completed || dailyChallenge.questionIds.every(bank.hasQuestion));
  return {
    ...progress,
    contentVersion: bank.contentVersion,
    cards: { ...createCards(bank, now), ...progress.cards },
    dailyChallenge: isChallengeUsable ? dailyChallenge : null,
    runningMock: runningMock === null ? null : removeRetiredQuestions(runningMock, bank),
  };
}
