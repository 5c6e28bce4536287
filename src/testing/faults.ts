import type { SqlDriver } from '@/db/driver';
import type { FileStore } from '@/platform/files/FileStore';

/** Makes the Nth operation on the database or the files fail: once, or from then on. */
export class Faults {
  private countdown = Infinity;
  private persistent = false;
  struck = false;

  arm(n: number, persistent: boolean): void {
    [this.countdown, this.persistent, this.struck] = [n, persistent, false];
  }

  heal(): void {
    this.countdown = Infinity;
    this.persistent = false;
  }

  private check(): void {
    if (this.countdown-- !== 0 && !(this.struck && this.persistent)) return;
    this.struck = true;
    throw new Error('disk I/O error');
  }

  private around<T extends object>(real: T): T {
    return new Proxy(real, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return async (...args: unknown[]) => {
          // A file whose closing fails is closed all the same.
          if (name === 'close') return member().then(() => this.check());
          // These two touch no disk. SQLite undoes a transaction even when the disk is gone.
          if (!/^(ROLLBACK|PRAGMA foreign_keys)/.test(String(args[0]))) this.check();
          const result = await member(...args);
          return name === 'sink' || name === 'source' ? this.around(result) : result;
        };
      },
    });
  }

  driver(real: SqlDriver): SqlDriver {
    return this.around(real);
  }

  files(real: FileStore): FileStore {
    return this.around(real);
  }
}
