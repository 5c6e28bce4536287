import type { CreatureArt } from '../creatureArt';

/** A pear-shaped navy penguin that waves its gamepad in one flipper. */
export const penguin: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '..........kkkkkkkk..............',
    '........kkuuuuuuuBkk............',
    '.......kuuuuuuuuvvvBk...........',
    '......kuuuuvvvvvvvvvBk..........',
    '......kuuvvvvvvvvvvvBkkkkkkkkk..',
    '.....kuuvwwwvvvvwwwvvkPPPPPPPPk.',
    '.....kuuwkkwwvvwwkkwkPPgPPPPrPPk',
    '.....kuwkwkkwwwwkwkkkPgggPPvP2Pk',
    '.....kuwkkkkwwwwkkkkkQPgQQQQyQQk',
    '.....kuwwkkwwwwwwkkwkQQQkvvkQQQk',
    '.....kuwttwwdddcwwttfkkkkvBkkkk.',
    '.....kuvwwwwwcbwwwwwBBkkvvk.....',
    '.....kuvvwwwwwwwwwwvvBkvvBk.....',
    '...kkuuvvwwwwwwwwwwvvBBkvBk.....',
    '..kvkuvvwwwwwwwwwwwwvBBkBk......',
    '.kvvkvvwwwwwwwwwwwwwwvBkk.......',
    'kvvkuvvwwwwwwwwwwwwwwvBBk.......',
    'kvvkvvvwwwwwwwwwwwwwwvBBk.......',
    'kvBkvvvwwwwwwwwwwwwwwvBBk.......',
    '.kkkvvvwwwwwwwwwwwwwwvBBk.......',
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
  waist: 23,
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
      y: 15,
      pixels: `
        ...kk
        ..kv.
        .kv..
        kv...
        .....
        ..B..
        _kk..
        .__..`,
    },
    {
      x: 20,
      y: 6,
      pixels: `
        ..kkkkkkkk..
        ..PPPPPPPPk.
        kP.g....r.Pk
        ..g.g..vP2..
        .QP.QQQQyQQ.
        ..QQkkkkQ...
        fkkk....kkk_
        .B._....___.`,
    },
  ],
  young: { rows: [15, 18, 20, 21, 25], columns: [1, 12, 15, 26] },
  // Golden plumes and a striped scarf.
  grown: {
    behind: [
      {
        x: 1,
        y: 3,
        pixels: `
          .k..k.
          kzkkzk
          .kzzzy
          kzzyy.
          .kkky.`,
      },
      {
        x: 21,
        y: 3,
        pixels: `
          .k..k.
          kzkkzk
          yzzzk.
          .yyzzk`,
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
    { x: 2, y: 11 },
    { x: 28, y: 3 },
    { x: 29, y: 22 },
  ],
};
