import { eq } from 'drizzle-orm';
import { cosmetics as owned, creatures } from '@/db/schema';
import { STARTER, type SpeciesId } from '@/domain/creatures/speciesIds';
import { cosmetics, type CosmeticId } from '@/domain/shop/cosmetics';
import { isForSale, spotFor } from '@/domain/shop/shelf';
import { today } from '@/domain/time/days';
import { bringArrivals } from '../creatures/arrivals';
import { journalBegunOn } from '../creatures/starter';
import { awardTrophies } from '../trophies/trophies';
import { goldBalance, pay } from '../gold/ledger';
import type { Journal, Tx } from '../journal';

export type Purchase =
  | { status: 'bought' }
  | { status: 'alreadyOwned' }
  | { status: 'seasonReward' }
  | { status: 'tooDear'; missing: number };

async function owns({ db }: Tx, id: CosmeticId): Promise<boolean> {
  return (await db.$count(owned, eq(owned.id, id))) > 0;
}

async function show({ db }: Tx, id: CosmeticId, wearer: SpeciesId): Promise<void> {
  const place = spotFor(id, wearer);
  if (place === wearer && !(await db.$count(creatures, eq(creatures.speciesId, wearer)))) return;
  await db.update(owned).set({ place: null }).where(eq(owned.place, place));
  await db.update(owned).set({ place }).where(eq(owned.id, id));
}

/** Pays for a cosmetic and puts it on show, as its preview promised. */
export function buyCosmetic(
  journal: Journal,
  id: CosmeticId,
  wearer: SpeciesId = STARTER,
): Promise<Purchase> {
  return journal.write(async (tx) => {
    const day = today(tx.clock);
    const { price } = cosmetics[id];
    if (await owns(tx, id)) return { status: 'alreadyOwned' };
    if (!isForSale(id, day, await journalBegunOn(tx))) return { status: 'seasonReward' };
    const missing = price - (await goldBalance(tx));
    if (missing > 0) return { status: 'tooDear', missing };

    await pay(tx, { key: `purchase:${id}`, amount: -price, reason: 'purchase', day, subject: id });
    await tx.db.insert(owned).values({ id, source: 'shop', ownedOn: day });
    await show(tx, id, wearer);
    await bringArrivals(tx, null);
    await awardTrophies(tx, null, ({ measure }) => measure === 'cosmetics');
    return { status: 'bought' };
  });
}

/** Whatever was in that place, or on that head, goes back to the chest. */
export function placeCosmetic(
  journal: Journal,
  id: CosmeticId,
  wearer: SpeciesId = STARTER,
): Promise<void> {
  return journal.write(async (tx) => {
    if (await owns(tx, id)) await show(tx, id, wearer);
  });
}

export function removeCosmetic(journal: Journal, id: CosmeticId): Promise<void> {
  return journal.write(async ({ db }) => {
    await db.update(owned).set({ place: null }).where(eq(owned.id, id));
  });
}
