import { CHOICE_COUNT, type Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import {
  type Card,
  getElapsedDays,
  getMemoryState,
  isAnsweredCorrectlyToday,
} from '../scheduling/card';
import { getNextMemoryState, getRetrievability, type Rating } from '../scheduling/fsrs';

/** The question's share of the exam score. The weights of a bank sum to 1. */
export function getQuestionWeight(bank: QuestionBank, { areaId }: Question): number {
  return bank.getArea(areaId).mockWeight / bank.getAreaQuestions(areaId).length;
}

/** Retrievability, or 0 for an unseen card. */
export function getRecallProbability(card: Card, elapsedDays: number): number {
  return card.state === 'new' ? 0 : getRetrievability(card.stability, elapsedDays);
}

/** A learner who does not recall the answer still guesses one of the choices. */
export function getCorrectProbability(recallProbability: number): number {
  return recallProbability + (1 - recallProbability) / CHOICE_COUNT;
}

/** Expected retrievability on the exam date after one answer at `now`, less that without it. */
export function getRecallGain(card: Card, now: number, daysUntilExam: number): number {
  if (isAnsweredCorrectlyToday(card, now)) {
    return 0;
  }
  const elapsedDays = getElapsedDays(card, now);
  const getRecallAfter = (rating: Rating): number => {
    const { stability } = getNextMemoryState(getMemoryState(card), elapsedDays, rating);
    return getRetrievability(stability, daysUntilExam);
  };
  const correctProbability = getCorrectProbability(getRecallProbability(card, elapsedDays));
  return (
    correctProbability * getRecallAfter('good') +
    (1 - correctProbability) * getRecallAfter('again') -
    getRecallProbability(card, elapsedDays + daysUntilExam)
  );
}
