import { extractNumbers, getKeyText, getStem } from '../../../test/answerKeys';
import { LANGUAGES } from '../../domain/questions/language';

const MINUTES_PER_HOUR = 60;

describe.each(LANGUAGES)('problem-framing answer keys (%s)', language => {
  test('problem-framing-05: the key is the monthly hours of the larger call type', () => {
    const id = 'problem-framing-05';
    // The Japanese "per day" (1日) and "per call" (1件) are units, not quantities.
    const stem = getStem(id, language).replace(/(?<!\d)1[日件]/g, '');
    const [
      dayCount,
      dailyCallCount,
      deliveryPercent,
      deliveryMinutes,
      returnPercent,
      returnMinutes,
    ] = extractNumbers(stem);
    const minutesPerCall =
      Math.max(deliveryPercent * deliveryMinutes, returnPercent * returnMinutes) / 100;

    expect(extractNumbers(getKeyText(id, language))).toEqual([
      expect.closeTo((dayCount * dailyCallCount * minutesPerCall) / MINUTES_PER_HOUR),
    ]);
  });
});
