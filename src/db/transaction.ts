import type { SqlDriver } from './driver';

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  try {
    await driver.exec('BEGIN IMMEDIATE');
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and says so by failing.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
