import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { players } from '@/db/schema';
import { ME } from '@/domain/players/player';
import type { Page, Reader } from '../journal';

/** Who is a regular is judged by so many of the latest seats, however long the history. */
const RECENT_SEATS = 1000;

const playerLabel = { id: players.id, name: players.name, colour: players.colour };

export type Player = Pick<
  typeof players.$inferSelect,
  keyof typeof playerLabel | 'searchKey' | 'archived'
> & {
  /** Has a seat in some session, even one that is left out of statistics. */
  hasHistory: boolean;
};

const playerColumns = {
  ...playerLabel,
  searchKey: players.searchKey,
  archived: players.archived,
  hasHistory: sql`exists (select 1 from seats where player_id = players.id)`.mapWith(Boolean),
};

const recentSeats = sql`(select player_id, count(*) n
  from (select player_id from seats order by rowid desc limit ${RECENT_SEATS}) group by 1) recent`;

/** Me first, then by how often they have played of late, and the archived last. */
export function findPlayers({ db }: Reader, which?: SQL, page?: Page): Promise<Player[]> {
  return db
    .select(playerColumns)
    .from(players)
    .leftJoin(recentSeats, sql`recent.player_id = players.id`)
    .where(which)
    .orderBy(desc(eq(players.id, ME)), players.archived, sql`recent.n desc`, players.searchKey)
    .limit(page?.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(page?.offset ?? 0);
}

export function listPlayers(reader: Reader): Promise<Player[]> {
  return findPlayers(reader);
}
