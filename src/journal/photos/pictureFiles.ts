import { sql } from 'drizzle-orm';
import type { StoredPicture } from '@/domain/photos/picture';
import type { FoundPicture, Pictures } from '@/platform/pictures/Pictures';
import type { Reader, World } from '../journal';

export const pictureFolders = ['pictures', 'covers'] as const;

const LONG_SIDE = { photo: 2048, thumbnail: 360, cover: 500 };

/** The name starts with the time, which tells the sweep that a new file may not have its row yet. */
export function newPicturePath(
  { clock, newId }: World,
  folder: (typeof pictureFolders)[number],
  ending: string,
): string {
  return `${folder}/${clock.now()}-${newId()}${ending}`;
}

/** A free name in the same folder and with the same ending. */
export function anotherPicturePath(world: World, path: string): string {
  const folder = pictureFolders.find((it) => path.startsWith(it)) ?? 'pictures';
  return newPicturePath(world, folder, /\.\w+$/.exec(path)?.[0] ?? '');
}

/** Files are written before any row names them, so a crash never leaves a row without its file. */
export async function takeInPhoto(
  world: World,
  scale: Pictures['scale'],
  { uri, takenAt, origin }: FoundPicture,
): Promise<StoredPicture> {
  const { bytes, width, height } = await scale(uri, LONG_SIDE.photo);
  const path = newPicturePath(world, 'pictures', '.jpg');
  const thumbPath = path.replace('.jpg', '-small.jpg');
  await world.files.write(path, bytes);
  await world.files.write(thumbPath, (await scale(uri, LONG_SIDE.thumbnail)).bytes);
  return { path, thumbPath, width, height, takenAt, origin };
}

export async function takeInCover(
  world: World,
  scale: Pictures['scale'],
  { uri }: FoundPicture,
): Promise<string> {
  const path = newPicturePath(world, 'covers', '.jpg');
  await world.files.write(path, (await scale(uri, LONG_SIDE.cover)).bytes);
  return path;
}

/** Every picture file that a row or a draft refers to. */
export const PICTURES_IN_USE = `
  select path from photos union select thumb_path from photos
  union select cover_path from games where cover_path is not null
  union select atom from drafts, json_tree(drafts.value) as part
    where part.key in ('path', 'thumbPath') and atom is not null`;

async function picturesInUse({ db }: Reader): Promise<string[]> {
  return (await db.values<[string]>(sql.raw(PICTURES_IN_USE))).map(([path]) => path);
}

/**
 * Removes the files that nothing refers to. Those written since `launchedAt` stay, and so do
 * those in `alsoInUse`. It stops once `untouched` is false, since a change may have left an
 * undo pending or begun a restore.
 */
export async function sweepPictures(
  reader: Reader,
  launchedAt: number,
  alsoInUse: Iterable<string>,
  untouched: () => boolean,
): Promise<void> {
  const inUse = new Set([...(await picturesInUse(reader)), ...alsoInUse]);
  for (const folder of pictureFolders) {
    for (const path of await reader.files.list(folder)) {
      if (!untouched()) return;
      const isNew = parseInt(path.slice(folder.length + 1), 10) >= launchedAt;
      if (!isNew && !inUse.has(path)) await reader.files.remove(path);
    }
  }
}
