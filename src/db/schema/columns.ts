import { integer, text } from 'drizzle-orm/sqlite-core';
import type { $Type, HasDefault, NotNull } from 'drizzle-orm';
import type {
  SQLiteBooleanBuilderInitial,
  SQLiteTextJsonBuilderInitial,
} from 'drizzle-orm/sqlite-core';

export function flag(): HasDefault<NotNull<SQLiteBooleanBuilderInitial<''>>> {
  return integer({ mode: 'boolean' }).notNull().default(false);
}

export function json<T>(): $Type<SQLiteTextJsonBuilderInitial<''>, T> {
  return text({ mode: 'json' }).$type<T>();
}
