import mapValues from 'lodash/mapValues';

import { buildContentFiles, checkContentFiles } from '../../test/contentFiles';

let files;
beforeEach(() => {
  files = buildContentFiles();
});

it('accepts valid content', () => {
  expect(checkContentFiles(files)).toEqual([]);
});

it('accepts files saved with a BOM and CRLF', () => {
  const windowsFiles = mapValues(files, content => {
    const text = typeof content === 'string' ? content : JSON.stringify(content, null, 2);
    return `\ufeff${text.replaceAll('\n', '\r\n')}`;
  });
  expect(checkContentFiles(windowsFiles)).toEqual([]);
});

it('lists the problems of every file and field in one run', () => {
  files['catalog.json'].contentVersion = 0;
  files['questions/alpha.json'][1].choices.pop();
  delete files['questions/alpha.json'][1].stem.en;
  files['questions/beta.json'][2].topicId = 'gamma';
  expect(checkContentFiles(files)).toEqual([
    'catalog.json: contentVersion: Invalid value: Expected >=1 but received 0',
    'questions/alpha.json: alpha-1: stem.en: missing field',
    'questions/alpha.json: alpha-1: choices: has 3 items; expected 4',
    'questions/beta.json: beta-2: topicId: unknown topic "gamma"',
  ]);
});

describe('a question file', () => {
  it('names the question, field and line of a syntax error', () => {
    files['questions/beta.json'] = '[{"id": "beta-0"},\n{"id": "beta-1",\n"stem": {"ja": 正}}]';
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: beta-1: stem.ja: invalid JSON at line 3: invalid symbol',
    ]);
  });

  it.each([
    [
      'a trailing comma',
      '[{"id": "beta-0",}]',
      'beta-0: invalid JSON at line 1: property name expected',
    ],
    ['a comment', '// draft\n[]', 'invalid JSON at line 1: invalid comment token'],
    ['no content', '', 'invalid JSON at line 1: value expected'],
    ['an object at the root', '{}', 'expected an array of questions'],
    ['Shift_JIS bytes', Buffer.from([0x22, 0x82, 0xa0, 0x22]), 'invalid encoding; save as UTF-8'],
  ])('is rejected with %s', (_, content, expected) => {
    files['questions/beta.json'] = content;
    expect(checkContentFiles(files)).toEqual([`questions/beta.json: ${expected}`]);
  });

  it('names a question without an id by its index', () => {
    delete files['questions/beta.json'][3].id;
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: question at index 3: id: missing field',
    ]);
  });

  it('may not reuse an id from another file', () => {
    files['questions/beta.json'][0].id = 'alpha-5';
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: alpha-5: id: duplicate id; also in alpha.json',
    ]);
  });

  it('may not hold a question of another topic', () => {
    files['questions/beta.json'][0].topicId = 'alpha';
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: beta-0: topicId: topic "alpha" belongs in alpha.json',
    ]);
  });

  it('needs at least five questions', () => {
    files['questions/beta.json'].splice(4);
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: has 4 questions; expected at least 5',
    ]);
  });

  it('must exist for every topic', () => {
    delete files['questions/beta.json'];
    expect(checkContentFiles(files)).toEqual([
      'questions/beta.json: file not found; every topic in catalog.json needs one',
      'questionFiles.ts: imports questions/beta.json, which does not exist',
    ]);
  });

  it('must be named after a topic', () => {
    files['questions/notes.json'] = [];
    expect(checkContentFiles(files)).toContain(
      'questions/notes.json: the file name is not a topic id in catalog.json',
    );
  });

  it.each([
    ['imported but not listed', '[alpha]', 0],
    ['commented out', '[alpha, /* beta */]', 0],
    ['listed twice', '[alpha, beta, beta]', 2],
  ])('is rejected when %s in questionFiles.ts', (_, array, expectedCount) => {
    files['questionFiles.ts'] = files['questionFiles.ts'].replace('[alpha, beta]', array);
    expect(checkContentFiles(files)).toEqual([
      `questionFiles.ts: lists questions/beta.json ${expectedCount} times; expected once`,
    ]);
  });
});

describe('the catalog', () => {
  it('needs weights that sum to 1', () => {
    files['catalog.json'].areas[0].mockWeight = 0.98;
    expect(checkContentFiles(files)).toEqual([
      'catalog.json: areas: mockWeight sums to 0.98; expected 1',
    ]);
  });

  it('needs a known area for each topic', () => {
    files['catalog.json'].topics[1].areaId = 'other';
    expect(checkContentFiles(files)).toContain(
      'catalog.json: topics[1].areaId: unknown area "other"',
    );
  });

  it('needs a topic in each area', () => {
    const [area] = files['catalog.json'].areas;
    area.mockWeight = 0.5;
    files['catalog.json'].areas.push({ ...area, id: 'other' });
    expect(checkContentFiles(files)).toEqual([
      'catalog.json: areas[1]: area "other" has no topics',
    ]);
  });

  it('may not repeat a topic id', () => {
    files['catalog.json'].topics.push(files['catalog.json'].topics[0]);
    expect(checkContentFiles(files)).toEqual([
      'catalog.json: topics[2].id: duplicate of index 0: "alpha"',
    ]);
  });

  it('does not stop the check of the questions when it is missing', () => {
    delete files['catalog.json'];
    files['questions/beta.json'][0].choices.pop();
    expect(checkContentFiles(files)).toEqual([
      'catalog.json: file not found',
      'questions/beta.json: beta-0: choices: has 3 items; expected 4',
    ]);
  });
});
