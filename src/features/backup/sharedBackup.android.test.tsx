import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getSettings } from '@/journal/settings/settings';
import { openFileStore } from '@/platform/files';
import { find, press, renderApp } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));

test('a backup reaches the share sheet, and counts only once the user says that it is saved', async () => {
  const journal = await testJournal({ files: openFileStore('journal') });
  const lastBackupAt = async () => (await getSettings(journal)).lastBackupAt;
  await renderApp(journal, 'settings');
  await press('Export backup');
  await find('button', 'Yes, it is saved');
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([mimeType, (await new File(uri).text()).slice(0, 2)]).toEqual(['application/zip', 'PK']);
  expect(await lastBackupAt()).toBeNull();

  await press('Yes, it is saved');
  await waitFor(() => expect(screen.queryByText('Yes, it is saved')).toBeNull());
  expect(await lastBackupAt()).toBe(journal.clock.now());
});
