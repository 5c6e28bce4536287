import { and, gt, lte, or, sql } from 'drizzle-orm';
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
  const grown = (await db.select().from(creatures)).map((creature) => {
    const eaten = served.filter((meal) => meal.id >= creature.firstMealId);
    return { ...creature, ...digested(creature, eaten) };
  });
  // One statement for everyone, since the day's first launch waits for it.
  await db
    .insert(creatures)
    .values(grown)
    .onConflictDoUpdate({
      target: creatures.speciesId,
      set: { xp: sql`excluded.xp`, diet: sql`excluded.diet` },
    });
  await db.update(meals).set({ digested: true }).where(ripe);
}
