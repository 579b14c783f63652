import type { DailyChallenge } from '../dailyChallenge/dailyChallenge';
import type { Streak } from '../dailyChallenge/streak';
import type { MockSummary, RunningMock } from '../mockExam/mockAttempt';
import type { QuestionBank } from '../questions/questionBank';
import { type Card, createCard } from '../scheduling/card';
import type { LocalDate } from '../time/localDate';
import type { DailyTotals } from './dailyTotals';
import type { ReviewLog } from './reviewLog';

export interface ResultHistory {
  attemptCount: number;
  /** Whether each of the latest attempts was correct, oldest first. */
  recentResults: boolean[];
}

export interface NewCardUsage {
  date: LocalDate;
  count: number;
}

/** Running totals of the review log, kept so that no screen has to read the whole log. */
interface LogSummaries {
  topicResults: Record<string, ResultHistory>;
  questionResults: Record<string, ResultHistory>;
  dailyTotals: DailyTotals;
}

export interface Progress extends LogSummaries {
  contentVersion: number;
  /** Includes the cards of retired questions. `getActiveCards` leaves those out. */
  cards: Record<string, Card>;
  newCardUsage: NewCardUsage | null;
  streak: Streak;
  dailyChallenge: DailyChallenge | null;
  runningMock: RunningMock | null;
  /** In order of submission. */
  mockSummaries: MockSummary[];
  /** The number of full log chunks that precede `recentLogs`. */
  logChunkCount: number;
  recentLogs: ReviewLog[];
}

export function createCards(bank: QuestionBank, now: number): Record<string, Card> {
  return Object.fromEntries(bank.questions.map(({ id }) => [id, createCard(id, now)]));
}

export function createProgress(bank: QuestionBank, now: number): Progress {
  return {
    contentVersion: bank.contentVersion,
    cards: createCards(bank, now),
    newCardUsage: null,
    streak: { current: 0, best: 0, lastCompletedDate: null },
    dailyChallenge: null,
    topicResults: {},
    questionResults: {},
    dailyTotals: {},
    runningMock: null,
    mockSummaries: [],
    logChunkCount: 0,
    recentLogs: [],
  };
}

export function getCard({ cards }: Pick<Progress, 'cards'>, questionId: string): Card {
  const card = cards[questionId];
  if (card === undefined) {
    throw new RangeError(`No card for questionId "${questionId}"`);
  }
  return card;
}

/** The cards of the questions in `bank`, in bank order. */
export function getActiveCards(progress: Pick<Progress, 'cards'>, bank: QuestionBank): Card[] {
  return bank.questions.map(question => getCard(progress, question.id));
}

/** The active cards that have been answered at least once. */
export function getSeenCards(progress: Pick<Progress, 'cards'>, bank: QuestionBank): Card[] {
  return getActiveCards(progress, bank).filter(card => card.state !== 'new');
}

export function replaceCard(progress: Progress, card: Card): Progress {
  return { ...progress, cards: { ...progress.cards, [card.questionId]: card } };
}

export function setBookmarked(
  progress: Progress,
  questionId: string,
  bookmarked: boolean,
): Progress {
  return replaceCard(progress, { ...getCard(progress, questionId), bookmarked });
}

/** The answers of the removed attempts stay in the log and its totals. */
export function removeMockSummaries(progress: Progress, attemptIds: string[]): Progress {
  const mockSummaries = progress.mockSummaries.filter(({ id }) => !attemptIds.includes(id));
  return { ...progress, mockSummaries };
}
