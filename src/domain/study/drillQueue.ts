import sortBy from 'lodash/sortBy';

import { getCard, type Progress } from '../progress/progress';
import type { Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { countCorrect, getWeakTopics } from '../statistics/accuracy';

const MAX_WEAK_DRILL_SIZE = 20;
const UNSEEN_ACCURACY = 0.5;

function getRecentAccuracy(progress: Progress, questionId: string): number {
  const results = progress.questionResults[questionId]?.recentResults;
  return results === undefined ? UNSEEN_ACCURACY : countCorrect(results) / results.length;
}

function sortWeakestFirst(progress: Progress, questions: Question[]): string[] {
  return sortBy(
    questions.map(question => question.id),
    [id => getRecentAccuracy(progress, id), id => getCard(progress, id).stability],
  );
}

export function getTopicDrillIds(
  progress: Progress,
  bank: QuestionBank,
  topicId: string,
): string[] {
  return sortWeakestFirst(progress, bank.getTopicQuestions(topicId));
}

export function getWeakDrillIds(progress: Progress, bank: QuestionBank): string[] {
  const questions = getWeakTopics(progress, bank).flatMap(({ id }) => bank.getTopicQuestions(id));
  return sortWeakestFirst(progress, questions).slice(0, MAX_WEAK_DRILL_SIZE);
}
