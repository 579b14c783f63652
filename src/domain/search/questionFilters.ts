import { getCard, type Progress } from '../progress/progress';
import type { Question } from '../questions/question';
import { type AnswerStatus, getAnswerStatus } from '../statistics/answerStatus';

/** A question has to pass every filter that is set. */
export interface QuestionFilters {
  bookmarkedOnly: boolean;
  answerStatus: AnswerStatus | null;
  topicId: string | null;
}

export const NO_FILTERS: QuestionFilters = {
  bookmarkedOnly: false,
  answerStatus: null,
  topicId: null,
};

export function filterQuestions(
  questions: Question[],
  progress: Pick<Progress, 'cards' | 'questionResults'>,
  { bookmarkedOnly, answerStatus, topicId }: QuestionFilters,
): Question[] {
  return questions.filter(
    question =>
      (!bookmarkedOnly || getCard(progress, question.id).bookmarked) &&
      (answerStatus === null || getAnswerStatus(progress, question.id) === answerStatus) &&
      (topicId === null || question.topicId === topicId),
  );
}
