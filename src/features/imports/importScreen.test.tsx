import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { waitFor } from '@testing-library/react-native';
import { pickFiles } from '@/platform/documents';
import { shareBytes } from '@/platform/sharing/shareBytes';
import { sample } from '@/testing/importing';
import { findText, press, renderApp } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));
jest.mock('@/platform/documents', () => ({ pickFiles: jest.fn() }));
jest.mock('@/platform/sharing/shareBytes', () => ({ shareBytes: jest.fn() }));

const picked = (name, bytes) => ({ name, size: bytes.length, read: async () => bytes });

test('several files go in at once, one that is too big is never read, and sessions go out', async () => {
  const huge = { name: 'video.mp4', size: 2 ** 30, read: jest.fn() };
  pickFiles.mockResolvedValue([
    picked('plays.xml', Uint8Array.from(Buffer.from(sample('bgg-plays.xml')))),
    picked(
      'ours.csv',
      createSinglebyteEncoder('windows-1251')(sample('sheet-russian.csv').slice(1)),
    ),
    huge,
  ]);
  await renderApp(await testJournal(), 'import');
  await press('Choose a file');
  await findText(/video.mp4: The file is over 32 MB/);
  await findText(/137 more plays/);
  await press('Import');
  await findText('Your history is in');
  expect(huge.read).not.toHaveBeenCalled();

  await press(/Sessions as CSV/);
  await waitFor(() => expect(shareBytes).toHaveBeenCalled());
  const [[name, , bytes]] = shareBytes.mock.calls;
  expect(name).toBe('sessions-2026-03-11.csv');
  expect(
    Buffer.from(bytes)
      .toString()
      .match(/Ёлки и зёрна|Salt & Sail|,1846,/g),
  ).toHaveLength(7);
});
