import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import difference from 'lodash/difference';

import type { Catalog } from '../../src/domain/questions/question';
import { describeCue, isCueInRange, measureAnswerCues } from './answerCues';
import { findMissingGlyphs } from './glyphCoverage';
import type { Problem } from './problem';
import { checkQuestionFile, type QuestionFileResult } from './questionFile';
import { findIndexProblems } from './questionIndex';
import { readJsonFile } from './readFiles';
import { catalogSchema } from './schema/catalogSchema';
import { validateInput } from './schema/validation';

export interface ContentResult {
  questionCount: number;
  problems: Problem[];
}

function checkCatalog(file: string): { catalog?: Catalog; problems: Problem[] } {
  const { value, problem: readProblem } = readJsonFile(file);
  if (readProblem !== undefined) {
    return { problems: [{ file, ...readProblem }] };
  }
  const { output, problems } = validateInput(catalogSchema, value);
  return {
    catalog: output,
    problems: [...problems, ...findMissingGlyphs(value)].map(problem => ({ file, ...problem })),
  };
}

function listQuestionFiles(directory: string): string[] {
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => path.join(directory, name));
}

function findTopicFileProblems(directory: string, files: string[], catalog: Catalog): Problem[] {
  const expectedFiles = catalog.topics.map(topic => path.join(directory, `${topic.id}.json`));
  return [
    ...difference(expectedFiles, files).map(file => ({
      file,
      message: 'file not found; every topic in catalog.json needs one',
    })),
    ...difference(files, expectedFiles).map(file => ({
      file,
      message: 'the file name is not a topic id in catalog.json',
    })),
  ];
}

function findDuplicateIds(results: QuestionFileResult[]): Problem[] {
  const filesById = new Map<string, string>();
  const problems: Problem[] = [];
  for (const { file, questionIds } of results) {
    for (const id of questionIds) {
      const firstFile = filesById.get(id);
      if (firstFile === undefined) {
        filesById.set(id, file);
      } else {
        const message = `duplicate id; also in ${path.basename(firstFile)}`;
        problems.push({ file, question: id, fieldPath: ['id'], message });
      }
    }
  }
  return problems;
}

function findCueProblems(directory: string, results: QuestionFileResult[]): Problem[] {
  // Shares of a partial bank would report problems that the whole bank does not have.
  if (!results.every(result => result.isComplete)) {
    return [];
  }
  return measureAnswerCues(results.flatMap(result => result.questions))
    .filter(cue => !isCueInRange(cue))
    .map(cue => ({ file: directory, fieldPath: cue.fieldPath, message: describeCue(cue) }));
}

/** Checks a directory that holds catalog.json, questionFiles.ts and questions/. */
export function checkContentDirectory(directory: string): ContentResult {
  const questionDirectory = path.join(directory, 'questions');
  const files = listQuestionFiles(questionDirectory);
  const { catalog, problems: catalogProblems } = checkCatalog(path.join(directory, 'catalog.json'));
  const results = files.map(file => checkQuestionFile(file, catalog));

  return {
    questionCount: results.flatMap(result => result.questions).length,
    problems: [
      ...catalogProblems,
      ...(catalog === undefined ? [] : findTopicFileProblems(questionDirectory, files, catalog)),
      ...findIndexProblems(path.join(directory, 'questionFiles.ts'), files),
      ...results.flatMap(result => result.problems),
      ...findDuplicateIds(results),
      ...findCueProblems(questionDirectory, results),
    ],
  };
}
