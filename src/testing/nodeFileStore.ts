import { existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pathParts, type ByteSource, type FileStore } from '@/platform/files/FileStore';

export function nodeSource(path: string): ByteSource {
  return {
    size: statSync(path).size,
    async read(offset, length) {
      const file = await open(path);
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}

/** A file store on a real folder, for tests and scripts. */
export function nodeFileStore(dir: string): FileStore {
  const at = (path: string): string => join(dir, ...pathParts(path));

  return {
    async write(path, bytes) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFile(at(`${path}.part`), bytes);
      await rename(at(`${path}.part`), at(path));
    },
    async read(path) {
      const { buffer, byteOffset, length } = await readFile(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    source: async (path) => nodeSource(at(path)),
    async sink(path) {
      await mkdir(dirname(at(path)), { recursive: true });
      const file = await open(at(path), 'w');
      return { write: (bytes) => file.writeFile(bytes), close: () => file.close() };
    },
    async freeSpace() {
      const { bavail, bsize } = await statfs(tmpdir());
      return bavail * bsize;
    },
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
