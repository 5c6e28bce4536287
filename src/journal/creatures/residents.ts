import { desc, gte } from 'drizzle-orm';
import { creatures, meals } from '@/db/schema';
import { portion } from '@/domain/creatures/food';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import type { Page, Reader } from '../journal';

export type Resident = typeof creatures.$inferSelect;

/** In order of arrival. */
export function listResidents({ db }: Reader): Promise<Resident[]> {
  return db.select().from(creatures).orderBy(creatures.firstMealId, creatures.arrivedOn);
}

export type EatenMeal = typeof meals.$inferSelect & { food: number };

/** What one creature has eaten, the latest first. */
export async function foodHistory(
  reader: Reader,
  species: SpeciesId,
  page: Page,
): Promise<EatenMeal[]> {
  const resident = (await listResidents(reader)).find((it) => it.speciesId === species);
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
