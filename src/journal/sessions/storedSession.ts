import { eq, inArray, sql } from 'drizzle-orm';
import { moments, photos, players, seats, sessions } from '@/db/schema';
import type { StoredPicture } from '@/domain/photos/picture';
import type { Seat } from '@/domain/sessions/result';
import type { Moment } from '@/domain/sessions/session';
import type { Reader, Tx } from '../journal';

export type Session = typeof sessions.$inferSelect;

/** A session with everything that belongs to it. */
export interface StoredSession {
  session: Session;
  seats: Seat[];
  moments: Moment[];
  photos: StoredPicture[];
}

export async function readSession({ db }: Reader, id: string): Promise<StoredSession | null> {
  const session = await db.select().from(sessions).where(eq(sessions.id, id)).get();
  if (!session) return null;
  const { playerId, guestName, team, role, score, winner } = seats;
  const { path, thumbPath, width, height, takenAt, origin } = photos;
  return {
    session,
    seats: await db
      .select({ playerId, guestName, team, role, score, winner })
      .from(seats)
      .where(eq(seats.sessionId, id))
      .orderBy(seats.position),
    moments: await db
      .select({ kind: moments.kind, label: moments.label })
      .from(moments)
      .where(eq(moments.sessionId, id))
      .orderBy(moments.position),
    photos: await db
      .select({ path, thumbPath, width, height, takenAt, origin })
      .from(photos)
      .where(eq(photos.sessionId, id))
      .orderBy(sql`rowid`),
  };
}

/** A player who was removed or merged while the form was open leaves a guest's seat. */
async function withKnownPlayers({ db }: Tx, table: Seat[]): Promise<Seat[]> {
  const ids = table.flatMap((seat) => seat.playerId ?? []);
  const known = await db.select({ id: players.id }).from(players).where(inArray(players.id, ids));
  const unseated = new Set(known.map(({ id }) => id));
  return table.map((seat) =>
    seat.playerId === null || unseated.delete(seat.playerId) ? seat : { ...seat, playerId: null },
  );
}

export async function insertSession(tx: Tx, stored: StoredSession): Promise<void> {
  const { db } = tx;
  const { id: sessionId, gameId, day } = stored.session;
  await db.insert(sessions).values(stored.session);
  if (stored.seats.length > 0) {
    const table = await withKnownPlayers(tx, stored.seats);
    await db
      .insert(seats)
      .values(table.map((seat, position) => ({ ...seat, sessionId, position })));
  }
  if (stored.moments.length > 0) {
    await db
      .insert(moments)
      .values(stored.moments.map((moment, position) => ({ ...moment, sessionId, position })));
  }
  if (stored.photos.length > 0) {
    await db
      .insert(photos)
      .values(stored.photos.map((photo) => ({ ...photo, sessionId, gameId, day })));
  }
}

/** Its seats, moments and photo rows go with it. Rewards and picture files stay. */
export async function removeSession({ db }: Tx, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}
