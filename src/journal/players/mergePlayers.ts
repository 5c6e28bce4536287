import { and, eq, inArray, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import { outsideIds, players, seats, sessions } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { hasOpponents, outcomeFromWinners, outcomes, type Seat } from '@/domain/sessions/result';
import { repointDrafts } from '../drafts/drafts';
import type { Journal, Tx } from '../journal';

function sessionsOf({ db }: Tx, playerId: string): SQLWrapper {
  return db.select({ id: seats.sessionId }).from(seats).where(eq(seats.playerId, playerId));
}

/** Sessions in which I have just gained a seat now belong to my record. */
async function adoptSessions(tx: Tx): Promise<void> {
  const { db } = tx;
  const adopted = and(eq(sessions.played, false), inArray(sessions.id, sessionsOf(tx, ME)));
  const table =
    sql`(select json_group_array(json_object('playerId', player_id, 'team', team, 'winner', winner))
    from seats where session_id = sessions.id)`.mapWith(
      (list: string) => JSON.parse(list) as Seat[],
    );
  const rows = await db
    .select({ id: sessions.id, mode: sessions.mode, table })
    .from(sessions)
    .where(adopted);
  for (const outcome of outcomes) {
    const ids = rows
      .filter(
        (row) => hasOpponents(row.mode) && outcomeFromWinners(row.mode, row.table) === outcome,
      )
      .map((row) => row.id);
    await db
      .update(sessions)
      .set({ outcome })
      .where(inArray(sessions.id, sql`(select value from json_each(${JSON.stringify(ids)}))`));
  }
  await db.update(sessions).set({ played: true }).where(adopted);
}

/** Gives all of one player's sessions to another. Where both sat, the spare seat stays as a guest's. */
export function mergePlayers(journal: Journal, goneId: string, keptId: string): Promise<void> {
  return journal.write(async (tx) => {
    const { db } = tx;
    const gone = await db.select().from(players).where(eq(players.id, goneId)).get();
    if (!gone || goneId === ME || goneId === keptId) return;
    await db
      .update(seats)
      .set({ playerId: null, guestName: gone.name })
      .where(and(eq(seats.playerId, goneId), inArray(seats.sessionId, sessionsOf(tx, keptId))));
    await db
      .update(sessions)
      .set({
        scoreSheet: sql`replace(${sessions.scoreSheet}, json_quote(${goneId}), json_quote(${keptId}))`,
      })
      .where(and(inArray(sessions.id, sessionsOf(tx, goneId)), isNotNull(sessions.scoreSheet)));
    await db.update(seats).set({ playerId: keptId }).where(eq(seats.playerId, goneId));
    await db.update(outsideIds).set({ localId: keptId }).where(eq(outsideIds.localId, goneId));
    await db.update(players).set({ editedAt: tx.clock.now() }).where(eq(players.id, keptId));
    await db.delete(players).where(eq(players.id, goneId));
    await repointDrafts(tx, goneId, keptId);
    if (keptId === ME) await adoptSessions(tx);
  });
}
