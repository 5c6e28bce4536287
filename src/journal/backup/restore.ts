import { load, UnfitDumpError, type Dump } from '@/db/dump';
import type { SqlDriver } from '@/db/driver';
import type { Journal, World } from '../journal';
import { getTimer } from '../timer/storedTimer';
import { contentsOf, openArchive, type Archive } from './archive';
import { keepPicturesLeftBehind } from './leftBehind';
import { bytesOf, partsOf } from './manifest';
import { progressOver, Refusal, type Watcher } from './refusal';
import { takeSnapshot } from './snapshots';

/** The new rows, the database's own undo log and the snapshot of the old rows each need room. */
const ROOM_FOR_ROWS = 3;

/**
 * Verifies every file, puts the pictures in place and gives the rows to `switchOver`. Pictures have
 * names of their own and never change, so until the rows are switched they are only unused files.
 */
async function staged<T>(
  world: World,
  { manifest, read }: Archive,
  watcher: Watcher,
  switchOver: (dump: Dump) => Promise<T>,
): Promise<T> {
  const { files } = world;
  const absent = new Set<string>();
  for (const { path } of manifest.pictures) if ((await files.size(path)) === null) absent.add(path);
  const rowBytes = bytesOf(partsOf(manifest));
  const needed =
    bytesOf(manifest.pictures.filter(({ path }) => absent.has(path))) + ROOM_FOR_ROWS * rowBytes;
  if (needed > (await files.freeSpace())) throw new Refusal('noSpace');

  const advance = progressOver(rowBytes + bytesOf(manifest.pictures), watcher);
  const dump: Dump = { format: manifest.format, tables: [] };
  try {
    for (const table of manifest.tables) {
      const parts: string[] = [];
      for (const part of table.parts) {
        parts.push(new TextDecoder().decode(await read(part)));
        advance(part.size);
      }
      dump.tables.push({ ...table, parts });
    }
    for (const picture of manifest.pictures) {
      const bytes = await read(picture);
      const intact =
        !absent.has(picture.path) &&
        (await world.sha256(await files.read(picture.path))) === picture.sha256;
      if (!intact) await files.write(picture.path, bytes);
      advance(picture.size);
    }
  } catch (error) {
    for (const path of absent) await files.remove(path).catch(() => undefined);
    throw error;
  }
  // From here a failure leaves the pictures to the sweep: it cannot be known that no row names them.
  return switchOver(dump).catch((error: unknown) => {
    throw error instanceof UnfitDumpError ? new Refusal('damaged', error.message) : error;
  });
}

function replaceAll(journal: Journal, archive: Archive, watcher: Watcher): Promise<string> {
  // Stops a sweep, which would take the staged pictures for unused ones.
  journal.announceChange();
  return staged(journal, archive, watcher, (dump) =>
    journal.database
      .alone(async (driver) => {
        const undo = await takeSnapshot(journal, await contentsOf(driver), 'restore');
        await load(driver, dump);
        return undo;
      })
      .finally(journal.announceChange),
  );
}

/** Replaces everything. Gives the path of a snapshot of what was there, for `undoRestore`. */
export async function restore(
  journal: Journal,
  archive: Archive,
  watcher: Watcher = {},
): Promise<string> {
  if (await getTimer(journal)) throw new Refusal('timerRunning');
  return replaceAll(journal, archive, watcher);
}

/** A timer does not stand in its way: it came with the backup that is being taken back. */
export async function undoRestore(journal: Journal, snapshot: string): Promise<void> {
  await replaceAll(journal, await openArchive(journal, await journal.files.source(snapshot)), {});
}

/** Fills a new database, for when the journal's own cannot be opened. */
export async function restoreAnew(
  world: World,
  driver: SqlDriver,
  archive: Archive,
  watcher: Watcher = {},
): Promise<void> {
  await keepPicturesLeftBehind(world);
  return staged(world, archive, watcher, (dump) => load(driver, dump));
}
