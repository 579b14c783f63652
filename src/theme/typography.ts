import type { Language } from '../domain/questions/language';
import type { FontScript } from './fontRuns';

export type FontWeight = 'regular' | 'bold';

/** A weight is selected by family name: Android replaces a bundled font if `fontWeight` is set. */
export const fontFamilies: Record<FontScript, Record<FontWeight, string>> = {
  latin: { regular: 'BricolageGrotesque-Regular', bold: 'BricolageGrotesque-Bold' },
  japanese: { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' },
};

export const MONOSPACE_FONT_FAMILY = 'IBMPlexMono-Regular';

export function getFontFamily(language: Language, weight: FontWeight): string {
  return fontFamilies[language === 'ja' ? 'japanese' : 'latin'][weight];
}

interface TextVariantSpec {
  fontSize: number;
  lineHeight: Record<Language, number>;
  weight: FontWeight;
}

export const textVariants = {
  display: { fontSize: 40, lineHeight: { en: 48, ja: 48 }, weight: 'bold' },
  title: { fontSize: 26, lineHeight: { en: 32, ja: 38 }, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: { en: 26, ja: 30 }, weight: 'bold' },
  stem: { fontSize: 18, lineHeight: { en: 26, ja: 30 }, weight: 'bold' },
  label: { fontSize: 16, lineHeight: { en: 22, ja: 24 }, weight: 'bold' },
  body: { fontSize: 16, lineHeight: { en: 24, ja: 27 }, weight: 'regular' },
  note: { fontSize: 14, lineHeight: { en: 20, ja: 23 }, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: { en: 18, ja: 20 }, weight: 'regular' },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof textVariants;
