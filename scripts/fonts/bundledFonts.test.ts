import { readdirSync, readFileSync } from 'node:fs';

import range from 'lodash/range';

import { splitFontRuns } from '../../src/theme/fontRuns';
import {
  BUNDLED_FONTS,
  CODE_FONT,
  FONT_DIRECTORY,
  getBundledPath,
  getSourcePath,
  JAPANESE_FONT,
  LATIN_FONT,
  openFont,
} from './bundledFonts';

function findMissingCharacters(font, text) {
  const openedFont = openFont(getBundledPath(font));
  return [...text].filter(character => !openedFont.hasGlyphForCodePoint(character.codePointAt(0)));
}

it('bundles only fonts whose file name is their PostScript name', () => {
  const expectedNames = BUNDLED_FONTS.map(
    font => `${openFont(getBundledPath(font)).postscriptName}.ttf`,
  );
  expect(readdirSync(FONT_DIRECTORY).sort()).toEqual(expectedNames.sort());
});

it('leaves the font with a Reserved Font Name unmodified', () => {
  const source = readFileSync(getSourcePath(CODE_FONT));
  expect(readFileSync(getBundledPath(CODE_FONT)).equals(source)).toBe(true);
});

it.each([LATIN_FONT, CODE_FONT])('has every character of a latin run in $postScriptName', font => {
  const latinText = splitFontRuns(String.fromCodePoint(...range(0x20, 0x3000)))
    .filter(run => run.script === 'latin')
    .map(run => run.text)
    .join('');
  expect(findMissingCharacters(font, latinText)).toEqual([]);
});

it('keeps kana, JIS level 1 kanji, Greek and mathematical symbols in the subset', () => {
  expect(findMissingCharacters(JAPANESE_FONT, 'あヴｱﾞＡ亜腕σΣ√∩≦→')).toEqual([]);
});

it('gives both weights of the subset the same characters', () => {
  const [regular, bold] = BUNDLED_FONTS.filter(font => font.isSubset).map(
    font => openFont(getBundledPath(font)).characterSet,
  );
  expect(bold).toEqual(regular);
});
