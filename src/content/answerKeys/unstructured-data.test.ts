import { extractNumbers, getKeyText, getStem } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

describe.each(LANGUAGES)('unstructured-data answer keys (%s)', language => {
  test('unstructured-data-05: the key is the size of the uncompressed audio in megabytes', () => {
    const id = 'unstructured-data-05';
    const [kilohertz, bitDepth, channelCount, seconds] = extractNumbers(getStem(id, language));
    const byteCount = (kilohertz * 1000 * bitDepth * channelCount * seconds) / 8;

    expect(extractNumbers(getKeyText(id, language))).toEqual([byteCount / 1_000_000]);
  });
});
