import type { CreatureArt } from '../creatureArt';

/** A plump pale sheet with a wisp of a tail, floating along with a candle. */
export const ghost: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '............gggggg..............',
    '..........ggwwwwwwgg............',
    '.........gwwwwwwwwwjg...........',
    '........gwwwwwwwwwwwjg..........',
    '.......gwwwwwwwwwwwwwjg.........',
    '......gwwwwwwwwwwwwwwjjg........',
    '..a...gwwwwwwwwwwwwwwjjg........',
    '.ada.gwwwkkwwwwwwkkwwwjjg.......',
    '.azdagwwkwwkwwwwkwwkwwjjg.......',
    '.awzagwwkwkkwwwwkwkkwwjjg.......',
    '..aa.gwwkkkkwwwwkkkkwwjjg.......',
    '.kwfkgwwwkkwwwwwwkkwwwjjg.......',
    '.kwfkgwttwwwkkwwwwttwwjjg.......',
    '.kfekgwwwwwwsswwwwwwwwjjg.......',
    'kzyyxkwwwwwwwwwwwwwwwwjjg.......',
    '.kkkkgwwwwwwwwwwwwwwwjjjg...gg..',
    '..gwwwwwwwwwwwwwwiwwwijjg..gjjg.',
    '..gjwwwwwwwwwwwwwiwwjijjg...gjig',
    '...gjjjwwwwwwwwwwwiiijjjjgggjjig',
    '....gggwwwwwwwwwwwwwjjjjjjjjjig.',
    '......gjwwwwwwwwwwwjjjjjjjjiig..',
    '.......gjwwwwwwwwjjjjjjjjiigg...',
    '.......gjjjwwwwjjjjjjjjjigg.....',
    '........gjjjjjjjjjjjjjiig.......',
    '........gjjiggjjjiggiiig........',
    '.........gig..giig..ggg.........',
    '..........g....gg...............',
    '................................',
    '................................',
  ],
  outline: 'g',
  head: { x: 15, y: 5 },
  waist: 31,
  blink: [
    {
      x: 8,
      y: 10,
      pixels: `
        .ww.
        w..w
        w.ww
        .ww.`,
    },
    {
      x: 16,
      y: 10,
      pixels: `
        .ww.
        w..w
        w.ww
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 9,
      pixels: `
        ._a.
        _ada
        .dz.
        .zw.`,
    },
    {
      x: 27,
      y: 18,
      pixels: `
        .__.
        __g.
        ...j`,
    },
  ],
  young: { rows: [6, 8, 19, 23, 25], columns: [1, 12, 15, 26] },
  // A trailing chain.
  grown: {
    over: [
      {
        x: 8,
        y: 20,
        pixels: `
          .kk.kk.kk.kk.kk.
          kihkihkihk.hkihk
          .kkhkkkkkhkkhkk.
          ...k.kzykk..k...
          ....kzyyxk......
          ....kykkxk......
          ....kyyxxk......
          .....kkkk.......`,
      },
    ],
  },
  // A halo, and a will-o'-the-wisp flame.
  master: {
    behind: [
      {
        x: 9,
        y: 0,
        pixels: `
          ..kkkkkkkkk.
          .kzzzzzzzzyk
          kzykkkkkkyxk
          .kk......kk.`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 29, y: 27 },
  ],
};
