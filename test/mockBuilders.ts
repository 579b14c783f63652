import { questionBank } from '../src/content';
import { createMock } from '../src/domain/mockExam/createMock';
import { summarizeMock } from '../src/domain/mockExam/mockAttempt';
import { createMockSubmission } from '../src/domain/mockExam/submitMock';
import { buildProgress, NOW } from './builders';
import { createSeededRandom } from './random';
import { getChoiceIndex } from './simulateAnswer';
import { MINUTE_MS } from './time';

/** The first `correctCount` answers are correct, the next `wrongCount` wrong, and the rest blank. */
export function buildRunningMock({
  id = 'mock-1',
  startedAt = NOW,
  correctCount = 0,
  wrongCount = 0,
  ...overrides
} = {}) {
  const mock = createMock(id, questionBank, startedAt, createSeededRandom());
  const items = mock.items.map((item, index) => {
    const question = questionBank.getQuestion(item.questionId);
    const chosenIndex = getChoiceIndex(question, index < correctCount);
    return index < correctCount + wrongCount ? { ...item, chosenIndex } : item;
  });
  return { ...mock, items, ...overrides };
}

/** An attempt that took 30 minutes. `options` are those of `buildRunningMock`. */
export function buildMockAttempt({ submittedAt = NOW, ...options } = {}) {
  const mock = buildRunningMock({ startedAt: submittedAt - 30 * MINUTE_MS, ...options });
  return createMockSubmission(mock, questionBank, submittedAt, () => 'unused').attempt;
}

/** The `renderApp` options that store `mockAttempts`, oldest first. */
export function buildMockHistory(mockAttempts) {
  return {
    progress: buildProgress({ mockSummaries: mockAttempts.map(summarizeMock) }),
    archive: { mockAttempts },
  };
}
