import { and, between, count, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { games, sessions } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { excerptOf, type Excerpt } from '@/domain/sessions/excerpt';
import { searchWords } from '@/domain/sessions/searchKey';
import type { Moment } from '@/domain/sessions/session';
import { endOf, type Timing } from '@/domain/sessions/timing';
import { addDays } from '@/domain/time/days';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Page, Reader } from '../journal';
import { matching, type SessionFilter } from './sessionFilter';
import type { Session } from './storedSession';

export const latestFirst = [desc(sessions.day), desc(sessions.startedAt)];

const NOTE_OPENING = 160;

const { id, day, startedAt, utcOffset, activeMs, outcome, mood, leftOut } = sessions;
const shown = { id, day, startedAt, utcOffset, activeMs, outcome, mood, leftOut };

export type SessionSummary = Pick<Session, keyof typeof shown | 'note'> & {
  game: GameLabel;
  /** The others at the table. An unnamed guest is null. */
  company: (string | null)[];
  moments: Moment[];
  photoCount: number;
  /** Where the session's own words matched the search. */
  excerpt: Excerpt | null;
};

export async function listSessions(
  { db }: Reader,
  filter: SessionFilter,
  page: Page,
): Promise<SessionSummary[]> {
  // The page is cut first, so that only its own rows pay for their company and photos.
  const onPage = db
    .select({ row: sql`rowid` })
    .from(sessions)
    .where(matching(filter))
    .orderBy(...latestFirst)
    .limit(page.limit)
    .offset(page.offset);
  const company = sql`(select json_group_array(coalesce((select name from players where id = player_id), guest_name))
    from seats where session_id = sessions.id and +player_id is not ${ME})`;
  const moments = sql`(select json_group_array(json_object('kind', kind, 'label', label))
    from moments where session_id = sessions.id)`;
  const sought = searchWords(filter.search);
  const rows = await db
    .select({
      ...shown,
      note: sql<string | null>`substr(${sessions.note}, 1, ${NOTE_OPENING})`,
      wholeNote: sought.length > 0 ? sessions.note : sql<null>`null`,
      location: sessions.location,
      moments: moments.mapWith((list: string) => JSON.parse(list) as Moment[]),
      game: gameLabel,
      company: company.mapWith((list: string) => JSON.parse(list) as (string | null)[]),
      photoCount: sql<number>`(select count(*) from photos where session_id = sessions.id)`,
    })
    .from(sessions)
    .innerJoin(games, eq(games.id, sessions.gameId))
    .where(sql`sessions.rowid in ${onPage}`)
    .orderBy(...latestFirst);
  return rows.map(({ wholeNote, location, ...row }) => ({
    ...row,
    excerpt: excerptOf([wholeNote, ...row.moments.map(({ label }) => label), location], sought),
  }));
}

export interface SessionTotals {
  sessions: number;
  activeMs: number;
}

/** Of the sessions that count for statistics. */
export async function sessionTotals({ db }: Reader, filter: SessionFilter): Promise<SessionTotals> {
  const row = await db
    .select({ sessions: count(), activeMs: sql<number>`total(${activeMs})` })
    .from(sessions)
    .where(and(matching(filter), eq(leftOut, false)))
    .get();
  return row ?? { sessions: 0, activeMs: 0 };
}

/** The title of a game that has a session at the same time. */
export async function overlappingGame(
  { db }: Reader,
  sessionId: string,
  timing: Timing,
): Promise<string | null> {
  const end = endOf(timing);
  if (timing.startedAt === null || end === null) return null;
  const nearby = between(day, addDays(timing.day, -2), addDays(timing.day, 2));
  const row = await db
    .select({ title: games.title })
    .from(sessions)
    .innerJoin(games, eq(games.id, sessions.gameId))
    .where(
      and(nearby, ne(id, sessionId), lt(startedAt, end), gt(sessions.endedAt, timing.startedAt)),
    )
    .limit(1)
    .get();
  return row?.title ?? null;
}

/** Places from the latest sessions, to be offered again. */
export async function recentLocations({ db }: Reader): Promise<string[]> {
  const rows = await db
    .select({ location: sessions.location })
    .from(sessions)
    .orderBy(...latestFirst)
    .limit(100);
  return [...new Set(rows.flatMap((row) => row.location ?? []))].slice(0, 5);
}
