import { File, FileMode, type Directory } from 'expo-file-system';
import type { ByteSink, ByteSource } from './FileStore';

export function phoneSource(file: File): ByteSource {
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function phoneSink(file: File): ByteSink {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export function filesIn(folder: Directory): File[] {
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}
