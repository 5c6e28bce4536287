import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import { buildSync } from 'esbuild';

test("zips are written and read with only what a phone has: Expo's streams, and no Blob, Response or workers", async () => {
  const text = 'Ёлки и зёрна. '.repeat(20_000);
  const deflated = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  await deflated.add('a.txt', new Uint8ArrayReader(Buffer.from(text)));
  const theirs = await deflated.close();

  const [bundle] = buildSync({
    entryPoints: ['src/journal/backup/zip.ts'],
    bundle: true,
    write: false,
    globalName: 'zip',
  }).outputFiles;
  const phone = {
    setTimeout,
    clearTimeout,
    queueMicrotask,
    AbortController,
    TextEncoder,
    TextDecoder,
    text,
    theirs: [...theirs],
  };
  const script = `
    var self = globalThis, global = globalThis;
    ${readFileSync('node_modules/expo/virtual/streams.js', 'utf8')};
    ${bundle.text};
    (async () => {
      const ours = [];
      const out = zip.writeZip(async (chunk) => chunk.forEach((byte) => ours.push(byte)), Date.UTC(2026, 0));
      await out.add('a.txt', Uint8Array.from(new TextEncoder().encode(text)));
      await out.close();
      const read = async (bytes) => {
        const files = await zip.readZip({ size: bytes.length, read: async (at, length) => Uint8Array.from(bytes.slice(at, at + length)) }, () => true);
        return new TextDecoder().decode(await files.get('a.txt').read());
      };
      return [await read(ours) === text, await read(theirs) === text].join();
    })()`;
  expect(await runInNewContext(script, phone)).toBe('true,true');
});
