import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Values are JSON text, `null` included. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Forms and tools as they are typed, in JSON, so that a kill loses nothing. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Counts of things that leave no other trace, such as dice rolled. */
export const tallies = sqliteTable('tallies', {
  name: text().primaryKey(),
  count: integer().notNull(),
});
