import { eq, inArray } from 'drizzle-orm';
import { creatures } from '@/db/schema';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Journal } from '../journal';

/** Lets newcomers in from the door. */
export function greet(journal: Journal, species: SpeciesId[]): Promise<void> {
  return journal.write(async ({ db }) => {
    await db.update(creatures).set({ greeted: true }).where(inArray(creatures.speciesId, species));
  });
}

/** Takes the XP that the report showed, so that growth since then gets a report of its own. */
export function closeMorningReport(
  journal: Journal,
  shown: readonly { speciesId: SpeciesId; xp: number }[],
): Promise<void> {
  return journal.write(async ({ db }) => {
    for (const { speciesId, xp } of shown) {
      await db.update(creatures).set({ reportedXp: xp }).where(eq(creatures.speciesId, speciesId));
    }
  });
}
