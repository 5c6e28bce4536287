import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { creatures, meals } from '@/db/schema';
import { portion } from '@/domain/creatures/food';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Page, Reader } from '../journal';

export type Resident = typeof creatures.$inferSelect;

/** In order of arrival. */
export function listResidents({ db }: Reader): Promise<Resident[]> {
  return db.select().from(creatures).orderBy(creatures.firstMealId, creatures.arrivedOn);
}

function findResident({ db }: Reader, species: SpeciesId): Promise<Resident | undefined> {
  return db.select().from(creatures).where(eq(creatures.speciesId, species)).get();
}

/** A creature with the food that it has yet to digest. Null until it has arrived. */
export async function getResident(
  reader: Reader,
  species: SpeciesId,
): Promise<(Resident & { ripening: number }) | null> {
  const resident = await findResident(reader, species);
  if (!resident) return null;
  // The unary plus keeps SQLite on the short index of undigested meals.
  const waiting = await reader.db
    .select()
    .from(meals)
    .where(and(sql`${meals.digested} = 0`, sql`+${meals.id} >= ${resident.firstMealId}`));
  return { ...resident, ripening: waiting.reduce((sum, meal) => sum + portion(meal, species), 0) };
}

export type EatenMeal = typeof meals.$inferSelect & { food: number };

/** What one creature has eaten, the latest first. */
export async function foodHistory(
  reader: Reader,
  species: SpeciesId,
  page: Page,
): Promise<EatenMeal[]> {
  const resident = await findResident(reader, species);
  if (!resident) return [];
  const eaten = await reader.db
    .select()
    .from(meals)
    .where(gte(meals.id, resident.firstMealId))
    .orderBy(desc(meals.id))
    .limit(page.limit)
    .offset(page.offset);
  return eaten.map((meal) => ({ ...meal, food: portion(meal, species) }));
}
