import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { File } from 'expo-file-system';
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

describe('a write that a phone does not finish', () => {
  const files = openFileStore('interrupted');
  const held = async () => [await files.size('a.txt'), ...(await files.read('a.txt'))];
  beforeEach(() => files.write('a.txt', Uint8Array.of(7)));
  afterEach(jest.restoreAllMocks);

  test('leaves the old file when the app is killed just before the new one is in place', async () => {
    const { move } = File.prototype;
    const killed = jest.spyOn(File.prototype, 'move').mockImplementation(async function (to, how) {
      if (how?.overwrite && to.exists) to.delete();
      if (to.name === 'a.txt') throw new Error('Killed');
      return move.call(this, to, how);
    });
    await expect(files.write('a.txt', Uint8Array.of(8, 9))).rejects.toThrow('Killed');
    expect(await held()).toEqual([1, 7]);

    killed.mockRestore();
    await files.write('a.txt', Uint8Array.of(8, 9));
    expect(await held()).toEqual([2, 8, 9]);
    await files.remove('a.txt');
    expect(await files.size('a.txt')).toBeNull();
  });

  test('fails and leaves the old file when the disk fills up', async () => {
    // As on Android, where only a handle tries again after a short write and so meets the error.
    jest.spyOn(File.prototype, 'write').mockImplementation(async function (bytes) {
      this.writeSync(bytes.subarray(0, 1));
    });
    const close = jest.fn();
    jest
      .spyOn(File.prototype, 'open')
      .mockReturnValue({ writeBytes: () => Promise.reject(new Error('No space left')), close });
    await expect(files.write('a.txt', Uint8Array.of(8, 9))).rejects.toThrow('No space');
    expect(await held()).toEqual([1, 7]);
    expect(close).toHaveBeenCalled();
  });
});
