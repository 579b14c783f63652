import type { Clock } from '..';

/**
 * Hermes caches the UTC offset and offers JavaScript no way to reset it, so after a time zone change
 * local dates can follow the previous zone until the app is next started.
 */
export const clock: Clock = {
  now: () => Date.now(),
};
