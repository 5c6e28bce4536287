import type { SqlDriver, SqlValue } from '@/db/driver';
import { nodeDriver } from './nodeDriver';

export interface CountingDriver extends SqlDriver {
  /** The statements that `work` ran. */
  during(work: () => Promise<unknown>): Promise<{ sql: string; params: SqlValue[] }[]>;
}

export function countingDriver(): CountingDriver {
  const real = nodeDriver();
  let seen: { sql: string; params: SqlValue[] }[] = [];
  return {
    ...real,
    query(sql, params) {
      seen.push({ sql, params });
      return real.query(sql, params);
    },
    async during(work) {
      seen = [];
      await work();
      return [...seen];
    },
  };
}
