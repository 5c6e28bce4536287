import { FixedOffsetZone, type Zone } from 'luxon';
import { DAY, HOUR, MINUTE } from '../time/clock';
import { addDays, dayAt, dayIn, instantAt, type Day, type TimeOfDay } from '../time/days';

export const SHORTEST_MS = MINUTE;
export const LONGEST_MS = DAY;
const LONG_PAUSE_MS = 6 * HOUR;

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
  return timing.startedAt + timing.activeMs + pausedFor(pausesWithin(timing));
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

function pausedFor(pauses: readonly Pause[]): number {
  return pauses.reduce((sum, pause) => sum + pause.lengthMs, 0);
}

/** The active time in the first `spanMs` of a session with these pauses. */
function activeWithin(spanMs: number, pauses: readonly Pause[]): number {
  let activeMs = spanMs;
  for (const pause of pauses) {
    if (activeMs > pause.afterMs) activeMs = Math.max(pause.afterMs, activeMs - pause.lengthMs);
  }
  return Math.max(0, activeMs);
}

/** The day on which the clocks show this time within 12 hours of the instant. */
export function nearestDay(time: TimeOfDay, instant: number, zone: Zone): Day {
  const day = dayIn(zone, instant);
  return addDays(day, Math.round((instant - instantAt(day, time, zone)) / DAY));
}

/**
 * Ends the session the first time after its start that the clocks show this time. After a long
 * pause that may be a day or more too early, so there it is the time nearest to the present end.
 */
export function withEnd(timing: Timing, time: TimeOfDay, here: Zone): Timing {
  const { day, startedAt, pauses } = timing;
  if (startedAt === null) return timing;
  const zone = zoneOf(timing, here);
  const lengthTo = (on: Day): number => activeWithin(instantAt(on, time, zone) - startedAt, pauses);
  const first = instantAt(day, time, zone) > startedAt - MINUTE ? day : addDays(day, 1);
  // Pauses that it no longer reaches count too, so that a slip of the picker can be taken back.
  const played = Math.max(timing.activeMs ?? 0, pauses.at(-1)?.afterMs ?? 0);
  const paused = pausedFor(pauses);
  let last = paused >= LONG_PAUSE_MS ? nearestDay(time, startedAt + played + paused, zone) : first;
  while (last > first && lengthTo(last) > LONGEST_MS) last = addDays(last, -1);
  return { ...timing, activeMs: lengthTo(last > first ? last : first) };
}

/** Changes the length at the start. The end stays where it is, and so do the pauses after the start. */
export function withLengthBefore(timing: Timing, activeMs: number, here: Zone): Timing {
  const end = endOf(timing);
  if (end === null) return { ...timing, activeMs };
  const grown = activeMs - (timing.activeMs ?? 0);
  const pauses = pausesWithin(timing)
    .map((pause) => ({ ...pause, afterMs: pause.afterMs + grown }))
    .filter((pause) => pause.afterMs > 0);
  const startedAt = end - activeMs - pausedFor(pauses);
  return { ...timingFrom(startedAt, activeMs, zoneOf(timing, here)), pauses };
}

/** The active time from an instant, which may lie before the start, to the end. */
export function activeSince(timing: Timing, instant: number): number {
  const { startedAt, activeMs, pauses } = timing;
  const skippedMs = instant - (startedAt ?? instant);
  return (activeMs ?? 0) - (skippedMs < 0 ? skippedMs : activeWithin(skippedMs, pauses));
}
