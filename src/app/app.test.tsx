import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { photos, sessions } from '@/db/schema';
import { MINUTE } from '@/domain/time/clock';
import { addGame } from '@/journal/games/addGame';
import { startTimer } from '@/journal/timer/timerCommands';
import { openNotifications } from '@/platform/notifications';
import { notificationsStandIn } from '@/testing/phoneStandIns';
import { photoLibrary } from '@/testing/photoLibrary';
import { find, findText, press, renderApp, type } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: jest.fn() }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));
jest.mock('@/platform/pictures', () => ({
  pictures: {
    interrupted: async () => [],
    scale: async () => ({ bytes: new Uint8Array([1]), width: 4, height: 3 }),
  },
}));

async function phone() {
  const journal = await testJournal();
  const tray = notificationsStandIn(journal.clock);
  openNotifications.mockReturnValue(tray);
  return { journal, tray };
}

test(`a first evening on ${Platform.OS}: play, a break, a screenshot, Save, and Russian`, async () => {
  const { journal, tray } = await phone();
  const startedAt = journal.clock.now();
  const { returnToApp } = await renderApp(journal, 'play');
  await find('button', 'Dice');
  expect(screen.queryByText('Phone games')).toBeNull();
  expect(tray.askPermission).not.toHaveBeenCalled();

  await press('Start');
  await type('Find or add a game', 'Star Drift');
  await press(/Video/);
  await waitFor(() => expect(tray.waiting).not.toBeNull());
  expect(tray.timer).toMatchObject({ title: 'Star Drift', countsFrom: startedAt });

  journal.clock.pass(91);
  await returnToApp();
  await press('Take a break');
  await waitFor(() =>
    expect(tray.timer).toMatchObject({ body: 'Paused at 1:31:00', countsFrom: null }),
  );
  expect(screen.queryByTestId('break-prompt')).toBeNull();

  const image = (id, minute, filename) => ({
    id,
    filename,
    mediaType: 'image',
    creationTime: startedAt + minute * MINUTE,
  });
  photoLibrary.assets = [
    image('a', 5, 'IMG.jpg'),
    image('b', 30, 'Screenshot.png'),
    image('c', -5, 'Screenshot.png'),
  ];
  photoLibrary.permission = { granted: false, canAskAgain: true };
  photoLibrary.answer = { granted: true, accessPrivileges: 'limited' };
  await press('Finish');
  await press('Find screenshots');
  await findText(/only the photos that you chose/);
  await find('checkbox', 'Photo at 20:05');
  const offered = screen.getAllByRole('checkbox', { name: / at /, checked: false });
  expect(offered.map((it) => it.props.accessibilityLabel)).toEqual([
    'Screenshot at 20:30',
    'Photo at 20:05',
  ]);
  await press('Screenshot at 20:30', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Screenshot at 20:30', checked: true });

  await press('Save');
  await find('button', 'Start');
  expect(await journal.db.select().from(sessions)).toMatchObject([{ activeMs: 91 * MINUTE }]);
  expect(await journal.db.select().from(photos)).toMatchObject([{ origin: 'screenshot' }]);
  await waitFor(() => expect([tray.timer, tray.waiting, tray.shown]).toEqual([null, null, null]));
  expect(tray.askPermission).toHaveBeenCalledTimes(1);

  await press('More', 'tab');
  await press(/Settings/);
  await press('Русский', 'radio');
  expect(await find('tab', 'Играть')).toBeOnTheScreen();
});

test('with photos denied and notifications broken, the pet still speaks and the session saves', async () => {
  const { journal, tray } = await phone();
  tray.showTimer = tray.isAllowed = () => Promise.reject(new Error('No notification service'));
  photoLibrary.permission = { granted: false, canAskAgain: false };
  const gameId = await addGame(journal, { title: 'Star Drift', kind: 'video' });
  await startTimer(journal, { gameId, agoMs: 100 * MINUTE });
  await renderApp(journal, 'play');
  await press('Keep playing');
  await press('Finish');
  await findText(/Without access to photos/);
  await press('Save');
  await find('button', 'Start');
  expect(await journal.db.$count(sessions)).toBe(1);
});

test('a screen that breaks says why, and shows the way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const journal = await testJournal();
  await journal.database.alone((driver) => driver.exec('drop table rolls'));
  await renderApp(journal, 'play/dice');
  await findText('This screen broke');
  await findText(/no such table: rolls/);
  await press('Back to the tavern');
  expect(await find('tab', 'Tavern')).toBeSelected();
  logged.mockRestore();
});
