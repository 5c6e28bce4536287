import { act, screen } from '@testing-library/react-native';
import { addGame } from '@/journal/games/addGame';
import { startTimer } from '@/journal/timer/timerCommands';
import { countingDriver } from '@/testing/countingDriver';
import { find, findText, renderApp } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 600)));

test('a tick of the timer redraws its label alone, and reads nothing', async () => {
  const driver = countingDriver();
  const journal = await testJournal({ driver });
  await startTimer(journal, {
    gameId: await addGame(journal, { title: 'Ember Road', kind: 'video' }),
  });
  await renderApp(journal, 'play');
  await find('button', 'Pause');
  await settle();
  const neighbour = () => screen.getByText('Playing').props;
  const before = neighbour();
  const statements = await driver.during(async () => {
    journal.clock.pass(1);
    await findText('0:01:00');
  });
  expect(statements).toEqual([]);
  expect(neighbour()).toBe(before);
});
