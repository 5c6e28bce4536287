import { and, eq, ne, notExists } from 'drizzle-orm';
import { players, seats } from '@/db/schema';
import { ME, nthColour, type PlayerColour } from '@/domain/players/player';
import { fold } from '@/domain/text/fold';
import type { Journal } from '../journal';

export interface PlayerFields {
  name: string;
  colour?: PlayerColour;
}

function named(name: string): { name: string; searchKey: string } {
  return { name: name.trim(), searchKey: fold(name) };
}

export function addPlayer(journal: Journal, { name, colour }: PlayerFields): Promise<string> {
  return journal.write(async ({ db, newId, clock }) => {
    const id = newId();
    await db.insert(players).values({
      id,
      ...named(name),
      colour: colour ?? nthColour(await db.$count(players)),
      createdAt: clock.now(),
    });
    return id;
  });
}

export function editPlayer(
  journal: Journal,
  id: string,
  { name, colour }: PlayerFields,
): Promise<void> {
  return journal.write(async ({ db, clock }) => {
    await db
      .update(players)
      .set({ ...named(name), colour, editedAt: clock.now() })
      .where(eq(players.id, id));
  });
}

export function archivePlayer(journal: Journal, id: string, archived: boolean): Promise<void> {
  return journal.write(async ({ db, clock }) => {
    await db
      .update(players)
      .set({ archived, editedAt: clock.now() })
      .where(and(eq(players.id, id), ne(players.id, ME)));
  });
}

/** Only a player with no sessions can go. The rest are archived or merged. */
export function deletePlayer(journal: Journal, id: string): Promise<void> {
  return journal.write(async ({ db }) => {
    const unused = notExists(db.select().from(seats).where(eq(seats.playerId, id)));
    await db.delete(players).where(and(eq(players.id, id), ne(players.id, ME), unused));
  });
}
