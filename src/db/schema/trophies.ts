import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Only earned trophies have a row. */
export const trophies = sqliteTable('trophies', {
  id: text().primaryKey(),
  earnedOn: text().notNull(),
});
