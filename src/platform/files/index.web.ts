import { blobSource } from './blobSource';
import { pathParts, type ByteSink, type FileStore } from './FileStore';

async function openFolder(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function unlessMissing<T>(attempt: Promise<T>): Promise<T | null> {
  try {
    return await attempt;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

/** The files under `folder` in the browser's private file system. */
export function openFileStore(folder: string): FileStore {
  const addresses = new Map<string, string>();
  // Each step down the folders is a trip to the browser's own process, and folders are never removed.
  const directories = new Map<string, FileSystemDirectoryHandle>();

  async function locate(
    path: string,
    create = false,
  ): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
    const parts = pathParts(path);
    const name = parts.pop() as string;
    const key = parts.join('/');
    const directory =
      directories.get(key) ?? (await openFolder([...pathParts(folder), ...parts], create));
    directories.set(key, directory);
    return { directory, name };
  }

  async function fileAt(path: string): Promise<File> {
    const { directory, name } = await locate(path);
    return (await directory.getFileHandle(name)).getFile();
  }

  function forgetAddress(path: string): void {
    const address = addresses.get(path);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(path);
  }

  async function sink(path: string): Promise<ByteSink> {
    const { directory, name } = await locate(path, true);
    const handle = await directory.getFileHandle(name, { create: true });
    // The browser writes to a swap file and puts it in place on closing.
    const stream = await handle.createWritable();
    forgetAddress(path);
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  }

  return {
    sink,
    async write(path, bytes) {
      const file = await sink(path);
      await file.write(bytes);
      await file.close();
    },
    source: async (path) => blobSource(await fileAt(path)),
    async freeSpace() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
    size: async (path) => (await unlessMissing(fileAt(path)))?.size ?? null,
    async list(name) {
      const directory = await unlessMissing(openFolder(pathParts(`${folder}/${name}`), false));
      const paths: string[] = [];
      for await (const entry of directory?.values() ?? []) {
        if (entry.kind === 'file') paths.push(`${name}/${entry.name}`);
      }
      return paths;
    },
    async remove(path) {
      await unlessMissing(locate(path).then(({ directory, name }) => directory.removeEntry(name)));
      forgetAddress(path);
    },
    async uri(path) {
      const address = addresses.get(path) ?? URL.createObjectURL(await fileAt(path));
      addresses.set(path, address);
      return address;
    },
  };
}
