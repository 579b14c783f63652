import {
  type Language,
  LANGUAGES,
  type LocalizedText,
} from '../../../src/domain/questions/language';
import { NEGATIVE_STEM_PHRASE } from '../../../src/domain/questions/question';
import type { FieldProblem } from '../problem';

const CHOICE_REFERENCE_PATTERNS: Record<Language, RegExp> = {
  ja: /選択肢\s*(?:[1-4A-D](?![\dA-Za-zつ個])|[ア-エ](?![ァ-ー]))|[1-4](?:番目|つ目)の選択肢|(?:上記|以上)の?(?:すべて|全て|いずれ)/,
  en: /\b(?:[Aa]ll|[Nn]one|[Bb]oth) of (?:the above|these$)|\b(?:[Cc]hoice|[Oo]ption)s? \(?[A-D1-4]\b|\b(?:second|third|fourth) choice\b/,
};

const OTHER_NEGATIVE_PATTERNS: Record<Language, RegExp> = {
  ja: /(?:不適切な|適切ではない|誤っている|間違っている|正しくない|当てはまらない|該当しない)(?:もの|記述|説明)/,
  en: /\bnot (?:appropriate|correct|true)\b|\bis (?:inappropriate|incorrect|false)\?/i,
};

/** Runs `findMessage` on each language of `text`. It returns nothing for acceptable text. */
function findPerLanguage(
  text: LocalizedText,
  findMessage: (value: string, language: Language) => string | undefined,
): FieldProblem[] {
  return LANGUAGES.flatMap(language => {
    const message = findMessage(text[language], language);
    return message === undefined ? [] : [{ fieldPath: [language], message }];
  });
}

export function findShortText(
  text: LocalizedText,
  minLengths: Record<Language, number>,
): FieldProblem[] {
  return findPerLanguage(text, (value, language) => {
    const { length } = value.trim();
    return length < minLengths[language]
      ? `has ${length} characters; expected at least ${minLengths[language]}`
      : undefined;
  });
}

export function findChoiceReferences(text: LocalizedText): FieldProblem[] {
  return findPerLanguage(text, (value, language) => {
    const match = CHOICE_REFERENCE_PATTERNS[language].exec(value.normalize('NFKC'));
    return match === null
      ? undefined
      : `"${match[0]}" refers to choices by position, but choices are shuffled`;
  });
}

export function isNegativeStem(stem: LocalizedText, language: Language): boolean {
  return stem[language].includes(NEGATIVE_STEM_PHRASE[language]);
}

export function findNegativeStemProblems(stem: LocalizedText): FieldProblem[] {
  const isNegative = LANGUAGES.some(language => isNegativeStem(stem, language));
  return findPerLanguage(stem, (value, language) => {
    const phrase = NEGATIVE_STEM_PHRASE[language];
    const match = OTHER_NEGATIVE_PATTERNS[language].exec(value.replace(phrase, ''));
    if (match !== null) {
      return `negative stem uses "${match[0]}"; expected "${phrase}"`;
    }
    return isNegative && !isNegativeStem(stem, language)
      ? `the stem is negative in another language; expected "${phrase}"`
      : undefined;
  });
}
