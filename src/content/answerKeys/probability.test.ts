import sumBy from 'lodash/sumBy';

import { extractNumbers, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

function computeFactorial(value: number): number {
  return value > 1 ? value * computeFactorial(value - 1) : 1;
}

describe.each(LANGUAGES)('probability answer keys (%s)', language => {
  test('probability-01: the key is the number of combinations', () => {
    const [itemCount, selectedCount] = extractNumbers(getStem('probability-01', language));
    const combinationCount =
      computeFactorial(itemCount) /
      (computeFactorial(selectedCount) * computeFactorial(itemCount - selectedCount));

    expect(extractNumbers(getKeyText('probability-01', language))).toEqual([combinationCount]);
  });

  test('probability-02: the key is the probability-weighted sum of the amounts', () => {
    const expectedValue = sumBy(getTable('probability-02', language).rows, row => {
      const [amount, probability] = row.flatMap(extractNumbers);
      return amount * probability;
    });

    expect(extractNumbers(getKeyText('probability-02', language))).toEqual([expectedValue]);
  });

  test('probability-03: the key is the posterior probability of a defect given a flag', () => {
    const [priorPercent, truePositivePercent, falsePositivePercent] = extractNumbers(
      getStem('probability-03', language),
    );
    const truePositiveWeight = priorPercent * truePositivePercent;
    const falsePositiveWeight = (100 - priorPercent) * falsePositivePercent;

    expect(extractNumbers(getKeyText('probability-03', language))).toEqual([
      (100 * truePositiveWeight) / (truePositiveWeight + falsePositiveWeight),
    ]);
  });
});
