import { and, desc, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { games, sessions, stretches } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { blankSeat } from '@/domain/sessions/draft';
import { measuredTiming } from '@/domain/sessions/timer';
import { endOf, timingFrom } from '@/domain/sessions/timing';
import { addDays, dayAt } from '@/domain/time/days';
import type { Span } from '@/domain/usage/events';
import { isAlreadyLogged } from '@/domain/usage/stretches';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Journal, Reader } from '../journal';
import { newDraft } from '../sessions/newDraft';
import { recordSession, type SaveResult } from '../sessions/saveSession';
import { getTimer } from '../timer/storedTimer';

export interface StretchKey {
  androidPackage: string;
  startedAt: number;
}

export interface WaitingStretch extends StretchKey, Span {
  game: GameLabel;
  /** A session of the same game, or its running timer, already holds this time. */
  alreadyLogged: boolean;
}

function keyed({ androidPackage, startedAt }: StretchKey): SQL | undefined {
  return and(eq(stretches.androidPackage, androidPackage), eq(stretches.startedAt, startedAt));
}

async function playedSince(
  reader: Reader,
  gameIds: string[],
  since: number,
): Promise<(Span & { gameId: string })[]> {
  const played = await reader.db
    .select({
      gameId: sessions.gameId,
      startedAt: sql<number>`${sessions.startedAt}`,
      endedAt: sql<number>`${sessions.endedAt}`,
    })
    .from(sessions)
    .where(
      and(
        inArray(sessions.gameId, gameIds),
        gte(sessions.day, addDays(dayAt(since, 0), -2)),
        gte(sessions.endedAt, since),
      ),
    );
  const timer = await getTimer(reader);
  if (!timer) return played;
  const timing = measuredTiming(timer, reader.clock.now());
  const { startedAt } = timing;
  return [...played, { gameId: timer.gameId, startedAt, endedAt: endOf(timing) ?? startedAt }];
}

/** The latest first. */
export async function waitingStretches(reader: Reader): Promise<WaitingStretch[]> {
  const waiting = await reader.db
    .select({
      androidPackage: stretches.androidPackage,
      startedAt: stretches.startedAt,
      endedAt: sql<number>`${stretches.startedAt} + ${stretches.durationMs}`,
      game: gameLabel,
    })
    .from(stretches)
    .innerJoin(games, eq(games.androidPackage, stretches.androidPackage))
    .where(eq(stretches.state, 'new'))
    .orderBy(desc(stretches.startedAt));
  const oldest = waiting.at(-1);
  if (!oldest) return [];
  const gameIds = [...new Set(waiting.map(({ game }) => game.id))];
  const played = await playedSince(reader, gameIds, oldest.startedAt);
  const byGame = new Map(gameIds.map((id) => [id, played.filter(({ gameId }) => gameId === id)]));
  return waiting.map((stretch) => ({
    ...stretch,
    alreadyLogged: isAlreadyLogged(stretch, byGame.get(stretch.game.id) ?? []),
  }));
}

/** Saves each as a session, oldest first. One that is no longer waiting is passed over. */
export function addStretches(
  journal: Journal,
  chosen: readonly WaitingStretch[],
): Promise<SaveResult[]> {
  return journal.write(async (tx) => {
    const results: SaveResult[] = [];
    for (const stretch of [...chosen].sort((a, b) => a.startedAt - b.startedAt)) {
      const row = await tx.db.select().from(stretches).where(keyed(stretch)).get();
      if (row?.state !== 'new') continue;
      const result = await recordSession(tx, {
        ...(await newDraft(tx, stretch.game.id)),
        // Its own key, so that a form left half filled for this game is not cleared.
        key: 'stretch',
        source: 'usage',
        timing: timingFrom(row.startedAt, row.durationMs, tx.clock.zone()),
        seats: [blankSeat(ME)],
        location: '',
      });
      results.push(result);
      if (result.status !== 'saved') continue;
      await tx.db.update(stretches).set({ state: 'added' }).where(keyed(stretch));
    }
    return results;
  });
}

function moveStretch(
  journal: Journal,
  stretch: StretchKey,
  from: 'new' | 'dismissed',
  state: 'new' | 'dismissed',
): Promise<void> {
  return journal.write(async ({ db }) => {
    await db
      .update(stretches)
      .set({ state })
      .where(and(keyed(stretch), eq(stretches.state, from)));
  });
}

export function dismissStretch(journal: Journal, stretch: StretchKey): Promise<void> {
  return moveStretch(journal, stretch, 'new', 'dismissed');
}

export function undoDismissal(journal: Journal, stretch: StretchKey): Promise<void> {
  return moveStretch(journal, stretch, 'dismissed', 'new');
}
