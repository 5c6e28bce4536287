import type { CreatureArt } from '../creatureArt';

/** A blue twenty-sided die on little legs, cheering, with a face on its front facet. */
export const d20: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '...............B................',
    '.............BBPBB..............',
    '...........BBUUPuuBB............',
    '.........BBUUUUPuuuuBB..........',
    '.......BBUUUUUUPuuuuuuBB........',
    '.....BBUUUUUUUPPPuuuuuuuBB......',
    '....BPPPPPPPPPPUPPPPPPPPPPB.....',
    '....BPuuuuuuuPUUUPvvvvvvvQB.....',
    '....BPuuuuuuPUUUUuPvvvvvvQB.....',
    '....BPuuuuuPUUUUuuuPvvvvvQB.....',
    '....BPuuuuuPUUuuuuuPvvvvvQB.....',
    '..BBBPuuuuPUuuuuuuuuPvvvvQB.BB..',
    '.BwwBPuuuPUukuuuuukuuPvvvQBBwwB.',
    '.BwwBPuuuPukwkuuukwkuPvvvQBjwwB.',
    '..BjBPuuPuukkkuuukkkuuPvvQBijB..',
    '...BBPuPuuukkkuuukkkuuuPvQBiB...',
    '....BPuPuuttuukukuuttuuPvQBB....',
    '....BPPuuuuuuuukuuuuuuuuPQB.....',
    '....BPPPPPPPPPPPPPPPPQQQQQB.....',
    '.....BvvvQvvvvvvvvvvvQBBBB......',
    '......BBvvvQvvvvvvvQBBB.........',
    '........BBvvvQvvvQBBB...........',
    '..........BBvvvQBBBBB...........',
    '..........BiBBvQB.BjiB..........',
    '..........BijBBB..BjiB..........',
    '..........BijB....BjiB..........',
    '.........BwwjB....BjwwB.........',
    '.........BwwjB....BjwwB.........',
    '..........BBB......BBB..........',
  ],
  outline: 'B',
  head: { x: 15, y: 6 },
  waist: 28,
  blink: [
    {
      x: 11,
      y: 15,
      pixels: `
        .u.
        uuu
        ...
        uuu`,
    },
    {
      x: 17,
      y: 15,
      pixels: `
        .u.
        uuu
        ...
        uuu`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 12,
      pixels: `
        .BB
        Bww
        Bww
        _Bj
        __B
        .__
        .._`,
    },
    {
      x: 27,
      y: 12,
      pixels: `
        .BB.
        BwwB
        jwwB
        ijB_
        iB__
        B__.
        __..
        _...`,
    },
  ],
  young: { rows: [4, 10, 12, 26, 30], columns: [2, 7, 23, 28] },
  // Small white wings.
  grown: {
    behind: [
      {
        x: 0,
        y: 4,
        pixels: `
          .B...
          BwB..
          BwwB.
          BwwwB
          Bfwww
          Bjww.
          .Bjw.
          .Bjj.
          ..Bj.
          ...B.`,
      },
      {
        x: 26,
        y: 4,
        pixels: `
          ....B.
          ...BwB
          ..BwwB
          .BwwwB
          BwwwfB
          .wwwjB
          .wwjB.
          .wjjB.
          .jjB..
          .BB...`,
      },
    ],
  },
  // Its edges turn to gold.
  master: {},
  glints: [
    { x: 4, y: 4 },
    { x: 27, y: 4 },
    { x: 29, y: 22 },
  ],
};
