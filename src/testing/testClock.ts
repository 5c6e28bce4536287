import { DateTime, IANAZone } from 'luxon';
import { MINUTE, type Clock } from '@/domain/time/clock';

export interface TestClock extends Clock {
  /** The instant of a local time such as `2026-03-10T19:00`. */
  at(local: string): number;
  set(local: string): void;
  pass(minutes: number): void;
  flyTo(zone: string): void;
}

export function testClock(start = '2026-03-11T20:00', zoneName = 'Europe/Berlin'): TestClock {
  let zone = IANAZone.create(zoneName);
  const at = (local: string): number => DateTime.fromISO(local, { zone }).toMillis();
  let now = at(start);
  return {
    now: () => now,
    zone: () => zone,
    at,
    set: (local) => void (now = at(local)),
    pass: (minutes) => void (now += minutes * MINUTE),
    flyTo: (name) => void (zone = IANAZone.create(name)),
  };
}
