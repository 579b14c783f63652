import { questionBank } from '../src/content';
import { createProgress, replaceCard } from '../src/domain/progress/progress';
import { createCard } from '../src/domain/scheduling/card';
import { createSettings } from '../src/domain/settings/settings';
import { simulateAnswer } from './simulateAnswer';
import { DAY_MS } from './time';

/** Sunday, 2027-01-10 09:00 in Asia/Tokyo. */
export const NOW = Date.parse('2027-01-10T09:00:00+09:00');

let logCount = 0;

export function buildSettings(overrides = {}) {
  return { ...createSettings('install-id', 'en'), ...overrides };
}

/** A card in the review state, last answered ten days before `NOW` and due at `NOW`. */
export function buildReviewCard(overrides = {}) {
  return {
    ...createCard('logical-thinking-01', NOW),
    state: 'review',
    stability: 10,
    difficulty: 5,
    lastReview: NOW - 10 * DAY_MS,
    reps: 1,
    ...overrides,
  };
}

/** Fresh progress over the real bank. `cards` replaces the cards with the same question ids. */
export function buildProgress({ cards = [], ...overrides } = {}) {
  return { ...cards.reduce(replaceCard, createProgress(questionBank, NOW)), ...overrides };
}

/** Records one study answer through the app's own rules. */
export function addAnswer(
  progress,
  questionId,
  { correct = true, rating = 'hard', source = 'drill', answeredAt = NOW } = {},
) {
  const question = questionBank.getQuestion(questionId);
  logCount += 1;
  return simulateAnswer(progress, questionBank, {
    questionId,
    logId: `built-log-${logCount}`,
    source,
    chosenIndex: correct ? question.correctIndex : null,
    answeredAt,
    elapsedMs: 20_000,
    desiredRetention: 0.9,
    chooseRating: () => rating,
  });
}

/** `correctCount` correct results followed by `wrongCount` wrong ones. */
export function buildResults(correctCount: number, wrongCount: number) {
  return [...Array(correctCount).fill(true), ...Array(wrongCount).fill(false)];
}

/** Records one answer per entry of `results`, cycling through the questions of the topic. */
export function addTopicAnswers(progress, topicId, results, options = {}) {
  const questions = questionBank.getTopicQuestions(topicId);
  return results.reduce(
    (updated, correct, index) =>
      addAnswer(updated, questions[index % questions.length].id, { ...options, correct }),
    progress,
  );
}
