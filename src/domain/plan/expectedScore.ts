import { CHOICE_COUNT, type Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { getRetrievability, type MemoryState } from '../scheduling/fsrs';

/** The question's share of the exam score. The weights of a bank sum to 1. */
export function getQuestionWeight(bank: QuestionBank, { areaId }: Question): number {
  return bank.getArea(areaId).mockWeight / bank.getAreaQuestions(areaId).length;
}

/** Retrievability, or 0 for an unseen question, whose `memoryState` is null. */
export function getRecallProbability(memoryState: MemoryState | null, elapsedDays: number): number {
  return memoryState === null ? 0 : getRetrievability(memoryState.stability, elapsedDays);
}

/** A learner who does not recall the answer still guesses one of the choices. */
export function getCorrectProbability(recallProbability: number): number {
  return recallProbability + (1 - recallProbability) / CHOICE_COUNT;
}
