import { NOW } from '../../../test/builders';
import { buildRunningMock } from '../../../test/mockBuilders';
import { DAY_MS, MINUTE_MS } from '../../../test/time';
import { getClockReading, getRemainingSec, getTimerLevel, observeClock } from './mockClock';

const mock = buildRunningMock();

it.each([
  [0, 3600],
  [999, 3600],
  [1000, 3599],
  [3_599_999, 1],
  [3_600_000, 0],
  [DAY_MS, 0],
])('after %i ms has %i seconds left', (elapsedMs, expected) => {
  expect(getRemainingSec(mock, NOW + elapsedMs)).toBe(expected);
});

describe('when the clock is set back', () => {
  const mockAtTenMinutes = observeClock(mock, NOW + 10 * MINUTE_MS);

  it('gains no time before the rollback is observed', () => {
    expect(getRemainingSec(mockAtTenMinutes, NOW - DAY_MS)).toBe(3000);
  });

  it('keeps counting down from the new reading', () => {
    const observed = observeClock(mockAtTenMinutes, NOW - DAY_MS);

    expect(getRemainingSec(observed, NOW - DAY_MS + MINUTE_MS)).toBe(2940);
  });

  it('counts the time up to an unsaved previousNow as used', () => {
    const observed = observeClock(mockAtTenMinutes, NOW, NOW + 25 * MINUTE_MS);

    expect(getRemainingSec(observed, NOW)).toBe(2100);
  });

  it('maps elapsed time to a reading of the new clock', () => {
    const observed = observeClock(mockAtTenMinutes, NOW - DAY_MS);

    expect(getClockReading(observed, 11 * MINUTE_MS)).toBe(NOW - DAY_MS + MINUTE_MS);
  });
});

it.each([
  [601, 'normal'],
  [600, 'warning'],
  [61, 'warning'],
  [60, 'critical'],
])('with %i seconds left has the timer level %s', (remainingSec, expected) => {
  expect(getTimerLevel(remainingSec)).toBe(expected);
});
