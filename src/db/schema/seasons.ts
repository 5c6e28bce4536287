import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { questSlots, type QuestId } from '@/domain/quests/quests';
import { flag } from './columns';

export const quests = sqliteTable(
  'quests',
  {
    monday: text().notNull(),
    slot: text({ enum: questSlots }).notNull(),
    templateId: text().$type<QuestId>().notNull(),
    /** The most that it has been, so that deleting a session takes nothing back. */
    progress: integer().notNull().default(0),
    doneOn: text(),
    claimed: flag(),
    swapped: flag(),
  },
  (table) => [primaryKey({ columns: [table.monday, table.slot] })],
);

export const seasons = sqliteTable('seasons', {
  firstDay: text().primaryKey(),
  xp: integer().notNull(),
  claimedLevels: integer().notNull().default(0),
});

/** The days that have had their season XP for play, or for a note or photo. */
export const seasonDays = sqliteTable(
  'season_days',
  {
    reason: text({ enum: ['playDays', 'keepsake'] }).notNull(),
    day: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reason, table.day] })],
);
