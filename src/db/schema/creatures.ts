import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Diet, Flavour } from '@/domain/creatures/food';
import type { SpeciesId } from '@/domain/creatures/speciesIds';
import { flag, json } from './columns';

export const creatures = sqliteTable('creatures', {
  speciesId: text().$type<SpeciesId>().primaryKey(),
  arrivedOn: text().notNull(),
  /** It eats this meal and every later one. */
  firstMealId: integer().notNull(),
  xp: real().notNull().default(0),
  /** Its XP at the last morning report. */
  reportedXp: real().notNull().default(0),
  diet: json<Diet>().notNull().default({}),
  /** 1 to 3 when it sits by the fire. */
  fireSeat: integer().unique(),
  /** Its arrival has been seen at the door. */
  greeted: flag(),
});

/** Meals outlive their sessions and games, so they refer to neither. */
export const meals = sqliteTable(
  'meals',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text().notNull(),
    gameTitle: text().notNull(),
    day: text().notNull(),
    fullMinutes: real().notNull(),
    halfMinutes: real().notNull(),
    flavours: json<Flavour[]>().notNull(),
    favoured: json<SpeciesId[]>().notNull(),
    ripeAt: integer().notNull(),
    digested: flag(),
  },
  (table) => [
    index('meals_undigested')
      .on(table.ripeAt)
      .where(sql`digested = 0`),
  ],
);
