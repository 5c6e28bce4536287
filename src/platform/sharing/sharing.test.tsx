import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveToFolder } from '.';
import { pickFiles } from '../documents';
import { shareBytes } from './shareBytes';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function shared(name, ...bytes) {
  await shareBytes(name, 'text/csv', Uint8Array.from(bytes));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, name, mimeType };
}

test('a shared file can be picked and read again, and the one before it is gone', async () => {
  const earlier = await shared('a.csv', 9);
  const { uri } = await shared('b.csv', 1, 2, 3);
  expect(new File(earlier.uri).exists).toBe(false);

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'b.csv', uri }] });
  const [picked] = await pickFiles('one');
  expect([picked.name, picked.size, ...(await picked.read(1, 2))]).toEqual(['b.csv', 3, 2, 3]);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFiles('many')).toEqual([]);
});

test('a file is copied to the chosen folder, and closing the picker is no fault', async () => {
  const file = await shared('backup.zip', 7);
  const folder = new Directory(Paths.cache, 'chosen');
  folder.create({ intermediates: true });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce(new Error('Cancelled'))
    .mockResolvedValueOnce(folder);
  expect([await saveToFolder(file), await saveToFolder(file)]).toEqual(['cancelled', 'done']);
  expect([...(await new File(folder, 'backup.zip').bytes())]).toEqual([7]);
});
