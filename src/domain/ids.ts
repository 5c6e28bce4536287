import type { Clock } from './time/clock';

const SERIALS = 36 ** 6;

/**
 * Makes ids of 15 letters and digits: the time, then a serial number that starts at `seed`. Short
 * ids keep the indexes small, and ids in order keep an evening's rows on the same pages.
 */
export function idSource(clock: Clock, seed: number): () => string {
  let serial = seed;
  const digits = (value: number, count: number): string => value.toString(36).padStart(count, '0');
  return () => digits(Math.floor(clock.now()), 9) + digits(serial++ % SERIALS, 6);
}
