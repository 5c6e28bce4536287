import type { ByteSource } from './FileStore';

export function blobSource(blob: Pick<Blob, 'size' | 'slice'>): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
