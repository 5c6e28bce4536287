import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Only owned cosmetics have a row. */
export const cosmetics = sqliteTable('cosmetics', {
  id: text().primaryKey(),
  source: text({ enum: ['shop', 'season'] }).notNull(),
  ownedOn: text().notNull(),
  /** A place in the room, or the species that wears it. Null while it is put away. */
  place: text().unique(),
});
