import { screen, waitFor } from '@testing-library/react-native';
import { catchUp } from '@/app/catchUp';
import { openJournal } from '@/app/openJournal';
import { games, sessions, stretches } from '@/db/schema';
import { addGame } from '@/journal/games/addGame';
import { openUsageSource } from '@/platform/usage';
import { usageStandIn } from '@/testing/phoneStandIns';
import { find, findText, press, renderApp } from '@/testing/renderApp';
import { logPlay, testJournal } from '@/testing/testJournal';

jest.mock('@/platform/usage', () => ({ openUsageSource: jest.fn() }));
jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/app/openJournal', () => ({ openJournal: jest.fn() }));

const MOSS = 'org.example.moss';

async function phone() {
  const journal = await testJournal({ now: '2026-03-11T20:00' });
  const usage = usageStandIn(journal.clock);
  usage.apps = [{ packageName: MOSS, label: 'Moss Miner', isGame: true }];
  openUsageSource.mockReturnValue(usage);
  openJournal.mockResolvedValue(journal);
  return { journal, usage };
}

test('acceptance check 12: without usage access the inbox explains, and opens system settings', async () => {
  const { journal, usage } = await phone();
  usage.granted = false;
  const { returnToApp } = await renderApp(journal, 'play');
  await press(/Phone games/);
  await findText(/With usage access, Android reports/);
  await findText(/Allow restricted settings/);
  usage.openSettings.mockResolvedValueOnce(false);
  await press('Open system settings');
  await findText(/Search its settings for/);
  expect(usage.openSettings).toHaveBeenCalledTimes(1);

  usage.granted = true;
  await returnToApp();
  await find('button', 'Link a phone game');
  expect(screen.queryByText('Open system settings')).toBeNull();
});

test('link a game, then Add all, Dismiss and Add, while the background task races', async () => {
  const { journal, usage } = await phone();
  const gameId = await addGame(journal, { title: 'moss miner', kind: 'phone' });
  await logPlay(journal, gameId, { start: '2026-03-11T08:00', minutes: 30 });
  usage.play(MOSS, '2026-03-10T18:00', 12);
  usage.play(MOSS, '2026-03-11T08:02', 25);
  usage.play(MOSS, '2026-03-11T13:00', 65);
  const { returnToApp } = await renderApp(journal, 'play/phone-games');
  await press('Link a phone game');
  await press(/Moss Miner/);
  await press('Link to “moss miner”');
  await findText('Today, 13:00 · 1 h 5 min');
  await findText('Already logged');

  await press('Add all (2)');
  await findText('2 sessions added');
  await waitFor(() => expect(screen.getAllByTestId('stretch')).toHaveLength(1));
  await press('Dismiss');
  await findText('All caught up');

  usage.play(MOSS, '2026-03-11T20:05', 10);
  journal.clock.pass(20);
  const task = catchUp();
  await returnToApp();
  await task;
  await press('Add');
  await findText('All caught up');
  expect([
    await journal.db.$count(games),
    await journal.db.$count(stretches),
    await journal.db.$count(sessions),
  ]).toEqual([1, 4, 4]);
});
