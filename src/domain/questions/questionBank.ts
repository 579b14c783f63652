import groupBy from 'lodash/groupBy';

import type { Area, Catalog, Question, Topic } from './question';

/** The catalog and its questions, indexed for lookup. */
export interface QuestionBank extends Catalog {
  questions: Question[];
  hasQuestion(questionId: string): boolean;
  getQuestion(questionId: string): Question;
  getTopic(topicId: string): Topic;
  getArea(areaId: string): Area;
  getTopicQuestions(topicId: string): Question[];
  getAreaQuestions(areaId: string): Question[];
}

function createLookup<Item extends { id: string }>(
  items: Item[],
  idName: string,
): (id: string) => Item {
  const itemsById = new Map(items.map(item => [item.id, item]));
  return id => {
    const item = itemsById.get(id);
    if (item === undefined) {
      throw new RangeError(`Unknown ${idName} "${id}"`);
    }
    return item;
  };
}

export function createQuestionBank(catalog: Catalog, questions: Question[]): QuestionBank {
  const questionIds = new Set(questions.map(question => question.id));
  const questionsByTopic = groupBy(questions, question => question.topicId);
  const questionsByArea = groupBy(questions, question => question.areaId);
  return {
    ...catalog,
    questions,
    hasQuestion: questionId => questionIds.has(questionId),
    getQuestion: createLookup(questions, 'questionId'),
    getTopic: createLookup(catalog.topics, 'topicId'),
    getArea: createLookup(catalog.areas, 'areaId'),
    getTopicQuestions: topicId => questionsByTopic[topicId] ?? [],
    getAreaQuestions: areaId => questionsByArea[areaId] ?? [],
  };
}
