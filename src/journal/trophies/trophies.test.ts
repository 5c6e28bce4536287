import { gameKinds } from '@/domain/games/game';
import { genres } from '@/domain/games/genres';
import { blankSeat } from '@/domain/sessions/draft';
import { cosmeticIds } from '@/domain/shop/cosmetics';
import { addDays } from '@/domain/time/days';
import { allTrophies, ladderIds, ladders, tiers } from '@/domain/trophies/trophies';
import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';
import { madeUpPhoto } from '@/testing/fullJournal';
import { logPlay, mustSave, testJournal } from '@/testing/testJournal';
import { recordBackup } from '../backup/reminder';
import { seatByFire } from '../creatures/fireSeats';
import { addGame } from '../games/addGame';
import { addPlayer } from '../players/playerCommands';
import { buyCosmetic } from '../shop/shopCommands';
import { recordSharedCard } from '../tallies/tally';
import { finishTimer, pauseTimer, resumeTimer, startTimer } from '../timer/timerCommands';
import { logFromSheet } from '../tools/handOverSheet';
import { roll } from '../tools/rolls';
import { getTable } from '../tools/table';
import { getTurnTimer, passTheTurn, pickFirstPlayer } from '../tools/turns';
import { upkeep } from '../upkeep';
import { openCabinet } from './trophies';

test('there are 285 to 299 in four tiers, 36 or more of them secret, each with a name of its own in both languages', () => {
  expect(allTrophies.length).toBeGreaterThanOrEqual(285);
  expect(allTrophies.length).toBeLessThanOrEqual(299);
  expect(allTrophies.filter((it) => 'secret' in it).length).toBeGreaterThanOrEqual(36);
  expect(new Set(allTrophies.map((it) => it.tier))).toEqual(new Set(tiers));
  for (const { trophyTexts } of [en, ru]) {
    for (const id of ladderIds)
      expect([id, trophyTexts.ladders[id].names.length]).toEqual([id, ladders[id].targets.length]);
    const names = [
      ...Object.values(trophyTexts.ladders).flatMap((it) => it.names),
      ...Object.values(trophyTexts.secrets).map((it) => it.name),
    ];
    expect(names.filter((name, at) => names.indexOf(name) !== at)).toEqual([]);
  }
});

test('an empty journal has none, and a session that is left out earns none', async () => {
  const journal = await testJournal();
  expect((await openCabinet(journal)).earned).toEqual({});
  await logPlay(journal, await addGame(journal, { title: 'A', kind: 'card' }), { leftOut: true });
  expect(Object.keys((await openCabinet(journal)).earned)).toEqual(['library-1']);
});

test('every trophy can be earned through the real commands', async () => {
  const journal = await testJournal({ now: '2020-01-01T08:00' });
  const { clock } = journal;
  const times = async (count, act) => {
    for (let at = 0; at < count; at++) await act(at);
  };
  const [games, friends] = [[], []];
  await times(200, async (at) =>
    games.push(
      await addGame(journal, {
        title: `G${at}`,
        kind: gameKinds[at % 5],
        genres: [...genres],
        platform: `P${at % 7}`,
        status: 'finished',
        rating: at % 11,
        year: [1975, 2020][at % 2],
      }),
    ),
  );
  await times(40, async (at) => friends.push(await addPlayer(journal, { name: `F${at}` })));
  const table = (scores, rules = {}) => ({
    mode: 'competitive',
    scoring: 'high',
    seats: scores.map(([id, scoreText, more]) => ({ ...blankSeat(id), scoreText, ...more })),
    ...rules,
  });
  const duel = (mine, theirs, rules?) =>
    table(
      [
        ['me', mine],
        [friends[0], theirs],
      ],
      rules,
    );
  const tables = [
    duel('1001', '1000'),
    duel('0', '5'),
    duel('-1', '5', { scoring: 'low' }),
    duel('2', '2'),
    duel('', '', { mode: 'coop', outcome: 'win' }),
    table(
      [
        ['me', '1', { team: 0, role: 'Bard' }],
        [friends[1], '5', { team: 1 }],
      ],
      { mode: 'teams' },
    ),
    table(
      [
        ['me', '1', { winner: true }],
        [friends[0], '5'],
      ],
      { winnersByHand: true },
    ),
  ];

  await times(2000, async (at) => {
    clock.set(`${addDays('2020-01-01', at)}T${['12:00', '05:30', '23:30'][at % 3]}`);
    const minutes = [1, 42, 200, 180][at % 4];
    clock.pass(minutes);
    if (at % 7 === 0) await upkeep(journal);
    const crowd =
      at > 100 &&
      at < 141 &&
      table([['me', '1'], [friends[at - 101], '0'], ...Array(6).fill([null, ''])]);
    await logPlay(journal, games[at < 200 ? at : at % 5], {
      ...(at === 1
        ? table([
            [friends[0], '1'],
            [friends[1], '2'],
          ])
        : crowd || tables[at % 7]),
      minutes,
      mood: 1 + (at % 5),
      note: 'x'.repeat(at % 500),
      location: `L${at % 5}`,
      moments:
        at < 200 ? ['boss', 'credits', 'complete'].map((kind) => ({ kind, label: null })) : [],
      photos: at < 200 ? [await madeUpPhoto(journal, 20)] : [],
      ...(at === 600 && { note: 'x'.repeat(500) }),
    });
  });
  await times(20, (at) => logPlay(journal, games[100 + at]));
  await times(50, async () => {
    clock.pass(24 * 60);
    await startTimer(journal, { gameId: games[0], agoMs: 600_000 });
    await pauseTimer(journal);
    clock.pass(5);
    await resumeTimer(journal);
    await mustSave(journal, await finishTimer(journal));
    await pickFirstPlayer(journal, 3);
    await mustSave(
      journal,
      await logFromSheet(journal, { table: await getTable(journal), names: [] }, games[1]),
    );
  });
  await times(100, () => roll(journal, { count: 10, sides: 20, modifier: 0 }));
  await times(1000, async () => passTheTurn(journal, (await getTurnTimer(journal)).turn, 3));
  await times(48, (at) => buyCosmetic(journal, cosmeticIds[at]));
  await times(3, (at) => seatByFire(journal, ['ember', 'duck', 'owl'][at], at + 1));
  await recordBackup(journal);
  await recordSharedCard(journal);

  const { earned } = await openCabinet(journal);
  expect(allTrophies.filter(({ id }) => !earned[id]).map(({ id }) => id)).toEqual([]);
});
