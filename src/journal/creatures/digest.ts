import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { creatures, meals } from '@/db/schema';
import { digested } from '@/domain/creatures/food';
import { DAY } from '@/domain/time/clock';
import type { Tx } from '../journal';

/** Turns ripe food into growth, exactly once. */
export async function digestRipeFood({ db, clock }: Tx): Promise<void> {
  const now = clock.now();
  // Food never needs two days to ripen, so such a meal was served while the clock was set ahead.
  const ripe = and(
    sql`${meals.digested} = 0`,
    or(lte(meals.ripeAt, now), gt(meals.ripeAt, now + 2 * DAY)),
  );
  const served = await db.select().from(meals).where(ripe);
  if (served.length === 0) return;
  for (const creature of await db.select().from(creatures)) {
    const eaten = served.filter((meal) => meal.id >= creature.firstMealId);
    await db
      .update(creatures)
      .set(digested(creature, eaten))
      .where(eq(creatures.speciesId, creature.speciesId));
  }
  await db.update(meals).set({ digested: true }).where(ripe);
}
