import { sql, type SQL } from 'drizzle-orm';
import type { Genre } from '@/domain/games/genres';
import type { Tally } from '@/domain/stats/timeline';
import { COUNTED_GENRES } from '../games/countedGenres';
import type { GameLabel } from '../games/gameChoices';
import type { Reader } from '../journal';
import { counted, type StatsScope } from './scope';

export type Ranking = 'hours' | 'plays';

export interface GameStats {
  games: (GameLabel & Tally)[];
  genres: ({ id: Genre } & Tally)[];
  platforms: ({ id: string } & Tally)[];
  /** The sessions of each game that was played, the most first. */
  plays: number[];
  finished: number;
}

const TOP = 5;

/** One pass over the sessions serves every list. */
export async function gameStats(
  { db }: Reader,
  scope: StatsScope,
  by: Ranking,
): Promise<GameStats> {
  const order = by === 'hours' ? sql`ms desc, n desc, id` : sql`n desc, ms desc, id`;
  const top = (rows: SQL, more = sql``): SQL =>
    sql`(select json_group_array(json_object('id', id, 'sessions', n, 'activeMs', ms ${more})) from (${rows} order by ${order} limit ${TOP}))`;
  // The condition repeats the join, since only then does SQLite look up the played games alone.
  const genres = sql`select genre, n, ms from ${COUNTED_GENRES} join played on game_id = played.id
    where game_id in (select id from played)`;
  const row = await db.get<string[]>(sql`
    with played as materialized (
      select id, title, kind, cover_path, platform, status, n, ms
      from (select game_id, count(*) n, total(active_ms) ms from sessions where ${counted(scope)} group by game_id)
      cross join games on id = game_id)
    select ${top(sql`select * from played`, sql`, 'title', title, 'kind', kind, 'coverPath', cover_path`)},
      ${top(sql`select genre as id, sum(n) n, total(ms) ms from (${genres}) group by genre`)},
      ${top(sql`select * from (select platform as id, sum(n) n, total(ms) ms from played where platform is not null group by platform)`)},
      (select json_group_array(n) from (select n from played order by n desc)),
      (select count(*) from played where status = 'finished')`);
  const [games, topGenres, platforms, plays, finished] = row.map((value) => JSON.parse(value));
  return { games, genres: topGenres, platforms, plays, finished };
}

/** The most games that have each been played that many times. */
export function hIndex(plays: readonly number[]): number {
  return plays.filter((count, rank) => count > rank).length;
}
