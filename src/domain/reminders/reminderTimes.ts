import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';

import { addLocalDays, isCurrentDate, type LocalDate, toLocalDate } from '../time/localDate';

/** Reminders are one-shot: a repeating trigger drifts at DST on Android and cannot skip a date. */
const REMINDER_COUNT = 28;

function getLocalTimestamp(date: LocalDate, time: string): number {
  return parseISO(`${date}T${time}`).getTime();
}

function getFirstDate(time: string, lastCompletedDate: LocalDate | null, now: number): LocalDate {
  const today = toLocalDate(now);
  // After a change of time zone, the completed date can be ahead of `today`.
  if (lastCompletedDate !== null && isCurrentDate(lastCompletedDate, today)) {
    return addLocalDays(lastCompletedDate, 1);
  }
  return getLocalTimestamp(today, time) > now ? today : addLocalDays(today, 1);
}

/**
 * The next delivery times at the local `time` (`HH:mm`), one per date, ascending. None is at or
 * before `now`, or on a date whose daily challenge is complete.
 */
export function getReminderTimestamps(
  time: string,
  lastCompletedDate: LocalDate | null,
  now: number,
): number[] {
  const firstDate = getFirstDate(time, lastCompletedDate, now);
  return range(REMINDER_COUNT).map(dayOffset =>
    getLocalTimestamp(addLocalDays(firstDate, dayOffset), time),
  );
}
