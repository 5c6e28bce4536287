import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { StoredPicture } from '@/domain/photos/picture';
import { games } from './games';
import { sessions } from './sessions';

export const photos = sqliteTable(
  'photos',
  {
    /** Relative to the file store. */
    path: text().primaryKey(),
    thumbPath: text().notNull(),
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    sessionId: text().references(() => sessions.id, { onDelete: 'cascade' }),
    /** The session's day, or the day on which it was added. The album is ordered by it. */
    day: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: integer(),
    origin: text().$type<StoredPicture['origin']>().notNull(),
  },
  (table) => [
    index('photos_by_day').on(table.day),
    index('photos_by_game').on(table.gameId, table.day),
    index('photos_by_session').on(table.sessionId),
  ],
);
