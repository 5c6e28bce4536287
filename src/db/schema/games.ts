import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { gameKinds, gameStatuses, modes, scorings } from '@/domain/games/game';
import { genres } from '@/domain/games/genres';

export const games = sqliteTable(
  'games',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** The folded title. */
    searchKey: text().notNull(),
    kind: text({ enum: gameKinds }).notNull(),
    status: text({ enum: gameStatuses }).notNull(),
    platform: text(),
    rating: integer(),
    stopNote: text(),
    coverPath: text(),
    coverSource: text(),
    year: integer(),
    maker: text(),
    catalogueId: text(),
    androidPackage: text(),
    usualMode: text({ enum: modes }).notNull(),
    scoring: text({ enum: scorings }).notNull(),
    /** Played before the journal began. */
    priorMinutes: integer().notNull().default(0),
    /** The day on which it was marked finished. Null when that is not known. */
    finishedOn: text(),
    importId: text(),
    createdAt: integer().notNull(),
    editedAt: integer(),
  },
  (table) => [index('games_by_name').on(table.searchKey)],
);

export const gameGenres = sqliteTable(
  'game_genres',
  {
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    genre: text({ enum: genres }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.genre] }),
    index('games_by_genre').on(table.genre, table.gameId),
  ],
);

export const gameTags = sqliteTable(
  'game_tags',
  {
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    tag: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gameId, table.tag] })],
);
