import type { CreatureArt } from '../creatureArt';

/** A green pedlar with huge ears, under a towering pack, holding up a coin. */
export const goblin: CreatureArt = {
  grid: [
    '................................',
    '..................kkkkkkkkkkk...',
    '.................ktsynsssynfek..',
    '................ktssynsssyfrrek.',
    '................ksrrxnrrrxerrek.',
    '.................krrxnrrrxneek..',
    '..................kkkkkkkkkkk...',
    '..............11.mlllllllpom....',
    '.............143mlllllllpppom...',
    '.........1111433111ppppppppom...',
    '.11....11444444433211ppny11om...',
    '14411.1444444443333321o11441m...',
    '1344411444333333333321144431m...',
    '.13t41443333333333332214t31nm...',
    '.133t1443kk333333kk3221t331nm...',
    '..133143kwkk3333kwkk221331nnm...',
    '...13143kkkk3443kkkk22131onnm...',
    '....11433kk333233kk32211oonnm...',
    '...kk133333333333333221oooonm...',
    '..kzyk23331333333132221ppppoom..',
    '.kzwyxk22331w11w122221ppyypoom..',
    '.kzyyxk11222222222211onnnnnnnm..',
    '..kxxk1.k1111111111kooooooonnm..',
    '...kk331888888777776kooooonnnm..',
    '..143331887777777766koooonnnm...',
    '...1321k877777777766knnnnnnm....',
    '....11.knnnnnzynnnnnkmmmmmm.....',
    '.......k677776677666k...........',
    '........k6666kk6666k............',
    '.......kokkkk..kkkkok...........',
    '.......knnnnk..knnnnk...........',
    '........kkkk....kkkk............',
  ],
  outline: 'k',
  head: { x: 13, y: 9 },
  waist: 26,
  blink: [
    {
      x: 8,
      y: 14,
      pixels: `
        .33.
        3333
        .33.`,
    },
    {
      x: 16,
      y: 14,
      pixels: `
        .33.
        3333
        .33.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 17,
      pixels: `
        ..kk...
        .kzyk..
        kzw.xk.
        ..y....
        _kxxk1.
        ._kk331
        .143...
        ._1.21k
        .._11_.
        ...__..`,
    },
  ],
  young: { rows: [4, 8, 13, 24, 30], columns: [4, 12, 15, 23] },
  // A lantern hangs from the pack.
  grown: {
    over: [
      {
        x: 26,
        y: 23,
        pixels: `
          ..k..
          .khk.
          khhhk
          kzwzk
          kzzyk
          khhhk
          .kkk.`,
      },
    ],
  },
  // A gold earring and a silk coat.
  master: {
    over: [
      {
        x: 2,
        y: 15,
        pixels: `
          .kk.
          kzyk
          kyxk`,
      },
      {
        x: 10,
        y: 23,
        pixels: `
          zy....zy
          .zy..zy.
          ..zzyy..`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 14, y: 2 },
  ],
};
