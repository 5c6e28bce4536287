import * as fc from 'fast-check';
import { countedGenres, gameKinds } from '@/domain/games/game';
import { blankSeat, tableResult } from '@/domain/sessions/draft';
import { pausesWithin, timingFrom } from '@/domain/sessions/timing';
import { profileOf } from '@/domain/stats/profile';
import { byWeekday, timeline } from '@/domain/stats/timeline';
import { HOUR, MINUTE } from '@/domain/time/clock';
import { timeOfDayAt } from '@/domain/time/days';
import { periodRange, periods } from '@/domain/time/periods';
import { logPlay, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { addPlayer } from '../players/playerCommands';
import { sessionTotals } from '../sessions/listSessions';
import { gameStats, hIndex } from './gameStats';
import { results, tableMates } from './tableStats';
import { hoursOfDay, playDays } from './timeStats';
import { yearReview } from './yearReview';

const games = [
  { title: 'A', kind: 'video', platform: 'PC', genres: ['rpg', 'action'], status: 'finished' },
  { title: 'B', kind: 'board', platform: null, genres: ['strategy'] },
  { title: 'C', kind: 'ttrpg', platform: null, genres: [] },
  { title: 'D', kind: 'video', platform: 'Switch', genres: ['action'] },
];

const session = fc.record({
  game: fc.nat(3),
  zone: fc.constantFrom('Europe/Berlin', 'America/Sao_Paulo', 'Asia/Kathmandu'),
  // Around a new year, a change of clocks and a change of season.
  day: fc.constantFrom(
    '2025-10-26',
    '2025-12-31',
    '2026-01-01',
    '2026-03-28',
    '2026-03-29',
    '2026-03-31',
    '2026-04-01',
  ),
  minute: fc.nat(1439),
  minutes: fc.integer({ min: 1, max: 600 }),
  pauses: fc.subarray([
    { afterMs: 10 * MINUTE, lengthMs: 75 * MINUTE },
    { afterMs: 90 * MINUTE, lengthMs: 7 * MINUTE },
  ]),
  lacks: fc.constantFrom(null, null, null, 'startedAt', 'activeMs'),
  leftOut: fc.constantFrom(false, false, false, true),
  mood: fc.constantFrom(null, 1, 3, 5),
  mode: fc.constantFrom('competitive', 'coop'),
  scores: fc.array(fc.option(fc.nat(2)), { minLength: 3, maxLength: 3 }),
});

const tally = (list) => ({
  sessions: list.length,
  activeMs: list.reduce((sum, it) => sum + (it.activeMs ?? 0), 0),
});
const grouped = (list, keysOf) =>
  Object.fromEntries(
    [...new Set(list.flatMap(keysOf))].map((key) => [
      key,
      tally(list.filter((it) => keysOf(it).includes(key))),
    ]),
  );
const byId = (rows, key = 'id') =>
  Object.fromEntries(
    rows.map((row) => [row[key], { sessions: row.sessions, activeMs: row.activeMs }]),
  );

function minuteByMinute(list) {
  const hours = Array(24).fill(0);
  for (const it of list.filter(({ startedAt }) => startedAt !== null)) {
    for (let played = 0; played < it.activeMs; played += MINUTE) {
      const paused = pausesWithin(it).reduce(
        (sum, pause) => sum + (pause.afterMs <= played ? pause.lengthMs : 0),
        0,
      );
      hours[timeOfDayAt(it.startedAt + played + paused, it.utcOffset).hour] += MINUTE;
    }
  }
  return hours;
}

async function journalOf(plays) {
  const journal = await testJournal({ now: '2026-04-03T12:00' });
  const ids = [];
  for (const game of games) ids.push(await addGame(journal, game));
  const people = [
    'me',
    await addPlayer(journal, { name: 'Ann' }),
    await addPlayer(journal, { name: 'Bob' }),
  ];
  const facts = [];
  for (const {
    game,
    zone,
    day,
    minute,
    minutes,
    pauses,
    lacks,
    leftOut,
    mood,
    mode,
    scores,
  } of plays) {
    journal.clock.flyTo(zone);
    const timing = {
      ...timingFrom(
        journal.clock.at(day) + minute * MINUTE,
        minutes * MINUTE,
        journal.clock.zone(),
      ),
      pauses,
      ...(lacks && { [lacks]: null }),
    };
    const seats = people.flatMap((id, at) =>
      scores[at] === null ? [] : { ...blankSeat(id), scoreText: String(scores[at]) },
    );
    const table = { mode, scoring: 'high', seats, winnersByHand: false, outcome: 'loss' };
    await logPlay(journal, ids[game], {
      ...table,
      source: 'import',
      timing,
      knownTiming: timing,
      leftOut,
      mood,
    });
    if (!leftOut)
      facts.push({
        ...timing,
        ...tableResult(table),
        mood,
        game: { ...games[game], id: ids[game] },
      });
  }
  return { journal, facts };
}

test('every statistic equals a naive count over random journals', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(session, { maxLength: 25, size: 'max' }),
      fc.constantFrom(undefined, undefined, ...gameKinds),
      async (plays, kind) => {
        const { journal, facts } = await journalOf(plays);
        for (const [period, back] of periods.flatMap((it) => [
          [it, 0],
          [it, 1],
        ])) {
          const scope = { ...periodRange(period, '2026-04-03', back), kind };
          const list = facts.filter(
            ({ day, game }) =>
              day >= scope.from && day <= scope.to && (kind ?? game.kind) === game.kind,
          );
          const days = await playDays(journal, scope);
          expect(await sessionTotals(journal, scope)).toEqual(tally(list));
          expect(byId(days, 'day')).toEqual(grouped(list, (it) => [it.day]));
          expect(byWeekday(days)).toEqual(
            [1, 2, 3, 4, 5, 6, 0].map((weekday) =>
              tally(list.filter(({ day }) => new Date(day).getUTCDay() === weekday)),
            ),
          );
          for (const { from, to, ...step } of period === 'all'
            ? []
            : timeline(days, scope, period === 'year' ? 'month' : 'week')) {
            expect(step).toEqual(tally(list.filter(({ day }) => day >= from && day <= to)));
          }
          expect(await hoursOfDay(journal, scope)).toEqual(minuteByMinute(list));

          const tops = await gameStats(journal, scope, 'plays');
          const perGame = grouped(list, (it) => [it.game.id]);
          const counts = Object.values(perGame)
            .map((it) => it.sessions)
            .sort((a, b) => b - a);
          expect([byId(tops.games), tops.games.map((it) => it.sessions), tops.plays]).toEqual([
            perGame,
            counts,
            counts,
          ]);
          expect(byId(tops.genres)).toEqual(grouped(list, (it) => countedGenres(it.game)));
          expect(byId(tops.platforms)).toEqual(
            grouped(list, (it) => (it.game.platform ? [it.game.platform] : [])),
          );
          expect(tops.finished).toBe(Number(list.some((it) => it.game.status)));

          const mine = list.filter((it) => it.played);
          const count = (from, test) => from.filter(test).length;
          expect(await results(journal, scope)).toEqual({
            ...Object.fromEntries(
              ['win', 'loss', 'draw'].map((outcome) => [
                outcome,
                count(mine, (it) => it.outcome === outcome),
              ]),
            ),
            inCompany: count(mine, (it) => it.seats.length > 1),
            againstOthers: count(mine, (it) => it.mode === 'competitive'),
            moods: [1, 2, 3, 4, 5].map((mood) => count(list, (it) => it.mood === mood)),
          });
          expect(byId(await tableMates(journal, scope))).toEqual(
            grouped(mine, (it) =>
              it.seats.map((seat) => seat.playerId).filter((id) => id !== 'me'),
            ),
          );
        }
        const review = await yearReview(journal, 2026);
        const year = facts.filter(({ day }) => day >= '2026');
        expect(review).toMatchObject(tally(year));
        expect(review.longest?.activeMs ?? 0).toBe(
          Math.max(0, ...year.map((it) => it.activeMs ?? 0)),
        );
        const met = (id) => facts.some((it) => it.game.id === id && it.day < '2026');
        expect(review.firsts.map(({ id }) => id).sort()).toEqual(
          [...new Set(year.map((it) => it.game.id))].filter((id) => !met(id)).sort(),
        );
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});

test("10 h in September and 1 h in October show 1 h in October's games, genres and platforms", async () => {
  const journal = await testJournal({ now: '2026-10-20T20:00' });
  const game = await addGame(journal, games[0]);
  await logPlay(journal, game, { start: '2026-09-30T10:00', minutes: 600 });
  await logPlay(journal, game);
  const tops = await gameStats(journal, periodRange('month', '2026-10-20'), 'hours');
  expect([...tops.games, ...tops.genres, ...tops.platforms].map((it) => it.activeMs)).toEqual(
    Array(4).fill(HOUR),
  );
});

test('the H-index and the profile', () => {
  expect([[], [1], [9, 1], [5, 3, 3, 1]].map(hIndex)).toEqual([0, 1, 1, 3]);
  const habits = {
    sessions: 16,
    games: 4,
    mostSessions: 12,
    inCompany: 8,
    againstOthers: 4,
    finishedGames: 0,
    playDays: 20,
    elapsedDays: 28,
  };
  expect(profileOf(habits)).toEqual({
    variety: 50,
    devotion: 75,
    company: 50,
    competition: 25,
    completion: 0,
    regularity: 100,
  });
});
