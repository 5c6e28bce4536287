import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { games } from '@/db/schema';
import { withFound, type Facts } from '@/domain/games/gameForm';
import type { Catalogue, CoverFile } from '@/platform/catalogue/Catalogue';
import type { Journal, World } from '../journal';
import { newPicturePath } from '../photos/pictureFiles';
import { putGame, storedGameForm } from './saveGame';

/** For details that come after Save, which does not wait for them. They fill only what is blank. */
export function fillInGame(
  journal: Journal,
  gameId: string,
  catalogueId: string,
  facts: Partial<Facts>,
): Promise<void> {
  return journal.write(async (tx) => {
    const form = await storedGameForm(tx, gameId);
    if (form?.catalogueId === catalogueId) await putGame(tx, withFound(form, facts));
  });
}

export async function storeCover(world: World, { bytes, extension }: CoverFile): Promise<string> {
  const path = newPicturePath(world, 'covers', `.${extension}`);
  await world.files.write(path, bytes);
  return path;
}

/** Downloads and keeps the cover that the catalogue named for a game, if that has not been done. */
export async function keepCover(
  journal: Journal,
  gameId: string,
  download: Catalogue['cover'],
): Promise<void> {
  const waiting = and(eq(games.id, gameId), isNull(games.coverPath), isNotNull(games.coverSource));
  const source = (
    await journal.db.select({ source: games.coverSource }).from(games).where(waiting).get()
  )?.source;
  if (!source) return;
  const coverPath = await storeCover(journal, await download(source));
  await journal.write(async ({ db }) => {
    await db
      .update(games)
      .set({ coverPath })
      .where(and(waiting, eq(games.coverSource, source)));
  });
}
