import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import range from 'lodash/range';

import { checkContentDirectory } from '../scripts/content/contentDirectory';
import { formatProblem } from '../scripts/content/problem';

const temporaryDirectories = [];

afterEach(() => {
  temporaryDirectories.splice(0).forEach(directory => rmSync(directory, { recursive: true }));
});

export function buildChoices(...texts: string[]) {
  return texts.map(text => ({ ja: text, en: text }));
}

function buildContentQuestion(topicId: string, index: number) {
  return {
    id: `${topicId}-${index}`,
    areaId: 'basics',
    topicId,
    stem: { ja: '正しいものはどれか。', en: 'Which is correct?' },
    choices: buildChoices('aa', 'bb', 'cc', 'dd'),
    correctIndex: index % 4,
    explanation: { ja: '解'.repeat(60), en: 'e'.repeat(120) },
    choiceNotes: range(4).map(note => ({
      ja: `${'注'.repeat(19)}${note}`,
      en: `${'n'.repeat(39)}${note}`,
    })),
    difficulty: 1,
    version: 1,
  };
}

/** Valid content, keyed by file name: topics `alpha` and `beta`, with eight questions each. */
export function buildContentFiles() {
  return {
    'catalog.json': {
      contentVersion: 1,
      areas: [{ id: 'basics', name: { ja: '基礎', en: 'Basics' }, mockWeight: 1 }],
      topics: ['alpha', 'beta'].map(id => ({ id, areaId: 'basics', name: { ja: id, en: id } })),
    },
    'questionFiles.ts': [
      "import alpha from './questions/alpha.json';",
      "import beta from './questions/beta.json';",
      'export const questionFiles: unknown[][] = [alpha, beta];',
    ].join('\n'),
    'questions/alpha.json': range(8).map(index => buildContentQuestion('alpha', index)),
    'questions/beta.json': range(8).map(index => buildContentQuestion('beta', index)),
  };
}

/** Writes strings and buffers as they are, and other values as JSON. Deleted after the test. */
export function writeTemporaryFiles(files: Record<string, unknown>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'teichaku-content-'));
  temporaryDirectories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, isRaw ? content : JSON.stringify(content, null, 2));
  }
  return directory;
}

/** Runs the content check on `files` and returns its messages, with relative file names. */
export function checkContentFiles(files: Record<string, unknown>) {
  const directory = writeTemporaryFiles(files);
  return checkContentDirectory(directory).problems.map(problem =>
    formatProblem({ ...problem, file: path.relative(directory, problem.file) }),
  );
}

/** Overrides fields of one question in valid content and returns the messages about it. */
export function checkQuestionFields(fields: Record<string, unknown>) {
  const files = buildContentFiles();
  Object.assign(files['questions/alpha.json'][0], fields);
  return checkContentFiles(files).map(message =>
    message.replace('questions/alpha.json: alpha-0: ', ''),
  );
}
