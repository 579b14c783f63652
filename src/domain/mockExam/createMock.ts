import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type { Area } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { type RandomSource, shuffleItems } from '../random';
import { createChoiceOrder } from '../study/choiceOrder';
import { MOCK_DURATION_SEC, MOCK_QUESTION_COUNT, type RunningMock } from './mockAttempt';

/** Keeps a product such as 0.58 * 50 = 28.999999999999996 from rounding down. */
const ROUNDING_TOLERANCE = 1e-9;

export interface AreaAllocation {
  area: Area;
  questionCount: number;
}

/** Rounds each area's share down and gives the remainder to the area with the largest weight. */
export function allocateQuestions(areas: Area[], totalCount: number): AreaAllocation[] {
  const getShare = (area: Area): number =>
    Math.floor(area.mockWeight * totalCount + ROUNDING_TOLERANCE);
  const remainder = totalCount - sumBy(areas, getShare);
  const largestArea = maxBy(areas, area => area.mockWeight);
  return areas.map(area => ({
    area,
    questionCount: getShare(area) + (area === largestArea ? remainder : 0),
  }));
}

export function createMock(
  id: string,
  bank: QuestionBank,
  now: number,
  random: RandomSource,
): RunningMock {
  const questions = allocateQuestions(bank.areas, MOCK_QUESTION_COUNT).flatMap(
    ({ area, questionCount }) =>
      shuffleItems(bank.getAreaQuestions(area.id), random).slice(0, questionCount),
  );
  return {
    id,
    startedAt: now,
    durationLimitSec: MOCK_DURATION_SEC,
    items: shuffleItems(questions, random).map(question => ({
      questionId: question.id,
      choiceOrder: createChoiceOrder(question, random),
      chosenIndex: null,
      flagged: false,
    })),
    currentIndex: 0,
    lastObservedAt: now,
    clockRollbackMs: 0,
  };
}
