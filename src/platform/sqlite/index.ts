import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '@/db/driver';
import { expoDriver } from './expoDriver';

/** `onElsewhere` is for browsers, where another tab can hold the journal. */
export type OpenSqlite = (name: string, onElsewhere: () => void) => Promise<SqlDriver>;

export const openSqlite: OpenSqlite = async (name) => {
  const driver = expoDriver(await openDatabaseAsync(name, { useNewConnection: true }));
  // FULL makes a commit survive a flat battery, not only a kill.
  await driver.exec(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  return driver;
};
