import { questionBank } from '../src/content';
import {
  type FigureText,
  localizeFigureText,
  type SingleFigure,
} from '../src/domain/questions/figure';
import type { Language } from '../src/domain/questions/language';

interface PlainTable {
  caption?: string;
  header: string[];
  rows: string[][];
}

// A sign counts only where no operand precedes it, so "3−1" and "10-20" hold no negative number.
const NUMBER_PATTERN = /(?:(?<![\w)])[−-])?\d+(?:,\d{3}(?!\d))*(?:\.\d+)?/g;

export function getStem(questionId: string, language: Language): string {
  return questionBank.getQuestion(questionId).stem[language];
}

export function getChoiceTexts(questionId: string, language: Language): string[] {
  return questionBank.getQuestion(questionId).choices.map(choice => choice[language]);
}

/** Returns the text of the choice at `correctIndex`. */
export function getKeyText(questionId: string, language: Language): string {
  const { choices, correctIndex } = questionBank.getQuestion(questionId);
  const key = choices[correctIndex];
  if (key === undefined) {
    throw new RangeError(`Question "${questionId}" has no choice at correctIndex ${correctIndex}`);
  }
  return key[language];
}

/** Returns the numbers of `text` in order: "−1,200.5 and 3%" gives [-1200.5, 3]. */
export function extractNumbers(text: string): number[] {
  const matches = text.match(NUMBER_PATTERN) ?? [];
  return matches.map(match => Number(match.replace(/,/g, '').replace('−', '-')));
}

/** Returns the question's figures of `type`, inside a group or not. */
function listFigures<Type extends SingleFigure['type']>(
  questionId: string,
  type: Type,
): (SingleFigure & { type: Type })[] {
  const { figure } = questionBank.getQuestion(questionId);
  const figures = figure?.type === 'group' ? figure.figures : [figure];
  return figures.filter(
    (candidate): candidate is SingleFigure & { type: Type } => candidate?.type === type,
  );
}

/** `index` counts only the figures of `type`. */
export function getFigure<Type extends SingleFigure['type']>(
  questionId: string,
  type: Type,
  index = 0,
): SingleFigure & { type: Type } {
  const match = listFigures(questionId, type)[index];
  if (match === undefined) {
    throw new RangeError(`Question "${questionId}" has no ${type} figure at index ${index}`);
  }
  return match;
}

export function getTable(questionId: string, language: Language, index = 0): PlainTable {
  const { caption, header, rows } = getFigure(questionId, 'table', index);
  const localizeText = (text: FigureText): string => localizeFigureText(text, language);
  return {
    caption: caption === undefined ? undefined : localizeText(caption),
    header: header.map(localizeText),
    rows: rows.map(row => row.map(localizeText)),
  };
}

export function listTables(questionId: string, language: Language): PlainTable[] {
  return listFigures(questionId, 'table').map((_table, index) =>
    getTable(questionId, language, index),
  );
}
