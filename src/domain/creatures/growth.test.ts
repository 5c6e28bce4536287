import * as fc from 'fast-check';
import { gameKinds } from '../games/game';
import { genres } from '../games/genres';
import { BASE_STAT, growthOf, stageOf, statNames } from './growth';

const flavours = [...genres, ...gameKinds];
const grownOn = (diet) => growthOf({ xp: 0, diet });

test('a newcomer is a level 1 novice with no favourite', () => {
  expect(grownOn({})).toEqual({
    level: 1,
    levelXp: 0,
    stage: 0,
    stats: { str: 3, dex: 3, int: 3, wis: 3, cha: 3, con: 3 },
    creatureClass: 'novice',
    favourite: null,
  });
});

test('every 100 XP is a level', () => {
  expect(growthOf({ xp: 99.9, diet: {} })).toMatchObject({ level: 1, levelXp: 99 });
  expect(growthOf({ xp: 236, diet: {} })).toMatchObject({ level: 3, levelXp: 36 });
});

test('a creature changes its look at levels 5, 15 and 30', () => {
  expect([0, 399, 400, 1399, 1400, 2899, 2900, 1e6].map(stageOf)).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
});

test('four times the food gives twice the points', () => {
  expect(grownOn({ strategy: 600 }).stats).toMatchObject({ int: 13, wis: 10, str: 3 });
  expect(grownOn({ strategy: 2400 }).stats).toMatchObject({ int: 23, wis: 17, str: 3 });
});

test('class follows the top stats and the favourite follows the diet', () => {
  expect(grownOn({ strategy: 90 })).toMatchObject({ creatureClass: 'wizard' });
  expect(grownOn({ rpg: 90, fighting: 60 })).toMatchObject({
    creatureClass: 'paladin',
    favourite: 'rpg',
  });
  expect(grownOn({ board: 1 })).toMatchObject({ creatureClass: 'novice', favourite: 'board' });
});

test('more food never lowers a stat, and a fed creature always has a class', async () => {
  const flavour = fc.constantFrom(...flavours);
  const diets = fc.dictionary(flavour, fc.integer({ min: 0, max: 5000 }));
  await fc.assert(
    fc.property(diets, flavour, (diet, extra) => {
      const before = grownOn(diet);
      const after = grownOn({ ...diet, [extra]: (diet[extra] ?? 0) + 12 });
      for (const stat of statNames) {
        expect(after.stats[stat]).toBeGreaterThanOrEqual(before.stats[stat]);
      }
      expect(Math.max(...Object.values(after.stats))).toBeGreaterThan(BASE_STAT);
      expect(after.creatureClass).toMatch(/^(?!novice)[a-z]+$/);
    }),
    { seed: 5 },
  );
});
