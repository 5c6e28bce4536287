import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeFileStore } from '@/testing/nodeFileStore';
import { openFileStore } from '.';

const dir = mkdtempSync(join(tmpdir(), 'files-'));
afterAll(() => rmSync(dir, { recursive: true }));

describe.each([
  ['a phone', () => openFileStore('journal')],
  ['Node', () => nodeFileStore(dir)],
])('the file store on %s', (_, open) => {
  test('writes, replaces, lists and removes', async () => {
    const files = open();
    expect(await files.list('pictures')).toEqual([]);
    expect(await files.size('pictures/a.jpg')).toBeNull();

    await files.write('pictures/a.jpg', Uint8Array.of(1, 2, 3));
    await files.write('pictures/a.jpg', Uint8Array.of(4, 5));
    await files.write('pictures/deeper/b.jpg', Uint8Array.of(6));
    expect([...(await files.read('pictures/a.jpg'))]).toEqual([4, 5]);
    expect(await files.size('pictures/a.jpg')).toBe(2);
    expect(await files.list('pictures')).toEqual(['pictures/a.jpg']);
    expect(await files.uri('pictures/a.jpg')).toMatch(/^file:.*\/pictures\/a\.jpg$/);

    await files.remove('pictures/a.jpg');
    await files.remove('pictures/a.jpg');
    await expect(files.read('pictures/a.jpg')).rejects.toThrow();
  });

  test('writes and reads a piece at a time, leaving nothing of a longer file before it', async () => {
    const files = open();
    await files.write('out/a.zip', new Uint8Array(9));
    const sink = await files.sink('out/a.zip');
    await sink.write(Uint8Array.of(1, 2));
    await sink.write(Uint8Array.of(3, 4, 5));
    await sink.close();
    const source = await files.source('out/a.zip');
    expect([source.size, ...(await source.read(1, 3))]).toEqual([5, 2, 3, 4]);
  });

  test.each(['../a.jpg', '/a.jpg', 'a/../../b', 'a\\b', '%2e%2e/a'])(
    'refuses "%s"',
    async (path) => {
      await expect(open().write(path, Uint8Array.of(1))).rejects.toThrow('not a path inside');
    },
  );
});
