import { cosmetics as owned } from '@/db/schema';
import {
  cosmeticIds,
  cosmetics,
  type CosmeticId,
  type Price,
  type Slot,
} from '@/domain/shop/cosmetics';
import { isForSale, type Spot } from '@/domain/shop/shelf';
import { today } from '@/domain/time/days';
import { journalBegunOn } from '../creatures/starter';
import { goldBalance } from '../gold/ledger';
import type { Reader } from '../journal';

/** What is in each place of the room and on each creature's head. */
export type OnShow = Partial<Record<Spot, CosmeticId>>;

export interface Ware {
  id: CosmeticId;
  slot: Slot;
  price: Price;
  status: 'forSale' | 'seasonReward' | 'owned';
  spot: Spot | null;
}

export interface Shop {
  gold: number;
  wares: Ware[];
}

async function listWares(reader: Reader): Promise<Ware[]> {
  const rows = new Map((await reader.db.select().from(owned)).map((row) => [row.id, row]));
  const day = today(reader.clock);
  const begunOn = await journalBegunOn(reader);
  return cosmeticIds.map((id) => {
    const row = rows.get(id);
    const unowned = isForSale(id, day, begunOn) ? 'forSale' : 'seasonReward';
    const spot = (row?.place ?? null) as Spot | null;
    return { id, ...cosmetics[id], status: row ? 'owned' : unowned, spot };
  });
}

export async function readShop(reader: Reader): Promise<Shop> {
  return { gold: await goldBalance(reader), wares: await listWares(reader) };
}

export async function cosmeticsOnShow({ db }: Reader): Promise<OnShow> {
  const rows = await db.select().from(owned);
  return Object.fromEntries(
    rows.flatMap(({ id, place }) => (place && id in cosmetics ? [[place, id]] : [])),
  );
}
