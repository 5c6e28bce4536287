import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { goldReasons, purses } from '@/domain/gold/gold';

/** The ledger. The balance is its sum, and rows are never changed or removed. */
export const gold = sqliteTable(
  'gold',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** Names what is paid for, so that nothing is paid twice. */
    key: text().notNull().unique(),
    amount: integer().notNull(),
    reason: text({ enum: goldReasons }).notNull(),
    day: text().notNull(),
    /** A game's title, or the id of a quest, level or cosmetic. */
    subject: text(),
  },
  (table) => [index('gold_by_reason').on(table.reason, table.day, table.amount)],
);

/** The minutes that each session has been rewarded for. They outlive the session. */
export const credits = sqliteTable(
  'credits',
  {
    id: integer().primaryKey(),
    purse: text({ enum: purses }).notNull(),
    sessionId: text().notNull(),
    day: text().notNull(),
    minutes: real().notNull(),
    /** The part of `minutes` that was under the caps. */
    counted: real().notNull(),
  },
  (table) => [
    index('credits_by_day').on(table.purse, table.day),
    index('credits_by_session').on(table.sessionId, table.purse),
  ],
);
