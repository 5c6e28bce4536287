import { dump, type Dump } from '@/db/dump';
import type { SqlDriver } from '@/db/driver';
import type { ByteSink, ByteSource } from '@/platform/files/FileStore';
import type { World } from '../journal';
import { PICTURES_IN_USE } from '../photos/pictureFiles';
import { fewAtATime } from './fewAtATime';
import { APP, limits, MANIFEST, readManifest, type ListedFile, type Manifest } from './manifest';
import { Refusal } from './refusal';
import { readZip, writeZip } from './zip';

/** A journal's rows, and the pictures that they name. */
export interface Contents {
  dump: Dump;
  pictures: string[];
}

export async function contentsOf(driver: SqlDriver): Promise<Contents> {
  const pictures = (await driver.query(PICTURES_IN_USE, [])).map(([path]) => String(path));
  return { dump: await dump(driver), pictures };
}

/** Writes the rows and those of the pictures that are `included`. Only a few pictures are in memory at a time. */
export async function writeArchive(
  world: World,
  write: ByteSink['write'],
  contents: Contents,
  included: readonly string[] = [],
  advance?: (bytes: number) => void,
): Promise<void> {
  const createdAt = world.clock.now();
  const zip = writeZip(write, createdAt);
  async function add(path: string, bytes: Uint8Array): Promise<ListedFile> {
    advance?.(bytes.length);
    const sha256 = await world.sha256(bytes);
    await zip.add(path, bytes);
    return { path, size: bytes.length, sha256 };
  }
  const held = new Set(included);
  const manifest: Manifest = {
    app: APP,
    format: contents.dump.format,
    createdAt,
    tables: [],
    pictures: [],
    picturesLeftOut: contents.pictures.filter((path) => !held.has(path)),
  };
  for (const table of contents.dump.tables) {
    const parts: ListedFile[] = [];
    for (const json of table.parts)
      parts.push(
        await add(`tables/${table.name}-${parts.length + 1}.json`, new TextEncoder().encode(json)),
      );
    manifest.tables.push({ ...table, parts });
  }
  manifest.pictures = await fewAtATime(included, async (path) =>
    add(path, await world.files.read(path)),
  );
  await zip.add(MANIFEST, new TextEncoder().encode(JSON.stringify(manifest)));
  await zip.close();
}

export interface Archive {
  manifest: Manifest;
  /** Refuses a file that is not exactly what the manifest says. */
  read(file: ListedFile): Promise<Uint8Array>;
}

function parsed(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Refusal('damaged', MANIFEST);
  }
}

/** Reads only the directory and the manifest. A backup that was unzipped and zipped again may lie in a folder. */
export async function openArchive(world: World, source: ByteSource): Promise<Archive> {
  const isManifest = (path: string): boolean => path.split('/').pop() === MANIFEST;
  const files = await readZip(source, isManifest);
  const paths = [...files.keys()];
  const escaping = paths.find((path) => /^\/|(^|\/)\.\.\//.test(path));
  if (escaping) throw new Refusal('badPath', escaping);
  const manifestPath = paths.find(isManifest) ?? '';
  const listing = files.get(manifestPath);
  if (!listing) throw new Refusal('notBackup');
  if (listing.size > limits.fileBytes) throw new Refusal('tooLarge');
  const folder = manifestPath.slice(0, -MANIFEST.length);
  return {
    manifest: readManifest(parsed(await listing.read())),
    async read({ path, size, sha256 }) {
      const file = files.get(folder + path);
      const bytes = file?.size === size && (await file.read());
      if (!bytes || (await world.sha256(bytes)) !== sha256) throw new Refusal('damaged', path);
      return bytes;
    },
  };
}
