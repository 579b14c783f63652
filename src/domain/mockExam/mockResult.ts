import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { Area, Topic } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import {
  countMockItems,
  countResults,
  type ScoredMockItem,
  type SubmittedMock,
} from './mockAttempt';
import { getMockScore, type MockScore } from './mockScore';

const MAX_REVIEW_TOPIC_COUNT = 6;

export interface AreaScore {
  /** Null stands for all areas that the catalog no longer has. */
  area: Area | null;
  score: MockScore;
}

export interface ReviewTopic {
  topic: Topic;
  missedCount: number;
}

export interface MissedItem extends ScoredMockItem {
  /** The 1-based position in the exam. */
  questionNumber: number;
}

export interface MockResult {
  submittedAt: number;
  usedSec: number;
  isTimedOut: boolean;
  blankCount: number;
  score: MockScore;
  areaScores: AreaScore[];
  /** Most wrong answers first, then most blanks: a blank may only mean that time ran out. */
  reviewTopics: ReviewTopic[];
  /** The wrong and blank items whose questions are still in the bank, in exam order. */
  missedItems: MissedItem[];
  retiredMissedCount: number;
}

function scoreItems(items: ScoredMockItem[]): MockScore {
  return getMockScore(countResults(items));
}

function getAreaScores(items: ScoredMockItem[], areas: Area[]): AreaScore[] {
  const findArea = (item: ScoredMockItem): Area | null =>
    areas.find(area => area.id === item.areaId) ?? null;
  return [...areas, null].flatMap(area => {
    const areaItems = items.filter(item => findArea(item) === area);
    return areaItems.length === 0 ? [] : [{ area, score: scoreItems(areaItems) }];
  });
}

function getReviewTopics(missedItems: MissedItem[], bank: QuestionBank): ReviewTopic[] {
  const countByTopic = (items: MissedItem[]): Record<string, number> =>
    countBy(items, item => bank.getQuestion(item.questionId).topicId);
  const missedCounts = countByTopic(missedItems);
  const wrongCounts = countByTopic(missedItems.filter(item => item.chosenIndex !== null));
  const missedTopics = bank.topics
    .map(topic => ({ topic, missedCount: missedCounts[topic.id] ?? 0 }))
    .filter(({ missedCount }) => missedCount > 0);
  return sortBy(missedTopics, [
    ({ topic }) => -(wrongCounts[topic.id] ?? 0),
    ({ missedCount }) => -missedCount,
  ]).slice(0, MAX_REVIEW_TOPIC_COUNT);
}

/** Scores come from `attempt` alone, so they stay the same when `bank` changes. */
export function getMockResult(attempt: SubmittedMock, bank: QuestionBank): MockResult {
  const [missedItems, retiredItems] = partition(
    attempt.items
      .map((item, index) => ({ ...item, questionNumber: index + 1 }))
      .filter(item => !item.correct),
    item => bank.hasQuestion(item.questionId),
  );
  return {
    submittedAt: attempt.submittedAt,
    usedSec: attempt.usedSec,
    isTimedOut: attempt.usedSec >= attempt.durationLimitSec,
    blankCount: countMockItems(attempt.items).blankCount,
    score: scoreItems(attempt.items),
    areaScores: getAreaScores(attempt.items, bank.areas),
    reviewTopics: getReviewTopics(missedItems, bank),
    missedItems,
    retiredMissedCount: retiredItems.length,
  };
}
