import path from 'node:path';

import { checkContentDirectory } from './contentDirectory';
import { findMissingSourceGlyphs } from './glyphCoverage';
import { formatProblem } from './problem';

const sourceDirectory = path.relative('.', path.resolve(__dirname, '../../src'));
const contentDirectory = process.argv[2] ?? path.join(sourceDirectory, 'content');

const { questionCount, problems: contentProblems } = checkContentDirectory(contentDirectory);
const problems = [
  ...contentProblems,
  ...findMissingSourceGlyphs(path.join(sourceDirectory, 'i18n')),
];

if (problems.length === 0) {
  console.log(`Content check passed: ${questionCount} questions.`);
} else {
  console.error(problems.map(formatProblem).join('\n'));
  console.error(`\nContent check failed. Problems: ${problems.length}.`);
  process.exitCode = 1;
}
