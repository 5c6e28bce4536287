import * as fc from 'fast-check';
import { gameKinds } from '@/domain/games/game';
import { colourOf } from '../pixels';
import { COVER_SIZE, drawCover } from './cover';

test('any title gets a full square in the shared palette', async () => {
  const titles = fc.string({ unit: 'grapheme' });
  await fc.assert(
    fc.property(titles, fc.constantFrom(...gameKinds), (title, kind) => {
      const cover = drawCover(title, kind);
      expect(cover.map((row) => row.length)).toEqual(Array(COVER_SIZE).fill(COVER_SIZE));
      expect(() => new Set(cover.join('')).forEach((ink) => colourOf(ink))).not.toThrow();
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a title keeps its cover, and the games of a series get different ones', () => {
  expect(drawCover(' harbor lights', 'board')).toEqual(drawCover('Harbor Lights', 'board'));
  const series = Array.from({ length: 30 }, (_, n) => drawCover(`Quest ${n}`, 'video').join(''));
  expect(new Set(series).size).toBe(30);
});
