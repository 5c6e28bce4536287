import { breakGold } from '@/domain/gold/gold';
import { BREAK_MS, measuredTiming, pausedMs, type Timer } from '@/domain/sessions/timer';
import type { Tx } from '../journal';
import { pay, paymentsMade } from './ledger';

/** Pays for the timer's pause as it ends, if it was long enough to be a break. */
export async function payForBreak(tx: Tx, timer: Timer): Promise<number> {
  const now = tx.clock.now();
  if (pausedMs(timer, now) < BREAK_MS) return 0;
  const { day } = measuredTiming(timer, now);
  if ((await paymentsMade(tx, 'break', { from: day, to: day })) >= breakGold.breaksADay) return 0;
  const key = `break:${timer.sessionId}:${timer.runs.length}`;
  return pay(tx, { key, reason: 'break', day, amount: breakGold.perBreak });
}
