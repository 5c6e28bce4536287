import * as fc from 'fast-check';
import { questsInLine, questSlots, questTemplates } from '@/domain/quests/quests';
import { levelsFilled, seasonLevel } from '@/domain/seasons/season';
import { blankSeat } from '@/domain/sessions/draft';
import { cosmeticIds } from '@/domain/shop/cosmetics';
import { MINUTE } from '@/domain/time/clock';
import { addDays } from '@/domain/time/days';
import { allRows } from '@/testing/fullJournal';
import { logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { deleteGame } from '../games/removeGame';
import { goldBalance } from '../gold/ledger';
import { addPlayer } from '../players/playerCommands';
import { listSeasons } from '../seasons/seasons';
import { deleteSession } from '../sessions/deleteSession';
import { newDraft } from '../sessions/newDraft';
import { saveSession } from '../sessions/saveSession';
import { openEdit } from '../sessions/sessionDrafts';
import { buyCosmetic } from '../shop/shopCommands';
import { finishTimer, startTimer } from '../timer/timerCommands';
import { upkeep } from '../upkeep';
import { claimRewards, rewardsWaiting, swapQuest, weekQuests } from './quests';

async function withShelf(now, zone?) {
  const journal = await testJournal({ now, zone });
  const games = [
    await addGame(journal, { title: 'A', kind: 'video', genres: ['rpg'] }),
    await addGame(journal, { title: 'B', kind: 'board', genres: ['party'] }),
  ];
  return { journal, games };
}

async function travel(journal, time) {
  journal.clock.set(time);
  await upkeep(journal);
}

const keen = {
  note: 'Fun',
  mood: 4,
  location: 'Home',
  outcome: 'win',
  moments: [{ kind: 'boss', label: null }],
};

test('there are 24 templates or more, and every journal has a feasible quest and a swap for each slot', async () => {
  expect(Object.keys(questTemplates).length).toBeGreaterThanOrEqual(24);
  const few = fc.nat(3);
  await fc.assert(
    fc.property(
      fc.record({
        daysLeft: fc.integer({ min: 1, max: 7 }),
        games: few,
        kinds: few,
        genres: few,
        players: few,
        dustyGames: few,
        unplayedGames: few,
      }),
      fc.nat(500),
      (means, week) => {
        for (const slot of questSlots)
          expect(
            questsInLine(slot, addDays('2026-01-05', 7 * week), means).length,
          ).toBeGreaterThanOrEqual(2);
      },
    ),
    { seed: 1 },
  );
});

test('quests turn at Monday 00:00, keep through a zone change, and come back after a wrong clock', async () => {
  const { journal, games } = await withShelf('2026-11-01T03:30', 'America/Los_Angeles');
  await logPlay(journal, games[0]);
  const real = [await weekQuests(journal), await listSeasons(journal)];
  journal.clock.flyTo('America/Denver');
  await travel(journal, '2026-11-01T23:59');
  expect([await weekQuests(journal), await listSeasons(journal)]).toEqual(real);
  await travel(journal, '2027-11-01T12:00');
  expect((await listSeasons(journal))[0]).toMatchObject({ firstDay: '2027-10-01', xp: 0 });
  await travel(journal, '2026-11-01T12:00');
  expect((await weekQuests(journal)).map((it) => it.templateId)).toEqual(
    real[0].map((it) => it.templateId),
  );
  expect((await listSeasons(journal))[0].firstDay).toBe('2026-10-01');
  await travel(journal, '2026-11-02T00:00');
  expect((await weekQuests(journal)).map((it) => it.monday)).toEqual(Array(3).fill('2026-11-02'));
});

test("Sunday 23:30 to Monday 01:30 counts in Sunday's quests and not in Monday's, and the necro cat arrives", async () => {
  const { journal, games } = await withShelf('2026-03-08T23:30');
  journal.clock.pass(120);
  expect((await logPlay(journal, games[0], { ...keen, minutes: 120 })).rewards.arrivals).toContain(
    'necroCat',
  );
  const { quests } = await allRows(journal);
  const moved = (monday) => quests.filter((it) => it.monday === monday && it.progress > 0).length;
  expect(moved('2026-03-02')).toBeGreaterThan(0);
  expect(moved('2026-03-09')).toBe(0);
});

test.each([
  ['ran past midnight', '23:00', 65, 32],
  ['was saved after midnight', '22:00', 115, 57],
])('a timer on 31 March that %s earns the XP of its own season', async (_, from, minutes, xp) => {
  const { journal, games } = await withShelf(`2026-03-31T${from}`);
  await startTimer(journal, { gameId: games[0] });
  journal.clock.pass(minutes);
  const draft = await finishTimer(journal);
  await travel(journal, '2026-04-01T00:05');
  await mustSave(journal, draft);
  await logPlay(journal, games[0], { start: '2026-03-30T10:00' });
  expect(await listSeasons(journal)).toMatchObject([
    { firstDay: '2026-04-01', xp: 0 },
    { firstDay: '2026-01-01', xp: 120 + xp },
  ]);
});

test("Sunday's timer moves the same quests, and pays for them, whether it is saved before midnight or after", async () => {
  async function savedAt(time) {
    const { journal, games } = await withShelf('2026-03-15T22:00');
    await startTimer(journal, { gameId: games[0] });
    journal.clock.pass(115);
    const draft = await finishTimer(journal);
    await travel(journal, time);
    await mustSave(journal, { ...draft, ...keen });
    await travel(journal, '2026-03-16T09:00');
    return { quests: await weekQuests(journal, '2026-03-09'), gold: await goldBalance(journal) };
  }
  const late = await savedAt('2026-03-16T00:05');
  expect(late.quests.some((quest) => quest.progress > 0)).toBe(true);
  expect(late).toEqual(await savedAt('2026-03-15T23:55'));
});

test('a journal begun on a Sunday is not asked to play on two days', async () => {
  const easyQuests = async (weekday) => {
    const { journal } = await withShelf('2026-01-01T12:00');
    const set = [];
    for (let week = 0; week < 30; week++) {
      await travel(journal, `${addDays('2026-01-04', 7 * week + weekday)}T12:00`);
      set.push((await weekQuests(journal))[0].templateId);
    }
    return set;
  };
  expect(await easyQuests(6)).toContain('twoDays');
  expect(await easyQuests(7)).not.toContain('twoDays');
});

test.each(['a double tap', 'the end of the week and season'])(
  'one swap a week, and %s claims once',
  async (claimer) => {
    const { journal, games } = await withShelf('2026-03-28T15:00');
    expect([await swapQuest(journal, 'journal'), await swapQuest(journal, 'easy')]).toEqual([
      true,
      false,
    ]);
    for (const day of ['26', '27', '28'])
      await logPlay(journal, games[day % 2], {
        ...keen,
        start: `2026-03-${day}T10:00`,
        minutes: day === '28' ? 30 : 120,
      });
    const done = (await weekQuests(journal)).filter((it) => it.doneOn);
    const before = await goldBalance(journal);
    if (claimer === 'a double tap') {
      expect(await rewardsWaiting(journal)).toBe(true);
      const paid = await Promise.all([claimRewards(journal), claimRewards(journal)]);
      expect(paid).toEqual([(await goldBalance(journal)) - before, 0]);
      expect(await rewardsWaiting(journal)).toBe(false);
      expect(paid[0]).toBeGreaterThan(30 * done.length);
    }
    await travel(journal, '2026-04-01T09:00');
    const [current, past] = await listSeasons(journal);
    expect([current.xp, past.xp]).toEqual([0, 180 + 135 + 30 + 80 * done.length]);
    expect(await goldBalance(journal)).toBe(before + 30 * done.length + 20 * levelsFilled(past.xp));
  },
);

test('whatever happens, gold is its ledger and never negative, nothing pays twice, and nothing earned is lost', async () => {
  const step = fc.record({
    act: fc.constantFrom('log', 'log', 'log', 'edit', 'delete', 'claim', 'buy', 'jump', 'fly'),
    n: fc.nat(400),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
      const { journal, games } = await withShelf('2026-03-25T20:00');
      const { clock } = journal;
      const twice = (command) => Promise.all([command(), command()]);
      let before = await allRows(journal);
      for (const { act, n } of steps) {
        const some = before.sessions[n % (before.sessions.length || 1)]?.id;
        const resized = (draft) => ({
          ...draft,
          ...keen,
          timing: {
            ...draft.timing,
            startedAt: draft.timing.startedAt - n * MINUTE,
            activeMs: (n + 1) * MINUTE,
          },
        });
        const draft =
          act === 'log'
            ? await newDraft(journal, games[n % 2])
            : act === 'edit' && some && (await openEdit(journal, some)).draft;
        if (draft) await twice(() => saveSession(journal, resized(draft)));
        if (act === 'delete' && some) await deleteSession(journal, some);
        if (act === 'claim') await twice(() => claimRewards(journal));
        if (act === 'buy') await twice(() => buyCosmetic(journal, cosmeticIds[n % 8]));
        if (act === 'jump') clock.pass((n - 120) * 60);
        if (act === 'fly') clock.flyTo(['Pacific/Kiritimati', 'Pacific/Honolulu'][n % 2]);
        await twice(() => upkeep(journal));

        const now = await allRows(journal);
        const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
        expect(await goldBalance(journal)).toBe(sum(now.gold, 'amount'));
        expect(sum(now.gold, 'amount')).toBeGreaterThanOrEqual(0);
        expect(now.gold.slice(0, before.gold.length)).toEqual(before.gold);
        expect(now.trophies).toEqual(expect.arrayContaining(before.trophies));
        for (const [table, field] of [
          ['creatures', 'xp'],
          ['seasons', 'xp'],
          ['quests', 'progress'],
          ['meals', 'fullMinutes'],
        ]) {
          expect(sum(now[table], field)).toBeGreaterThanOrEqual(sum(before[table], field));
        }
        const paid = (reason) => now.gold.filter((line) => line.reason === reason);
        expect([paid('quest').length, paid('season').length, paid('purchase').length]).toEqual([
          sum(now.quests, 'claimed'),
          sum(now.seasons, 'claimedLevels'),
          now.cosmetics.filter((it) => it.source === 'shop').length,
        ]);
        expect(now.meals.length - before.meals.length).toBeLessThanOrEqual(1);
        before = now;
      }
    }),
    { seed: 6, numRuns: 12 },
  );
});

