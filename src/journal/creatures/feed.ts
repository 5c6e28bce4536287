import { meals } from '@/db/schema';
import { flavoursOf, FULL_RATE_MINUTES, ripensAt, type Meal } from '@/domain/creatures/food';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { PlayedSession } from '@/domain/sessions/playedSession';
import type { Tx } from '../journal';
import { creditMinutes } from '../rewards/creditMinutes';

export type ServedMeal = Meal & { id: number };

/** Serves the minutes that the session has not been fed for yet. Null when there are none. */
export async function feed(
  tx: Tx,
  session: PlayedSession,
  favoured: SpeciesId[],
): Promise<ServedMeal | null> {
  const credit = await creditMinutes(tx, 'food', session, {
    day: FULL_RATE_MINUTES,
    week: Infinity,
  });
  if (!credit) return null;
  const meal: Meal = {
    fullMinutes: credit.counted,
    halfMinutes: credit.minutes - credit.counted,
    flavours: flavoursOf(session.game),
    favoured,
  };
  const { id } = await tx.db
    .insert(meals)
    .values({
      ...meal,
      sessionId: session.id,
      gameTitle: session.game.title,
      day: session.day,
      ripeAt: ripensAt(session.endedAt ?? tx.clock.now(), tx.clock.zone()),
    })
    .returning({ id: meals.id })
    .get();
  return { id, ...meal };
}
