import type { Zone } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The time and the zone are always passed in, so that tests can travel in both. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  zone(): Zone;
}
