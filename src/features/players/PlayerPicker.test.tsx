import { fireEvent, screen } from '@testing-library/react-native';
import { addPlayer } from '@/journal/players/playerCommands';
import { find, findText, press, renderApp, type } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));

test('Enter picks the player whose name is typed, and nobody in an empty search', async () => {
  const journal = await testJournal();
  const ann = await addPlayer(journal, { name: 'Ann' });
  await addPlayer(journal, { name: 'Anna' });
  await renderApp(journal, `players/${ann}`);
  await press('Merge');
  await find('button', 'Anna');
  const enter = () => fireEvent(screen.getByLabelText('Search'), 'submitEditing');

  await enter();
  expect(screen.queryByText('Merge into whom?')).not.toBeNull();
  await type('Search', 'anna');
  await enter();
  await findText(/Ann\b.*Anna/);
  expect(screen.queryByText('Merge into whom?')).toBeNull();
}, 120_000);
