import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import type { LocalizedText } from '../questions/language';
import type { Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { containsTerm, normalizeText, parseQuery } from './searchText';

/** A space in Japanese text that starts no Latin word. Queries omit it: `p値` finds `p 値`. */
const TYPESETTING_SPACE_PATTERN = / (?![a-z])/gi;

/** The normalized text of one question, in every language. */
export interface SearchEntry {
  question: Question;
  /** Most relevant first: the topic name, the stem, then the choices and explanations. */
  fields: string[];
}

/** A term contains no whitespace, so it cannot match across the line break between two texts. */
function joinTexts(texts: LocalizedText[]): string {
  return normalizeText(
    texts.flatMap(({ ja, en }) => [ja.replace(TYPESETTING_SPACE_PATTERN, ''), en]).join('\n'),
  );
}

export function createSearchIndex(bank: QuestionBank): SearchEntry[] {
  return bank.questions.map(question => ({
    question,
    fields: [
      joinTexts([bank.getTopic(question.topicId).name]),
      joinTexts([question.stem]),
      joinTexts([...question.choices, question.explanation, ...question.choiceNotes]),
    ],
  }));
}

/** The questions that contain every term of `query`, ordered by the fields that the terms are in. */
export function searchQuestions(index: SearchEntry[], query: string): Question[] {
  const terms = parseQuery(query);
  const matches = index.flatMap(({ question, fields }) => {
    const fieldIndexes = terms.map(term => fields.findIndex(field => containsTerm(field, term)));
    return fieldIndexes.includes(-1) ? [] : [{ question, rank: sum(fieldIndexes) }];
  });
  return sortBy(matches, 'rank').map(({ question }) => question);
}
