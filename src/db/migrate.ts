import type { SqlDriver } from './driver';
import journal from './migrations/0000_journal.sql';
import { inTransaction } from './transaction';

/** A journal's `user_version` is how many of these it has had. A released one never changes. */
export const migrations: readonly string[] = [journal];

export class NewerJournalError extends Error {
  constructor(readonly version: number) {
    super(`The journal has format ${version}, and this app reads up to ${migrations.length}`);
  }
}

export async function formatVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.query('PRAGMA user_version', []);
  return Number(row?.[0]);
}

/** Changes tables in one transaction, which must leave every reference whole. */
export async function reshape(
  driver: SqlDriver,
  version: number,
  work: () => Promise<void>,
): Promise<void> {
  try {
    // Dropping a table would otherwise cascade into its children.
    await driver.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(driver, async () => {
      await work();
      const broken = await driver.query('PRAGMA foreign_key_check', []);
      if (broken.length > 0)
        throw new Error(`${broken.length} rows refer to rows that do not exist`);
      await driver.exec(`PRAGMA user_version = ${version}`);
    });
  } finally {
    await driver.exec('PRAGMA foreign_keys = ON');
  }
}

/** Brings a journal up to date. One from a newer app is refused before anything is written. */
export async function migrate(
  driver: SqlDriver,
  scripts = migrations,
  beforeUpdate?: () => Promise<void>,
): Promise<void> {
  const version = await formatVersion(driver);
  if (version > scripts.length) throw new NewerJournalError(version);
  if (version > 0 && version < scripts.length) await beforeUpdate?.();
  for (const [index, script] of scripts.entries()) {
    if (index >= version) await reshape(driver, index + 1, () => driver.exec(script));
  }
  await driver.exec('PRAGMA foreign_keys = ON');
}
