import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { games, photos } from '@/db/schema';
import type { StoredPicture } from '@/domain/photos/picture';
import { today } from '@/domain/time/days';
import type { Journal, Page, Reader } from '../journal';

export type Photo = typeof photos.$inferSelect;
export type AlbumPhoto = Photo & { gameTitle: string };

/** The latest first. Null is every game. */
export function listPhotos(
  { db }: Reader,
  gameId: string | null,
  page: Page,
): Promise<AlbumPhoto[]> {
  return db
    .select({ ...getTableColumns(photos), gameTitle: games.title })
    .from(photos)
    .innerJoin(games, eq(games.id, photos.gameId))
    .where(gameId === null ? undefined : eq(photos.gameId, gameId))
    .orderBy(desc(photos.day), desc(sql`photos.rowid`))
    .limit(page.limit)
    .offset(page.offset);
}

/** Photos of a game that belong to no session. */
export function addGamePhotos(
  journal: Journal,
  gameId: string,
  pictures: StoredPicture[],
): Promise<void> {
  return journal.write(async ({ db, clock }) => {
    await db
      .insert(photos)
      .values(pictures.map((picture) => ({ ...picture, gameId, day: today(clock) })));
  });
}

/** Gives what undo needs. The files wait for the sweep. */
export function deletePhoto(journal: Journal, path: string): Promise<Photo | undefined> {
  return journal.write(({ db }) =>
    db.delete(photos).where(eq(photos.path, path)).returning().get(),
  );
}

export function restorePhoto(journal: Journal, photo: Photo): Promise<void> {
  return journal.write(async ({ db }) => {
    await db.insert(photos).values(photo).onConflictDoNothing();
  });
}
