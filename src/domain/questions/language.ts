export const LANGUAGES = ['ja', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Maps a BCP 47 `locale` to an interface language. Every locale but Japanese gets English. */
export function getLanguageForLocale(locale: string): Language {
  return /^ja\b/i.test(locale) ? 'ja' : 'en';
}
