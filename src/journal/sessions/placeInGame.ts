import { sql } from 'drizzle-orm';
import type { Reader } from '../journal';

/** Where a session stands among all those of its game. */
export interface PlaceInGame {
  /** From 1, the earliest. */
  number: number;
  total: number;
  previousId: string | null;
  nextId: string | null;
}

export async function placeInGame({ db }: Reader, id: string): Promise<PlaceInGame | null> {
  // Numbered by rowid, which the game's index holds, so that only the two neighbours are read.
  const [row] = await db.values<[number, number, string | null, string | null]>(sql`
    with run as materialized (
      select rowid as row, row_number() over (order by day, started_at) as number
      from sessions where game_id = (select game_id from sessions where id = ${id}))
    select number, (select count(*) from run),
      (select id from sessions where rowid = (select row from run where number = own.number - 1)),
      (select id from sessions where rowid = (select row from run where number = own.number + 1))
    from run as own where row = (select rowid from sessions where id = ${id})`);
  if (!row) return null;
  const [number, total, previousId, nextId] = row;
  return { number, total, previousId, nextId };
}
