import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the phone's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/**
 * A change of time zone can move the local date back by up to two days. A stored date that is
 * further ahead than that is invalid: the clock was incorrect when it was written.
 */
const MAX_VALID_DAYS_AHEAD = 2;

export function toLocalDate(timestamp: number): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

export function getStartOfDate(date: LocalDate): number {
  return parseISO(date).getTime();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount).getTime());
}

/** Negative when `to` precedes `from`. `Date.parse` reads a date-only string as UTC. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

function getLocalDayIndex(timestamp: number): number {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * millisecondsInMinute;
  return Math.floor((timestamp - offsetMs) / millisecondsInDay);
}

/** The difference of the local calendar dates of two timestamps. */
export function countCalendarDays(fromTimestamp: number, toTimestamp: number): number {
  return getLocalDayIndex(toTimestamp) - getLocalDayIndex(fromTimestamp);
}

/** The first millisecond of the local day that is `dayOffset` days after `timestamp`. */
export function getStartOfDay(timestamp: number, dayOffset: number): number {
  // Hours overflow into days on the local calendar, so this holds across a daylight saving change.
  // It takes two time zone lookups, which dominate scheduling on Hermes; `date-fns` takes more.
  return new Date(timestamp).setHours(24 * dayOffset, 0, 0, 0);
}

/** `daysSinceStored` is today minus that date. */
export function exceedsMaxDaysAhead(daysSinceStored: number): boolean {
  return daysSinceStored < -MAX_VALID_DAYS_AHEAD;
}

/** Whether a record dated `storedDate` still applies: its date is today or validly ahead. */
export function isCurrentDate(storedDate: LocalDate, today: LocalDate): boolean {
  const daysSinceStored = countDaysBetween(storedDate, today);
  return daysSinceStored <= 0 && !exceedsMaxDaysAhead(daysSinceStored);
}
