import { and, count, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { games, players, seats, sessions } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Page, Reader } from '../journal';
import { findPlayers, type Player } from './playerQueries';

/** My record with one player. Wins and losses are mine. */
export interface Company {
  playerId: string;
  sessions: number;
  activeMs: number;
  wins: number;
  losses: number;
  draws: number;
}

/** Whether we have ever been opponents in a session that one of us won. */
export function hasRecord({ wins, losses, draws }: Omit<Company, 'playerId'>): boolean {
  return wins + losses + draws > 0;
}

const mine = alias(seats, 'mine');

const opposed = sql`(${sessions.mode} = 'competitive' or (${sessions.mode} = 'teams'
  and (${mine.team} is null or ${mine.team} is not ${seats.team})))`;

function encounters(iWon: 0 | 1, theyWon: 0 | 1): SQL<number> {
  return sql<number>`count(*) filter (where ${opposed} and ${mine.winner} = ${iWon} and ${seats.winner} = ${theyWon})`;
}

/** Hours together and head-to-head with each of these players that I have shared a session with. */
function companyWith({ db }: Reader, playerIds: string[]): Promise<Company[]> {
  return db
    .select({
      playerId: sql<string>`${seats.playerId}`,
      sessions: count(),
      activeMs: sql<number>`total(${sessions.activeMs})`,
      wins: encounters(1, 0),
      losses: encounters(0, 1),
      draws: encounters(1, 1),
    })
    .from(seats)
    .crossJoin(sessions)
    .crossJoin(mine)
    .where(
      and(
        inArray(seats.playerId, playerIds),
        eq(sessions.id, seats.sessionId),
        eq(sessions.leftOut, false),
        eq(mine.sessionId, seats.sessionId),
        eq(mine.playerId, ME),
      ),
    )
    .groupBy(seats.playerId);
}

export type SharedGame = GameLabel & { sessions: number; activeMs: number };

/** The games that we have played most together. */
export function sharedGames({ db }: Reader, playerId: string): Promise<SharedGame[]> {
  const activeMs = sql<number>`total(${sessions.activeMs})`;
  return db
    .select({ ...gameLabel, sessions: count(), activeMs })
    .from(seats)
    .innerJoin(sessions, eq(sessions.id, seats.sessionId))
    .innerJoin(games, eq(games.id, sessions.gameId))
    .where(
      and(eq(seats.playerId, playerId), eq(sessions.played, true), eq(sessions.leftOut, false)),
    )
    .groupBy(games.id)
    .orderBy(desc(count()), desc(activeMs), games.searchKey)
    .limit(3);
}

export type Companion = Player & Omit<Company, 'playerId'>;

async function withCompany(reader: Reader, people: Player[]): Promise<Companion[]> {
  const records = await companyWith(
    reader,
    people.map(({ id }) => id),
  );
  const none = { sessions: 0, activeMs: 0, wins: 0, losses: 0, draws: 0 };
  return people.map((player) => ({
    ...player,
    ...(records.find((it) => it.playerId === player.id) ?? none),
  }));
}

/** Everyone but me, regulars first and the archived last. */
export async function listCompanions(
  reader: Reader,
  search: string,
  page: Page,
): Promise<Companion[]> {
  const named = sql`instr(${players.searchKey}, ${fold(search)})`;
  return withCompany(reader, await findPlayers(reader, and(ne(players.id, ME), named), page));
}

export async function findCompanion(reader: Reader, id: string): Promise<Companion | null> {
  const found = await findPlayers(reader, and(ne(players.id, ME), eq(players.id, id)));
  return (await withCompany(reader, found))[0] ?? null;
}
