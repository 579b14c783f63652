import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { extractNumbers, getFigure, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { localizeFigureText } from '../../domain/questions/figure';
import { LANGUAGES, type Language } from '../../domain/questions/language';

/** Returns the values listed on the second line of the stem. */
function getSample(questionId: string, language: Language): number[] {
  const [, sampleLine = ''] = getStem(questionId, language).split('\n');
  return extractNumbers(sampleLine);
}

describe.each(LANGUAGES)('descriptive-statistics answer keys (%s)', language => {
  test('descriptive-statistics-01: the key is the median', () => {
    const sortedSample = sortBy(getSample('descriptive-statistics-01', language));
    const median = sortedSample[(sortedSample.length - 1) / 2];

    expect(extractNumbers(getKeyText('descriptive-statistics-01', language))).toEqual([median]);
  });

  test('descriptive-statistics-02: the key is the variance with divisor n − 1', () => {
    const sample = getSample('descriptive-statistics-02', language);
    const sumOfSquares = sumBy(sample, value => (value - mean(sample)) ** 2);

    expect(extractNumbers(getKeyText('descriptive-statistics-02', language))).toEqual([
      sumOfSquares / (sample.length - 1),
    ]);
  });

  test('descriptive-statistics-03: the key is the interquartile range of the store that it names', () => {
    const keyText = getKeyText('descriptive-statistics-03', language);
    const interquartileRanges = getFigure('descriptive-statistics-03', 'box')
      .boxes.filter(({ name }) => keyText.includes(localizeFigureText(name, language)))
      .map(({ q1, q3 }) => q3 - q1);

    expect(keyText).toMatch(/四分位範囲|interquartile range/);
    expect(extractNumbers(keyText)).toEqual(interquartileRanges);
  });

  test('descriptive-statistics-05: the key is the covariance over the product of standard deviations', () => {
    const [standardDeviationX, standardDeviationY, covariance] = extractNumbers(
      getStem('descriptive-statistics-05', language),
    );

    expect(extractNumbers(getKeyText('descriptive-statistics-05', language))).toEqual([
      covariance / (standardDeviationX * standardDeviationY),
    ]);
  });

  test('descriptive-statistics-06: the key is the share of app members among those who left', () => {
    const { header, rows } = getTable('descriptive-statistics-06', language);
    const columnIndex = header.findIndex(label => /退会|Left/.test(label));
    const dataRows = rows.filter(([label = '']) => !/合計|Total/.test(label));
    const appRow = dataRows.find(([label = '']) => /アプリ|App/.test(label));
    const columnTotal = sumBy(dataRows, row => Number(row[columnIndex]));

    expect(extractNumbers(getKeyText('descriptive-statistics-06', language))).toEqual([
      (100 * Number(appRow?.[columnIndex])) / columnTotal,
    ]);
  });
});
