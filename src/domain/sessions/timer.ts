import { HOUR, MINUTE } from '../time/clock';
import { dayAt } from '../time/days';
import { endOf, pausesWithin, type Pause, type Timing } from './timing';

/** A pause of this length is a break: it earns gold and ends an unbroken stretch. */
export const BREAK_MS = 5 * MINUTE;
/** After a pause this long, or this long with no break, the timer was probably forgotten. */
export const FORGOTTEN_MS = 6 * HOUR;

/** A stretch of play. The last one is open while the timer runs. */
export interface Run {
  from: number;
  to: number | null;
}

/** Only instants are kept, so the timer is right after a kill. */
export interface Timer {
  sessionId: string;
  gameId: string;
  utcOffset: number;
  runs: Run[];
  /** Set while the finish form is open. It freezes the end. */
  finishedAt: number | null;
  breakPromptAt: number | null;
}

export function isRunning(timer: Timer): boolean {
  return timer.finishedAt === null && timer.runs.at(-1)?.to === null;
}

/** Never before the run's start, even when the clock was set back. */
function runEnd(timer: Timer, run: Run, now: number): number {
  return run.to ?? Math.max(run.from, timer.finishedAt ?? now);
}

export function activeMs(timer: Timer, now: number): number {
  return timer.runs.reduce((sum, run) => sum + runEnd(timer, run, now) - run.from, 0);
}

/** The length of the pause that is going on, or zero. */
export function pausedMs(timer: Timer, now: number): number {
  const pausedAt = timer.runs.at(-1)?.to ?? null;
  return pausedAt === null ? 0 : Math.max(0, now - pausedAt);
}

export function paused(timer: Timer, now: number): Timer {
  return { ...timer, runs: timer.runs.map((run) => ({ ...run, to: runEnd(timer, run, now) })) };
}

export function resumed(timer: Timer, now: number): Timer {
  if (timer.runs.at(-1)?.to === null) return timer;
  return { ...timer, runs: [...timer.runs, { from: now, to: null }] };
}

/** A finished timer as if it had measured the time that its form was corrected to. */
export function corrected(timer: Timer, timing: Timing): Timer {
  const { startedAt, utcOffset } = timing;
  const end = endOf(timing);
  if (startedAt === null || end === null) return timer;
  const runs: Run[] = [];
  let from = startedAt;
  let played = 0;
  for (const { afterMs, lengthMs } of pausesWithin(timing)) {
    const to = from + afterMs - played;
    runs.push({ from, to });
    from = to + lengthMs;
    played = afterMs;
  }
  runs.push({ from, to: timer.runs.at(-1)?.to === null ? null : end });
  return { ...timer, utcOffset, runs, finishedAt: end };
}

/** Back from the finish form. The time spent there is not play, and a paused timer stays paused. */
export function reopened(timer: Timer, now: number): Timer {
  if (timer.finishedAt === null) return timer;
  const wasRunning = timer.runs.at(-1)?.to === null;
  const stopped = { ...paused(timer, now), finishedAt: null };
  return wasRunning && pausedMs(stopped, now) < FORGOTTEN_MS ? resumed(stopped, now) : stopped;
}

/** What the timer has measured so far. */
export function measuredTiming(
  timer: Timer,
  now: number,
): Timing & { startedAt: number; activeMs: number } {
  const startedAt = timer.runs[0]?.from ?? now;
  const pauses: Pause[] = [];
  let played = 0;
  timer.runs.forEach((run, index) => {
    const end = runEnd(timer, run, now);
    played += end - run.from;
    const gap = (timer.runs[index + 1]?.from ?? end) - end;
    if (gap > 0) pauses.push({ afterMs: played, lengthMs: gap });
  });
  const { utcOffset } = timer;
  return { day: dayAt(startedAt, utcOffset), startedAt, utcOffset, activeMs: played, pauses };
}

/** The active time of each stretch between breaks, the current one last. */
export function unbrokenStretches({ activeMs: total, pauses }: Timing): number[] {
  const breaks = pauses.filter((pause) => pause.lengthMs >= BREAK_MS).map((pause) => pause.afterMs);
  return [...breaks, total ?? 0].map((end, index) => end - (breaks[index - 1] ?? 0));
}

export function looksForgotten(timing: Timing): boolean {
  return unbrokenStretches(timing).some((stretch) => stretch > FORGOTTEN_MS);
}
