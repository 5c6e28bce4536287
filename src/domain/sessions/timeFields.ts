import type { Clock } from '../time/clock';
import { addDays, instantAt, timeOfDayAt, type Day, type TimeOfDay } from '../time/days';
import type { SessionDraft } from './draft';
import {
  activeSince,
  endOf,
  nearestDay,
  withEnd,
  withLengthBefore,
  withStart,
  zoneOf,
  type Timing,
} from './timing';
import { endsInFuture } from './timingProblem';

/** What a change of the form's date, start, length or end does to the others. */
export type TimeChange = Pick<SessionDraft, 'timing' | 'keepsEnd'>;

/** On the finish form the end is known best. One that has strayed into the future is the timer's. */
function heldAtEnd({ purpose, timing, knownTiming }: SessionDraft, clock: Clock): Timing | null {
  if (purpose !== 'finish') return null;
  return timing.activeMs === null || endsInFuture(timing, clock) ? knownTiming : timing;
}

function startingOn(
  draft: SessionDraft,
  day: Day,
  time: TimeOfDay | null,
  clock: Clock,
): TimeChange {
  const here = clock.zone();
  const moved = withStart(draft.timing, day, time, here);
  const held = heldAtEnd(draft, clock);
  const activeMs = held && moved.startedAt !== null ? activeSince(held, moved.startedAt) : -1;
  const timing = held && activeMs >= 0 ? withLengthBefore(held, activeMs, here) : moved;
  return { timing, keepsEnd: false };
}

export function dayPicked(draft: SessionDraft, day: Day, clock: Clock): TimeChange {
  const { startedAt, utcOffset } = draft.timing;
  const time = startedAt === null ? null : timeOfDayAt(startedAt, utcOffset);
  return startingOn(draft, day, time, clock);
}

/** On the finish form the time brings its day: 23:30 for a timer started at 00:10 is last night's. */
export function startPicked(draft: SessionDraft, time: TimeOfDay, clock: Clock): TimeChange {
  const held = heldAtEnd(draft, clock);
  const end = held && endOf(held);
  if (end === null) return startingOn(draft, draft.timing.day, time, clock);
  const zone = zoneOf(draft.timing, clock.zone());
  let day = nearestDay(time, draft.knownTiming?.startedAt ?? end, zone);
  while (instantAt(day, time, zone) > end) day = addDays(day, -1);
  return startingOn(draft, day, time, clock);
}

export function endPicked(draft: SessionDraft, time: TimeOfDay, clock: Clock): TimeChange {
  return { timing: withEnd(draft.timing, time, clock.zone()), keepsEnd: false };
}

/** A length moves the end, unless the session has just been played: then it grows backwards. */
export function lengthTyped(
  { purpose, timing, knownTiming, keepsEnd }: SessionDraft,
  activeMs: number | null,
  clock: Clock,
): TimeChange {
  const backwards = (from: Timing): TimeChange => ({
    timing: withLengthBefore(from, activeMs ?? 0, clock.zone()),
    keepsEnd: true,
  });
  const forwards = { timing: { ...timing, activeMs }, keepsEnd };
  if (purpose !== 'finish' || !knownTiming) return keepsEnd ? backwards(timing) : forwards;
  if (!keepsEnd && !endsInFuture(forwards.timing, clock)) return forwards;
  // Each keystroke starts from what was measured, so that a half-typed length leaves no trace.
  const longer = (activeMs ?? 0) > (knownTiming.activeMs ?? 0);
  if (longer || !keepsEnd) return backwards(knownTiming);
  return { timing: { ...knownTiming, activeMs }, keepsEnd };
}
