import type { CreatureArt } from '../creatureArt';

/** An ace of hearts in a plumed visor, with a lance and a round shield. */
export const cardKnight: CreatureArt = {
  grid: [
    '.................qqqqq..........',
    '...k............qtttssq.........',
    '..kPk..........qtssssrrq........',
    '..kPk.........qtssrqqrrq........',
    '..kPk......kkkkkkkkkkqq.........',
    '..kPk....kkPPPPPPPQQQkk.........',
    '..kPQk..kPPwwPPPPPPQQQQk........',
    '.kPPQk.kPPwPhPhPhPhPQQQQk.......',
    '.kPPQk.kyQQQhQhQhQhQQQQyk.......',
    '.kPPQk..kkkkkkkkkkkkkkkk........',
    '.kPPQk..kwwwwwwwwwwwwwfk........',
    '.kPPQk..kwwkkwwwwwwkkffk........',
    '.kPPQk..kwkwkkwwwwkwkkfk........',
    '.kPPQk..kwkkkkwwwwkkkkfk........',
    '.kPPQk..kwwkkwwwwwwkkffk........',
    '.kPPQk..kwttwwkwwkwwttfkkkkk....',
    '.kzyyxk.kwwwwwwkkwwwwfkPPPPQk...',
    '..kkkkkkkwwwwwwwwwwwwkPPuuvvQk..',
    '..kPPQQQkwwwwsswwsrwwkPuuzyvQk..',
    '..kPQkkkkwwwstsssssrwkPuvyxvQk..',
    '..kkk...kwwwsssssssrwkPvvvvvQk..',
    '..kok...kwwwwsssssrwwfkQvvvQk...',
    '...k....kwwwwwsssrwwwffkQQQk....',
    '........kwwwwwwsrwwwwffkkkk.....',
    '........kwwwwwwwwwwwwffk........',
    '........kfwwwwwwwwwwfffk........',
    '.........kffffffffffffk.........',
    '..........kkkkkkkkkkkk..........',
    '..........kPQk....kQPk..........',
    '.........kPPQk....kQPPk.........',
    '.........kQQQk....kQQQk.........',
    '..........kkk......kkk..........',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 25,
  blink: [
    {
      x: 10,
      y: 11,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
    {
      x: 18,
      y: 11,
      pixels: `
        .ww.
        w.wf
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 5,
      pixels: `
        ...Qk
        kP...`,
    },
    {
      x: 1,
      y: 15,
      pixels: `
        .zyyxk.
        _kkkk.k
        ..PPQQQ
        ...Qkkk
        ..kk___
        ..o....
        ._k_...
        .._....`,
    },
    {
      x: 2,
      y: 0,
      pixels: `
        .k.
        kPk`,
    },
    {
      x: 21,
      y: 0,
      pixels: `
        .q..
        .sq.
        ..rq
        qq..
        __..`,
    },
  ],
  young: { rows: [3, 17, 24, 26, 28], columns: [6, 9, 22, 24] },
  // A long blue cape and a pennant.
  grown: {
    behind: [
      {
        x: 5,
        y: 1,
        pixels: `
          BBBBBB.
          uuuuvvB
          uuvvBB.
          uvBB...
          BB.....`,
      },
      {
        x: 6,
        y: 25,
        pixels: `
          .B..
          .Bv.
          Bvvv
          Bvvv
          .BB.`,
      },
      {
        x: 14,
        y: 28,
        pixels: `
          BBBv
          ...B`,
      },
      {
        x: 22,
        y: 22,
        pixels: `
          ......BB
          .....vBB
          ..vvvvBB
          ..vvvvBB
          .vvvvvBB
          vvvvvvBB
          BBBBvvBB
          .B..BBBB`,
      },
      {
        x: 24,
        y: 12,
        pixels: `
          B..
          vB.
          vvB`,
      },
    ],
  },
  // Golden armour.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 5, y: 24 },
    { x: 28, y: 4 },
    { x: 29, y: 14 },
  ],
};
