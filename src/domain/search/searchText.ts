const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** A long-vowel mark that ends a word of four or more kana, where spellings differ. */
const OPTIONAL_LONG_VOWEL_PATTERN = /([\u3041-\u3096ー]{3})ー$/;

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
  const words = normalizeText(query).match(/\S+/g) ?? [];
  return words.map(word => word.replace(OPTIONAL_LONG_VOWEL_PATTERN, '$1'));
}
