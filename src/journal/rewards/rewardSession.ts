import { favouredBy } from '@/domain/creatures/activities';
import type { PlayedSession } from '@/domain/sessions/playedSession';
import { feed, type ServedMeal } from '../creatures/feed';
import { payForPlay, type PlayPay } from '../gold/payForPlay';
import type { Tx } from '../journal';

/** All that one save brought, for the moment after it. */
export interface Rewards {
  meal: ServedMeal | null;
  gold: PlayPay;
}

/** Runs in the transaction that saves the session. An imported one is neither fed nor paid. */
export async function rewardSession(
  tx: Tx,
  session: PlayedSession,
  imported: boolean,
): Promise<Rewards> {
  if (imported) return { meal: null, gold: { play: 0, fire: 0 } };
  const favoured = favouredBy(session);
  const meal = await feed(tx, session, favoured);
  const gold = await payForPlay(tx, session, favoured);
  return { meal, gold };
}
