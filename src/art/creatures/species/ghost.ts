import type { CreatureArt } from '../creatureArt';

/** A plump pale sheet with a wisp of a tail, floating along with a candle. */
export const ghost: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.............gggggg.............',
    '...........ggwwwwwwgg...........',
    '..........gwwwwwwwwwjg..........',
    '.........gwwwwwwwwwwwjg.........',
    '........gwwwwwwwwwwwwwjg........',
    '.......gwwwwwwwwwwwwwwjg........',
    '..a....gwwwwwwwwwwwwwwjjg.......',
    '.ada..gwwwkkwwwwwwkkwwjjg.......',
    '.azda.gwwkwwkwwwwkwwkwjjg.......',
    '.awza.gwwkwkkwwwwkwkkwjjg.......',
    '..aa..gwwkkkkwwwwkkkkwjjg.......',
    '.kwfk.gwwwkkwwwwwwkkwwjjg.......',
    '.kwfk.gwttwwwwkkwwwttwjjg.......',
    '.kfek.gwwwwwwwsswwwwwwjjg.......',
    'kzyyxkgwwwwwwwwwwwwwwwjjg.......',
    '.kkkkggwwwwwwwwwwwwwwjjjg....gg.',
    '..gwwwwwwwwwwwwwwiwwwijjg...gjjg',
    '..gjwwwwwwwwwwwwwiwwjijjg...gjig',
    '...gjjjwwwwwwwwwwwiiijjjjgggjjig',
    '....gggwwwwwwwwwwwwwjjjjjjjjjig.',
    '......gwwwwwwwwwwwwjjjjjjjjiig..',
    '......gjwwwwwwwwwjjjjjjjjjigg...',
    '.....gjjjjjwwwwjjjjjjjjjigg.....',
    '.....gjjjjjjjjjjjjjjjjiig.......',
    '.....gjjigggjjjigggjiigg........',
    '......gig...giig...gig..........',
    '.......g.....gg.....g...........',
    '................................',
  ],
  outline: 'g',
  head: { x: 14, y: 7 },
  waist: 31,
  blink: [
    {
      x: 9,
      y: 11,
      pixels: `
        .ww.
        w..w
        w.ww
        .ww.`,
    },
    {
      x: 17,
      y: 11,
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
      y: 10,
      pixels: `
        ._a.
        _ada
        .dz.
        .zw.`,
    },
    {
      x: 28,
      y: 19,
      pixels: `
        .__.
        __g_
        .gj.`,
    },
  ],
  young: { rows: [8, 10, 18, 23, 25], columns: [6, 21, 23, 26] },
  // A violet bow tie, and a little ghost in tow.
  grown: {
    behind: [
      {
        x: 24,
        y: 6,
        pixels: `
          .gggg..
          gwwwwg.
          wwwwwjg
          wkwkwjg
          .kwkwjg
          .wwwjjg
          .jwjjjg
          .gjggjg
          ..g..g.`,
      },
    ],
    over: [
      {
        x: 10,
        y: 19,
        pixels: `
          .66..66.
          69866876
          68897776
          68766776
          .66..66.`,
      },
    ],
  },
  // A halo, and the tie turns to gold.
  master: {
    inks: { 8: 'y', 7: 'x', 9: 'z' },
    behind: [
      {
        x: 10,
        y: 0,
        pixels: `
          ..kkkkkkkk..
          .kzzzzzzzyk.
          kzykkkkkkyxk
          .kyyyyyyyxk.
          ..k......k..`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 3 },
    { x: 27, y: 18 },
  ],
};
