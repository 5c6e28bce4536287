import { and, asc, count, desc, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { games, gameTags } from '@/db/schema';
import type { GameKind, GameStatus } from '@/domain/games/game';
import { fold } from '@/domain/text/fold';
import { MINUTE } from '@/domain/time/clock';
import type { Page, Reader } from '../journal';
import { gameLabel, recentFirst, titleHas, type Game, type GameLabel } from './gameChoices';

export const librarySorts = ['recent', 'title', 'hours', 'rating', 'added'] as const;

export interface LibraryFilter {
  search?: string;
  status?: GameStatus;
  kind?: GameKind;
  platform?: string;
  tag?: string;
  sort?: (typeof librarySorts)[number];
}

export type LibraryGame = GameLabel &
  Pick<Game, 'status' | 'platform' | 'rating'> & { totalMs: number; sessions: number };

const ITS_SESSIONS = sql.raw('from sessions where game_id = games.id and left_out = 0');
const totalMs = sql<number>`games.prior_minutes * ${MINUTE}
  + (select total(active_ms) ${ITS_SESSIONS})`;

const orders: Record<(typeof librarySorts)[number], SQL> = {
  recent: recentFirst,
  title: asc(games.searchKey),
  hours: desc(totalMs),
  rating: desc(games.rating),
  added: desc(games.createdAt),
};

export function listGames(
  { db }: Reader,
  filter: LibraryFilter,
  page: Page,
): Promise<LibraryGame[]> {
  const { search = '', status, kind, platform, tag, sort = 'recent' } = filter;
  const order = [orders[sort], games.searchKey];
  // The page is cut first, so that only its own games are summed.
  const onPage = db
    .select({ row: sql`rowid` })
    .from(games)
    .where(
      and(
        titleHas(search),
        status && eq(games.status, status),
        kind && eq(games.kind, kind),
        platform ? eq(games.platform, platform) : undefined,
        tag ? sql`games.id in (select game_id from game_tags where tag = ${tag})` : undefined,
      ),
    )
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
  return db
    .select({
      ...gameLabel,
      status: games.status,
      platform: games.platform,
      rating: games.rating,
      totalMs,
      sessions: sql<number>`(select count(*) ${ITS_SESSIONS})`,
    })
    .from(games)
    .where(sql`games.rowid in ${onPage}`)
    .orderBy(...order);
}

/** The platforms and tags in use, the commonest first. */
export async function libraryWords({
  db,
}: Reader): Promise<{ platforms: string[]; tags: string[] }> {
  const platforms = await db
    .select({ word: games.platform })
    .from(games)
    .where(isNotNull(games.platform))
    .groupBy(games.platform)
    .orderBy(desc(count()));
  const tags = await db
    .select({ word: gameTags.tag })
    .from(gameTags)
    .groupBy(gameTags.tag)
    .orderBy(desc(count()));
  return {
    platforms: platforms.flatMap(({ word }) => word ?? []),
    tags: tags.map(({ word }) => word),
  };
}

export async function tagsOf({ db }: Reader, gameId: string): Promise<string[]> {
  const rows = await db.select().from(gameTags).where(eq(gameTags.gameId, gameId));
  return rows.map(({ tag }) => tag);
}

/** Another game that goes by this title. */
export async function namesake(
  { db }: Reader,
  gameId: string,
  title: string,
): Promise<GameLabel | null> {
  return (
    (await db
      .select(gameLabel)
      .from(games)
      .where(and(eq(games.searchKey, fold(title)), ne(games.id, gameId)))
      .limit(1)
      .get()) ?? null
  );
}
