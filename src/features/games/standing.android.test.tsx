import { waitFor } from '@testing-library/react-native';
import { addGame } from '@/journal/games/addGame';
import { findGame } from '@/journal/games/gameChoices';
import { press, renderApp } from '@/testing/renderApp';
import { logPlay, testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));

test('a slip to another status and back keeps the day on which the game was finished', async () => {
  const journal = await testJournal();
  const id = await addGame(journal, { title: 'Tower', kind: 'video' });
  await logPlay(journal, id, { start: '2025-06-01T18:00', gameChanges: { finished: true } });
  await renderApp(journal, `games/${id}`);
  await press('Finished');
  for (const choice of ['Playing', 'Finished', '9']) await press(choice, 'radio');
  await waitFor(async () => expect((await findGame(journal, id)).rating).toBe(9));
  expect(await findGame(journal, id)).toMatchObject({
    status: 'finished',
    finishedOn: '2025-06-01',
  });
});
