import { extractNumbers, getFigure, getKeyText } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('visualization answer keys (%s)', language => {
  test('visualization-02: the key states the ratio of the values of the two bars', () => {
    const { series } = getFigure('visualization-02', 'bar');
    const [storeA, storeB] = series.flatMap(({ values }) => values);

    expect(extractNumbers(getKeyText('visualization-02', language))).toEqual([storeB / storeA]);
  });

  test('visualization-05: the series has a constant ratio', () => {
    const values = getFigure('visualization-05', 'line').series.flatMap(series => series.values);
    const ratios = values.slice(1).map((value, index) => value / values[index]);

    expect(ratios).toEqual([4, 4, 4, 4]);
  });

  test('visualization-05: the key is exponential growth', () => {
    expect(getKeyText('visualization-05', language)).toMatch(/指数関数|exponential/);
  });
});
