import type { CreatureArt } from '../creatureArt';

/** A grey game cartridge with a clipped corner, standing on its gold contacts and trailing a plug. */
export const cartridge: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '....kkkkkkkkkkkkkkkk............',
    '...kjjjjjjjjjjjjjjjHk...........',
    '...kjIIIIIIIIIIIIIIHk...........',
    '...kjHHHHHIIIIHHHHIHkkkkk.......',
    '...kjIIIIIIIIIIIIIIIjjjjHk......',
    '...kjHHGGGGGGGGGGGGGGGHHHk......',
    '...kjIIGzzsssssssssssGIIHk......',
    '...kjHHGffffffffffffeGHHHk......',
    '...kjIIGwwkkwwwwwkkwfGIIHk......',
    '...kjHHGwkwkkwwwkwkkfGHHHk......',
    '.kkkjIIGwkkkkwwwkkkkfGIIHk.k.k..',
    'kwwkjIIGwwkkwwwwwkkwfGIIHkkzkzk.',
    'kwfkjIIGwttwwkwkwwttfGIIHkkjjik.',
    '.kHkjIIGwwwwwwkwwwwwfGIIHkkjiik.',
    '..kkjIIGwwwwwwwwwwwwfGIIHk.kHk..',
    '...kjIIGuuuuu44444433GIIHk.kHk..',
    '...kjIIGGGGGGGGGGGGGGGIIHk.kHk..',
    '...kjIIIIIIIIIIIIIIIIIIIHkkHHk..',
    '...kjIIIIIIIHHHHHIIIIIIIHkHHk...',
    '...kIIIIIIIIIHHHIIIIIIIHHkkk....',
    '....kHHHHHHHHHHHHHHHHHHHk.......',
    '.....kkkkkkkkkkkkkkkkkkk........',
    '......kz1z1z1z1y1y1y1yk.........',
    '......kz1z1z1z1y1y1y1yk.........',
    '......kz1z1z1z1y1y1y1yk.........',
    '......ky1y1y1y1x1x1x1xk.........',
    '......ky1y1y1y1x1x1x1xk.........',
    '.......kkkkkkkkkkkkkkk..........',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 23,
  blink: [
    {
      x: 9,
      y: 12,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
    {
      x: 16,
      y: 12,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 12,
      pixels: `
        .kk
        kww
        kwf
        _kH
        __k
        .__
        .._`,
    },
    {
      x: 26,
      y: 13,
      pixels: `
        .k.k.
        kzkzk
        .jji.
        ..i..
        _kHk_
        .....
        .....
        kH...
        H.k_.
        kk_..
        __...`,
    },
  ],
  young: { rows: [7, 20, 21, 23, 28], columns: [9, 20, 26, 28] },
  // A second cartridge is stacked on top.
  grown: {
    behind: [
      {
        x: 6,
        y: 0,
        pixels: `
          .kkkkkkkkkkkk.
          kuuuuuuuuuuuvk
          kuwwsswyywwuvk
          kuuuuuuuuuuuvk`,
      },
    ],
  },
  // The rare gold edition.
  master: { inks: { I: 'z', H: 'y', G: 'x', j: 'w' } },
  glints: [
    { x: 2, y: 3 },
    { x: 28, y: 4 },
    { x: 29, y: 25 },
  ],
};
