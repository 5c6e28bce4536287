import { databaseBehind } from '@/db/database';
import type { SqlDriver } from '@/db/driver';
import { migrate, migrations } from '@/db/migrate';
import { isStorageFull } from '@/features/shell/causeOf';
import type { Archive } from '@/journal/backup/archive';
import type { Watcher } from '@/journal/backup/refusal';
import { createJournal, type Journal, type World } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';
import { scheduleBackgroundWork } from '@/platform/background';
import { openFileStore } from '@/platform/files';
import { deleteSqlite, openSqlite } from '@/platform/sqlite';
import { systemClock, systemId, systemRandom, systemSha256 } from '@/platform/system';

const FIRST_DATABASE = 'journal.db';
/** Names the database in use, once a damaged one has been left behind. */
const POINTER = 'database.txt';

export function deviceWorld(folder = 'journal'): World {
  return {
    clock: systemClock,
    newId: systemId,
    random: systemRandom,
    sha256: systemSha256,
    files: openFileStore(folder),
  };
}

async function databaseName({ files }: World): Promise<string> {
  return (await files.size(POINTER))
    ? new TextDecoder().decode(await files.read(POINTER))
    : FIRST_DATABASE;
}

async function snapshotBeforeUpdate(world: World, driver: SqlDriver): Promise<void> {
  const { contentsOf, takeSnapshot } = await import('@/journal/backup');
  await takeSnapshot(world, await contentsOf(driver), 'update');
}

async function connect(world: World, onElsewhere: () => void): Promise<SqlDriver> {
  const driver = await openSqlite(() => databaseName(world), onElsewhere);
  try {
    await migrate(driver, migrations, () => snapshotBeforeUpdate(world, driver));
    void scheduleBackgroundWork();
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

interface Connection {
  world: World;
  driver: Promise<SqlDriver>;
  /** Resolves only if another tab holds the journal. Gone once this one does. */
  elsewhere?: Promise<void>;
  journal?: Journal;
}

/** The screens and the background task share it, so that their writes stand in one queue. */
let shared: Connection | null = null;

/** Call it first of all: SQLite then starts on its own thread while the screens' code is loaded. */
export function beginOpening(): Connection {
  if (shared) return shared;
  const world = deviceWorld();
  let onElsewhere = (): void => undefined;
  const elsewhere = new Promise<void>((resolve) => (onElsewhere = resolve));
  const driver = connect(world, onElsewhere);
  driver.then(
    () => delete shared?.elsewhere,
    () => (shared = null),
  );
  return (shared = { world, driver, elsewhere });
}

export interface OpeningNews {
  /** Another tab holds the journal, which opens once that one closes. */
  elsewhere?: () => void;
  /** The journal can be asked already, and will answer once it is open and caught up. */
  begun?: (journal: Journal) => void;
}

/** The device's journal, caught up with the clock. If it cannot be opened it is left as it is. */
export async function openJournal(news: OpeningNews = {}): Promise<Journal> {
  const connection = beginOpening();
  void connection.elsewhere?.then(news.elsewhere);
  const journal = (connection.journal ??= createJournal(
    databaseBehind(connection.driver),
    connection.world,
  ));
  const caughtUp = upkeep(journal);
  news.begun?.(journal);
  await caughtUp.catch((error: unknown) => {
    // A full disk stops only writing. The journal can still be read and exported.
    if (!isStorageFull(error)) throw error;
  });
  return journal;
}

/** Restores into a new database and only then points the app at it. The damaged one stays on the device. */
export async function recoverJournal(
  world: World,
  archive: Archive,
  watcher: Watcher,
): Promise<void> {
  const { restoreAnew } = await import('@/journal/backup');
  await shared?.journal?.database.alone((driver) => driver.close()).catch(() => undefined);
  shared = null;
  const name = `journal-${world.clock.now()}.db`;
  const driver = await openSqlite(async () => name);
  try {
    await restoreAnew(world, driver, archive, watcher).finally(driver.close);
  } catch (error) {
    await deleteSqlite(name);
    throw error;
  }
  await world.files.write(POINTER, new TextEncoder().encode(name));
}
