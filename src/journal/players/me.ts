import { eq } from 'drizzle-orm';
import { players } from '@/db/schema';
import { ME, nthColour } from '@/domain/players/player';
import type { Tx } from '../journal';

export async function seatMe({ db, clock }: Tx): Promise<void> {
  if (await db.$count(players, eq(players.id, ME))) return;
  await db
    .insert(players)
    .values({ id: ME, name: '', searchKey: '', colour: nthColour(0), createdAt: clock.now() });
}
