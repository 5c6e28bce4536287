import { openDatabase } from '@/db/database';
import type { SqlDriver } from '@/db/driver';
import { formatVersion, migrations } from '@/db/migrate';
import { isStorageFull } from '@/features/shell/causeOf';
import type { Archive } from '@/journal/backup/archive';
import type { Watcher } from '@/journal/backup/refusal';
import { createJournal, type Journal, type World } from '@/journal/journal';
import { changeSettings, getSettings } from '@/journal/settings/settings';
import { upkeep } from '@/journal/upkeep';
import { scheduleBackgroundWork } from '@/platform/background';
import { openFileStore } from '@/platform/files';
import { deleteSqlite, openSqlite } from '@/platform/sqlite';
import {
  deviceLanguage,
  systemClock,
  systemId,
  systemRandom,
  systemSha256,
} from '@/platform/system';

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
  const format = await formatVersion(driver);
  if (format === 0 || format >= migrations.length) return;
  const { contentsOf, takeSnapshot } = await import('@/journal/backup');
  await takeSnapshot(world, await contentsOf(driver), 'update');
}

async function connect(onElsewhere: () => void): Promise<Journal> {
  const world = deviceWorld();
  const driver = await openSqlite(() => databaseName(world), onElsewhere);
  try {
    await snapshotBeforeUpdate(world, driver);
    const journal = createJournal(await openDatabase(driver), world);
    void scheduleBackgroundWork();
    return journal;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

let connection: Promise<Journal> | null = null;

/**
 * The device's journal, caught up with the clock. If it cannot be opened it is left as it is.
 * The screens and the background task share it, so that their writes stand in one queue.
 */
export async function openJournal(onElsewhere: () => void): Promise<Journal> {
  connection ??= connect(onElsewhere).catch((error: unknown) => {
    connection = null;
    throw error;
  });
  const journal = await connection;
  await upkeep(journal).catch((error: unknown) => {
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
  await connection
    ?.then(({ database }) => database.alone((driver) => driver.close()))
    .catch(() => undefined);
  connection = null;
  const name = `journal-${world.clock.now()}.db`;
  const driver = await openSqlite(
    async () => name,
    () => undefined,
  );
  try {
    await restoreAnew(world, driver, archive, watcher).finally(driver.close);
  } catch (error) {
    await deleteSqlite(name);
    throw error;
  }
  await world.files.write(POINTER, new TextEncoder().encode(name));
}

/** A made-up journal in memory, with files of its own. It never touches the device's. */
export async function openSample(onElsewhere: () => void): Promise<Journal> {
  const { fillJournal, SAMPLE } = await import('@/journal/sample/fillJournal');
  const { language } = await getSettings(await openJournal(onElsewhere));
  const journal = createJournal(
    await openDatabase(await openSqlite(async () => ':memory:', onElsewhere)),
    deviceWorld('sample'),
  );
  await upkeep(journal);
  await changeSettings(journal, { language });
  await fillJournal(journal, { ...SAMPLE, language: language ?? deviceLanguage() });
  return journal;
}