describe('a simulated year', () => {
  /** Someone who fills in the form and follows the quests as far as their hours allow. */
  async function year(hoursAWeek, playDays) {
    const { journal, games } = await withShelf('2024-01-01T08:00');
    const seats = ['me', await addPlayer(journal, { name: 'Ann' })].map((id) => blankSeat(id));
    let finishedInWeek = null;
    for (let week = 0; week < 52; week++) {
      for (const [at, day] of playDays.entries()) {
        const minutes = (hoursAWeek * 60) / playDays.length;
        await travel(journal, `${addDays('2024-01-01', 7 * week + day)}T12:00`);
        journal.clock.pass(minutes);
        await logPlay(journal, games[at % 2], { ...keen, minutes, ...(at % 2 && { seats }) });
      }
      await claimRewards(journal);
      if (levelsFilled((await listSeasons(journal))[0].xp) === 30)
        finishedInWeek ??= (week % 13) + 1;
    }
    await travel(journal, '2025-01-01T12:00');
    return {
      gold: await goldBalance(journal),
      levels: (await listSeasons(journal)).slice(1).map(({ xp }) => seasonLevel(xp)),
      finishedInWeek,
    };
  }

  test('3 hours a week reach level 24 in every season', async () => {
    expect(Math.min(...(await year(3, [1, 5])).levels)).toBeGreaterThanOrEqual(24);
  });

  test('10 hours finish a season in week 10 or later, and 30 earn at most 25% more gold', async () => {
    const [ten, thirty] = [await year(10, [0, 2, 4, 5]), await year(30, [0, 1, 2, 3, 4, 5, 6])];
    expect(ten.finishedInWeek).toBeGreaterThanOrEqual(10);
    expect(thirty.gold / ten.gold).toBeLessThanOrEqual(1.25);
  });
});

test('a quest that needed a deleted game gives way, and the free swap is kept', async () => {
  const { journal, games } = await withShelf('2026-01-05T12:00');
  const needTwo = ['twoGames', 'twoKinds', 'twoGenres'];
  const variety = async () => (await weekQuests(journal))[2].templateId;
  for (let week = 1; !needTwo.includes(await variety()); week++)
    await travel(journal, `${addDays('2026-01-05', 7 * week)}T12:00`);
  const set = await variety();
  await deleteGame(journal, await addGame(journal, { title: 'Spare', kind: 'card' }));
  expect(await variety()).toBe(set);
  await deleteGame(journal, games[1]);
  expect(needTwo).not.toContain(await variety());
  expect(await swapQuest(journal, 'variety')).toBe(true);
});
