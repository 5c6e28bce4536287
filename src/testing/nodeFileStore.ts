import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pathParts, type FileStore } from '@/platform/files/FileStore';

/** A file store on a real folder, for tests and scripts. */
export function nodeFileStore(dir: string): FileStore {
  const at = (path: string): string => join(dir, ...pathParts(path));

  return {
    async write(path, bytes) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(at(`${path}.part`), bytes);
      await rename(at(`${path}.part`), at(path));
    },
    read: async (path) => new Uint8Array(await readFile(at(path))),
    size: async (path) => statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    async list(folder) {
      if (!existsSync(at(folder))) return [];
      const entries = await readdir(at(folder), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((file) => `${folder}/${file.name}`);
    },
    remove: async (path) => rm(at(path), { force: true }),
    uri: async (path) => pathToFileURL(at(path)).href,
  };
}
