import { extractNumbers, getKeyText, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('logical-thinking answer keys (%s)', language => {
  test('logical-thinking-03: the key is the growth of the product of the three KPIs', () => {
    const id = 'logical-thinking-03';
    const growthFactor = getTable(id, language).rows.reduce((product, row) => {
      const [currentValue, plannedValue] = row.flatMap(extractNumbers);
      return product * (plannedValue / currentValue);
    }, 1);

    expect(extractNumbers(getKeyText(id, language))).toEqual([
      expect.closeTo((growthFactor - 1) * 100),
    ]);
  });
});
