import type { CreatureArt } from '../creatureArt';

/** A tall white rabbit on long feet, one ear up and one flopped, leaning into the game. */
export const rabbit: CreatureArt = {
  grid: [
    '...........kk...................',
    '..........kwfk..................',
    '.........kwwwfk.................',
    '.........kwttfk....kkkkk........',
    '.........kwttfk...kwwwwfkk......',
    '.........kwttfk..kwwwwwwwfk.....',
    '.........kwttfk..kwttwwwwwfk....',
    '.........kwttfk.kwwtwkkwwwwfk...',
    '.........kwttfk.kwttwk.kwwwfk...',
    '.........kfttfk.kwttwk..kfffk...',
    '..........kwtfkkkwtwfk...kkk....',
    '.........kkwwwwwwwwwfkk.........',
    '........kwwwwwwwwwwwwwfk........',
    '........kwwwwwwwwwwwwwfk........',
    '.......kwwwkkwwwwwwkkwffk.......',
    '.......kwwkwkkwwwwkwkkffk.......',
    '.......kwwkkkkwwwwkkkkffk.......',
    '.......kwwwkkwwwwwwkkwffk.......',
    '.......kfttwwwwsswwwwttfk.......',
    '........kfwwwwEwwEwwfffk........',
    '.........kfffffEEfffffk.........',
    '..........kkwwwwwwwfkk..........',
    '.........kkwkkkkkkkkfk..........',
    '........kwwkPPPPPPPPkkkkkk......',
    '........kwfkPgPPPPrPkwwkwfk.....',
    '.........kkPgggPPvP2kwfkwwfk....',
    '.........kkQPgQQQQyQQkkwwwfk....',
    '.......kkkkQQQkkkkQQQkkkkfk.....',
    '......kwwwwkkkffffkkkwwwfk......',
    '.....kwttwwwfkkkkkkwwwwttfk.....',
    '.....kfssffffk....kffffssfk.....',
    '......kkkkkkk......kkkkkkk......',
  ],
  outline: 'k',
  head: { x: 15, y: 12 },
  waist: 28,
  blink: [
    {
      x: 10,
      y: 14,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
    {
      x: 18,
      y: 14,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 8,
      y: 21,
      pixels: `
        .k..
        kwwk
        ..f.
        _kkP`,
    },
    {
      x: 20,
      y: 2,
      pixels: `
        kkkkk....
        wwwwfkk..
        ...wwwfk.
        tt...wwfk
        ..kk..wfk
        ..__kkkk_
        ...______
        ...._____
        .....___.`,
    },
  ],
  young: { rows: [4, 8, 12, 22, 28], columns: [7, 9, 22, 24] },
  // A green scarf and a carrot.
  grown: {
    behind: [
      {
        x: 1,
        y: 17,
        pixels: `
          .k.k.
          k4k4k
          .k43k
          .k3k.
          kdcck
          kdcbk
          kdcbk
          kccbk
          .kcbk
          .kcbk
          .kck.
          ..k..`,
      },
    ],
    over: [
      {
        x: 9,
        y: 20,
        pixels: `
          .kkkkkkkkkkkk.kk..
          k443333333332222k.
          ..k........k.3322k`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 29, y: 3 },
    { x: 29, y: 22 },
  ],
};
