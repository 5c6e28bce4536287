import {
  configureWeb,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { completePool } from './completePool';
import { expoDriver } from './expoDriver';
import type { OpenSqlite } from './index';

const LOCK = 'game-session-diary';
const RETRIES = 20;
const RETRY_MS = 100;

/**
 * Every read and flush is a trip out of WebAssembly, so pages are large, and the file is not checked
 * for other writers before each statement: this tab is the only one.
 */
const TUNING = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 16384; PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY; PRAGMA journal_size_limit = 2000000`;

let tabLock: Promise<void> | undefined;

/** The browser lets one tab at a time open the files. The lock is held until this tab closes. */
function becomeTheOnlyTab(onElsewhere?: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onElsewhere?.();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });
}

/** A tab that has just closed lets go of its files a moment after its lock. */
async function openWhenFree(name: string, retries: number): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(name, { useNewConnection: true });
  } catch (error) {
    if (retries === 0 || !/access handle/i.test(String(error))) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return openWhenFree(name, retries - 1);
  }
}

export const openSqlite: OpenSqlite = async (name, onElsewhere) => {
  if (!window.isSecureContext)
    throw new Error('Browsers keep files only for https and localhost addresses');
  // The first use of the library starts its worker, which opens no file until it is asked to.
  configureWeb({});
  tabLock ??= becomeTheOnlyTab(onElsewhere);
  const [named] = await Promise.all([tabLock.then(name), completePool()]);
  // Without this the browser may clear the journal when the disk runs low.
  void navigator.storage.persist();
  const driver = expoDriver(await openWhenFree(named, RETRIES));
  await driver.exec(TUNING);
  return driver;
};

export const deleteSqlite = deleteDatabaseAsync;
