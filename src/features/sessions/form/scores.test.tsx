import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addGame } from '@/journal/games/addGame';
import { find, findText, press, renderApp, type } from '@/testing/renderApp';
import { testJournal } from '@/testing/testJournal';

jest.mock('@/platform/notifications', () => ({ openNotifications: () => null }));
jest.mock('@/platform/usage', () => ({ openUsageSource: () => null }));

test("a score is typed on keys that have a minus, and -5 beats a guest's -12", async () => {
  const journal = await testJournal();
  await addGame(journal, { title: 'Golf', kind: 'card' });
  await renderApp(journal, 'play/log');
  await press('Golf');
  await press('Add Guest');
  await type('Score: Me', '-5');
  await type('Score: Guest', '-12');
  expect(screen.getByLabelText('Score: Me').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  );
  await findText('Win');
  expect(await find('checkbox', 'Winner: Guest')).not.toBeChecked();
}, 120_000);
