import type { CreatureArt } from '../creatureArt';

/** A chunky red wooden meeple with a thick cut side, waving one arm. */
export const meeple: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '............qqqqqqq.............',
    '..........qqtttttrrqq...........',
    '.........qttSSssssrrrq..........',
    '........qttSSssssssrrrq.........',
    '.......qtttssssssssssrrq........',
    '.......qttkkssssskkssrrq........',
    '.......qtkwkkssskwkksrrq........',
    '.......qtkkkkssskkkksrrq........',
    '.......qsskkssssskkssrrq........',
    '.......qsttssqsqssttsrrq........',
    '.......qssssssqssssssrrq........',
    '........qsssssssssssrrq.........',
    '......qqqqsssssssssrrrqqq.......',
    '...qqqttttssssssssssssttrqqq....',
    '..qtttssssssssssssssssssstrrqq..',
    '.qttsssssssssssssssssssssssrrrq.',
    '.qtsssssssssssssssssssssssssrrq.',
    '.qssssssssssssssssssssssssssrrq.',
    '..qrrrrrsssssssssssssrrrrrrrrrq.',
    '...qrrrrssssssssssssrrrrrrrrrq..',
    '....qqqqtssssssssssssrrqqqqqq...',
    '......qtsssssssssssssrrrq.......',
    '......qtssssssssssssssrrq.......',
    '.....qtsssssssssssssssrrrq......',
    '.....qtssssssrrrsssssssrrq......',
    '....qtssssssrrrqsssssssrrrq.....',
    '....qtsssssrrrq.qsssssssrrq.....',
    '....qssssssrrq...qssssssrrq.....',
    '....qrrrrrrrrq...qrrrrrrrrq.....',
    '.....qqqqqqqq.....qqqqqqqq......',
  ],
  outline: 'q',
  head: { x: 14, y: 5 },
  waist: 23,
  blink: [
    {
      x: 9,
      y: 7,
      pixels: `
        .ss.
        ssss
        .ss.`,
    },
    {
      x: 16,
      y: 7,
      pixels: `
        .ss.
        ssss
        .ss.`,
    },
  ],
  gesture: [
    {
      x: 23,
      y: 9,
      pixels: `
        ....qqq..
        ...qtsrq.
        ..qtssrrq
        .qtsssrrq
        qtssssrrq
        tssssrrrq
        sssssrrq.
        ..ss.r...
        ...r..q_.
        ..rrrq__.
        rrrqq___.
        .qq_____.
        q______..
        ._____...`,
    },
  ],
  young: { rows: [14, 20, 22, 24, 27], columns: [5, 9, 21, 25] },
  // A blue cape.
  grown: {
    behind: [
      {
        x: 1,
        y: 20,
        pixels: `
          B....
          Bu...
          Buv..
          Buvvv
          Bvvvv
          Bvvv.
          BvvB.
          .BB..`,
      },
      {
        x: 24,
        y: 19,
        pixels: `
          ....B.
          ..vvBB
          vvvvBB
          vvvvBB
          .vvvBB
          .vvvBB
          ..vvBB
          ..vBBB
          ....BB`,
      },
    ],
    over: [
      {
        x: 7,
        y: 14,
        pixels: `
          .BBBBBBBBBBBBB.
          BuuvvvvzyvvvvvB
          .BBBBBBBBBBBBB.`,
      },
    ],
  },
  // A champion's medal.
  master: {
    over: [
      {
        x: 11,
        y: 17,
        pixels: `
          ww...ww
          .ww.ww.
          ..qqq..
          .qzzyq.
          qzwzyyq
          qzzyyxq
          .qyxxq.
          ..qqq..`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
  ],
};
