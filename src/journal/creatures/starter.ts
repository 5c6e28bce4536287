import { eq } from 'drizzle-orm';
import { creatures } from '@/db/schema';
import { STARTER } from '@/domain/creatures/speciesIds';
import { today, type Day } from '@/domain/time/days';
import type { Reader, Tx } from '../journal';

export async function welcomeStarter({ db, clock }: Tx): Promise<void> {
  if (await db.$count(creatures)) return;
  await db
    .insert(creatures)
    .values({ speciesId: STARTER, arrivedOn: today(clock), firstMealId: 0 });
}

/** The day of the journal's first launch, on which the starter came. */
export async function journalBegunOn({ db, clock }: Reader): Promise<Day> {
  const starter = await db.select().from(creatures).where(eq(creatures.speciesId, STARTER)).get();
  return starter?.arrivedOn ?? today(clock);
}
