import type { CreatureArt } from '../creatureArt';

/** A blue twenty-sided die on little legs, cheering, with a face on its front facet. */
export const d20: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '...............BB...............',
    '.............BBUuBB.............',
    '...........BBUUUuuuBB...........',
    '.........BBUUUUUuuuuuBB.........',
    '.......BBUUUUUUPPuuuuuuBB.......',
    '.....BBUUUUUUUPuuPuuuuuuuBB.....',
    '....BPUUUUUUPPPuuPPPuuuuuuQB....',
    '....BPPPPPPPvPuUuuPvQQQQQQQB....',
    '....BPvvvvvvPuUuuuuPvvvvvvQB....',
    '....BPvvvvvvPuuuuuuPvvvvvvQB....',
    '.BB.BPvvvvvPuuuuuuuuPvvvvvQB.BB.',
    'BwwBBPvvvvPuuuuuuuuuuPvvvvQBBwwB',
    'BwjBBPvvvPukkuuuuuukkuPvvvQBBjwB',
    '.BjBBPvvvPkwkkuuuukwkkPvvvQBBjB.',
    '.BjjBPvvPukkkkuuuukkkkuPvvQBjjB.',
    '..BBBPvPuuukkuuuuuukkuuuPvQBBB..',
    '....BPvPuttuuukuukuuuttuPvQB....',
    '....BPPuuuuuuuukkuuuuuuuuPQB....',
    '....BPPPPPPPPPPPPPPPPQQQQQQB....',
    '.....BvvvQQvvvvvvvvvvQQvvvB.....',
    '......BBvvvQQvvvvvvQQvvvBB......',
    '........BBvvvQQvvQQvvvBB........',
    '..........BBvvvQQvvvBB..........',
    '...........BBBvvvvBBB...........',
    '...........BjBBBBBBjB...........',
    '...........BjB....BjB...........',
    '...........BjB....BjB...........',
    '..........BwwB....BwwB..........',
    '.........BwwjB....BjwwB.........',
    '..........BBB......BBB..........',
  ],
  outline: 'B',
  head: { x: 15, y: 5 },
  waist: 28,
  blink: [
    {
      x: 10,
      y: 14,
      pixels: `
        .uu.
        uuuu
        .uu.`,
    },
    {
      x: 18,
      y: 14,
      pixels: `
        .uu.
        uuuu
        .uu.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 10,
      pixels: `
        .BB.
        BwwB
        BwjB
        _Bj.
        _B.j
        ._B.
        .___
        ..__`,
    },
    {
      x: 28,
      y: 10,
      pixels: `
        .BB.
        BwwB
        BjwB
        .jB_
        j.B_
        .B_.
        ___.
        __..`,
    },
  ],
  young: { rows: [5, 11, 13, 23, 28], columns: [6, 8, 23, 25] },
  // Small white wings.
  grown: {
    behind: [
      {
        x: 0,
        y: 0,
        pixels: `
          .B.......
          BwBB.....
          BwwwBB...
          BwwwwwB..
          BjwwwwwB.
          .BjjwwwwB
          .Bwwwww..
          ..Bjj....
          ...B.....`,
      },
      {
        x: 23,
        y: 0,
        pixels: `
          .......B.
          .....BBwB
          ...BBwwwB
          ..BwwwwwB
          .BwwwwwjB
          BwwwwjjB.
          ..wwwwwB.
          ....jjB..
          .....B...`,
      },
    ],
  },
  // Its edges turn to gold.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 8, y: 2 },
    { x: 23, y: 2 },
    { x: 29, y: 22 },
  ],
};
