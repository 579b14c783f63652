import { parseLocalTime, setTimeZone } from '../../../test/time';
import { toLocalDate } from '../time/localDate';
import { getReminderTimestamps } from './reminderTimes';

function getIsoTimes(time, lastCompletedDate, localNow) {
  return getReminderTimestamps(time, lastCompletedDate, parseLocalTime(localNow)).map(timestamp =>
    new Date(timestamp).toISOString(),
  );
}

it('covers 28 consecutive dates from today', () => {
  const now = parseLocalTime('2027-01-10 09:00');

  const dates = getReminderTimestamps('20:00', null, now).map(toLocalDate);

  expect(new Set(dates).size).toBe(28);
  expect([dates[0], dates[27]]).toEqual(['2027-01-10', '2027-02-06']);
});

it.each([
  ['a minute before the time', '2027-01-10 19:59', null, '2027-01-10'],
  ['exactly at the time', '2027-01-10 20:00', null, '2027-01-11'],
  ['after the time', '2027-01-10 20:30', null, '2027-01-11'],
  ['with yesterday completed', '2027-01-10 09:00', '2027-01-09', '2027-01-10'],
  ['with today completed', '2027-01-10 09:00', '2027-01-10', '2027-01-11'],
  ['with tomorrow completed in another time zone', '2027-01-10 09:00', '2027-01-11', '2027-01-12'],
  ['with an invalid future completion date', '2027-01-10 09:00', '2028-01-10', '2027-01-10'],
])('%s (%s, completed %s) starts on %s', (_name, now, lastCompletedDate, expectedDate) => {
  expect(getIsoTimes('20:00', lastCompletedDate, now)[0]).toBe(`${expectedDate}T11:00:00.000Z`);
});

describe('in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it('moves a time that daylight saving skips an hour later, on that date only', () => {
    expect(getIsoTimes('02:30', null, '2027-03-13 12:00').slice(0, 2)).toEqual([
      '2027-03-14T07:30:00.000Z',
      '2027-03-15T06:30:00.000Z',
    ]);
  });

  it('delivers once at a time that daylight saving repeats', () => {
    expect(getIsoTimes('01:30', null, '2027-11-06 12:00').slice(0, 2)).toEqual([
      '2027-11-07T05:30:00.000Z',
      '2027-11-08T06:30:00.000Z',
    ]);
  });
});
