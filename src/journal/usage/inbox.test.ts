import { drafts, games, sessions, stretches } from '@/db/schema';
import { MINUTE } from '@/domain/time/clock';
import { usageStandIn } from '@/testing/phoneStandIns';
import { logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { finishTimer, startTimer } from '../timer/timerCommands';
import { addStretches, dismissStretch, undoDismissal, waitingStretches } from './inbox';
import { linkableApps, linkApp, linkedGames, unlinkApp } from './links';
import { refreshStretches } from './refreshStretches';

const moss = { packageName: 'org.example.moss', label: 'Moss Miner', isGame: true };
const tiles = { packageName: 'org.example.tiles', label: 'Tiles', isGame: false };

async function phone() {
  const journal = await testJournal({ now: '2026-03-11T20:00' });
  const usage = usageStandIn(journal.clock);
  await linkApp(journal, moss, null);
  const [{ id: gameId }] = await linkedGames(journal);
  const inbox = async () => {
    await refreshStretches(journal, usage);
    return waitingStretches(journal);
  };
  return { journal, usage, gameId, inbox };
}
const minutes = (list) => list.map((stretch) => (stretch.endedAt - stretch.startedAt) / MINUTE);

test('refreshes and taps that race give one stretch and one session', async () => {
  const { journal, usage, gameId, inbox } = await phone();
  usage.play(moss.packageName, '2026-03-11T09:05', 30);
  const [waiting] = await Promise.all([inbox(), inbox(), inbox()]);
  expect(minutes(waiting)).toEqual([30]);

  await Promise.all([addStretches(journal, waiting), inbox(), addStretches(journal, waiting)]);
  expect(await inbox()).toEqual([]);
  expect(await journal.db.select().from(sessions)).toMatchObject([
    {
      gameId,
      source: 'usage',
      startedAt: journal.clock.at('2026-03-11T09:05'),
      activeMs: 30 * MINUTE,
    },
  ]);
});

test('a live timer and a detected stretch that cover the same ride: already logged', async () => {
  const { journal, usage, gameId, inbox } = await phone();
  await logPlay(journal, await addGame(journal, { title: 'Chess', kind: 'board' }), {
    start: '2026-03-11T12:00',
  });
  usage.play(moss.packageName, '2026-03-11T12:10', 10);
  await startTimer(journal, { gameId });
  usage.play(moss.packageName, '2026-03-11T20:01', 25);
  journal.clock.pass(30);
  const logged = async () => (await inbox()).map((stretch) => stretch.alreadyLogged);
  expect(await logged()).toEqual([true, false]);
  await mustSave(journal, await finishTimer(journal));
  expect(await logged()).toEqual([true, false]);
});

test('a game open during a refresh arrives whole afterwards, and a dismissed one stays away', async () => {
  const { journal, usage, inbox } = await phone();
  usage.play(moss.packageName, '2026-03-11T19:00', 90);
  expect(await inbox()).toEqual([]);
  journal.clock.set('2026-03-14T10:00');
  const waiting = await inbox();
  expect(minutes(waiting)).toEqual([90]);
  await dismissStretch(journal, waiting[0]);
  expect(await inbox()).toEqual([]);
  await undoDismissal(journal, waiting[0]);
  expect(await inbox()).toEqual(waiting);
});

test('nothing about an unlinked app is stored, and linking finds its past days', async () => {
  const { journal, usage, inbox } = await phone();
  usage.play(tiles.packageName, '2026-03-06T10:00', 15);
  usage.play(tiles.packageName, '2026-03-11T10:00', 5);
  const everything = async () =>
    JSON.stringify(
      await Promise.all([drafts, games, stretches].map((t) => journal.db.select().from(t))),
    );
  expect(await inbox()).toEqual([]);
  expect(await everything()).not.toContain(tiles.packageName);

  // The link lands while a refresh is reading only the last day.
  const { events } = usage;
  usage.events = async (from, to) => {
    await linkApp(journal, tiles, null);
    return events(from, to);
  };
  await inbox();
  expect(minutes(await inbox())).toEqual([5, 15]);

  await unlinkApp(journal, tiles.packageName);
  expect(await everything()).not.toContain(tiles.packageName);
});

test('days without access, or with a clock set a year ahead, hide nothing afterwards', async () => {
  const { journal, usage, inbox } = await phone();
  journal.clock.set('2027-03-11T20:00');
  usage.play(moss.packageName, '2027-03-11T10:00', 5);
  await inbox();
  usage.granted = false;
  usage.play(moss.packageName, '2026-03-12T10:00', 20);
  journal.clock.set('2026-03-16T20:00');
  await inbox();
  usage.granted = true;
  expect(minutes(await inbox())).toEqual([5, 20]);
});

test('the picker ranks games first and then by use, without those already linked', async () => {
  const { journal, usage } = await phone();
  const app = (label, isGame) => ({ packageName: label, label, isGame });
  usage.apps = [
    moss,
    app('Mail', false),
    app('Arc', true),
    app('Emulator', false),
    app('Zen', true),
  ];
  usage.used = { Emulator: 900, Zen: 5 };
  const ranked = await linkableApps(journal, usage);
  expect(ranked.map(({ label }) => label)).toEqual(['Zen', 'Arc', 'Emulator', 'Mail']);
});
