import { species } from '@/domain/creatures/species';
import { speciesIds } from '@/domain/creatures/speciesIds';
import { gameKinds } from '@/domain/games/game';
import { genres } from '@/domain/games/genres';
import { blankSeat } from '@/domain/sessions/draft';
import { addDays } from '@/domain/time/days';
import { firstPage, logPlay, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { addPlayer } from '../players/playerCommands';
import { upkeep } from '../upkeep';
import { approaches } from './arrivals';
import { foodHistory, listResidents } from './residents';

const MONDAY = '2026-01-05';
const here = async (journal) => (await listResidents(journal)).map((it) => it.speciesId);

/** Plays as time passes: `play(day, ...)` is on that many days after a Monday. */
async function player(seed = 1) {
  const journal = await testJournal({ now: `${MONDAY}T08:00`, seed });
  const shelf = new Map();
  const friend = await addPlayer(journal, { name: 'Ann' });
  async function play(
    day,
    {
      title = 'Game',
      kind = 'phone',
      genres = [],
      time = '12:00',
      minutes = 30,
      guests = 0,
      withFriend = false,
      ...fields
    } = {},
  ) {
    if (!shelf.has(title)) shelf.set(title, await addGame(journal, { title, kind, genres }));
    journal.clock.set(`${addDays(MONDAY, day)}T${time}`);
    await upkeep(journal);
    journal.clock.pass(minutes);
    const seats = ['me', ...(withFriend ? [friend] : []), ...Array(guests).fill(null)].map((id) =>
      blankSeat(id),
    );
    return (await logPlay(journal, shelf.get(title), { minutes, seats, ...fields })).rewards;
  }
  return { journal, play };
}

const repeated = (count, gap, how) =>
  Array.from({ length: count }, (_, at) => [at * gap, typeof how === 'function' ? how(at) : how]);
/** The last but one session falls on a day or in a week that has already been counted. */
const spread = (count, gap, how = {}) => [
  ...repeated(count - 1, gap, how),
  [(count - 2) * gap + (gap > 1 ? 6 : 0), how],
  [(count - 1) * gap, how],
];
const days = (count, how?) => spread(count, 1, how);
const weeks = (count, how?) => spread(count, 7, how);
const genre = (name) => ({ genres: [name] });

/** All but the last session just miss the rule, and the last just meets it. */
const stories = {
  slime: [
    [0, { ...genre('rpg'), minutes: 599 }],
    [1, { minutes: 1 }],
  ],
  mimic: [
    ...repeated(3, 0, (at) => ({ title: `G${at}` })),
    [0, { title: 'G0' }],
    [0, { title: 'G3' }],
  ],
  goblin: [
    [0, { minutes: 180 }],
    [1, { minutes: 170 }],
    [1, { minutes: 9 }],
    [7 * 3, { minutes: 1 }],
  ],
  d20: days(3, { kind: 'ttrpg' }),
  meeple: ['18:00', '03:59', '17:59', '04:00', '23:00'].map((time, day) => [
    day,
    { kind: 'board', time },
  ]),
  necroCat: [
    [0, { time: '23:29' }],
    [1, { time: '03:30' }],
    [2, { time: '23:30' }],
  ],
  cardKnight: days(3, { kind: 'card' }),
  golem: days(4, genre('puzzle')),
  ghost: days(3, genre('horror')),
  dragon: [...repeated(11, 0, {}), [0, { title: 'Other' }], [0, {}]],
  mushroom: days(4, genre('survival')),
  robot: days(4, genre('shooter')),
  rook: weeks(4, genre('strategy')),
  skeleton: days(40),
  saveCrystal: days(5, { note: 'Written' }),
  phoenix: weeks(36),
  kraken: [...repeated(2, 1, { guests: 3 }), [2, { guests: 2 }], [3, { guests: 3 }]],
  cartridge: days(3, { kind: 'video' }),
  batteryImp: days(3),
  corgi: [
    [0, {}],
    [89, {}],
    [179, {}],
  ],
  owl: days(25),
  frog: days(3, genre('platformer')),
  fox: weeks(4),
  hedgehog: [
    [0, { minutes: 599 }],
    [1, { minutes: 1 }],
  ],
  rabbit: days(3, genre('racing')),
  capybara: weeks(10),
  penguin: days(12),
  raccoon: repeated(8, 0, (at) => ({ title: `G${at}` })),
  // The battery imp grows fastest, on 90 food a day from its arrival on the third. Food counts once digested.
  axolotl: [
    ...repeated(11, 1, { minutes: 180 }),
    [11, { minutes: 179 }],
    [12, { minutes: 1 }],
    [13, {}],
  ],
  turtle: weeks(48),
  duck: repeated(3, 0, {}),
  hamster: weeks(2),
  otter: [...repeated(7, 0, { withFriend: true }), [0, { guests: 1 }], [0, { withFriend: true }]],
  parrot: days(3, genre('party')),
  bear: weeks(18),
};

test('the starter lives there from the first launch, alone', async () => {
  expect(await here((await player()).journal)).toEqual(['ember']);
});

test.each(speciesIds.slice(1))(
  '%s stays away when its rule is just missed, and comes when it is just met',
  async (id) => {
    const { journal, play } = await player();
    for (const [day, how] of stories[id].slice(0, -1)) await play(day, how);
    expect(await here(journal)).not.toContain(id);
    expect((await approaches(journal))[id].progress).toBeLessThan(species[id].arrival.target);
    expect((await play(...stories[id].at(-1))).arrivals).toContain(id);
  },
);

test('the corgi comes in either order, and after an imported session but not for one', async () => {
  for (const [plays, comes] of [
    [[['2026-03-01'], ['2025-11-01']], true],
    [[['2025-11-01', 'import'], ['2026-03-01']], true],
    [[['2026-03-01', 'import'], ['2025-11-01']], false],
  ]) {
    const journal = await testJournal();
    const game = await addGame(journal, { title: 'Old', kind: 'card' });
    for (const [day, source = 'manual'] of plays)
      await logPlay(journal, game, { start: `${day}T12:00`, source });
    expect((await here(journal)).includes('corgi')).toBe(comes);
  }
});

test('a newcomer eats the session that brought it and nothing earlier, five times as much of its own activity', async () => {
  const { journal, play } = await player();
  for (const day of [0, 1, 2]) await play(day, { kind: 'card', minutes: 40 });
  await play(3, { title: 'Other', minutes: 40 });
  expect((await foodHistory(journal, 'cardKnight', firstPage)).map((meal) => meal.food)).toEqual([
    4, 20,
  ]);
});

describe('the pace', () => {
  /** Residents after each week, for someone whose shelf grows by a game every six weeks. */
  async function simulate({ seed, weeks, sessionsAWeek, minutes, kinds, fields = () => ({}) }) {
    const { journal, play } = await player(seed);
    const pick = (list) => list[journal.random() % list.length];
    const shelf = [];
    const counts = [];
    for (let week = 0; week < weeks; week++) {
      while (shelf.length < 2 + week / 6)
        shelf.push({
          title: `G${shelf.length}`,
          kind: pick(kinds),
          genres: kinds.length > 1 ? [...new Set([pick(genres), pick(genres)])] : [],
        });
      for (let at = 0; at < sessionsAWeek; at++)
        await play(week * 7 + Math.floor((at * 7) / sessionsAWeek), {
          ...pick(shelf),
          minutes,
          time: '19:00',
          ...fields(at),
        });
      counts.push((await here(journal)).length);
    }
    return counts;
  }

  test.each(gameKinds)(
    'a weekly player of only %s games has two creatures in three sessions, and 18 in two years',
    async (kind) => {
      const counts = await simulate({
        seed: 4,
        weeks: 104,
        sessionsAWeek: 1,
        minutes: 60,
        kinds: [kind],
      });
      expect(counts[2]).toBeGreaterThanOrEqual(2);
      expect(counts.at(-1)).toBeGreaterThanOrEqual(18);
    },
  );

  test.each([1, 2, 3])(
    '3 hours a week in %d sessions bring 6 by week 4 and 20 by a year',
    async (sessionsAWeek) => {
      const counts = await simulate({
        seed: sessionsAWeek,
        weeks: 52,
        sessionsAWeek,
        minutes: 180 / sessionsAWeek,
        kinds: gameKinds,
      });
      expect(counts[3]).toBeGreaterThanOrEqual(6);
      expect(counts.at(-1)).toBeGreaterThanOrEqual(20);
    },
  );

  test('nobody has all 36 in six months', async () => {
    const everything = (at) => ({
      title: `All${at}`,
      kind: gameKinds[at % 5],
      genres: [...genres],
      note: 'x',
      guests: 3,
      withFriend: true,
    });
    const counts = await simulate({
      seed: 1,
      weeks: 27,
      sessionsAWeek: 7,
      minutes: 360,
      kinds: gameKinds,
      fields: everything,
    });
    expect(counts.at(-1)).toBeGreaterThan(28);
    expect(counts.at(-1)).toBeLessThan(36);
  });
});
