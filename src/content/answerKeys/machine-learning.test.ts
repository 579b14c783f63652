import { extractNumbers, getFigure, getKeyText } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('machine-learning answer keys (%s)', language => {
  test('machine-learning-02: the key names the depth with the highest validation accuracy', () => {
    const id = 'machine-learning-02';
    const { categories, series } = getFigure(id, 'line');
    const accuracies = series
      .filter(({ name }) => typeof name === 'object' && name.en === 'Validation')
      .flatMap(({ values }) => values);
    const bestDepth = Number(categories[accuracies.indexOf(Math.max(...accuracies))]);

    expect(extractNumbers(getKeyText(id, language))).toEqual([bestDepth]);
  });
});
