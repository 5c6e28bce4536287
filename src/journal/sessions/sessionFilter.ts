import { and, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import type { GameKind } from '@/domain/games/game';
import type { Genre } from '@/domain/games/genres';
import type { Outcome } from '@/domain/sessions/result';
import { searchWords } from '@/domain/sessions/searchKey';
import type { Day } from '@/domain/time/days';
import { COUNTED_GENRES } from '../games/countedGenres';

/** Which sessions are meant. The journal's link takes the same names. */
export interface SessionFilter {
  search?: string;
  game?: string;
  player?: string;
  from?: Day;
  to?: Day;
  kind?: GameKind;
  outcome?: Outcome;
  genre?: Genre;
  platform?: string;
  mood?: string;
  /** From 1, Monday, to 7. */
  weekday?: string;
}

function ofGames(condition: SQL): SQL {
  return sql`${sessions.gameId} in (select id from games where ${condition})`;
}

/** A condition on `sessions` alone. */
export function matching({
  search,
  game,
  player,
  from,
  to,
  kind,
  outcome,
  genre,
  platform,
  mood,
  weekday,
}: SessionFilter): SQL | undefined {
  return and(
    game ? eq(sessions.gameId, game) : undefined,
    player
      ? sql`${sessions.id} in (select session_id from seats where player_id = ${player})`
      : undefined,
    from ? gte(sessions.day, from) : undefined,
    to ? lte(sessions.day, to) : undefined,
    kind ? ofGames(sql`kind = ${kind}`) : undefined,
    outcome ? and(eq(sessions.outcome, outcome), eq(sessions.played, true)) : undefined,
    genre
      ? sql`${sessions.gameId} in (select game_id from ${COUNTED_GENRES} where genre = ${genre})`
      : undefined,
    platform ? ofGames(sql`platform = ${platform}`) : undefined,
    mood ? sql`${sessions.mood} = ${Number(mood)}` : undefined,
    weekday ? sql`strftime('%u', ${sessions.day}) = ${weekday}` : undefined,
    ...searchWords(search).map(
      (word) =>
        sql`(instr(${sessions.searchKey}, ${word}) or ${ofGames(sql`instr(search_key, ${word})`)})`,
    ),
  );
}
