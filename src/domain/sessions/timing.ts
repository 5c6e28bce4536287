import { FixedOffsetZone, type Zone } from 'luxon';
import { DAY, MINUTE } from '../time/clock';
import { addDays, dayAt, instantAt, type Day, type TimeOfDay } from '../time/days';

export const SHORTEST_MS = MINUTE;
export const LONGEST_MS = DAY;

/** Placed by the active time before it, so that it moves with the start. */
export interface Pause {
  afterMs: number;
  lengthMs: number;
}

/** When a session was played. An imported one may lack the start, the length or both. */
export interface Timing {
  /** The local date of the start. */
  day: Day;
  startedAt: number | null;
  /** Minutes east of UTC at the start. */
  utcOffset: number;
  activeMs: number | null;
  pauses: Pause[];
}

export function timingFrom(startedAt: number, activeMs: number | null, zone: Zone): Timing {
  const utcOffset = zone.offset(startedAt);
  return { day: dayAt(startedAt, utcOffset), startedAt, utcOffset, activeMs, pauses: [] };
}

/** Pauses that a shortened session no longer reaches are kept on the form and dropped on saving. */
export function pausesWithin({ activeMs, pauses }: Timing): Pause[] {
  return pauses.filter((pause) => pause.afterMs < (activeMs ?? 0));
}

export function endOf(timing: Timing): number | null {
  if (timing.startedAt === null || timing.activeMs === null) return null;
  const paused = pausesWithin(timing).reduce((sum, pause) => sum + pause.lengthMs, 0);
  return timing.startedAt + timing.activeMs + paused;
}

/** The device's zone, unless the session was played elsewhere: then its own offset. */
export function zoneOf({ startedAt, utcOffset }: Timing, here: Zone): Zone {
  const playedHere = startedAt === null || here.offset(startedAt) === utcOffset;
  return playedHere ? here : FixedOffsetZone.instance(utcOffset);
}

export function withStart(timing: Timing, day: Day, time: TimeOfDay | null, here: Zone): Timing {
  if (time === null) return { ...timing, day, startedAt: null };
  const zone = zoneOf(timing, here);
  const moved = timingFrom(instantAt(day, time, zone), timing.activeMs, zone);
  return { ...moved, pauses: timing.pauses };
}

/** Ends the session the first time after its start that the clocks show this time. */
export function withEnd(timing: Timing, time: TimeOfDay, here: Zone): Timing {
  const { day, startedAt } = timing;
  if (startedAt === null) return timing;
  const zone = zoneOf(timing, here);
  const sameDay = instantAt(day, time, zone);
  const end = sameDay > startedAt - MINUTE ? sameDay : instantAt(addDays(day, 1), time, zone);
  let activeMs = end - startedAt;
  for (const pause of timing.pauses) {
    if (activeMs > pause.afterMs) activeMs = Math.max(pause.afterMs, activeMs - pause.lengthMs);
  }
  return { ...timing, activeMs: Math.max(0, activeMs) };
}

/** With `keepsEnd` the session grows backwards, as one that has just been played does. */
export function withLength(
  timing: Timing,
  activeMs: number | null,
  keepsEnd: boolean,
  here: Zone,
): Timing {
  const end = endOf(timing);
  if (!keepsEnd || end === null) return { ...timing, activeMs };
  return timingFrom(end - (activeMs ?? 0), activeMs ?? 0, here);
}
