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
    '.kPPQk..kwwwkwwwwwwkwffk........',
    '.kPPQk..kwwkwkwwwwkwkffk........',
    '.kPPQk..kwwkkkwwwwkkkffk........',
    '.kPPQk..kwwkkkwwwwkkkffk........',
    '.kPPQk..kwttwwkwwkwwttfkkkkk....',
    '.kzyyxk.kwwwwwwkkwwwwfkPPPPQk...',
    '..kkkkk.kwwwwwwwwwwwwkPPuuvvQk..',
    '..kPPQQkkwwwwsswwsrwwkPuuzyvQk..',
    '..kPQQk.kwwwstsssssrwkPuvyxvQk..',
    '..kkkk..kwwwsssssssrwkPvvvvvQk..',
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
  waist: 24,
  blink: [
    {
      x: 11,
      y: 11,
      pixels: `
        .w.
        w.w
        ...
        www`,
    },
    {
      x: 18,
      y: 11,
      pixels: `
        .w.
        w.w
        ...
        www`,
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
        _kkkk..
        ..PPQQk
        ...Q.k_
        ..kkk_.
        ..o._..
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
  young: { rows: [2, 10, 25, 28, 30], columns: [3, 6, 25, 28] },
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
  master: {},
  glints: [
    { x: 5, y: 24 },
    { x: 28, y: 4 },
    { x: 29, y: 14 },
  ],
};
