import { isRunning, measuredTiming, unbrokenStretches, type Timer } from '../sessions/timer';
import { MINUTE } from '../time/clock';

const PROMPT_AFTER_MS = 90 * MINUTE;

/** When the pet suggests a break if play goes on. Null while paused, and once it has. */
export function breakDueAt(timer: Timer, now: number): number | null {
  if (!isRunning(timer) || timer.breakPromptAt !== null) return null;
  const unbrokenMs = unbrokenStretches(measuredTiming(timer, now)).at(-1) ?? 0;
  return now + PROMPT_AFTER_MS - unbrokenMs;
}
