const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** A long-vowel mark that ends a word of four or more kana, where spellings differ. */
const OPTIONAL_LONG_VOWEL_PATTERN = /([\u3041-\u3096ー]{3})ー$/;

/** A Japanese keyboard types the long-vowel mark for the hyphen of a Latin word. */
const TYPED_HYPHEN_PATTERN = /([a-z])ー/g;

const LATIN_LETTER_PATTERN = /[a-z]/;

function convertToHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Folds character width, letter case, kana script and typographic punctuation. NFKC runs first
 * because it joins a half-width kana with its dakuten. The long-vowel mark is kept as it is.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, convertToHiragana)
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/\u2212/g, '-');
}

/** Splits `query` into normalized terms. A term drops its optional final long-vowel mark. */
export function parseQuery(query: string): string[] {
  const words = normalizeText(query).replace(TYPED_HYPHEN_PATTERN, '$1-').match(/\S+/g) ?? [];
  return words.map(word => word.replace(OPTIONAL_LONG_VOWEL_PATTERN, '$1'));
}

/** A match does not count inside a Latin word: `roc` is not in `process`. */
export function containsTerm(text: string, term: string): boolean {
  const isLatinWord = LATIN_LETTER_PATTERN.test(term.charAt(0));
  // A pattern with a lookbehind does the same, but takes 15 ms a keystroke on Hermes.
  let index = text.indexOf(term);
  while (isLatinWord && index > 0 && LATIN_LETTER_PATTERN.test(text.charAt(index - 1))) {
    index = text.indexOf(term, index + 1);
  }
  return index !== -1;
}
