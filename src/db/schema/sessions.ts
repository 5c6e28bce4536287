import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { modes, scorings } from '@/domain/games/game';
import { outcomes } from '@/domain/sessions/result';
import {
  momentKinds,
  sessionSources,
  type Mood,
  type SavedScoreSheet,
} from '@/domain/sessions/session';
import type { Run } from '@/domain/sessions/timer';
import type { Pause } from '@/domain/sessions/timing';
import { flag, json } from './columns';
import { games } from './games';
import { players } from './players';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    day: text().notNull(),
    startedAt: integer(),
    utcOffset: integer().notNull(),
    endedAt: integer(),
    endUtcOffset: integer().notNull(),
    activeMs: integer(),
    pauses: json<Pause[]>().notNull().default([]),
    mode: text({ enum: modes }).notNull(),
    scoring: text({ enum: scorings }).notNull(),
    outcome: text({ enum: outcomes }).notNull(),
    /** False when I had no seat: the outcome is then outside my record. */
    played: integer({ mode: 'boolean' }).notNull().default(true),
    /** Left out of statistics, head-to-head, quests and trophies. */
    leftOut: flag(),
    source: text({ enum: sessionSources }).notNull(),
    mood: integer().$type<Mood>(),
    location: text(),
    note: text(),
    /** The folded note, location and moments. */
    searchKey: text().notNull().default(''),
    variant: text(),
    expansions: json<string[]>(),
    scoreSheet: json<SavedScoreSheet>(),
    importId: text(),
    createdAt: integer().notNull(),
    editedAt: integer(),
  },
  (table) => [
    // Both carry what the statistics sum, so that those never touch the table.
    index('sessions_by_day').on(
      table.day,
      table.startedAt,
      table.leftOut,
      table.activeMs,
      table.gameId,
      table.mode,
      table.outcome,
      table.played,
      table.mood,
      table.id,
    ),
    index('sessions_by_game').on(
      table.gameId,
      table.day,
      table.startedAt,
      table.leftOut,
      table.activeMs,
    ),
  ],
);

export const seats = sqliteTable(
  'seats',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** Null for a guest. */
    playerId: text().references(() => players.id),
    guestName: text(),
    team: integer(),
    role: text(),
    score: real(),
    winner: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.position] }),
    index('seats_by_player').on(table.playerId, table.sessionId, table.winner, table.team),
  ],
);

export const moments = sqliteTable(
  'moments',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    kind: text({ enum: momentKinds }).notNull(),
    label: text(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.position] })],
);

/** At most one row, whose id is 1. */
export const timer = sqliteTable('timer', {
  id: integer().primaryKey(),
  sessionId: text().notNull(),
  gameId: text()
    .notNull()
    .references(() => games.id),
  utcOffset: integer().notNull(),
  runs: json<Run[]>().notNull(),
  finishedAt: integer(),
  breakPromptAt: integer(),
});
