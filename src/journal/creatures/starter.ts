import { creatures } from '@/db/schema';
import { STARTER } from '@/domain/creatures/speciesIds';
import { today } from '@/domain/time/days';
import type { Tx } from '../journal';

export async function welcomeStarter({ db, clock }: Tx): Promise<void> {
  if (await db.$count(creatures)) return;
  await db
    .insert(creatures)
    .values({ speciesId: STARTER, arrivedOn: today(clock), firstMealId: 0 });
}
