import type { CreatureArt } from '../creatureArt';

/** A long otter afloat on its back, gamepad on its tummy and feet in the air. */
export const otter: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '.mm..........mm.................',
    'mppm.mmmmmm.monm................',
    'mpnpmpppppnmonnm................',
    '.mpoppppooooonm.................',
    '.mpoopooooooonm.................',
    'mppwkkoooowkknnm..............m.',
    'mppkkkooookkknnm.......mmm...mnm',
    'mpokkkooookkknnm......mnonm.monm',
    'mpoofffkkfffonkkkkkkkkmntnm.monm',
    'mottfffffffftkPPPPPPPPkooom.monm',
    'meffffmffmffkPPgPPPPrPPkoommoonm',
    '.meffffmmffekPgggPPvP2Pkoommoonm',
    '..meeeeeeeemmmmgQQQQyQQkoomooonm',
    '...mmmmmmmmooppmkkkkQQQkmmmooonm',
    '....mpooooomooomlllokkkoonnmonm.',
    '....mpoooooommmoooooooooonnmnm..',
    '.....mnooooooooooooooooonnnmm...',
    '..BBB.mBBBBooBBBBBooBBBBnnBBB...',
    '.BUUuBBUUuuBBUUUuuBBUUuuBBUUuBB.',
    'BUuuuuUuuuuuUuuuuuuUuuuuuUuuuuvB',
    '.BvvuvvvvuuvvvvuuvvvvvuuvvvvvvB.',
    '..BBBBBBBBBBBBBBBBBBBBBBBBBBBB..',
  ],
  outline: 'm',
  head: { x: 7, y: 12 },
  waist: 26,
  blink: [
    {
      x: 3,
      y: 15,
      pixels: `
        ooo
        ooo`,
    },
    {
      x: 10,
      y: 15,
      pixels: `
        ooo
        ooo`,
    },
  ],
  gesture: [
    {
      x: 22,
      y: 15,
      pixels: `
        .mmm...._.
        mnonm.._m_
        ..t..._m..
        .ooo......
        .m........
        ....._m...
        ..........
        ..mm.m....
        ..on......
        .......onm
        ......onm.
        ......nm..`,
    },
  ],
  young: { rows: [13, 14, 20], columns: [8, 17, 18, 21] },
  // A pink scallop and a frond of kelp.
  grown: {
    behind: [
      {
        x: 15,
        y: 7,
        pixels: `
          ..1...
          .141..
          14311.
          143141
          .13431
          .1331.
          14321.
          1431..
          .1321.
          .1321.
          .1321.`,
      },
    ],
    over: [
      {
        x: 1,
        y: 24,
        pixels: `
          ..qqq..
          .qStSq.
          qStSttq
          .qstsq.
          ..qqq..`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 28, y: 14 },
  ],
};
