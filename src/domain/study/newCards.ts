import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { getCard, type NewCardUsage, type Progress } from '../progress/progress';
import type { Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { isCurrentDate, type LocalDate } from '../time/localDate';

/** Merges `groups` so that the items of each group are spread evenly over the result. */
function interleaveGroups(groups: Question[][]): Question[] {
  const positionedQuestions = groups.flatMap(group =>
    group.map((question, index) => ({ question, position: (index + 0.5) / group.length })),
  );
  return sortBy(positionedQuestions, 'position').map(({ question }) => question);
}

function interleaveTopics(questions: Question[]): Question[] {
  return interleaveGroups(Object.values(groupBy(questions, 'topicId')));
}

function interleaveAreas(questions: Question[]): Question[] {
  return interleaveGroups(Object.values(groupBy(questions, 'areaId')).map(interleaveTopics));
}

const getIntroductionOrder = memoize((bank: QuestionBank): string[] =>
  Object.values(groupBy(sortBy(bank.questions, 'difficulty'), 'difficulty'))
    .flatMap(interleaveAreas)
    .map(question => question.id),
);

/** Unseen questions, easiest first and interleaved across areas and topics. */
export function getUnseenIds(progress: Pick<Progress, 'cards'>, bank: QuestionBank): string[] {
  return getIntroductionOrder(bank).filter(id => getCard(progress, id).state === 'new');
}

/** How much of the daily new limit is used on `today`. */
export function getNewCardUsage(
  { newCardUsage }: Pick<Progress, 'newCardUsage'>,
  today: LocalDate,
): NewCardUsage {
  return newCardUsage !== null && isCurrentDate(newCardUsage.date, today)
    ? newCardUsage
    : { date: today, count: 0 };
}
