import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** expo-sqlite keeps a file's name in a header of this size, and SQLite's own bytes after it. */
const HEADER = 4096;
const UNDO_LOG_MAGIC = 'd9d505f920a163d7';

/** The journal's database, read straight from a browser profile's folder. */
export class StoredDatabase {
  constructor(private readonly folder: string) {}

  file(name = 'journal.db'): string | undefined {
    return readdirSync(path.join(this.folder, 'Default/File System'), {
      recursive: true,
      withFileTypes: true,
    })
      .filter((entry) => entry.isFile() && /^\d+$/.test(entry.name))
      .map((entry) => path.join(entry.parentPath, entry.name))
      .find((file) => readFileSync(file).subarray(0, 512).includes(`/${name}\0`));
  }

  /** Whether a transaction was cut short after it began to change the file: SQLite's "hot journal". */
  needsRollback(): boolean {
    const log = this.file('journal.db-journal');
    return Boolean(log) && readFileSync(log).toString('hex', HEADER, HEADER + 8) === UNDO_LOG_MAGIC;
  }

  /** Asks a copy without its undo log, so that only the app can have rolled anything back. */
  column(sql: string): unknown[] {
    const copy = path.join(this.folder, 'copy.db');
    writeFileSync(copy, readFileSync(this.file()).subarray(HEADER));
    const database = new DatabaseSync(copy);
    try {
      return database
        .prepare(sql)
        .all()
        .map((row) => Object.values(row)[0]);
    } finally {
      database.close();
    }
  }
}
