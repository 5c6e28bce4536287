import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlDriver, SqlValue } from '@/db/driver';

/** The real SQLite that comes with Node, for tests, scripts and benchmarks. */
export function nodeDriver(path = ':memory:'): SqlDriver {
  const database = new DatabaseSync(path);
  const prepared = new Map<string, StatementSync>();
  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      statement.setReturnArrays(true);
      const rows = statement.all(...params) as unknown as SqlValue[][];
      // Under jest, Node's arrays come from another realm and equal none of a test's own.
      return Array.from(rows, (row) => [...row]);
    },
    exec: async (script) => database.exec(script),
    close: async () => database.close(),
  };
}
