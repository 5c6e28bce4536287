import { MINUTE, type Clock } from '../time/clock';
import { instantAt } from '../time/days';
import type { SessionDraft } from './draft';
import { endOf, LONGEST_MS, SHORTEST_MS, type Timing } from './timing';

export type TimingProblem = 'tooShort' | 'tooLong' | 'inFuture';

export function endsInFuture(timing: Timing, clock: Clock): boolean {
  const { startedAt, day } = timing;
  const latest = endOf(timing) ?? startedAt ?? instantAt(day, { hour: 0, minute: 0 }, clock.zone());
  // Pickers work in whole minutes, so "just now" can lie a few seconds ahead.
  return latest >= clock.now() + MINUTE;
}

/**
 * The limits apply to what was typed. What the timer measured or the journal already holds can
 * always be saved, unless the timer ran for less than a minute.
 */
export function timingProblem(
  { timing, knownTiming: known, purpose }: SessionDraft,
  clock: Clock,
): TimingProblem | null {
  const { activeMs, startedAt, day } = timing;
  const sameLength = known !== null && activeMs === known.activeMs;
  if ((activeMs ?? 0) < SHORTEST_MS && (!sameLength || purpose === 'finish')) return 'tooShort';
  if (!sameLength && (activeMs ?? 0) > LONGEST_MS) return 'tooLong';
  if (sameLength && startedAt === known.startedAt && day === known.day) return null;
  return endsInFuture(timing, clock) ? 'inFuture' : null;
}
