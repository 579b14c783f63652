export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Changes the local time zone until the end of the test. Every test starts in Asia/Tokyo. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Converts `2027-01-10 09:00`, read in the current time zone, to epoch milliseconds. */
export function parseLocalTime(dateTime: string) {
  return new Date(dateTime.replace(' ', 'T')).getTime();
}
