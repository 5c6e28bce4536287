import type { CreatureArt } from '../creatureArt';

/** A green pedlar with huge ears, under a towering pack, holding up a coin. */
export const goblin: CreatureArt = {
  grid: [
    '................kkkkkkkkkkk.....',
    '...............ktsynsssynfek....',
    '..............ktssynsssyfrrek...',
    '...............krrxnrrrxneek....',
    '...............mmmmmmmmmmkk.....',
    '..............mlllllllppom......',
    '.............mlllllllppppom.....',
    '.............mllpppnyppppom.....',
    '.............mnnnnnnynnnnnm.....',
    '.............mpooooooooonnm.....',
    '.............mpooooooooonnm.....',
    '.1.......1111111111ooooonn1.....',
    '1411...11444444433211ooo1141....',
    '1344111444444443333321114431....',
    '13t4441444333333333321444t31....',
    '.13tt1443kk333333kk3221tt31.....',
    '..13t144kwkk3333kwkk221t31m.....',
    '...13143kkkk3333kkkk22131nm.....',
    '....11433kk333333kk32211nnm.....',
    '.....133tt33322333tt221mmmm.....',
    '.....123333133331332221ponm.....',
    '...kk.12233311w1322221oooonm....',
    '..kzyk.11222222222211ppppppom...',
    '.kzwyxk..1111111111ooppyyppom...',
    '.kzyyxk..k88888876koonnnnnnnm...',
    '..kxxk11k8777777776kooooooonm...',
    '...kk3331nnnnzynnnnknnnnnnnm....',
    '....1321k7776666776kmmmmmmm.....',
    '.....11.k666kkkk666k............',
    '.......kokkkk..kkkkok...........',
    '.......knnnnk..knnnnk...........',
    '........kkkk....kkkk............',
  ],
  outline: 'k',
  head: { x: 13, y: 12 },
  waist: 28,
  blink: [
    {
      x: 8,
      y: 15,
      pixels: `
        .33.
        3333
        .33.`,
    },
    {
      x: 16,
      y: 15,
      pixels: `
        .33.
        3333
        .33.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 20,
      pixels: `
        ..kk....
        .kzyk...
        kzw.xk..
        ..y.....
        _kxxk11.
        ._kk3331
        .._1.21k
        ..._11_.
        ....__..`,
    },
  ],
  young: { rows: [4, 8, 14, 25, 29], columns: [3, 13, 14, 23] },
  // A lantern hangs from the pack.
  grown: {
    over: [
      {
        x: 25,
        y: 4,
        pixels: `
          ..kkk..
          kooook.
          .kkkhk.
          ..khhhk
          ..kzwzk
          ..kzzyk
          ...kkk.`,
      },
    ],
  },
  // A gold earring and a silk coat.
  master: {
    inks: { 7: 'r', 8: 's', 6: 'q' },
    over: [
      {
        x: 2,
        y: 16,
        pixels: `
          .kk.
          kzyk
          kyxk
          .kk.`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 29, y: 16 },
    { x: 12, y: 4 },
  ],
};
