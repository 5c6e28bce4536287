import type { CreatureArt } from '../creatureArt';

/** A red wooden meeple with a thick cut side, waving one arm. */
export const meeple: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '............qqqqqqq.............',
    '...........qttttssrqq...........',
    '..........qttSStsssrrq..........',
    '.........qttSStsssssrrq.........',
    '........qtttttsssssssrrq........',
    '........qttskssssksssrrq........',
    '........qtskwksskwkssrrq........',
    '........qtskkksskkkssrrq........',
    '........qsskkksskkkssrrq........',
    '........qsttsqssqsttsrrq........',
    '.........qssssqqssssrrq.........',
    '.......qqqssssssssssrrqqq.......',
    '....qqqtttssssssssssssssrqqqq...',
    '...qttttsssssssssssssssssssrrq..',
    '..qttsssssssssssssssssssssssrrq.',
    '.qttsssssssssssssssssssssssssrrq',
    '.qsssssssssssssssssssssssssssrrq',
    '..qrrrrrsssssssssssssrrrrrrrrrq.',
    '...qqqqqqssssssssssssrrqqqqqqq..',
    '.......qtssssssssssssrrq........',
    '.......qtsssssssssssssrrq.......',
    '......qtsssssssssssssssrrq......',
    '......qssssssssssssssssrrq......',
    '.....qtsssssssrrssssssssrrq.....',
    '.....qsssssssrrqqsssssssrrq.....',
    '....qtssssssrrq..qsssssssrrq....',
    '....qsssssssrrq..qsssssssrrq....',
    '....qssssssrrq....qssssssrrq....',
    '....qrrrrrrrrq....qrrrrrrrrq....',
    '.....qqqqqqqq......qqqqqqqq.....',
  ],
  outline: 'q',
  head: { x: 15, y: 4 },
  waist: 25,
  blink: [
    {
      x: 11,
      y: 7,
      pixels: `
        .s....s.
        sss..sss
        ........
        sss..sss`,
    },
  ],
  gesture: [
    {
      x: 23,
      y: 9,
      pixels: `
        .....qqq.
        ....qtsrq
        ..qqtssrq
        qqttsssrq
        ttsssssrq
        .sssssrrq
        ....ssrq.
        ....r.q_.
        ..rrrq___
        rrqqq____
        qq______.
        .______..`,
    },
  ],
  young: { rows: [6, 17, 21, 23, 28], columns: [3, 5, 24, 26] },
  // A blue cape.
  grown: {
    behind: [
      {
        x: 2,
        y: 21,
        pixels: `
          .Buuv
          .Buuv
          .Bvv.
          Buvv.
          Bvv..
          Bvv..
          Bv...
          .B...`,
      },
      {
        x: 15,
        y: 27,
        pixels: `
          vv
          BB`,
      },
      {
        x: 24,
        y: 19,
        pixels: `
          .BB..
          vvB..
          vvBB.
          .vBB.
          ..vB.
          ..vBB
          ...BB
          ...BB
          ....B
          ....B`,
      },
    ],
  },
  // A champion's sash and medal.
  master: {
    inks: { P: 'z', Q: 'y' },
    over: [
      {
        x: 10,
        y: 15,
        pixels: `
          ww......ww
          .ww....ww.
          ..ww..ww..
          ...wqqw...
          ...qzyq...
          ..qzwyyq..
          ..qzyyxq..
          ...qxxq...
          ....qq....`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 9, y: 2 },
  ],
};
