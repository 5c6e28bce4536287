import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { exportBackup, openArchive, restore } from '@/journal/backup';
import { addGame } from '@/journal/games/addGame';
import { allPictures, allRows, madeUpPhoto } from '@/testing/fullJournal';
import { logPlay, testJournal } from '@/testing/testJournal';
import { pickFiles } from '.';
import { openFileStore } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const INBOX = 'file:///tmp/Inbox/%D0%9A%20%5B1%5D.zip';
const STORAGE = 'content://com.android.externalstorage.documents/document/primary%3Aa%2Fb.zip';
const CLOUD = 'content://cloud.example/document/1';
const android = Platform.OS === 'android';

async function picked(uri, bytes) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'b.zip', uri }] });
  return (await pickFiles('one'))[0];
}

test.each(
  android
    ? [
        ["the phone's storage is read where it lies", STORAGE, { stays: true, cached: 0 }],
        ['another app is copied', CLOUD, { stays: true, cached: 3 }],
      ]
    : [["the system's inbox is moved out of it", INBOX, { stays: false, cached: 3 }]],
)('a file from %s', async (_, uri, expected) => {
  await picked(uri, Uint8Array.of(9));
  const file = await picked(uri, Uint8Array.of(1, 2, 3));
  expect([file.name, file.size, ...(await file.read(1, 2))]).toEqual(['b.zip', 3, 2, 3]);
  expect({ stays: new File(uri).exists, cached: Paths.cache.size }).toEqual(expected);
  expect(new File(uri).uri).toBe(uri);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
});

test('closing the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles('many')).toEqual([]);
});

test('a backup goes out and comes back in pieces no larger than one photo', async () => {
  const PHOTO_BYTES = 70_000;
  const first = await testJournal({ files: openFileStore('first') });
  const second = await testJournal({ files: openFileStore('second') });
  const photos = await Promise.all([1, 2, 3].map(() => madeUpPhoto(first, PHOTO_BYTES)));
  await logPlay(first, await addGame(first, { title: 'Harbor Lights', kind: 'board' }), { photos });

  const handles = Object.getPrototypeOf(new File(await first.files.uri(photos[0].path)).open());
  const written = jest.spyOn(handles, 'writeBytesSync');
  const reads = [jest.spyOn(handles, 'readBytesSync'), jest.spyOn(File.prototype, 'bytesSync')];
  await exportBackup(first, 'out/b.zip');
  const sent = new File(android ? CLOUD : INBOX);
  sent.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(await first.files.uri('out/b.zip')).copy(sent, { overwrite: true });
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: sent.uri }] });
  const [backup] = await pickFiles('one');
  await restore(second, await openArchive(second, backup));

  const pieces = [
    ...written.mock.calls.flat(),
    ...reads.flatMap(({ mock }) => mock.results.map(({ value }) => value)),
  ];
  expect(backup.size).toBeGreaterThan(6 * PHOTO_BYTES);
  expect(Math.max(...pieces.map(({ length }) => length))).toBe(PHOTO_BYTES);
  expect(await allRows(second)).toEqual(await allRows(first));
  expect(await allPictures(second)).toEqual(await allPictures(first));
});
