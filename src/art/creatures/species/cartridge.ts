import type { CreatureArt } from '../creatureArt';

/** A grey game cartridge with ridged shoulders, a sunny label and gold contacts, trailing a plug. */
export const cartridge: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '.....kkkkkkkkkkkkkkkkkk.........',
    '....kjjjjjjjjjjjjjjjjjjk........',
    '....kjIHIHIHIHIHIHIHIIHkkk......',
    '....kjIHIHIHIHIHIHIHIIHjjHk.....',
    '....kjIIIIIIIIIIIIIIIIIIIHk.....',
    '....kjIGGGGGGGGGGGGGGGGGIHk.....',
    '....kjIGUUUUUUUUUUUUUzzGIHk.....',
    '....kjIGUwwUUUUUUUUUUzzGIHk.....',
    '.kk.kjIGUUUkUUUUUUUkUUUGIHk.....',
    'kwwkkjIGUUkwkUUUUUkwkUUGIHk.....',
    'kwfkkjIGUUkkkUUUUUkkkUUGIHk.....',
    '.kHHkjIGUUkkkUUUUUkkkUUGIHkk....',
    '..kHkjIG4ttUUUkUkUUUtt4GIHkHk...',
    '...kkjIG3344UUUkUUU4433GIHkHHk..',
    '....kjIG333334444443333GIHkkwwk.',
    '....kjIGGGGGGGGGGGGGGGGGIHkkwfk.',
    '....kjIIIIIIIHHHHHIIIIIIIHk.kk..',
    '....kIIIIIIIIIHHHIIIIIIIHHk.....',
    '.....kHHHHHHHHHHHHHHHHHHHk......',
    '......kkkkkkkkkkkkkkkkkkk.......',
    '......kz1z1z1z1y1y1y1y1yk.......',
    '......ky1y1y1y1x1x1x1x1xk.......',
    '.......kkkkkkkkkkkkkkkkk........',
    '.........khhk.....khhk..........',
    '........ksssk.....ksssk.........',
    '........krrrk.....krrrk.........',
    '.........kkk.......kkk..........',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 28,
  blink: [
    {
      x: 10,
      y: 13,
      pixels: `
        .U.
        UUU
        ...
        UUU`,
    },
    {
      x: 18,
      y: 13,
      pixels: `
        .U.
        UUU
        ...
        UUU`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 11,
      pixels: `
        .kk.
        kwwk
        kwfk
        _kHH
        __kH
        .__k
        ..__
        ..._`,
    },
  ],
  young: { rows: [8, 11, 12, 22, 30], columns: [1, 3, 27, 29] },
  // A second cartridge is stacked on top.
  grown: {
    behind: [
      {
        x: 8,
        y: 1,
        pixels: `
          .kkkkkkkkkkkkk.
          kuuuuuuuuuuuuvk
          kuwwwwwwwwwuvvk
          kuwsswyywwwuvvk`,
      },
    ],
  },
  // The rare gold edition.
  master: { inks: { I: 'z', H: 'y', G: 'x' } },
  glints: [
    { x: 2, y: 5 },
    { x: 28, y: 4 },
    { x: 29, y: 25 },
  ],
};
