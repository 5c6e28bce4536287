import { and, eq } from 'drizzle-orm';
import { players, seats, sessions } from '@/db/schema';
import { defaultRules } from '@/domain/games/game';
import { ME } from '@/domain/players/player';
import {
  blankSeat,
  type DraftSeat,
  type DraftTable,
  type SessionDraft,
} from '@/domain/sessions/draft';
import { LONGEST_MS, SHORTEST_MS, timingFrom } from '@/domain/sessions/timing';
import { HOUR, MINUTE } from '@/domain/time/clock';
import { findGame } from '../games/gameChoices';
import type { Reader } from '../journal';
import { latestFirst } from './listSessions';

export function logKey(gameId: string | null): string {
  return `log:${gameId ?? ''}`;
}

async function sameSeats({ db }: Reader, sessionId: string): Promise<DraftSeat[]> {
  const rows = await db
    .select({ seat: seats, archived: players.archived })
    .from(seats)
    .leftJoin(players, eq(players.id, seats.playerId))
    .where(eq(seats.sessionId, sessionId))
    .orderBy(seats.position);
  return rows
    .filter(({ archived }) => !archived)
    .map(({ seat }) => ({
      ...blankSeat(seat.playerId, seat.guestName),
      team: seat.team,
      role: seat.role,
    }));
}

/** The role in which a player last played a game, for one who comes back after missing a session. */
export async function lastRole(
  { db }: Reader,
  gameId: string,
  playerId: string,
): Promise<string | null> {
  const seat = await db
    .select({ role: seats.role })
    .from(sessions)
    .crossJoin(seats)
    .where(
      and(
        eq(sessions.gameId, gameId),
        eq(seats.sessionId, sessions.id),
        eq(seats.playerId, playerId),
      ),
    )
    .orderBy(...latestFirst)
    .limit(1)
    .get();
  return seat?.role ?? null;
}

export interface UsualPlay {
  table: DraftTable;
  location: string;
  activeMs: number;
}

/** How the game was last played, or how it was in the session `tableOf`, without the results. */
export async function usualPlay(
  reader: Reader,
  gameId: string | null,
  tableOf?: string,
): Promise<UsualPlay> {
  const game = gameId === null ? null : await findGame(reader, gameId);
  const last =
    game &&
    (await reader.db
      .select({
        id: sessions.id,
        mode: sessions.mode,
        location: sessions.location,
        activeMs: sessions.activeMs,
      })
      .from(sessions)
      .where(tableOf ? eq(sessions.id, tableOf) : eq(sessions.gameId, game.id))
      .orderBy(...latestFirst)
      .limit(1)
      .get());
  const rules = game ? { mode: game.usualMode, scoring: game.scoring } : defaultRules('video');
  const seated = last ? await sameSeats(reader, last.id) : [];
  // A table that I only watched is repeated only when that is asked for.
  const asItWas = tableOf ? seated.length > 0 : seated.some((seat) => seat.playerId === ME);
  const length = Math.round((last?.activeMs ?? HOUR) / MINUTE) * MINUTE;
  return {
    table: {
      // A solo game has no rule for company, so its last table says how that was played.
      mode: last && (tableOf || rules.mode === 'solo') ? last.mode : rules.mode,
      scoring: rules.scoring,
      seats: asItWas ? seated : [blankSeat(ME), ...seated],
      winnersByHand: false,
      outcome: 'none',
    },
    location: last?.location ?? '',
    activeMs: length >= SHORTEST_MS && length <= LONGEST_MS ? length : HOUR,
  };
}

/** A session to be logged that has just ended, played as the game usually is. */
export async function newDraft(
  reader: Reader,
  gameId: string | null,
  tableOf?: string,
): Promise<SessionDraft> {
  const { table, location, activeMs } = await usualPlay(reader, gameId, tableOf);
  const thisMinute = Math.floor(reader.clock.now() / MINUTE) * MINUTE;
  return {
    ...table,
    key: logKey(gameId),
    purpose: 'log',
    sessionId: reader.newId(),
    source: 'manual',
    gameId,
    offeredRules: { mode: table.mode, scoring: table.scoring },
    timing: timingFrom(thisMinute - activeMs, activeMs, reader.clock.zone()),
    knownTiming: null,
    keepsEnd: true,
    moments: [],
    mood: null,
    note: '',
    location,
    leftOut: false,
    photos: [],
    scoreSheet: null,
    gameChanges: {},
  };
}
