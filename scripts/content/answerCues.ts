import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import round from 'lodash/round';

import { type Language, LANGUAGES } from '../../src/domain/questions/language';
import { CHOICE_COUNT, type Question } from '../../src/domain/questions/question';
import type { FieldPath } from './problem';
import { isNegativeStem } from './schema/wordingRules';

/** A bank-wide share that would let a learner guess without knowledge if it left its range. */
export interface AnswerCue {
  fieldPath: FieldPath;
  description: string;
  percent: number;
  minPercent: number;
  maxPercent: number;
}

/** 35 to 43 questions out of 155. */
const CORRECT_INDEX_RANGE = { minPercent: 22.5, maxPercent: 28 };
/** Two-sided: a key that is rarely the longest choice is a cue too. */
const LENGTH_RANGE = { minPercent: 17, maxPercent: 33 };
const ABSOLUTE_TERM_RANGE = { minPercent: 0, maxPercent: 10 };
const NEGATIVE_STEM_RANGE = { minPercent: 0, maxPercent: 15 };

const ABSOLUTE_TERM_PATTERNS: Record<Language, RegExp> = {
  ja: /必ず|(?<![非正異通日])常に|すべて|全て|のみ/,
  en: /\b(?:always|never|only)\b/i,
};

function getMeanPercent(
  questions: Question[],
  getScore: (question: Question) => number | boolean,
): number {
  return 100 * meanBy(questions, question => Number(getScore(question)));
}

function hasProseChoices(question: Question, language: Language): boolean {
  return (
    question.choiceFormat !== 'code' &&
    question.keepChoiceOrder !== true &&
    question.choices.every(choice => /\p{L}{2}/u.test(choice[language]))
  );
}

/** The expected score of picking by length, with a tie broken at random. */
function getLengthScore(
  { choices, correctIndex }: Question,
  language: Language,
  selectLength: (...lengths: number[]) => number,
): number {
  const lengths = choices.map(choice => choice[language].length);
  const selectedLength = selectLength(...lengths);
  const tieCount = lengths.filter(length => length === selectedLength).length;
  return lengths[correctIndex] === selectedLength ? 1 / tieCount : 0;
}

function hasAbsoluteTermCue({ choices, correctIndex }: Question, language: Language): boolean {
  const hasTerm = choices.map(choice => ABSOLUTE_TERM_PATTERNS[language].test(choice[language]));
  return hasTerm.includes(true) && hasTerm[correctIndex] === false;
}

function measureCorrectIndexCues(questions: Question[]): AnswerCue[] {
  return range(CHOICE_COUNT).map(index => ({
    fieldPath: ['correctIndex'],
    description: `index ${index} is correct`,
    percent: getMeanPercent(questions, question => question.correctIndex === index),
    ...CORRECT_INDEX_RANGE,
  }));
}

function measureWordingCues(questions: Question[], language: Language): AnswerCue[] {
  const proseQuestions = questions.filter(question => hasProseChoices(question, language));
  const lengthCues = Object.entries({ longest: Math.max, shortest: Math.min }).map(
    ([name, selectLength]) => ({
      fieldPath: ['choices', language],
      description: `the ${name} prose choice is correct`,
      percent: getMeanPercent(proseQuestions, question =>
        getLengthScore(question, language, selectLength),
      ),
      ...LENGTH_RANGE,
    }),
  );
  return [
    ...lengthCues,
    {
      fieldPath: ['choices', language],
      description: 'absolute terms mark only wrong choices',
      percent: getMeanPercent(questions, question => hasAbsoluteTermCue(question, language)),
      ...ABSOLUTE_TERM_RANGE,
    },
    {
      fieldPath: ['stem', language],
      description: 'the stem is negative',
      percent: getMeanPercent(questions, question => isNegativeStem(question.stem, language)),
      ...NEGATIVE_STEM_RANGE,
    },
  ];
}

/** Omits a cue that no question applies to. */
export function measureAnswerCues(questions: Question[]): AnswerCue[] {
  return [
    ...measureCorrectIndexCues(questions),
    ...LANGUAGES.flatMap(language => measureWordingCues(questions, language)),
  ].filter(cue => !Number.isNaN(cue.percent));
}

export function isCueInRange({ percent, minPercent, maxPercent }: AnswerCue): boolean {
  return percent >= minPercent && percent <= maxPercent;
}

export function describeCue({ description, percent, minPercent, maxPercent }: AnswerCue): string {
  return `${description} in ${round(percent, 1)}% of questions; expected ${minPercent}% to ${maxPercent}%`;
}
