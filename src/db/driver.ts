export type SqlValue = string | number | null | Uint8Array;

/** One connection to SQLite. Callers take turns: see `queue.ts`. */
export interface SqlDriver {
  /** Runs one statement and gives its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a script of statements without parameters. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}
