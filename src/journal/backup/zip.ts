import {
  configure,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';
import type { ByteSink, ByteSource } from '@/platform/files/FileStore';
import { Refusal } from './refusal';

configure({
  // Phones have neither workers nor compression streams, so every platform goes without.
  useWebWorkers: false,
  useCompressionStream: false,
});

export interface ZipOut {
  add(path: string, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Nothing is compressed: pictures are already, and phones would do the rest slowly. */
export function writeZip(write: ByteSink['write'], at: number): ZipOut {
  const zip = new ZipWriter(new WritableStream<Uint8Array>({ write }), {
    level: 0,
    lastModDate: new Date(at),
  });
  return {
    add: async (path, bytes) =>
      void (await zip.add(
        path,
        new SourceReader({
          size: bytes.length,
          read: async (at, length) => bytes.subarray(at, at + length),
        }),
      )),
    close: async () => void (await zip.close()),
  };
}

class SourceReader extends Reader<ByteSource> {
  /** A failure of the device, which says nothing about the archive. */
  failure: unknown;

  constructor(private readonly source: ByteSource) {
    super(source);
    this.size = source.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const available = Math.min(length, this.size - offset);
    if (offset < 0 || available <= 0) return new Uint8Array();
    return this.source.read(offset, available).catch((error: unknown) => {
      throw (this.failure = error);
    });
  }
}

export interface ZipFile {
  size: number;
  /** The zip's own checksum is slow on phones, so it is for files that have no other. */
  read(checkCrc: boolean): Promise<Uint8Array>;
}

/** The files by path, from the central directory. */
export async function readZip(source: ByteSource): Promise<Map<string, ZipFile>> {
  const reader = new SourceReader(source);
  const refuse = (refusal: Refusal): never => {
    throw reader.failure ?? refusal;
  };
  async function read(entry: FileEntry, checkSignature: boolean): Promise<Uint8Array> {
    // Writing past the declared size throws, so a file cannot swell beyond what was checked.
    const bytes = new Uint8Array(entry.uncompressedSize);
    let filled = 0;
    const write = (chunk: Uint8Array): void => {
      bytes.set(chunk, filled);
      filled += chunk.length;
    };
    await entry
      .getData(new WritableStream({ write }), { checkSignature })
      .catch(() => refuse(new Refusal('damaged', entry.filename)));
    return bytes;
  }
  const [first, second] = await reader.readUint8Array(0, 2);
  if (first !== 0x50 || second !== 0x4b) throw new Refusal('notBackup');
  const entries = await new ZipReader(reader, { filenameValidation: 'tolerant' })
    .getEntries()
    .catch(() => refuse(new Refusal('damaged')));
  return new Map(
    entries.flatMap((entry) =>
      entry.directory
        ? []
        : [
            [
              entry.filename.replaceAll('\\', '/'),
              { size: entry.uncompressedSize, read: (checkCrc) => read(entry, checkCrc) },
            ],
          ],
    ),
  );
}
