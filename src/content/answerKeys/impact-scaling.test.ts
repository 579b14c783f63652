import { extractNumbers, getFigure, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('impact-scaling answer keys (%s)', language => {
  test('impact-scaling-01: the key is the net gain divided by the total cost', () => {
    const id = 'impact-scaling-01';
    const [yearCount] = extractNumbers(getStem(id, language));
    const [initialCost, annualCost, annualSales, marginPercent] = getTable(id, language)
      .rows.flat()
      .flatMap(extractNumbers);
    const gain = annualSales * (marginPercent / 100) * yearCount;
    const totalCost = initialCost + annualCost * yearCount;

    expect(extractNumbers(getKeyText(id, language))).toEqual([
      expect.closeTo(((gain - totalCost) / totalCost) * 100),
    ]);
  });

  test('impact-scaling-02: the key is the treatment change minus the control change', () => {
    const id = 'impact-scaling-02';
    const [treatmentChange, controlChange] = getFigure(id, 'bar').series.map(
      ({ values: [before, after] }) => after - before,
    );

    expect(extractNumbers(getKeyText(id, language))).toEqual([treatmentChange - controlChange]);
  });
});
