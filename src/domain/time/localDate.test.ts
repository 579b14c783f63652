import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';

import { DAY_MS, parseLocalTime, setTimeZone } from '../../../test/time';
import {
  addLocalDays,
  countCalendarDays,
  countDaysBetween,
  getStartOfDate,
  getStartOfDay,
  isCurrentDate,
  toLocalDate,
} from './localDate';

// Santiago skips midnight, Lord Howe shifts by 30 minutes, and the last two are the extremes.
const TIME_ZONES = [
  'Asia/Tokyo',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const PARAMETERS = { seed: 1, numRuns: 1000 };
const YEAR_START = Date.parse('2027-01-01');
const timeArbitrary = fc.integer({ min: YEAR_START, max: YEAR_START + 365 * DAY_MS });

describe('toLocalDate', () => {
  it.each([
    ['Asia/Tokyo', '2027-01-11'],
    ['America/Los_Angeles', '2027-01-10'],
  ])('reads 23:00 UTC on January 10 in %s as %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(toLocalDate(Date.parse('2027-01-10T23:00:00Z'))).toBe(expected);
  });
});

describe('addLocalDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('moves %s by %d days to %s in New York', (date, dayCount, expected) => {
    setTimeZone('America/New_York');
    expect(addLocalDays(date, dayCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('counts a 23-hour day as one day', () => {
    setTimeZone('America/New_York');
    expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
  });

  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2027-01-10', '2026-12-31')).toBe(-10);
  });
});

describe('countCalendarDays', () => {
  it.each(TIME_ZONES)('agrees with date-fns in %s', timeZone => {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(
        timeArbitrary,
        timeArbitrary,
        (from, to) => countCalendarDays(from, to) === differenceInCalendarDays(to, from),
      ),
      PARAMETERS,
    );
  });
});

describe('getStartOfDay', () => {
  it.each(TIME_ZONES)('agrees with date arithmetic in %s', timeZone => {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(
        timeArbitrary,
        fc.integer({ min: -365, max: 365 }),
        (time, dayOffset) =>
          getStartOfDay(time, dayOffset) ===
          getStartOfDate(addLocalDays(toLocalDate(time), dayOffset)),
      ),
      PARAMETERS,
    );
  });

  it('is 01:00 on a day whose midnight daylight saving skips', () => {
    setTimeZone('America/Santiago');
    const startTime = getStartOfDay(parseLocalTime('2027-09-04 12:00'), 1);
    expect(startTime).toBe(parseLocalTime('2027-09-05 01:00'));
  });
});

describe('isCurrentDate', () => {
  it.each([
    ['2027-01-09', false],
    ['2027-01-10', true],
    ['2027-01-12', true],
    ['2027-01-13', false],
  ])('for a record dated %s on January 10 is %s', (storedDate, expected) => {
    expect(isCurrentDate(storedDate, '2027-01-10')).toBe(expected);
  });
});
