import partition from 'lodash/partition';

import { LANGUAGES, type LocalizedText } from '../questions/language';
import type { Question } from '../questions/question';
import type { QuestionBank } from '../questions/questionBank';
import { normalizeText, parseQuery } from './searchText';

/** The normalized text of one question, in every language. */
export interface SearchEntry {
  question: Question;
  /** The topic name and the stem, which a result row shows. */
  titleText: string;
  /** The choices, the explanation and the choice notes. */
  bodyText: string;
}

/** A term contains no whitespace, so it cannot match across the line break between two texts. */
function joinTexts(texts: LocalizedText[]): string {
  return normalizeText(texts.flatMap(text => LANGUAGES.map(language => text[language])).join('\n'));
}

export function createSearchIndex(bank: QuestionBank): SearchEntry[] {
  return bank.questions.map(question => ({
    question,
    titleText: joinTexts([bank.getTopic(question.topicId).name, question.stem]),
    bodyText: joinTexts([...question.choices, question.explanation, ...question.choiceNotes]),
  }));
}

/** The questions that contain every term of `query`. Matches in the topic or stem come first. */
export function searchQuestions(index: SearchEntry[], query: string): Question[] {
  const terms = parseQuery(query);
  const matches = index.filter(({ titleText, bodyText }) =>
    terms.every(term => titleText.includes(term) || bodyText.includes(term)),
  );
  const [titleMatches, bodyMatches] = partition(matches, ({ titleText }) =>
    terms.every(term => titleText.includes(term)),
  );
  return [...titleMatches, ...bodyMatches].map(({ question }) => question);
}
