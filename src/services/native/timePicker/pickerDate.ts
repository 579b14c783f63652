/**
 * The native pickers exchange instants, not times of day. Reading them in UTC on both sides keeps
 * the time intact when the device and Hermes disagree on the zone, and on days with a DST change.
 */
export const PICKER_TIME_ZONE = 'UTC';

/** `time` is `HH:mm`. */
export function parsePickerDate(time: string): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}

/** Returns `HH:mm`. */
export function formatPickerDate(date: Date): string {
  return date.toISOString().slice(11, 16);
}
