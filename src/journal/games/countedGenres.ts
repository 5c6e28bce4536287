import { sql } from 'drizzle-orm';

/** A table of `game_id` and `genre` that agrees with `countedGenres`: a tabletop RPG counts as RPG. */
export const COUNTED_GENRES = sql.raw(`(select game_id, genre from game_genres
  union all select id, 'rpg' from games where kind = 'ttrpg'
    and not exists (select 1 from game_genres where game_id = games.id and genre = 'rpg'))`);
