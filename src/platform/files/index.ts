import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { pathParts, type FileStore } from './FileStore';
import { phoneSource } from './phoneFile';

/** The files under `folder` in the app's documents. */
export function openFileStore(folder: string): FileStore {
  const fileAt = (path: string): File => new File(Paths.document, folder, ...pathParts(path));

  return {
    async write(path, bytes) {
      const unfinished = fileAt(`${path}.part`);
      unfinished.create({ intermediates: true, overwrite: true });
      await unfinished.write(bytes);
      await unfinished.move(fileAt(path), { overwrite: true });
    },
    read: async (path) => fileAt(path).bytes(),
    source: async (path) => phoneSource(fileAt(path)),
    async sink(path) {
      const file = fileAt(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
    freeSpace: async () => Paths.availableDiskSpace,
    async size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    async list(name) {
      const directory = new Directory(Paths.document, folder, ...pathParts(name));
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => `${name}/${file.name}`);
    },
    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
    uri: async (path) => fileAt(path).uri,
  };
}
