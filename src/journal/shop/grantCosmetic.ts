import { cosmetics } from '@/db/schema';
import type { CosmeticId } from '@/domain/shop/cosmetics';
import { today } from '@/domain/time/days';
import type { Tx } from '../journal';

/** Gives a season's reward, without rearranging the room. False when it was already owned. */
export async function grantCosmetic({ db, clock }: Tx, id: CosmeticId): Promise<boolean> {
  const granted = await db
    .insert(cosmetics)
    .values({ id, source: 'season', ownedOn: today(clock) })
    .onConflictDoNothing()
    .returning({ id: cosmetics.id });
  return granted.length > 0;
}
