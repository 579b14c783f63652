import mean from 'lodash/mean';

import { extractNumbers, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('model-evaluation answer keys (%s)', language => {
  test('model-evaluation-01: the key is the precision of the confusion matrix', () => {
    const id = 'model-evaluation-01';
    const [truePositives, falsePositives] = getTable(id, language).rows.map(
      ([, predictedSpamCount]) => Number(predictedSpamCount),
    );
    const [keyPercent] = extractNumbers(getKeyText(id, language));

    expect(keyPercent).toBeCloseTo((100 * truePositives) / (truePositives + falsePositives), 6);
  });

  test('model-evaluation-03: the key is the harmonic mean of precision and recall', () => {
    const id = 'model-evaluation-03';
    const [fraudCount, flaggedCount, truePositives] = extractNumbers(getStem(id, language));
    const precision = truePositives / flaggedCount;
    const recall = truePositives / fraudCount;

    expect(Number(getKeyText(id, language))).toBeCloseTo(2 / (1 / precision + 1 / recall), 6);
  });

  test('model-evaluation-05: the key is the root of the mean squared error', () => {
    const id = 'model-evaluation-05';
    const squaredErrors = getTable(id, language).rows.map(
      ([, actual, predicted]) => (Number(actual) - Number(predicted)) ** 2,
    );

    expect(Number(getKeyText(id, language))).toBeCloseTo(Math.sqrt(mean(squaredErrors)), 6);
  });
});
