import { extractNumbers, getKeyText, getStem } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('data-preparation answer keys (%s)', language => {
  test('data-preparation-01: the key is the z-score', () => {
    const stemNumbers = extractNumbers(getStem('data-preparation-01', language));
    const [mean, standardDeviation] = stemNumbers;
    const [score] = stemNumbers.slice(-1);

    expect(extractNumbers(getKeyText('data-preparation-01', language))).toEqual([
      (score - mean) / standardDeviation,
    ]);
  });
});
