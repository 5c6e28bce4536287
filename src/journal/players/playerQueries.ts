import { desc, eq, sql } from 'drizzle-orm';
import { players } from '@/db/schema';
import { ME } from '@/domain/players/player';
import type { Reader } from '../journal';

export const playerLabel = { id: players.id, name: players.name, colour: players.colour };

export type Player = Pick<
  typeof players.$inferSelect,
  keyof typeof playerLabel | 'searchKey' | 'archived'
> & {
  /** Every session with a seat, those left out of statistics too. */
  seatCount: number;
};

/** Everyone: me first, then by how often they play, and the archived last. */
export function listPlayers({ db }: Reader): Promise<Player[]> {
  const seatCount = sql<number>`(select count(*) from seats where player_id = players.id)`.as(
    'seat_count',
  );
  return db
    .select({ ...playerLabel, searchKey: players.searchKey, archived: players.archived, seatCount })
    .from(players)
    .orderBy(desc(eq(players.id, ME)), players.archived, desc(seatCount), players.searchKey);
}
