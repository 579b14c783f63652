import { getCard, type Progress } from '../progress/progress';
import type { QuestionBank } from '../questions/questionBank';
import { isDue } from '../scheduling/card';
import { getTopicAccuracy, type TopicAccuracy } from './accuracy';

export interface TopicDetail extends TopicAccuracy {
  /** The results behind `percent`, oldest first. */
  recentResults: boolean[];
  questionCount: number;
  dueCount: number;
}

export function getTopicDetail(
  progress: Pick<Progress, 'cards' | 'topicResults'>,
  bank: QuestionBank,
  topicId: string,
  now: number,
): TopicDetail {
  const questions = bank.getTopicQuestions(topicId);
  return {
    ...getTopicAccuracy(progress, bank.getTopic(topicId)),
    recentResults: progress.topicResults[topicId]?.recentResults ?? [],
    questionCount: questions.length,
    dueCount: questions.filter(({ id }) => isDue(getCard(progress, id), now)).length,
  };
}
