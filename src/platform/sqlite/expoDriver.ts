import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '@/db/driver';

const KEPT_STATEMENTS = 200;

/** Statements stay prepared, which halves the round trips to SQLite's thread. */
export function expoDriver(database: SQLiteDatabase): SqlDriver {
  const prepared = new Map<string, SQLiteStatement>();

  async function forget(sql: string): Promise<void> {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalizing repeats the statement's last error, which its caller has already had.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      prepared.set(sql, statement);
      const [leastRecent] = prepared.keys();
      if (leastRecent && prepared.size > KEPT_STATEMENTS) await forget(leastRecent);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await forget(sql);
        throw error;
      }
    },
    exec: (script) => database.execAsync(script),
    async close() {
      for (const sql of [...prepared.keys()]) await forget(sql);
      await database.closeAsync();
    },
  };
}
