/** A file that is read in pieces, because it may not fit in memory. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files under one folder of the app. Paths are relative and use `/`, because the folder itself
 * moves: iOS changes it between versions, and a backup is restored on another device.
 */
export interface FileStore {
  /** Creates missing folders. A reader sees the old file or the whole new one, never a part. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when there is no such file. */
  read(path: string): Promise<Uint8Array>;
  source(path: string): Promise<ByteSource>;
  /** Replaces the file, a piece at a time. */
  sink(path: string): Promise<ByteSink>;
  /** Roughly how many more bytes the device will take. */
  freeSpace(): Promise<number>;
  /** In bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The paths of the files directly in a folder; none when there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  /** An address that an image can show. It holds for this launch only, so never store it. */
  uri(path: string): Promise<string>;
}

/** A path's folders and name. Paths also arrive in backups, so one that could leave the store is refused. */
export function pathParts(path: string): string[] {
  const parts = path.split('/');
  if (!parts.every((part) => /^[\w-][\w.-]*$/.test(part))) {
    throw new Error(`"${path}" is not a path inside the app's folder`);
  }
  return parts;
}
