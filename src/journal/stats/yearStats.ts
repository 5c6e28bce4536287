import { and, between, desc, eq, isNotNull, min, sql } from 'drizzle-orm';
import { games, moments, sessions } from '@/db/schema';
import type { Moment } from '@/domain/sessions/session';
import type { Day, DayRange } from '@/domain/time/days';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Reader } from '../journal';
import { counted } from './scope';

export async function firstPlayDay({ db }: Reader): Promise<Day | null> {
  return (
    (
      await db
        .select({ day: min(sessions.day) })
        .from(sessions)
        .get()
    )?.day ?? null
  );
}

export type DatedGame = GameLabel & { day: Day };

/** Games whose first session ever lies in the range. */
export function firstPlays({ db }: Reader, { from, to }: DayRange): Promise<DatedGame[]> {
  const day = sql<Day>`(select min(day) from sessions where game_id = games.id and left_out = 0)`;
  return db
    .select({ ...gameLabel, day })
    .from(games)
    .where(between(day, from, to))
    .orderBy(day);
}

export function finishedGames({ db }: Reader, { from, to }: DayRange): Promise<DatedGame[]> {
  return db
    .select({ ...gameLabel, day: sql<Day>`${games.finishedOn}` })
    .from(games)
    .where(between(games.finishedOn, from, to))
    .orderBy(games.finishedOn);
}

export interface Highlight {
  id: string;
  day: Day;
  activeMs: number | null;
  game: GameLabel;
}

const highlight = {
  id: sessions.id,
  day: sessions.day,
  activeMs: sessions.activeMs,
  game: gameLabel,
};

export async function longestSession({ db }: Reader, range: DayRange): Promise<Highlight | null> {
  const [longest] = await db
    .select(highlight)
    .from(sessions)
    .innerJoin(games, eq(games.id, sessions.gameId))
    .where(and(counted(range), isNotNull(sessions.activeMs)))
    .orderBy(desc(sessions.activeMs))
    .limit(1);
  return longest ?? null;
}

/** Sessions with a moment or a wonderful mood, those with a photo first. */
export function bestMoments(
  { db }: Reader,
  range: DayRange,
): Promise<(Highlight & { moment: Moment | null; photo: string | null })[]> {
  const photo = sql<
    string | null
  >`(select thumb_path from photos where session_id = sessions.id limit 1)`;
  return db
    .select({ ...highlight, moment: { kind: moments.kind, label: moments.label }, photo })
    .from(sessions)
    .innerJoin(games, eq(games.id, sessions.gameId))
    .leftJoin(moments, and(eq(moments.sessionId, sessions.id), eq(moments.position, 0)))
    .where(and(counted(range), sql`(${moments.kind} is not null or ${sessions.mood} = 5)`))
    .orderBy(sql`${photo} is null`, sql`${moments.kind} is null`, desc(sessions.mood), sessions.day)
    .limit(4);
}
