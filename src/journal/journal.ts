import type { Database, Db } from '@/db/database';
import type { Clock } from '@/domain/time/clock';
import type { FileStore } from '@/platform/files/FileStore';

/** Everything from outside that commands and queries depend on. */
export interface World {
  clock: Clock;
  newId(): string;
  /** A uniform whole number from 0 to 2^32 - 1. */
  random(): number;
  files: FileStore;
  /** In hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}

/** What a query needs. Both the journal and a transaction are one. */
export interface Reader extends World {
  db: Db;
}

/** What a step of a command needs. It exists only inside `Journal.write`. */
export interface Tx extends Reader {
  inTransaction: true;
}

export interface Journal extends Reader {
  database: Database;
  /**
   * One user action: one transaction and, if it wrote, one change event. A `quiet` write sends no
   * event, and is for typing that only its own screen shows.
   */
  write<T>(work: (tx: Tx) => Promise<T>, options?: { quiet: boolean }): Promise<T>;
  /** For a change that was made on the bare connection. */
  announceChange(): void;
  /** Returns the way to unsubscribe. */
  onChange(listener: () => void): () => void;
}

/** A slice of a long list. */
export interface Page {
  offset: number;
  limit: number;
}

export function createJournal(database: Database, world: World): Journal {
  const listeners = new Set<() => void>();
  const announceChange = (): void => listeners.forEach((listener) => listener());
  return {
    ...world,
    announceChange,
    database,
    db: database.db,
    async write(work, options) {
      const { result, wrote } = await database.transaction((db) =>
        work({ ...world, db, inTransaction: true }),
      );
      if (wrote && !options?.quiet) announceChange();
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
