import path from 'node:path';

import get from 'lodash/get';

import type { Catalog, Question } from '../../src/domain/questions/question';
import { findMissingGlyphs } from './glyphCoverage';
import type { FieldProblem, Problem } from './problem';
import { readJsonFile } from './readFiles';
import { questionSchema } from './schema/questionSchema';
import { validateInput } from './schema/validation';
import { getMinQuestionCount } from './topicCounts';

export interface QuestionFileResult {
  file: string;
  /** The id of every entry that has one, valid or not. */
  questionIds: string[];
  /** The entries that have the shape of a question. */
  questions: Question[];
  /** False when the file or an entry was unreadable, so that `questions` is partial. */
  isComplete: boolean;
  problems: Problem[];
}

function getStringField(entry: unknown, field: keyof Question): string | undefined {
  const value: unknown = get(entry, field);
  return typeof value === 'string' ? value : undefined;
}

function getEntryLabel(entry: unknown, index: number): string {
  return getStringField(entry, 'id') || `question at index ${index}`;
}

function findTopicProblems(entry: unknown, fileTopicId: string, catalog: Catalog): FieldProblem[] {
  const topicId = getStringField(entry, 'topicId');
  const areaId = getStringField(entry, 'areaId');
  if (topicId === undefined) {
    return [];
  }
  const topic = catalog.topics.find(({ id }) => id === topicId);
  if (topic === undefined) {
    return [{ fieldPath: ['topicId'], message: `unknown topic "${topicId}"` }];
  }
  if (topicId !== fileTopicId) {
    return [{ fieldPath: ['topicId'], message: `topic "${topicId}" belongs in ${topicId}.json` }];
  }
  if (areaId !== undefined && areaId !== topic.areaId) {
    const message = `received "${areaId}"; topic "${topicId}" is in area "${topic.areaId}"`;
    return [{ fieldPath: ['areaId'], message }];
  }
  return [];
}

function locateSyntaxError(file: string, entries: unknown, problem: FieldProblem): Problem {
  const [index, ...fieldPath] = problem.fieldPath;
  return typeof index === 'number'
    ? { ...problem, file, question: getEntryLabel(get(entries, index), index), fieldPath }
    : { ...problem, file };
}

function findCountProblems(file: string, topicId: string, questionCount: number): Problem[] {
  const minCount = getMinQuestionCount(topicId);
  return questionCount < minCount
    ? [{ file, message: `has ${questionCount} questions; expected at least ${minCount}` }]
    : [];
}

/** Checks one topic's file. Without a valid `catalog`, topic and area ids go unchecked. */
export function checkQuestionFile(file: string, catalog: Catalog | undefined): QuestionFileResult {
  const unreadableResult = { file, questionIds: [], questions: [], isComplete: false };
  const { value: entries, problem: readProblem } = readJsonFile(file);
  if (readProblem !== undefined) {
    return { ...unreadableResult, problems: [locateSyntaxError(file, entries, readProblem)] };
  }
  if (!Array.isArray(entries)) {
    return { ...unreadableResult, problems: [{ file, message: 'expected an array of questions' }] };
  }

  const topicId = path.basename(file, '.json');
  const results = entries.map((entry: unknown, index) => {
    const { output, problems } = validateInput(questionSchema, entry);
    const fieldProblems = [
      ...problems,
      ...(catalog === undefined ? [] : findTopicProblems(entry, topicId, catalog)),
      ...findMissingGlyphs(entry),
    ];
    const question = getEntryLabel(entry, index);
    return { output, problems: fieldProblems.map(problem => ({ file, question, ...problem })) };
  });
  const questions = results.flatMap(result => result.output ?? []);

  return {
    file,
    questionIds: entries.flatMap(entry => getStringField(entry, 'id') ?? []),
    questions,
    isComplete: questions.length === entries.length,
    problems: [
      ...results.flatMap(result => result.problems),
      ...findCountProblems(file, topicId, entries.length),
    ],
  };
}
