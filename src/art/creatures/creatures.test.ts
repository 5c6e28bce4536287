import { speciesIds } from '@/domain/creatures/speciesIds';
import { palette } from '../palette';
import type { Grid } from '../pixels';
import { creatureFrames, headTop, silhouette, SPRITE_SIZE } from '.';
import { OUTLINE_INKS } from './gridEdits';

const stages = [0, 1, 2, 3] as const;
const spriteRow = new RegExp(`^[.${Object.keys(palette).join('')}]{${SPRITE_SIZE}}$`);

const area = (grid: Grid) => grid.join('').replaceAll('.', '').length;

function difference(one: Grid, other: Grid) {
  const pixels = other.join('');
  return [...one.join('')].filter((ink, index) => ink !== pixels[index]).length;
}

function gapsInOutline(grid: Grid) {
  return grid.flatMap((row, y) =>
    [...row].flatMap((ink, x) => {
      if (ink === '.' || OUTLINE_INKS.includes(ink)) return [];
      const around = [row[x - 1], row[x + 1], grid[y - 1]?.[x], grid[y + 1]?.[x]];
      return around.some((next) => next === undefined || next === '.') ? [`${x},${y}`] : [];
    }),
  );
}

describe.each(speciesIds)('%s', (species) => {
  const framesAt = (stage: (typeof stages)[number]) => {
    const { idle, blink } = creatureFrames(species, stage);
    return [...idle, blink];
  };

  test('is a square of palette letters that reaches the floor', () => {
    for (const stage of stages) {
      for (const grid of framesAt(stage)) {
        expect(grid).toHaveLength(SPRITE_SIZE);
        expect(grid.filter((row) => !spriteRow.test(row))).toEqual([]);
        expect(area(grid.slice(-2))).toBeGreaterThan(0);
      }
    }
  });

  // A master's stars have no outline, and the rest of it is the grown form.
  test('has a closed outline', () => {
    expect([...framesAt(0), ...framesAt(1), ...framesAt(2)].flatMap(gapsInOutline)).toEqual([]);
  });

  test('moves on every frame and blinks', () => {
    for (const stage of stages) {
      expect(new Set(framesAt(stage).map((grid) => grid.join(''))).size).toBe(5);
    }
  });

  test('visibly grows at every stage', () => {
    const restAt = (stage: (typeof stages)[number]) => creatureFrames(species, stage).blink;
    expect(area(restAt(0))).toBeLessThan(area(restAt(1)) * 0.85);
    expect(difference(restAt(1), restAt(2))).toBeGreaterThan(25);
    expect(difference(restAt(2), restAt(3))).toBeGreaterThan(25);
  });

  test('keeps a hat on its head', () => {
    for (const stage of stages) {
      const under = creatureFrames(species, stage).idle.map((grid, frame) => {
        const { x, y } = headTop(species, stage, frame);
        return grid[y]?.[x] ?? '.';
      });
      expect(under).not.toContain('.');
    }
  });
});

test('no two silhouettes are nearly equal', () => {
  const alike = speciesIds.flatMap((one, index) =>
    speciesIds
      .slice(index + 1)
      .filter((other) => difference(silhouette(one), silhouette(other)) < 100)
      .map((other) => `${one} and ${other}`),
  );
  expect(alike).toEqual([]);
});

test('a silhouette is one ink over the full sprite', () => {
  expect(new Set(silhouette('corgi').join(''))).toEqual(new Set('.k'));
  expect(area(silhouette('corgi'))).toBe(area(creatureFrames('corgi', 1).blink));
});

test('the same grids come back, so their traced paths are reused', () => {
  expect(creatureFrames('ember', 2).blink).toBe(creatureFrames('ember', 2).blink);
  expect(silhouette('ember')).toBe(silhouette('ember'));
});
