import * as fc from 'fast-check';
import { skies } from '@/domain/weather/sky';
import { drawFire, FIRE_FRAMES } from './hearth';
import { BODY, boxAt, layOutRoom, overlaps } from './layout';
import { drawRoom } from './room';
import { drawView } from './view';

const needs = fc.record({
  width: fc.integer({ min: 160, max: 900 }),
  height: fc.integer({ min: 100, max: 450 }),
  headroom: fc.integer({ min: 8, max: 50 }),
  legroom: fc.integer({ min: 4, max: 40 }),
  residents: fc.integer({ min: 1, max: 36 }),
});

test('at any size every resident has room of its own, clear of seats and cosmetics', async () => {
  await fc.assert(
    fc.property(needs, (need) => {
      const room = layOutRoom(need);
      const feet = [...room.seats, ...room.spots.slice(0, need.residents)];
      expect(feet).toHaveLength(need.residents + 3);
      const boxes = [...feet.map((foot) => boxAt(foot, BODY)), ...Object.values(room.places)];
      const clashes = boxes.filter((a) => boxes.some((b) => a !== b && overlaps(a, b)));
      const outside = boxes.filter(
        ({ x, y, width, height }) =>
          x < 0 || x + width > room.width || y + height > room.height - need.legroom,
      );
      expect({ clashes, outside }).toEqual({ clashes: [], outside: [] });
      expect(room.height).toBeGreaterThanOrEqual(need.height);
    }),
    { seed: 3 },
  );
});

test('the room is drawn on whole pixels', async () => {
  await fc.assert(
    fc.property(needs, (need) => {
      const blurred = drawRoom(layOutRoom(need), {}).filter(({ d }) => /\.|NaN/.test(d));
      expect(blurred).toEqual([]);
    }),
    { seed: 3, numRuns: 12 },
  );
});

test('a cosmetic takes the place of what was there, and stands on the floor of its place', () => {
  const room = layOutRoom({ width: 195, height: 380, headroom: 28, legroom: 28, residents: 1 });
  const { x, y } = room.places.mantel;
  const paths = (decor) =>
    drawRoom(room, decor)
      .map(({ d }) => d)
      .join('');
  expect(paths({ mantel: ['99'] })).toContain(`M${x + 7} ${y + 13}h2v1`);
  expect(paths({ ceiling: ['9'] }).length).toBeLessThan(paths({}).length);
});

test('the twelve skies and the frames of the fire all differ', () => {
  const pictures = [
    ...skies.flatMap((sky) => [true, false].map((isDay) => drawView({ sky, isDay }, 0))),
    ...Array.from({ length: FIRE_FRAMES }, (_, frame) => drawFire(frame)),
  ];
  expect(new Set(pictures.map((picture) => JSON.stringify(picture))).size).toBe(16);
});
