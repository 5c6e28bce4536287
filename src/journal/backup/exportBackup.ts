import type { Journal } from '../journal';
import { contentsOf, openArchive, writeArchive } from './archive';
import { fewAtATime } from './fewAtATime';
import { bytesOf, partsOf } from './manifest';
import { progressOver, Refusal, type Watcher } from './refusal';

/**
 * Writes a backup to `path` in the file store and reads all of it back. On any failure no file is
 * left. Gives the number of pictures that could not go in because their files are gone.
 */
export async function exportBackup(
  journal: Journal,
  path: string,
  watcher: Watcher = {},
): Promise<number> {
  const { files } = journal;
  const contents = await journal.database.alone(contentsOf);
  const sizes = await fewAtATime(contents.pictures, files.size);
  const present = contents.pictures.flatMap((picture, at) => {
    const size = sizes[at] ?? null;
    return size === null ? [] : [{ path: picture, size }];
  });
  const total =
    bytesOf(present) +
    bytesOf(
      contents.dump.tables.flatMap(({ parts }) => parts.map((json) => ({ size: json.length }))),
    );
  if (total > (await files.freeSpace())) throw new Refusal('noSpace');
  const advance = progressOver(2 * total, watcher);
  try {
    const sink = await files.sink(path);
    await writeArchive(
      journal,
      sink.write,
      contents,
      present.map((it) => it.path),
      advance,
    ).catch(async (error: unknown) => {
      await sink.close().catch(() => undefined);
      throw error;
    });
    await sink.close();
    const { manifest, read } = await openArchive(journal, await files.source(path));
    await fewAtATime([...partsOf(manifest), ...manifest.pictures], async (file) =>
      advance((await read(file)).length),
    );
    return manifest.picturesLeftOut.length;
  } catch (error) {
    await files.remove(path).catch(() => undefined);
    throw error;
  }
}
