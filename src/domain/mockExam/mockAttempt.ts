export const MOCK_QUESTION_COUNT = 50;
export const MOCK_DURATION_SEC = 3600;
/** The app's own estimate; the exam body publishes no fixed pass line. */
export const PASS_LINE_PERCENT = 80;

export interface MockItem {
  questionId: string;
  choiceOrder: number[];
  /** The stored choice index. Null while the question is blank. */
  chosenIndex: number | null;
  flagged: boolean;
}

export interface RunningMock {
  id: string;
  startedAt: number;
  durationLimitSec: number;
  items: MockItem[];
  currentIndex: number;
  /** The latest clock reading that was saved. An earlier reading means the clock was set back. */
  lastObservedAt: number;
  /** How far the clock has been set back since `startedAt`. It counts as time used. */
  clockRollbackMs: number;
}

/** `areaId` and `correct` are stored so that a content update cannot change a result. */
export interface ScoredMockItem extends MockItem {
  areaId: string;
  correct: boolean;
}

export interface SubmittedMock {
  id: string;
  startedAt: number;
  submittedAt: number;
  durationLimitSec: number;
  usedSec: number;
  items: ScoredMockItem[];
}

export interface ResultCounts {
  correctCount: number;
  questionCount: number;
}

export interface MockSummary extends ResultCounts {
  id: string;
  submittedAt: number;
}

export interface MockItemCounts {
  answeredCount: number;
  blankCount: number;
  flaggedCount: number;
}

export function countMockItems(items: MockItem[]): MockItemCounts {
  const blankCount = items.filter(item => item.chosenIndex === null).length;
  const flaggedCount = items.filter(item => item.flagged).length;
  return { answeredCount: items.length - blankCount, blankCount, flaggedCount };
}

export function countResults(items: ScoredMockItem[]): ResultCounts {
  return { correctCount: items.filter(item => item.correct).length, questionCount: items.length };
}

export function summarizeMock({ id, submittedAt, items }: SubmittedMock): MockSummary {
  return { id, submittedAt, ...countResults(items) };
}
