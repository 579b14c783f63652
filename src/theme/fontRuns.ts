export type FontScript = 'latin' | 'japanese';

export interface FontRun {
  text: string;
  script: FontScript;
}

/** Newline, punctuation and printable Latin-1, without the ¤ and soft hyphen that Bricolage lacks. */
const LATIN_CHARACTERS = '\\n -~\\u00a0-£¥-¬®-ÿ–—‘’“”•…−';

const RUN_PATTERN = new RegExp(`([${LATIN_CHARACTERS}]+)|[^${LATIN_CHARACTERS}]+`, 'g');

/**
 * Splits `text` into runs for the Latin font and the Japanese font, which also has the Greek
 * letters and mathematical symbols. React Native takes one font family and no fallback list.
 */
export function splitFontRuns(text: string): FontRun[] {
  return Array.from(text.matchAll(RUN_PATTERN), ([runText, latinText]) => ({
    text: runText,
    script: latinText === undefined ? 'japanese' : 'latin',
  }));
}
