import { SECOND } from '../time/clock';

/** The lengths of a turn that are offered, in seconds. */
export const turnLengths = [
  5, 10, 15, 20, 30, 45, 60, 90, 120, 150, 180, 240, 300, 420, 600, 900, 1200, 1800, 3600,
];

/** Only instants are kept, so a locked screen or a killed app cannot stop or skew the clock. */
export type TurnClock =
  | { state: 'ready' }
  | { state: 'running'; endsAt: number }
  | { state: 'paused'; leftMs: number }
  /** Zero was reached and has been signalled. */
  | { state: 'over' };

export interface TurnTimer {
  seconds: number;
  /** Whose turn it is, as a place at the table. */
  seat: number;
  /** Counted from 1. */
  turn: number;
  clock: TurnClock;
}

export function readyTurnTimer(seconds: number, seat = 0): TurnTimer {
  if (!turnLengths.includes(seconds)) throw new RangeError(`No turn lasts ${seconds} seconds`);
  return { seconds, seat, turn: 1, clock: { state: 'ready' } };
}

function timeLeftMs({ seconds, clock }: TurnTimer, now: number): number {
  switch (clock.state) {
    case 'ready':
      return seconds * SECOND;
    case 'running':
      // The upper bound is for a phone clock that was set back mid-turn.
      return Math.min(seconds * SECOND, Math.max(0, clock.endsAt - now));
    case 'paused':
      return clock.leftMs;
    case 'over':
      return 0;
  }
}

/** Rounded up, so that 0 shows only when the time is really up. */
export function secondsLeft(timer: TurnTimer, now: number): number {
  return Math.ceil(timeLeftMs(timer, now) / SECOND);
}

/** Starts a ready turn or resumes a paused one. */
export function runTurn(timer: TurnTimer, now: number): TurnTimer {
  if (timer.clock.state === 'over') return timer;
  return { ...timer, clock: { state: 'running', endsAt: now + timeLeftMs(timer, now) } };
}

export function pauseTurn(timer: TurnTimer, now: number): TurnTimer {
  const leftMs = timeLeftMs(timer, now);
  if (timer.clock.state !== 'running' || leftMs === 0) return timer;
  return { ...timer, clock: { state: 'paused', leftMs } };
}

export function passTurn(timer: TurnTimer, seats: number, now: number): TurnTimer {
  const seat = (timer.seat + 1) % Math.max(1, seats);
  return runTurn({ ...timer, seat, turn: timer.turn + 1, clock: { state: 'ready' } }, now);
}

/** The timer with its zero marked as signalled, or null when there is nothing to signal. */
export function reachZero(timer: TurnTimer, now: number): TurnTimer | null {
  if (timer.clock.state !== 'running' || timer.clock.endsAt > now) return null;
  return { ...timer, clock: { state: 'over' } };
}
