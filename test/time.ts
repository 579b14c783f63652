export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
} from 'date-fns/constants';

/** Changes the local time zone until the end of the test. Every test starts in Asia/Tokyo. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Converts `2027-01-10 09:00`, read in the current time zone, to epoch milliseconds. */
export function parseLocalTime(dateTime: string) {
  return new Date(dateTime.replace(' ', 'T')).getTime();
}
