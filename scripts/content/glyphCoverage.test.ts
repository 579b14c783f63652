import path from 'node:path';

import { checkQuestionFields, writeTemporaryFiles } from '../../test/contentFiles';
import { findMissingSourceGlyphs } from './glyphCoverage';

it('asks for a font rebuild when only the subset lacks a character', () => {
  expect(checkQuestionFields({ stem: { ja: '鰯と鱈と鯑', en: 'Fish' } })).toEqual([
    'stem.ja: NotoSansJP-Regular lacks "鯑" (U+9BD1); run `npm run fonts` to add it',
  ]);
});

it('asks for another character when the source font lacks it too', () => {
  const figure = { type: 'table', header: ['x'], rows: [['😀']] };
  expect(checkQuestionFields({ figure })).toEqual([
    'figure.rows[0][0]: NotoSansJP-Regular lacks "😀" (U+1F600); its source font lacks it too, so use another character',
  ]);
});

it('names the line of interface text that the fonts lack', () => {
  const directory = writeTemporaryFiles({ 'ja/home.ts': "\ufeffa: '学習',\r\nb: '鯑',\r\n" });
  expect(findMissingSourceGlyphs(directory).map(problem => problem.file)).toEqual([
    path.join(directory, 'ja/home.ts:2'),
  ]);
});
