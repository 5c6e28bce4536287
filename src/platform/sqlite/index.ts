import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver';
import { expoDriver } from './expoDriver';

/** In a browser another tab can hold the journal. `onElsewhere` says so, and `name` is asked once it is free. */
export type OpenSqlite = (
  name: () => Promise<string>,
  onElsewhere?: () => void,
) => Promise<SqlDriver>;

export const openSqlite: OpenSqlite = async (name) => {
  const driver = expoDriver(await openDatabaseAsync(await name(), { useNewConnection: true }));
  // FULL makes a commit survive a flat battery, not only a kill.
  await driver.exec(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  return driver;
};

export const deleteSqlite = deleteDatabaseAsync;
