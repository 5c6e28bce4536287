import { Directory, File, Paths } from 'expo-file-system';
import { pathParts, type FileStore } from './FileStore';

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
