import type { Language } from '../../src/domain/questions/language';

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  textScale: number;
}

const PHONE = { width: 390, height: 844, textScale: 1 };
const SMALL_PHONE = { width: 320, height: 640, textScale: 1 };
const TABLET = { width: 820, height: 1180, textScale: 1 };

/** Each variant is a Playwright project. */
export const VARIANTS: Record<string, Variant> = {
  'en-light': { ...PHONE, language: 'en', colorScheme: 'light' },
  'en-dark': { ...PHONE, language: 'en', colorScheme: 'dark' },
  'ja-light': { ...PHONE, language: 'ja', colorScheme: 'light' },
  'ja-dark': { ...PHONE, language: 'ja', colorScheme: 'dark' },
  'en-320': { ...SMALL_PHONE, language: 'en', colorScheme: 'dark' },
  'ja-320': { ...SMALL_PHONE, language: 'ja', colorScheme: 'light' },
  'en-text200': { ...PHONE, textScale: 2, language: 'en', colorScheme: 'light' },
  'ja-text200': { ...SMALL_PHONE, textScale: 2, language: 'ja', colorScheme: 'dark' },
  'ja-tablet': { ...TABLET, language: 'ja', colorScheme: 'light' },
};
