import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { playerColours } from '@/domain/players/player';
import { flag } from './columns';

export const players = sqliteTable('players', {
  id: text().primaryKey(),
  /** Empty in the reserved row for me, which is named in the interface language. */
  name: text().notNull(),
  searchKey: text().notNull(),
  colour: text({ enum: playerColours }).notNull(),
  archived: flag(),
  importId: text(),
  createdAt: integer().notNull(),
  editedAt: integer(),
});
