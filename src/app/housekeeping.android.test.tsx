import { renderHook } from '@testing-library/react-native';
import { MINUTE } from '@/domain/time/clock';
import { JournalContext } from '@/features/shell/useJournal';
import { sweepUnused } from '@/journal/backup';
import { addGame } from '@/journal/games/addGame';
import { upkeep } from '@/journal/upkeep';
import { testJournal } from '@/testing/testJournal';
import { useHousekeeping } from './useHousekeeping';

jest.mock('@/journal/backup', () => ({ takeDailySnapshot: jest.fn(), sweepUnused: jest.fn() }));

test("the launch's own upkeep does not stop the sweep, and a later change does", async () => {
  const journal = await testJournal();
  jest.useFakeTimers();
  journal.clock.pass(7 * 24 * 60);
  const opening = Promise.withResolvers();
  void journal.database.alone(() => opening.promise);
  void upkeep(journal);
  await renderHook(useHousekeeping, {
    wrapper: ({ children }) => <JournalContext value={journal}>{children}</JournalContext>,
  });
  opening.resolve();
  await jest.advanceTimersByTimeAsync(MINUTE);

  const [, , untouched] = sweepUnused.mock.lastCall;
  expect(untouched()).toBe(true);
  await addGame(journal, { title: 'Golf', kind: 'card' });
  expect(untouched()).toBe(false);
});
