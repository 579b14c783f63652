import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { getBundledPath, getSourcePath, JAPANESE_FONT, openFont } from '../fonts/bundledFonts';
import { listTextSources } from '../fonts/subsetCharacters';
import type { FieldPath, FieldProblem, Problem } from './problem';
import { readTextFile } from './readFiles';

const openCachedFont = memoize(openFont);

function hasGlyph(fontPath: string, codePoint: number): boolean {
  return openCachedFont(fontPath).hasGlyphForCodePoint(codePoint);
}

/** Checks only the Japanese font: it draws every character that is not in a latin run. */
function describeMissingGlyphs(text: string): string[] {
  return uniq([...text.replaceAll('\n', '')]).flatMap(character => {
    const codePoint = character.codePointAt(0) ?? 0;
    if (hasGlyph(getBundledPath(JAPANESE_FONT), codePoint)) {
      return [];
    }
    const hexDigits = codePoint.toString(16).toUpperCase().padStart(4, '0');
    const remedy = hasGlyph(getSourcePath(JAPANESE_FONT), codePoint)
      ? 'run `npm run fonts` to add it'
      : 'its source font lacks it too, so use another character';
    return [
      `${JAPANESE_FONT.postScriptName} lacks ${JSON.stringify(character)} (U+${hexDigits}); ${remedy}`,
    ];
  });
}

/** Checks every string in the JSON `value`, whatever its shape. */
export function findMissingGlyphs(value: unknown, fieldPath: FieldPath = []): FieldProblem[] {
  if (typeof value === 'string') {
    return describeMissingGlyphs(value).map(message => ({ fieldPath, message }));
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    findMissingGlyphs(child, [...fieldPath, Array.isArray(value) ? Number(key) : key]),
  );
}

export function findMissingSourceGlyphs(directory: string): Problem[] {
  return listTextSources(directory).flatMap(file => {
    const { value: source, problem } = readTextFile(file);
    if (problem !== undefined) {
      return [{ file, ...problem }];
    }
    return source.split('\n').flatMap((line, index) =>
      describeMissingGlyphs(line.trim()).map(message => ({
        file: `${file}:${index + 1}`,
        message,
      })),
    );
  });
}
