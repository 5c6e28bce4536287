import * as fc from 'fast-check';
import { creatures } from '@/db/schema';
import { isNotNull } from 'drizzle-orm';
import { MINUTE } from '@/domain/time/clock';
import { withStart } from '@/domain/sessions/timing';
import { firstPage, logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { foodHistory } from '../creatures/residents';
import { addGame } from '../games/addGame';
import { deleteSession, restoreSession } from '../sessions/deleteSession';
import { openEdit } from '../sessions/sessionDrafts';

async function withGame() {
  const journal = await testJournal({ now: '2026-03-15T23:00' });
  return { journal, game: await addGame(journal, { title: 'Ember Road', kind: 'video' }) };
}

const eaten = async (journal) =>
  (await foodHistory(journal, 'ember', firstPage)).map((meal) => meal.food);
const sum = (numbers) => numbers.reduce((total, it) => total + it, 0);

test('5 hours feed 180 + 60 minutes and pay for 180, however they are split or ordered', async () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 299 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(cuts, fc.boolean(), async (inside, backwards) => {
      const { journal, game } = await withGame();
      const marks = [0, ...inside.sort((a, b) => a - b), 300];
      const parts = marks.slice(1).map((end, at) => end - marks[at]);
      let gold = 0;
      for (const minutes of backwards ? parts.reverse() : parts)
        gold += (await logPlay(journal, game, { minutes })).rewards.gold.play;
      expect(sum(await eaten(journal))).toBeCloseTo(240 * 0.3);
      expect(gold).toBe(10 + 36);
    }),
    { seed: 2, numRuns: 15 },
  );
});

test('logging 3 h and deleting it ten times pays for 3 h, and feeds at half rate after the first', async () => {
  const { journal, game } = await withGame();
  const gold = [];
  for (let round = 0; round < 10; round++) {
    const { sessionId, rewards } = await logPlay(journal, game, { minutes: 180 });
    gold.push(rewards.gold.play);
    await deleteSession(journal, sessionId);
  }
  expect(sum(gold)).toBe(46);
  expect(await eaten(journal)).toEqual([...Array(9).fill(27), 54]);
});

test('an edit adds only the excess, also on another day, and undo adds nothing', async () => {
  const { journal, game } = await withGame();
  const { sessionId } = await logPlay(journal, game, { minutes: 60 });
  const edit = async (day, minutes) => {
    const { draft } = await openEdit(journal, sessionId);
    const timing = withStart(draft.timing, day, { hour: 10, minute: 0 }, journal.clock.zone());
    return (
      await mustSave(journal, { ...draft, timing: { ...timing, activeMs: minutes * MINUTE } })
    ).rewards.gold.play;
  };
  expect([
    await edit('2026-03-15', 30),
    await edit('2026-03-14', 60),
    await edit('2026-03-13', 90),
  ]).toEqual([0, 0, 6]);
  await restoreSession(journal, await deleteSession(journal, sessionId));
  expect(await eaten(journal)).toEqual([9, 18]);
});

test('a week pays five play days and 600 minutes', async () => {
  const { journal, game } = await withGame();
  const gold = [];
  for (let date = 9; date <= 15; date++) {
    const start = `2026-03-${String(date).padStart(2, '0')}T10:00`;
    gold.push((await logPlay(journal, game, { start, minutes: 200 })).rewards.gold.play);
  }
  expect(gold).toEqual([46, 46, 46, 22, 10, 0, 0]);
});

test('a back-dated session always feeds, and pays only within 14 days', async () => {
  const { journal, game } = await withGame();
  const recent = await logPlay(journal, game, { start: '2026-03-01T10:00' });
  const old = await logPlay(journal, game, { start: '2026-02-28T10:00' });
  expect([recent.rewards.gold.play, old.rewards.gold.play]).toEqual([22, 0]);
  expect(await eaten(journal)).toEqual([18, 18]);
});

test("the starter by the fire doubles a day's first session only", async () => {
  const { journal, game } = await withGame();
  await journal.db.update(creatures).set({ fireSeat: 1 }).where(isNotNull(creatures.speciesId));
  expect((await logPlay(journal, game)).rewards.gold).toEqual({ play: 22, fire: 22 });
  expect((await logPlay(journal, game)).rewards.gold).toEqual({ play: 12, fire: 0 });
});
