import { extractNumbers, getKeyText, getStem, getTable } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('clustering-recommendation answer keys (%s)', language => {
  test('clustering-recommendation-02: the key is the cluster count at the cut distance', () => {
    const id = 'clustering-recommendation-02';
    const [cutDistance] = extractNumbers(getStem(id, language));
    const { rows } = getTable(id, language);
    const storeCount = new Set(rows.flat().join().match(/[A-Z]/g)).size;
    const mergeCount = rows.filter(([, , distance]) => Number(distance) < cutDistance).length;

    expect(extractNumbers(getKeyText(id, language))).toEqual([storeCount - mergeCount]);
  });

  test('clustering-recommendation-03: the key is the confidence divided by the share of soup', () => {
    const id = 'clustering-recommendation-03';
    const [totalCount, breadCount, soupCount, bothCount] = extractNumbers(getStem(id, language));
    const confidence = bothCount / breadCount;

    expect(Number(getKeyText(id, language))).toBeCloseTo(confidence / (soupCount / totalCount), 6);
  });
});
