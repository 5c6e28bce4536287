import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { games } from '@/db/schema';
import type { Genre } from '@/domain/games/genres';
import { fold } from '@/domain/text/fold';
import type { Page, Reader } from '../journal';

export type Game = typeof games.$inferSelect;

/** What a list needs to show a game and its cover. */
export const gameLabel = {
  id: games.id,
  title: games.title,
  kind: games.kind,
  coverPath: games.coverPath,
};
export type GameLabel = Pick<Game, keyof typeof gameLabel>;

export type GameChoice = GameLabel & Pick<Game, 'stopNote'> & { lastDay: string | null };

export async function findGame(
  { db }: Reader,
  id: string,
): Promise<(Game & { genres: Genre[] }) | null> {
  const genres = sql`(select json_group_array(genre) from game_genres where game_id = games.id)`;
  const game = await db
    .select({
      ...getTableColumns(games),
      genres: genres.mapWith((list: string) => JSON.parse(list) as Genre[]),
    })
    .from(games)
    .where(eq(games.id, id))
    .get();
  return game ?? null;
}

/** Last played or added first. An imported game must be played to rise, or a library would bury the rest. */
export const recentFirst = desc(sql`coalesce(
  (select coalesce(started_at, unixepoch(day) * 1000) from sessions
    where game_id = games.id order by day desc, started_at desc limit 1),
  iif(games.import_id is null, games.created_at, 0))`);

/** SQLite refuses a condition of a thousand parts, which a pasted page of text would make. */
const MOST_WORDS = 12;

/** Every word, in any order: "zelda wild" finds "The Legend of Zelda: Breath of the Wild". */
export function titleHas(search: string): SQL | undefined {
  const words = fold(search).split(' ', MOST_WORDS);
  return and(...words.map((word) => sql`instr(${games.searchKey}, ${word})`));
}

export function gameChoices({ db }: Reader, search: string, page: Page): Promise<GameChoice[]> {
  const lastDay = sql<string | null>`(select max(day) from sessions where game_id = games.id)`;
  return db
    .select({ ...gameLabel, stopNote: games.stopNote, lastDay })
    .from(games)
    .where(titleHas(search))
    .orderBy(recentFirst, games.searchKey)
    .limit(page.limit)
    .offset(page.offset);
}
