import { Directory, File, Paths } from 'expo-file-system';
import { pathParts, type FileStore } from './FileStore';
import { filesIn, phoneSink, phoneSource } from './phoneFile';

/** The files under `folder` in the app's documents. */
export function openFileStore(folder: string): FileStore {
  const fileAt = (path: string): File => new File(Paths.document, folder, ...pathParts(path));

  // The library replaces a file by deleting it first. So the old one is moved aside until the new
  // one is in its place, and is read from there if the app was killed in between.
  const aside = (path: string): File => fileAt(`${path}.old`);
  const versions = (path: string): File[] => [fileAt(path), aside(path)];
  const latest = (path: string): File => versions(path).find((it) => it.exists) ?? fileAt(path);

  return {
    async write(path, bytes) {
      const unfinished = fileAt(`${path}.part`);
      // On Android `File.write` takes a write that a full disk cut short for a whole one.
      const sink = phoneSink(unfinished);
      await sink.write(bytes).finally(sink.close);
      const replacing = fileAt(path).exists;
      if (replacing) await fileAt(path).move(aside(path), { overwrite: true });
      await unfinished.move(fileAt(path));
      if (replacing) aside(path).delete();
    },
    read: async (path) => latest(path).bytes(),
    source: async (path) => phoneSource(latest(path)),
    sink: async (path) => phoneSink(fileAt(path)),
    freeSpace: async () => Paths.availableDiskSpace,
    async size(path) {
      const file = latest(path);
      return file.exists ? file.size : null;
    },
    async list(name) {
      const directory = new Directory(Paths.document, folder, ...pathParts(name));
      return filesIn(directory).map((file) => `${name}/${file.name}`);
    },
    async remove(path) {
      for (const file of versions(path).reverse()) if (file.exists) file.delete();
    },
    uri: async (path) => fileAt(path).uri,
  };
}
