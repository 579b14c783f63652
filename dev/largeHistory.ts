import { millisecondsInHour } from 'date-fns/constants';
import pick from 'lodash/pick';
import range from 'lodash/range';

import { questionBank } from '../src/content';
import { createDailyChallenge } from '../src/domain/dailyChallenge/dailyChallenge';
import { createMock } from '../src/domain/mockExam/createMock';
import { MOCK_QUESTION_COUNT } from '../src/domain/mockExam/mockAttempt';
import { createMockSubmission, recordMockSubmission } from '../src/domain/mockExam/submitMock';
import {
  type Archive,
  type ArchivedProgress,
  closeLogChunks,
  EMPTY_ARCHIVE,
} from '../src/domain/progress/archive';
import { createProgress, type Progress } from '../src/domain/progress/progress';
import { CHOICE_COUNT, type Question } from '../src/domain/questions/question';
import { type RandomSource, shuffleItems } from '../src/domain/random';
import type { CorrectRating } from '../src/domain/scheduling/fsrs';
import { createSettings } from '../src/domain/settings/settings';
import type { StudySource } from '../src/domain/study/answer';
import { getReviewQueue } from '../src/domain/study/reviewQueue';
import { getStartOfDay } from '../src/domain/time/localDate';
import { createSeededRandom } from '../test/random';
import { simulateAnswer } from '../test/simulateAnswer';

const STUDY_START_MS = 7 * millisecondsInHour;
const MOCK_TIME_MS = 0.75 * millisecondsInHour;
const ANSWER_TIME_MS = 20_000;
const TOPIC_ACCURACIES = [0.92, 0.78, 0.88, 0.62, 0.95, 0.8, 0.45];
const { newPerDay, desiredRetention } = createSettings('', 'en');

export interface HistoryOptions {
  /** All logs, including the 50 of each mock exam. */
  logCount: number;
  /** Consecutive days of study. The last one is the day before `now`. */
  studyDayCount: number;
  mockCount: number;
  now: number;
}

/** Calls the domain rules directly, because the store would save after each of 100,000 answers. */
class HistoryGenerator {
  archive: Archive = EMPTY_ARCHIVE;
  private idCount = 0;
  private now = 0;

  constructor(
    public progress: Progress,
    private readonly random: RandomSource,
  ) {}

  /** Takes the mock exams, then answers the challenge, the review queue and drills in that order. */
  simulateDay(startTime: number, answerCount: number, mockCount: number): void {
    this.now = startTime;
    range(mockCount).forEach(() => this.completeMock());

    const dailyChallenge = createDailyChallenge(this.progress, questionBank, this.now, this.random);
    this.progress = { ...this.progress, dailyChallenge };
    let remainingCount = answerCount;
    const answerQuestions = (questionIds: string[], source: StudySource): void => {
      const servedIds = questionIds.slice(0, remainingCount);
      servedIds.forEach(questionId => this.answerQuestion(questionId, source));
      remainingCount -= servedIds.length;
    };
    answerQuestions(dailyChallenge.questionIds, 'daily');
    const { dueIds, newIds } = getReviewQueue(this.progress, questionBank, newPerDay, this.now);
    answerQuestions([...dueIds, ...newIds], 'review');
    while (remainingCount > 0) {
      answerQuestions(shuffleItems(Object.keys(this.progress.cards), this.random), 'drill');
    }
    const { progress, archive } = closeLogChunks({
      progress: this.progress,
      archive: this.archive,
    });
    this.progress = progress;
    this.archive = archive;
  }

  /** As long as a real UUID, so that stored sizes are realistic. */
  private createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  private chooseIndex({ topicId, correctIndex }: Question): number {
    const topicIndex = questionBank.topics.findIndex(topic => topic.id === topicId);
    const accuracy = TOPIC_ACCURACIES[topicIndex % TOPIC_ACCURACIES.length] ?? 1;
    const wrongOffset = 1 + Math.floor(this.random() * (CHOICE_COUNT - 1));
    return this.random() < accuracy ? correctIndex : (correctIndex + wrongOffset) % CHOICE_COUNT;
  }

  private chooseRating(): CorrectRating {
    const randomValue = this.random();
    if (randomValue < 0.15) {
      return 'hard';
    }
    return randomValue < 0.85 ? 'good' : 'easy';
  }

  private answerQuestion(questionId: string, source: StudySource): void {
    this.now += ANSWER_TIME_MS;
    const answer = {
      questionId,
      logId: this.createId(),
      source,
      chosenIndex: this.chooseIndex(questionBank.getQuestion(questionId)),
      answeredAt: this.now,
      elapsedMs: ANSWER_TIME_MS,
      desiredRetention,
      chooseRating: () => this.chooseRating(),
    };
    this.updateProgress([questionId], progress => simulateAnswer(progress, questionBank, answer));
  }

  /** `update` copies each record that it changes, so it gets only the entries of `questionIds`. */
  private updateProgress(questionIds: string[], update: (progress: Progress) => Progress): void {
    const { cards, questionResults } = this.progress;
    const updated = update({
      ...this.progress,
      cards: pick(cards, questionIds),
      questionResults: pick(questionResults, questionIds),
    });
    this.progress = {
      ...updated,
      cards: Object.assign(cards, updated.cards),
      questionResults: Object.assign(questionResults, updated.questionResults),
    };
  }

  private completeMock(): void {
    const mock = createMock(this.createId(), questionBank, this.now, this.random);
    const items = mock.items.map(item => ({
      ...item,
      chosenIndex: this.chooseIndex(questionBank.getQuestion(item.questionId)),
    }));
    this.now += MOCK_TIME_MS;
    const submission = createMockSubmission({ ...mock, items }, questionBank, this.now, () =>
      this.createId(),
    );
    this.updateProgress(
      items.map(item => item.questionId),
      progress => recordMockSubmission(progress, questionBank, submission),
    );
    this.archive = {
      ...this.archive,
      mockAttempts: [...this.archive.mockAttempts, submission.attempt],
    };
  }
}

/** The same options give the same history. A day holds up to about 3,000 answers or 20 mocks. */
export function createLargeHistory(options: HistoryOptions): ArchivedProgress {
  const { logCount, studyDayCount, mockCount, now } = options;
  const answerCount = logCount - mockCount * MOCK_QUESTION_COUNT;
  if (answerCount < studyDayCount) {
    throw new RangeError(
      `logCount ${logCount} is too low for mockCount ${mockCount} and studyDayCount ${studyDayCount}`,
    );
  }
  const generator = new HistoryGenerator(
    createProgress(questionBank, getStartOfDay(now, -studyDayCount)),
    createSeededRandom(),
  );
  const dailyTotals: Progress['dailyTotals'] = {};
  for (const dayIndex of range(studyDayCount)) {
    const getDayShare = (total: number): number =>
      Math.floor((total * (dayIndex + 1)) / studyDayCount) -
      Math.floor((total * dayIndex) / studyDayCount);
    const startTime = getStartOfDay(now, dayIndex - studyDayCount) + STUDY_START_MS;
    generator.simulateDay(startTime, getDayShare(answerCount), getDayShare(mockCount));
    // Every answer copies `dailyTotals`, so finished days are collected outside the progress.
    Object.assign(dailyTotals, generator.progress.dailyTotals);
    generator.progress = { ...generator.progress, dailyTotals: {} };
  }
  return { progress: { ...generator.progress, dailyTotals }, archive: generator.archive };
}
