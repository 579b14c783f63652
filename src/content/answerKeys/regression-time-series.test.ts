import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';

import { extractNumbers, getFigure, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('regression-time-series answer keys (%s)', language => {
  test('regression-time-series-01: the key is the observed value minus the prediction', () => {
    const id = 'regression-time-series-01';
    const [slope, intercept, stopCount, observed] = extractNumbers(getStem(id, language));

    expect(extractNumbers(getKeyText(id, language))).toEqual([
      observed - (slope * stopCount + intercept),
    ]);
  });

  test('regression-time-series-02: the key has the top standardized coefficient and adjusted R²', () => {
    const id = 'regression-time-series-02';
    const [predictor] =
      maxBy(getTable(id, language, 0).rows, row => Math.abs(Number(row[2]))) ?? [];
    const [model] = maxBy(getTable(id, language, 1).rows, row => Number(row[2])) ?? [];

    expect(getKeyText(id, language)).toMatch(new RegExp(`${predictor}.*(モデルは|Model )${model}`));
  });

  test('regression-time-series-04: the key is the mean of the window that ends in May', () => {
    const id = 'regression-time-series-04';
    const [windowSize] = extractNumbers(getStem(id, language));
    const { categories, series } = getFigure(id, 'line');
    const endIndex = categories.findIndex(month => typeof month !== 'string' && month.en === 'May');
    const windowValues = series
      .flatMap(({ values }) => values)
      .slice(endIndex + 1 - windowSize, endIndex + 1);

    expect(extractNumbers(getKeyText(id, language))).toEqual([mean(windowValues)]);
  });
});
