import { LANGUAGES } from '../../../src/domain/questions/language';
import type { Question } from '../../../src/domain/questions/question';
import type { FieldProblem } from '../problem';

const MULTIPLIERS: Record<string, number> = {
  千: 1e3,
  万: 1e4,
  million: 1e6,
  億: 1e8,
  billion: 1e9,
};

const NUMBER_PATTERN = new RegExp(
  `(?<sign>[-−])?(?<digits>\\d+(?:,\\d{3})*(?:\\.\\d+)?)(?:/(?<divisor>\\d+))? ?(?<unit>${Object.keys(MULTIPLIERS).join('|')})?`,
);

/** Reads the first number in `text`, such as `−1.5`, `1,200`, `3/8` or `2万`, or returns NaN. */
function parseFirstNumber(text: string): number {
  const { sign, digits, divisor, unit } = NUMBER_PATTERN.exec(text.normalize('NFKC'))?.groups ?? {};
  const magnitude = Number(digits?.replaceAll(',', '')) / Number(divisor ?? 1);
  return (sign === undefined ? 1 : -1) * magnitude * (MULTIPLIERS[unit ?? ''] ?? 1);
}

export function findChoiceOrderProblems({ keepChoiceOrder, choices }: Question): FieldProblem[] {
  if (keepChoiceOrder !== true) {
    return [];
  }
  return LANGUAGES.flatMap(language => {
    const numbers = choices.map(choice => parseFirstNumber(choice[language]));
    return numbers.flatMap((number, index) => {
      const fieldPath = ['choices', index, language];
      const previousNumber = numbers[index - 1] ?? -Infinity;
      if (Number.isNaN(number)) {
        return [{ fieldPath, message: 'has no number, which keepChoiceOrder requires' }];
      }
      if (number < previousNumber) {
        const message = `${number} follows ${previousNumber}; keepChoiceOrder requires ascending choices`;
        return [{ fieldPath, message }];
      }
      return [];
    });
  });
}
