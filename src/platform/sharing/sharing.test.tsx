import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { saveToFolder } from '.';
import { shareBytes } from './shareBytes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shared(name, ...bytes) {
  await shareBytes(name, 'text/csv', Uint8Array.from(bytes));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, name, mimeType };
}

test('a shared file stays for whoever takes it, and the one before it is gone', async () => {
  const earlier = await shared('a.csv', 9);
  const { uri } = await shared('b.csv', 1, 2, 3);
  expect(new File(earlier.uri).exists).toBe(false);
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test('a file goes to the chosen folder, and the app keeps no copy', async () => {
  const file = await shared('backup.zip', 7);
  const folder = new Directory(Paths.cache, 'chosen');
  folder.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  expect(await saveToFolder(file)).toBe('done');
  expect([...(await new File(folder, 'backup.zip').bytes())]).toEqual([7]);
  expect(new File(file.uri).exists).toBe(false);
});

test('closing the folder picker is no fault, but a picker that fails is', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code })
    .mockRejectedValueOnce(new Error('No app can pick a folder'));
  expect(await saveToFolder(await shared('backup.zip', 7))).toBe('cancelled');
  await expect(saveToFolder(await shared('backup.zip', 7))).rejects.toThrow('No app');
});
