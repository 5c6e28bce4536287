import {
  configure,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';
import { createQueue } from '@/db/queue';
import type { ByteSink, ByteSource } from '@/platform/files/FileStore';
import { Refusal } from './refusal';

configure({
  // Phones have neither workers nor compression streams, so every platform goes without.
  useWebWorkers: false,
  useCompressionStream: false,
  // Most photos then go in one piece, and every piece is copied.
  chunkSize: 2 ** 20,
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
  // The library would copy a file that is added while another is being written.
  const inTurn = createQueue();
  return {
    add: async (path, bytes) => void (await inTurn(() => zip.add(path, new BytesReader(bytes)))),
    close: async () => void (await zip.close()),
  };
}

/** The library's own reader of bytes copies each piece. */
class BytesReader extends Reader<Uint8Array> {
  constructor(private readonly bytes: Uint8Array) {
    super(bytes);
    this.size = bytes.length;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.bytes.subarray(offset, offset + length);
  }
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
  read(): Promise<Uint8Array>;
}

const STORED = 0;
const LOCAL_HEADER = 30;

/**
 * A stored file, in one read. The library would take it through five streams and copy it twice, and
 * each of its entries holds about 8 KB.
 */
function asItLies(reader: SourceReader, offset: number, size: number): ZipFile {
  return {
    size,
    async read() {
      const header = await reader.readUint8Array(offset, LOCAL_HEADER);
      const length = (at: number): number => (header[at] ?? 0) + 256 * (header[at + 1] ?? 0);
      const [name, extra] = [length(26), length(28)];
      return reader.readUint8Array(offset + LOCAL_HEADER + name + extra, size);
    },
  };
}

function unpacked(reader: SourceReader, entry: FileEntry, checkSignature: boolean): ZipFile {
  return {
    size: entry.uncompressedSize,
    async read() {
      // Writing past the declared size throws, so a file cannot swell beyond what was checked.
      const bytes = new Uint8Array(entry.uncompressedSize);
      let filled = 0;
      const write = (chunk: Uint8Array): void => {
        bytes.set(chunk, filled);
        filled += chunk.length;
      };
      await entry.getData(new WritableStream({ write }), { checkSignature }).catch(() => {
        throw reader.failure ?? new Refusal('damaged', entry.filename);
      });
      return bytes;
    },
  };
}

/**
 * The files by path, from the central directory. The zip's own checksum is slow on phones, so
 * `checksCrc` picks the files that have no other.
 */
export async function readZip(
  source: ByteSource,
  checksCrc: (path: string) => boolean,
): Promise<Map<string, ZipFile>> {
  const reader = new SourceReader(source);
  const [first, second] = await reader.readUint8Array(0, 2);
  if (first !== 0x50 || second !== 0x4b) throw new Refusal('notBackup');
  const files = new Map<string, ZipFile>();
  try {
    const zip = new ZipReader(reader, { filenameValidation: 'tolerant' });
    for await (const entry of zip.getEntriesGenerator()) {
      if (entry.directory) continue;
      const path = entry.filename.replaceAll('\\', '/');
      files.set(
        path,
        entry.compressionMethod === STORED && !checksCrc(path)
          ? asItLies(reader, entry.offset, entry.uncompressedSize)
          : unpacked(reader, entry, checksCrc(path)),
      );
    }
  } catch {
    throw reader.failure ?? new Refusal('damaged');
  }
  return files;
}
