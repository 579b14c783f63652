import type { Question } from '../questions/question';
import { type RandomSource, shuffleItems } from '../random';

/** The stored choice indexes in display order. */
export function createChoiceOrder(question: Question, random: RandomSource): number[] {
  const storedOrder = question.choices.map((_choice, index) => index);
  return question.keepChoiceOrder ? storedOrder : shuffleItems(storedOrder, random);
}
