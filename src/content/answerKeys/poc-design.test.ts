import {
  extractNumbers,
  getChoiceTexts,
  getFigure,
  getKeyText,
  getStem,
} from '../../../test/answerKeys';
import { localizeFigureText } from '../../domain/questions/figure';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('poc-design answer keys (%s)', language => {
  test('poc-design-04: the key is the one measure that maximizes throughput', () => {
    const id = 'poc-design-04';
    const { categories, series } = getFigure(id, 'bar');
    const capacities = series.flatMap(({ values }) => values);
    const stepNames = categories.map(category =>
      localizeFigureText(category, language).toLowerCase(),
    );
    // The Japanese "per day" (1日) is a unit, not a quantity.
    const [arrivalCount] = extractNumbers(getStem(id, language).replace(/1日/g, ''));
    const computeThroughput = (choice: string) => {
      const stepIndex = stepNames.findIndex(name => choice.toLowerCase().includes(name));
      const [newCapacity] = extractNumbers(choice);
      const newCapacities = capacities.map((capacity, index) =>
        index === stepIndex ? newCapacity : capacity,
      );
      return Math.min(arrivalCount, ...newCapacities);
    };
    const choices = getChoiceTexts(id, language);
    const maxThroughput = Math.max(...choices.map(computeThroughput));

    expect(choices.filter(choice => computeThroughput(choice) === maxThroughput)).toEqual([
      getKeyText(id, language),
    ]);
  });
});
