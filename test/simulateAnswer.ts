import { getCard, type Progress } from '../src/domain/progress/progress';
import type { Question } from '../src/domain/questions/question';
import type { QuestionBank } from '../src/domain/questions/questionBank';
import type { CorrectRating } from '../src/domain/scheduling/fsrs';
import {
  type AnswerInput,
  createAnswer,
  isRatable,
  rateAnswer,
  recordAnswer,
} from '../src/domain/study/answer';

interface SimulatedAnswer extends AnswerInput {
  questionId: string;
  /** Called only if the answer takes a rating. */
  chooseRating: () => CorrectRating;
}

/** The stored index of the correct choice, or of one wrong choice. */
export function getChoiceIndex({ correctIndex, choices }: Question, correct: boolean): number {
  return correct ? correctIndex : (correctIndex + 1) % choices.length;
}

/** Records an answer and its rating through the domain rules, without a store. */
export function simulateAnswer(
  progress: Progress,
  bank: QuestionBank,
  { questionId, chooseRating, ...input }: SimulatedAnswer,
): Progress {
  const answer = createAnswer(bank.getQuestion(questionId), getCard(progress, questionId), input);
  const ratedAnswer = isRatable(answer) ? rateAnswer(answer, chooseRating()) : answer;
  return recordAnswer(progress, bank, ratedAnswer);
}
