import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { games, seats, sessions } from '@/db/schema';
import { ME } from '@/domain/players/player';
import type { Page, Reader } from '../journal';
import type { Session } from '../sessions/storedSession';

export interface GameRecord {
  sessions: number;
  activeMs: number;
  wins: number;
  /** My wins, losses and draws together. */
  decided: number;
  bestScore: number | null;
  averageScore: number | null;
}

export async function gameRecord({ db }: Reader, gameId: string): Promise<GameRecord> {
  const counted = and(eq(sessions.gameId, gameId), eq(sessions.leftOut, false));
  const [totals] = await db
    .select({
      sessions: count(),
      activeMs: sql<number>`total(active_ms)`,
      wins: sql<number>`count(*) filter (where played and outcome = 'win')`,
      decided: sql<number>`count(*) filter (where played and outcome <> 'none')`,
    })
    .from(sessions)
    .where(counted);
  const [scores] = await db
    .select({
      bestScore: sql<
        number | null
      >`iif(${games.scoring} = 'low', min(${seats.score}), max(${seats.score}))`,
      averageScore: sql<number | null>`avg(${seats.score})`,
    })
    .from(games)
    .crossJoin(sessions)
    .crossJoin(seats)
    .where(
      and(eq(games.id, gameId), counted, eq(seats.sessionId, sessions.id), eq(seats.playerId, ME)),
    );
  return {
    sessions: 0,
    activeMs: 0,
    wins: 0,
    decided: 0,
    bestScore: null,
    averageScore: null,
    ...totals,
    ...scores,
  };
}

export type ChronicleEntry = Pick<
  Session,
  'id' | 'day' | 'startedAt' | 'utcOffset' | 'activeMs' | 'note'
>;

/** The game's notes, from the first to the last. */
export function chronicle({ db }: Reader, gameId: string, page: Page): Promise<ChronicleEntry[]> {
  const { id, day, startedAt, utcOffset, activeMs, note } = sessions;
  return db
    .select({ id, day, startedAt, utcOffset, activeMs, note })
    .from(sessions)
    .where(and(eq(sessions.gameId, gameId), isNotNull(note)))
    .orderBy(day, startedAt)
    .limit(page.limit)
    .offset(page.offset);
}
