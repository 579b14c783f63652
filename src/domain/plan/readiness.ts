import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { getCard, getSeenCards, type Progress } from '../progress/progress';
import type { Area, Question, Topic } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { getElapsedDays, getMemoryState } from '../scheduling/card';
import { toPercent } from '../statistics/accuracy';
import { getCorrectProbability, getQuestionWeight, getRecallProbability } from './expectedScore';

export const MIN_SEEN_FOR_READINESS = 20;

export interface AreaReadiness {
  area: Area;
  percent: number;
}

export interface Readiness {
  /** The rounded, area-weighted expected score on the bank today. */
  percent: number;
  seenCount: number;
  /** False until `MIN_SEEN_FOR_READINESS` questions are seen. */
  isVisible: boolean;
  /** In catalog order. */
  areas: AreaReadiness[];
  /** The topic that loses the most expected score. Null when no topic loses any. */
  largestGainTopic: Topic | null;
}

export function getReadiness(
  progress: Pick<Progress, 'cards'>,
  bank: QuestionBank,
  now: number,
): Readiness {
  const getLostScore = (question: Question): number => {
    const card = getCard(progress, question.id);
    // R is 1 right after any answer, so a learner who missed everything would otherwise see 100%.
    const memoryState = card.state === 'relearning' ? null : getMemoryState(card);
    const recallProbability = getRecallProbability(memoryState, getElapsedDays(card, now));
    return getQuestionWeight(bank, question) * (1 - getCorrectProbability(recallProbability));
  };
  const topicLosses = bank.topics.map(topic => ({
    topic,
    lostScore: sumBy(bank.getTopicQuestions(topic.id), getLostScore),
  }));
  const getAreaPercent = ({ id, mockWeight }: Area): number => {
    const areaLosses = topicLosses.filter(({ topic }) => topic.areaId === id);
    return toPercent(mockWeight - sumBy(areaLosses, 'lostScore'), mockWeight);
  };
  const largestLoss = maxBy(
    topicLosses.filter(({ lostScore }) => lostScore > 0),
    'lostScore',
  );
  const seenCount = getSeenCards(progress, bank).length;
  return {
    percent: toPercent(1 - sumBy(topicLosses, 'lostScore'), 1),
    seenCount,
    isVisible: seenCount >= MIN_SEEN_FOR_READINESS,
    areas: bank.areas.map(area => ({ area, percent: getAreaPercent(area) })),
    largestGainTopic: largestLoss?.topic ?? null,
  };
}
