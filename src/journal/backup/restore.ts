import { checkValues } from '@/db/checkValues';
import { load, UnfitDumpError, type Dump, type LoadOptions } from '@/db/dump';
import type { SqlDriver } from '@/db/driver';
import type { Journal, World } from '../journal';
import { anotherPicturePath } from '../photos/pictureFiles';
import { getTimer } from '../timer/storedTimer';
import { contentsOf, openArchive, type Archive } from './archive';
import { fewAtATime } from './fewAtATime';
import { keepPicturesLeftBehind } from './leftBehind';
import { bytesOf, partsOf, type ListedFile } from './manifest';
import { progressOver, Refusal, type Watcher } from './refusal';
import { takeSnapshot } from './snapshots';

/** The new rows, the database's own undo log and the snapshot of the old rows each need room. */
const ROOM_FOR_ROWS = 3;

/** The same rows, naming other picture files. Drafts hold their paths inside JSON, so this goes by the text. */
function withPaths(json: string, moved: ReadonlyMap<string, string>): string {
  if (moved.size === 0) return json;
  return json.replace(/\w+\/[\w.-]+/g, (path) => moved.get(path) ?? path);
}

/**
 * Verifies every file, puts the pictures in place and gives the rows to `switchOver`. No picture is
 * ever overwritten, so until the rows are switched the new ones are only unused files.
 */
async function staged<T>(
  world: World,
  { manifest, read }: Archive,
  watcher: Watcher,
  switchOver: (dump: Dump) => Promise<T>,
): Promise<T> {
  const { files } = world;
  const sizes = await fewAtATime(manifest.pictures, ({ path }) => files.size(path));
  // A browser that is killed while writing a picture leaves an empty file.
  const absent = new Set(manifest.pictures.filter((_, at) => !sizes[at]));
  const rowBytes = bytesOf(partsOf(manifest));
  if (bytesOf([...absent]) + ROOM_FOR_ROWS * rowBytes > (await files.freeSpace()))
    throw new Refusal('noSpace');

  const advance = progressOver(rowBytes + bytesOf(manifest.pictures), watcher);
  const written: string[] = [];
  const moved = new Map<string, string>();
  async function place(picture: ListedFile): Promise<void> {
    const bytes = await read(picture);
    let { path } = picture;
    if (!absent.has(picture)) {
      if ((await world.sha256(await files.read(path))) === picture.sha256) return;
      path = anotherPicturePath(world, path);
      moved.set(picture.path, path);
    }
    written.push(path);
    await files.write(path, bytes);
  }

  const dump: Dump = { format: manifest.format, tables: [] };
  try {
    await fewAtATime(manifest.pictures, (picture) =>
      place(picture).then(() => advance(picture.size)),
    );
    for (const table of manifest.tables) {
      const parts: string[] = [];
      for (const part of table.parts) {
        parts.push(withPaths(new TextDecoder().decode(await read(part)), moved));
        advance(part.size);
      }
      dump.tables.push({ ...table, parts });
    }
  } catch (error) {
    for (const path of written) await files.remove(path).catch(() => undefined);
    throw error;
  }
  // From here a failure leaves the pictures to the sweep: it cannot be known that no row names them.
  return switchOver(dump).catch((error: unknown) => {
    throw error instanceof UnfitDumpError ? new Refusal('damaged', error.message) : error;
  });
}

function replaceAll(
  journal: Journal,
  archive: Archive,
  watcher: Watcher,
  options?: LoadOptions,
): Promise<string> {
  // Stops a sweep, which would take the staged pictures for unused ones.
  journal.announceChange();
  return staged(journal, archive, watcher, (dump) =>
    journal.database
      .alone(async (driver) => {
        const undo = await takeSnapshot(journal, await contentsOf(driver), 'restore');
        await load(driver, dump, options);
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
  return replaceAll(journal, archive, watcher, { check: checkValues });
}

/** Nothing stands in its way: a timer came with the backup, and the rows were here a moment ago. */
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
  return staged(world, archive, watcher, (dump) => load(driver, dump, { check: checkValues }));
}
