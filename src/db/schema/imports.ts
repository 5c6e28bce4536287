import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const imports = sqliteTable('imports', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  importedAt: integer().notNull(),
});

/**
 * What other apps call our records. A row outlives its record, which is how a later import knows
 * that the record was deleted, and it follows a merge.
 */
export const outsideIds = sqliteTable(
  'outside_ids',
  {
    subject: text({ enum: ['game', 'player', 'session'] }).notNull(),
    source: text().notNull(),
    outsideId: text().notNull(),
    localId: text().notNull(),
    importId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.subject, table.source, table.outsideId] }),
    index('outside_ids_by_record').on(table.localId),
  ],
);
