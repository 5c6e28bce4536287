import { periodRange } from '@/domain/time/periods';
import { countingDriver } from '@/testing/countingDriver';
import { logPlay, testJournal } from '@/testing/testJournal';
import { foodHistory } from './creatures/residents';
import { gameRecord } from './games/gameRecord';
import { listGames } from './games/library';
import { listPhotos } from './photos/album';
import { fillJournal, SAMPLE } from './sample/fillJournal';
import { listSessions } from './sessions/listSessions';
import { openLog } from './sessions/sessionDrafts';
import { gameStats } from './stats/gameStats';
import { playDays } from './stats/timeStats';
import { upkeep } from './upkeep';

// What makes the app quick with a long history, without timing anything.

const page = { offset: 0, limit: 30 };
const month = periodRange('month', '2026-03-11');
const driver = countingDriver();
let journal, game;

beforeAll(async () => {
  journal = await testJournal({ driver });
  game = (await fillJournal(journal, SAMPLE)).games[0].id;
});

async function planOf(work) {
  const steps = [];
  for (const { sql, params } of await driver.during(work)) {
    steps.push(...(await driver.query(`explain query plan ${sql}`, params)).map((row) => row[3]));
  }
  return steps;
}

test.each([
  ['catching up', 6, () => upkeep(journal)],
  ['the library', 1, () => listGames(journal, {}, page)],
  ["a game's sessions", 1, () => listSessions(journal, { game }, page)],
  ["a game's record", 2, () => gameRecord(journal, game)],
  ['the session form', 4, () => openLog(journal, game)],
  [
    "a month's statistics",
    2,
    () => Promise.all([playDays(journal, month), gameStats(journal, month, 'hours')]),
  ],
  ['a food history', 2, () => foodHistory(journal, 'ember', page)],
])(
  '%s takes at most %d statements, and scans no table that grows with history',
  async (_, most, work) => {
    expect((await driver.during(work)).length).toBeLessThanOrEqual(most);
    expect(
      (await planOf(work)).filter((step) =>
        /^SCAN (sessions|seats|meals|credits|gold|photos|game_genres)(?! USING INDEX meals_undigested)/.test(
          step,
        ),
      ),
    ).toEqual([]);
  },
);

test.each([
  [
    'the journal',
    'SCAN sessions USING COVERING INDEX sessions_by_day',
    () => listSessions(journal, {}, page),
  ],
  ['the album', 'SCAN photos USING INDEX photos_by_day', () => listPhotos(journal, null, page)],
])('a page of %s is cut from an index, in its order', async (_, step, work) => {
  expect(await planOf(work)).toContain(step);
});

test('logging a session with all of its rewards takes at most 45 statements', async () => {
  expect((await driver.during(() => logPlay(journal, game))).length).toBeLessThanOrEqual(45);
});

test('digesting takes three more statements, however many residents there are', async () => {
  await logPlay(journal, game);
  journal.clock.pass(24 * 60);
  expect((await driver.during(() => upkeep(journal))).length).toBe(6 + 3);
});
