import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { json } from './columns';

export const rolls = sqliteTable('rolls', {
  id: integer().primaryKey({ autoIncrement: true }),
  sides: integer().notNull(),
  values: json<number[]>().notNull(),
  modifier: integer().notNull(),
  rolledAt: integer().notNull(),
});

/** Stretches of play in linked phone games. */
export const stretches = sqliteTable(
  'stretches',
  {
    androidPackage: text().notNull(),
    startedAt: integer().notNull(),
    durationMs: integer().notNull(),
    state: text({ enum: ['new', 'added', 'dismissed'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.androidPackage, table.startedAt] })],
);
