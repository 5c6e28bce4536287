import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue } from './driver';
import { migrate } from './migrate';
import { createQueue } from './queue';
import { inTransaction } from './transaction';

/** Raw `all`, `get` and `values` give rows as arrays. */
export type Db = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database {
  /** Each statement waits its turn. Inside a transaction it would wait for ever: use the handle. */
  db: Db;
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<{ result: T; wrote: boolean }>;
  /** The bare connection, with everyone else held back. */
  alone<T>(work: (driver: SqlDriver) => Promise<T>): Promise<T>;
}

function overDrizzle(query: SqlDriver['query']): Db {
  return drizzle(
    async (sql, params, method) => {
      const rows = await query(sql, params as SqlValue[]);
      // For `get`, drizzle wants the row itself, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The casing is read only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Usable at once: statements wait their turn behind the opening, and fail if that does. */
export function databaseBehind(opening: Promise<SqlDriver>): Database {
  const queue = createQueue();
  const enqueue: Database['alone'] = (job) => queue(async () => job(await opening));

  let current: { driver: SqlDriver; wrote: boolean } | null = null;
  const statements = createQueue();
  const tx = overDrizzle((sql, params) => {
    const asked = current;
    return statements(() => {
      // A statement that a failed command left behind must not run on its own.
      if (asked === null || asked !== current) throw new Error('The transaction has ended');
      asked.wrote ||= !/^\s*select/i.test(sql);
      return asked.driver.query(sql, params);
    });
  });

  return {
    db: overDrizzle((sql, params) => enqueue((driver) => driver.query(sql, params))),
    alone: enqueue,
    transaction: (work) =>
      enqueue((driver) =>
        inTransaction(driver, async () => {
          const state = { driver, wrote: false };
          current = state;
          try {
            return { result: await work(tx), wrote: state.wrote };
          } finally {
            current = null;
            await statements(() => Promise.resolve());
          }
        }),
      ),
  };
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await migrate(driver);
  return databaseBehind(Promise.resolve(driver));
}
