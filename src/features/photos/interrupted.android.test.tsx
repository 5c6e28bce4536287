import { screen, waitFor } from '@testing-library/react-native';
import { photos } from '@/db/schema';
import { addGame } from '@/journal/games/addGame';
import { pickingFor } from '@/journal/photos/interruptedPhotos';
import { finishTimer, startTimer } from '@/journal/timer/timerCommands';
import { pictures } from '@/platform/pictures';
import { findText, press, renderApp } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));
jest.mock('@/platform/pictures', () => ({
  pictures: {
    interruptible: true,
    scale: async () => ({ bytes: new Uint8Array([1]), width: 4, height: 3 }),
  },
}));

const PATIENCE = { timeout: 30_000 };
const shot = { uri: 'file:///a.jpg', takenAt: null, origin: 'camera' };

/** Takes a photo from this link, and closes the app while the camera is open. */
async function killedInCamera(journal, link) {
  const pending = [];
  pictures.interrupted = async () => pending.splice(0);
  pictures.fromCamera = () => new Promise(() => pending.push(shot));
  await renderApp(journal, link);
  await press('Camera');
  await waitFor(() => expect(pending).toHaveLength(1), PATIENCE);
  await screen.unmount();
}

async function saveWithPhoto(journal) {
  await screen.findByTestId('photo', {}, PATIENCE);
  await press('Save');
  await waitFor(async () => expect(await journal.db.$count(photos)).toBe(1), PATIENCE);
  return (await journal.db.select().from(photos))[0];
}

test('a photo taken on the finish form is on it after a relaunch into Play', async () => {
  const journal = await testJournal();
  await startTimer(journal, { gameId: await addGame(journal, { title: 'Tower', kind: 'video' }) });
  journal.clock.pass(30);
  const { sessionId } = await finishTimer(journal);
  await killedInCamera(journal, 'play/finish');

  await renderApp(journal, 'play');
  expect(await saveWithPhoto(journal)).toMatchObject({ sessionId });
}, 120_000);

test("a photo taken on the log form waits for that form, and stays out of another game's album", async () => {
  const journal = await testJournal();
  const gameId = await addGame(journal, { title: 'Tower', kind: 'video' });
  const other = await addGame(journal, { title: 'Golf', kind: 'card' });
  await killedInCamera(journal, `play/log?game=${gameId}`);

  await renderApp(journal, `games/${other}`);
  await findText('Camera');
  await waitFor(async () => expect(await pickingFor(journal)).toBeNull(), PATIENCE);
  await screen.unmount();

  await renderApp(journal, `play/log?game=${gameId}`);
  expect(await saveWithPhoto(journal)).toMatchObject({ gameId, sessionId: expect.any(String) });
}, 120_000);
