import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import range from 'lodash/range';

/** Inclusive code point ranges. The subsetter skips those that the source font lacks. */
const UNICODE_RANGES: [first: number, last: number][] = [
  [0x0020, 0x00ff], // Latin-1
  [0x0300, 0x03ff], // Combining marks and Greek
  [0x2010, 0x22ff], // Punctuation, superscripts, arrows and mathematical operators
  [0x2460, 0x2473], // Circled numbers
  [0x3000, 0x30ff], // Japanese punctuation and kana
  [0xff01, 0xff9f], // Full-width ASCII and half-width kana
];

const JIS_SYMBOL_ROWS = [1, 2];
const JIS_LEVEL_1_KANJI_ROWS = range(16, 48);
const JIS_CELLS = range(1, 95);
const EUC_JP_OFFSET = 0xa0;

function getJisCharacters(): string {
  const bytes = [...JIS_SYMBOL_ROWS, ...JIS_LEVEL_1_KANJI_ROWS].flatMap(row =>
    JIS_CELLS.flatMap(cell => [row + EUC_JP_OFFSET, cell + EUC_JP_OFFSET]),
  );
  return new TextDecoder('euc-jp').decode(Uint8Array.from(bytes));
}

/** Lists the JSON and TypeScript files under `directory`, without tests. */
export function listTextSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => /(?<!\.test)\.(json|tsx?)$/.test(name))
    .sort()
    .map(name => path.join(directory, name));
}

/** Returns the characters that a search can contain, plus those used in `sourceDirectories`. */
export function getSubsetCharacters(sourceDirectories: string[]): string {
  const codePoints = UNICODE_RANGES.flatMap(([first, last]) => range(first, last + 1));
  const sources = sourceDirectories
    .flatMap(listTextSources)
    .map(filePath => readFileSync(filePath, 'utf8'));
  return [String.fromCodePoint(...codePoints), getJisCharacters(), ...sources].join('');
}
