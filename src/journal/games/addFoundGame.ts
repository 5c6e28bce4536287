import { eq } from 'drizzle-orm';
import { games } from '@/db/schema';
import type { GameKind } from '@/domain/games/game';
import type { CatalogueHit } from '@/platform/catalogue/Catalogue';
import type { Journal } from '../journal';
import { insertGame } from './addGame';

/** Gives the id of the hit's game, which is added unless it is already on the shelf. */
export function addFoundGame(journal: Journal, hit: CatalogueHit, kind: GameKind): Promise<string> {
  const { id: catalogueId, title, year, genres } = hit;
  return journal.write(async (tx) => {
    const known = await tx.db
      .select({ id: games.id })
      .from(games)
      .where(eq(games.catalogueId, catalogueId))
      .get();
    return known?.id ?? insertGame(tx, { title, kind, year, genres, catalogueId });
  });
}
