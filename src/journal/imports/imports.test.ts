import { creatures, games, gold, meals, outsideIds, players, seats, sessions } from '@/db/schema';
import { ME } from '@/domain/players/player';
import { bringIn, opened, preview, sample } from '@/testing/importing';
import { logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { history } from '../exports/history';
import { addGame } from '../games/addGame';
import { findGame } from '../games/gameChoices';
import { deleteGame, mergeGames } from '../games/removeGame';
import { addPlayer } from '../players/playerCommands';
import { deleteSession } from '../sessions/deleteSession';
import { openEdit } from '../sessions/sessionDrafts';
import { runImport } from './runImport';
import { journalTotals } from './totals';
import { undoImport } from './undoImport';

const bgStats = sample('bgstats.json');
const changed = (change) => {
  const file = JSON.parse(bgStats);
  change(file);
  return JSON.stringify(file);
};
const dump = ({ db }) =>
  Promise.all(
    [games, players, sessions, seats, outsideIds].map((table) => db.select().from(table)),
  );
const idOf = async ({ db }, title) =>
  (await db.select().from(games)).find((game) => game.title === title).id;
const edit = async (journal, id, fields) =>
  mustSave(journal, { ...(await openEdit(journal, id)).draft, ...fields });

test('BG Stats plays keep their results, and earn trophies but no food, gold or creatures', async () => {
  const journal = await testJournal();
  const { trophies } = await bringIn(journal, bgStats);
  const all = await history(journal);
  expect(
    all
      .map(({ mode, outcome, played }) => `${mode} ${outcome}${played ? '' : ' without me'}`)
      .sort(),
  ).toEqual([
    'competitive draw',
    'competitive loss',
    'competitive none',
    'competitive none without me',
    'competitive win',
    'coop loss',
    'coop win',
    'teams win',
  ]);
  expect(all[1]).toMatchObject({
    startedAt: journal.clock.at('2025-03-07T19:30'),
    location: 'Kitchen',
    seats: [
      { playerId: ME, score: 52 },
      { name: 'Ann', score: 21.7 },
    ],
  });
  expect(all[2]).toMatchObject({ day: '2025-03-08', startedAt: null, activeMs: null });
  expect(trophies).toBeGreaterThan(0);
  expect(
    await Promise.all([meals, gold, creatures].map((table) => journal.db.$count(table))),
  ).toEqual([0, 0, 1]);
});

test('the same file imported twice changes nothing, with or without ids', async () => {
  const trimmed = changed((file) => {
    file.plays.push(file.plays[0]);
    for (const record of [...file.games, ...file.players, ...file.plays]) delete record.uuid;
  });
  for (const [file, count] of [
    [bgStats, 8],
    [trimmed, 9],
  ]) {
    const journal = await testJournal();
    expect((await bringIn(journal, file)).sessions).toBe(count);
    const before = await dump(journal);
    expect((await bringIn(journal, file.replace(/a1b2c3d4/g, 'A1B2C3D4'))).importId).toBeNull();
    expect(await dump(journal)).toEqual(before);
  }
});

test('records are matched by name, but two with different ids in one source never merge', async () => {
  const journal = await testJournal();
  const mine = await addGame(journal, { title: 'HARBOR lights', kind: 'board', rating: 3 });
  await addPlayer(journal, { name: 'ann' });
  const twins = changed((file) => {
    file.games.push({ ...file.games[0], id: 9, uuid: 'second-copy' });
    file.players.push({ id: 9, uuid: 'another-ann', name: 'Ann' });
  });
  expect(await bringIn(journal, twins)).toMatchObject({ games: 4, players: 2, changedGames: 1 });
  expect(await findGame(journal, mine)).toMatchObject({ rating: 3, year: 2019 });
  expect(
    (await bringIn(journal, sample('bgg-collection.csv').replace(/Harbor Lights/, 'Hafenlichter')))
      .games,
  ).toBe(1);
});

test('a later file adds only what is new, and keeps edits, merges and deletions', async () => {
  const journal = await testJournal();
  await bringIn(journal, bgStats);
  const [, first, second] = await history(journal);
  await edit(journal, first.id, { note: 'Mine' });
  await deleteSession(journal, second.id);
  await deleteGame(journal, await idOf(journal, 'Never Opened'));
  const kept = await addGame(journal, { title: 'Kept', kind: 'board' });
  for (const title of ['Harbor Lights', 'Lantern Watch', 'Ёлки и зёрна'])
    await mergeGames(journal, await idOf(journal, title), kept);

  const later = sample('bgstats-later.json');
  expect(await preview(journal, later)).toMatchObject({
    knownSessions: 7,
    deleted: 2,
    duplicates: [],
  });
  expect(await bringIn(journal, later)).toMatchObject({ sessions: 1, games: 0, players: 0 });
  expect((await history(journal, kept)).map(({ note }) => note)).toContain('Mine');
  expect(await journalTotals(journal)).toMatchObject({ games: 1, sessions: 8 });
});

test('a play of the same game and day from elsewhere is offered as a duplicate, one for one', async () => {
  const journal = await testJournal();
  await bringIn(journal, bgStats);
  const sheet = `Date,Game\n${'2025-03-07,Harbor Lights\n'.repeat(2)}`;
  expect(await preview(journal, sheet)).toMatchObject({
    counts: { sessions: 1 },
    duplicates: [{ day: '2025-03-07' }],
  });
  expect((await bringIn(journal, sheet)).sessions).toBe(1);
  expect((await bringIn(journal, sheet)).sessions).toBe(0);
  expect((await bringIn(journal, sheet, { withDuplicates: true })).sessions).toBe(1);
});

test('who I am is asked once', async () => {
  const journal = await testJournal();
  const anonymous = (text) => text.replace('meRefId', 'gone');
  const owner = opened(bgStats).reading.me;
  expect((await preview(journal, anonymous(bgStats))).me).toEqual([undefined]);
  await bringIn(journal, anonymous(bgStats), { me: { 0: owner } });
  await bringIn(journal, anonymous(sample('bgstats-later.json')));
  expect(await journalTotals(journal)).toMatchObject({ firstPlaces: 5 });
});

test('a lifetime total is less the time logged, counts once, and is undone', async () => {
  const journal = await testJournal();
  const gameId = await addGame(journal, { title: 'Ember Road', kind: 'video', priorMinutes: 7 });
  const prior = async () => (await findGame(journal, gameId)).priorMinutes;
  const playnite = sample('playnite.csv');
  await logPlay(journal, gameId, { minutes: 120 });
  const first = await bringIn(journal, playnite);
  await logPlay(journal, gameId, { minutes: 60 });
  await bringIn(journal, playnite);
  expect(await prior()).toBe(5880);
  const second = await bringIn(journal, playnite.replace('360000', '3600'));
  expect(await prior()).toBe(0);
  await undoImport(journal, second.importId);
  await undoImport(journal, first.importId);
  expect(await journal.db.select().from(games)).toMatchObject([{ priorMinutes: 7, rating: null }]);
});

test('undo in any order, or a cancel, leaves the journal as it was', async () => {
  const journal = await testJournal();
  await logPlay(journal, await addGame(journal, { title: 'Harbor Lights', kind: 'board' }));
  const before = await dump(journal);
  expect(await runImport(journal, [opened(bgStats)], {}, { signal: { aborted: true } })).toBeNull();
  expect(await dump(journal)).toEqual(before);
  const batches = [
    await bringIn(journal, bgStats),
    await bringIn(journal, sample('sheet-russian.csv')),
  ];
  for (const { importId } of batches) await undoImport(journal, importId);
  expect(await dump(journal)).toEqual(before);
});

test('undo keeps an edited session with its game and players, and importing again does not double it', async () => {
  const journal = await testJournal();
  const { importId } = await bringIn(journal, bgStats);
  await edit(journal, (await history(journal))[1].id, { note: 'Mine' });
  expect(await undoImport(journal, importId)).toBe(1);
  expect((await dump(journal)).slice(0, 3).map((rows) => rows.length)).toEqual([1, 2, 1]);
  expect(await bringIn(journal, bgStats)).toMatchObject({ sessions: 7, games: 3, players: 1 });
});

test('a library gives its games their details, which a second library leaves alone', async () => {
  const journal = await testJournal();
  await bringIn(journal, sample('playnite.csv'));
  await bringIn(journal, 'Game,Genre,Rating,Year\nEmber Road,RPG,2,2020');
  expect(await findGame(journal, await idOf(journal, 'Ember Road'))).toMatchObject({
    kind: 'video',
    status: 'finished',
    rating: 9,
    year: 2020,
    maker: 'Tiny Forge',
    genres: ['adventure', 'rpg'],
  });
});

test('a board game stays apart from the video game of its name, and joins a card game', async () => {
  const journal = await testJournal();
  await addGame(journal, { title: 'Lantern Watch', kind: 'card' });
  expect(await bringIn(journal, bgStats)).toMatchObject({ games: 3 });
  const library = sample('playnite.csv').replace('Ember Road', 'Harbor Lights');
  expect(await bringIn(journal, library)).toMatchObject({ games: 2, changedGames: 0 });
  expect(await journalTotals(journal)).toMatchObject({ priorMinutes: 6000 });
});
