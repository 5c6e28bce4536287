import type { CreatureArt } from '../creatureArt';

/** A pear-shaped navy penguin that holds its gamepad out in one flipper and flaps the other. */
export const penguin: CreatureArt = {
  grid: [
    '.............k.k................',
    '............kukuk...............',
    '...........kuuvvk...............',
    '..........kkkvvkkk..............',
    '........kkuuuuuuuBkk............',
    '.......kuuuuuuuuvvvBk...........',
    '......kuuuuvvvvvvvvvBk..........',
    '......kuuvvvvvvvvvvvBk..........',
    '.....kuuvwwwvvvvwwwvvBk.........',
    '.....kuuwkkwwvvwwkkwvBk.........',
    '.k...kuwkwkkwwwwkwkkwBk.........',
    'kuk..kuwkkkkwwwwkkkkfBk.........',
    'kuvk.kuwwkkwwwwwwkkwfBk.........',
    'kuvvkkuwttwwdddcwwttfBkkkkkkkk..',
    '.kvvvkuvwwwwwcbwwwwwBkPPPPPPPPk.',
    '.kvvvvuvvwwwwwwwwwwvkPPgPPPPrPPk',
    '..kvvuuvvwwwwwwwwwwvkPgggPPvP2Pk',
    '...kvuvvwwwwwwwwwwwwkQPgQQQQyQQk',
    '....kvvwwwwwwwwwwwwwkQQQkkkkQQQk',
    '...kuvvwwwwwwwwwwwwwwkkkkkk.kkk.',
    '...kvvvwwwwwwwwwwwwwwvvvvvBk....',
    '...kvvvwwwwwwwwwwwwwwvvvvBk.....',
    '...kvvvwwwwwwwwwwwwwwvvBkk......',
    '...kvvvwwwwwwwwwwwwwwvBBk.......',
    '...kBvvwwwwwwwwwwwwwwBBBk.......',
    '....kvvwwwwwwwwwwwwwwBBk........',
    '....kBvvwwwwwwwwwwwwBBBk........',
    '.....kBBvwwwwwwwwwfBBBk.........',
    '......kkkkkkffffkkkkkk..........',
    '......kddddckkkkcddddk..........',
    '.....kdcdccbk..kbccdcdk.........',
    '......kkkkkk....kkkkkk..........',
  ],
  outline: 'k',
  head: { x: 13, y: 5 },
  waist: 25,
  blink: [
    {
      x: 8,
      y: 9,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
    {
      x: 16,
      y: 9,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 10,
      pixels: `
        ._....
        ___...
        _k__..
        ..k__.
        ku.k_.
        ku..kk
        .kv...
        .kvv..
        ..kvv.`,
    },
    {
      x: 20,
      y: 12,
      pixels: `
        ...kkkkkkk..
        .kPPPPPPPPk.
        kP.g....r.Pk
        ..g.g..vP2..
        .QP.QQQQyQQ.
        ..QQkkkkQ...
        wkkk____kkk_
        .vBB....___.`,
    },
  ],
  young: { rows: [6, 19, 23, 24, 26], columns: [3, 6, 19, 25] },
  // Golden plumes and a striped scarf.
  grown: {
    behind: [
      {
        x: 2,
        y: 4,
        pixels: `
          .k.k.
          kzkzk
          .kzz.
          kzzy.
          .kk..`,
      },
      {
        x: 21,
        y: 4,
        pixels: `
          .k.k.
          kzkzk
          .zzk.
          .yzzk
          ..kk.`,
      },
    ],
    over: [
      {
        x: 5,
        y: 15,
        pixels: `
          .qqqqqqqqqqqqqqqq.
          qssw.ss..ssffrrffq
          .qqssrqqqqqqqqqqq.
          ..q..fq...........
          ..qssrq...........
          ...qqq............`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 2 },
    { x: 28, y: 4 },
    { x: 29, y: 23 },
  ],
};
