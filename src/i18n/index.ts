// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja as jaLocale } from 'date-fns/locale/ja';
import { createInstance, type i18n } from 'i18next';
import memoize from 'lodash/memoize';
import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

import { type FigureText, localizeFigureText } from '../domain/questions/figure';
import type { Language } from '../domain/questions/language';
import { en } from './en';
import { ja } from './ja';

const TABLES = { en, ja };
const DATE_LOCALES = { en: enUS, ja: jaLocale };

/** One instance per language, so that a change of language is a single synchronous render. */
export const getI18n = memoize((language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TABLES[language] } },
    initAsync: false,
    // The strings become React Native text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
});

/** Every `AppText` calls this, and `useTranslation` would copy the i18n instance on each mount. */
export function useLanguage(): Language {
  return useContext(I18nContext).i18n.language as Language;
}

/** Returns a function that picks the current language from a question, topic or figure text. */
export function useLocalize(): (text: FigureText) => string {
  const language = useLanguage();
  return text => localizeFigureText(text, language);
}

export type DateStyle = keyof typeof en.common.datePatterns;

export function useFormatDate(): (timestamp: number, style: DateStyle) => string {
  const language = useLanguage();
  return (timestamp, style) =>
    format(timestamp, TABLES[language].common.datePatterns[style], {
      locale: DATE_LOCALES[language],
    });
}
