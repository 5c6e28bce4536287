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

  test.each(['../a.jpg', '/a.jpg', 'a/../../b', 'a\\b', '%2e%2e/a'])(
    'refuses "%s"',
    async (path) => {
      await expect(open().write(path, Uint8Array.of(1))).rejects.toThrow('not a path inside');
    },
  );
});
