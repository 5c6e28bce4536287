import { and, eq } from 'drizzle-orm';
import { games } from '@/db/schema';
import type { Tx } from '../journal';

/** A game that gets played leaves the backlog. */
export async function markPlaying({ db }: Tx, gameId: string): Promise<void> {
  await db
    .update(games)
    .set({ status: 'playing' })
    .where(and(eq(games.id, gameId), eq(games.status, 'backlog')));
}
