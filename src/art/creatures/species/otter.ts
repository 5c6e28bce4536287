import type { CreatureArt } from '../creatureArt';

/** A sleek otter afloat on its back, gamepad on its tummy and feet in the air. */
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
    '.....mmmmmmmm...................',
    '...mmllllllpomm.................',
    '.mmlllllllppppomm...............',
    'mpplllppppppppponm..............',
    'mnplpppppppppppnnm..............',
    '.mlpkkppppppkkoom............m..',
    '.mlkwkkppppkwkkom...........mnm.',
    'mllkkkkppppkkkkoom..........monm',
    'mlppkkppppppkkpoom..........monm',
    'mppppfffkkfffppoom..........monm',
    'mottffffffffffssom.....mmm.moonm',
    '.mfffffmffmfffeemmmmm.mppommoonm',
    '.meeffffmmffeeeemfffempttommoonm',
    '..mmeeeeeeeeeekkkkkkkkpttomooonm',
    '...mmmmmmmmmmkPPPPPPPPkooomooonm',
    '...mpooomppoomPgPPPPrPPkommooonm',
    '...mpoooomooomgggPPvP2Pkmnmonnm.',
    '....mnoooommmQPgQQQQyQQknnmnmm..',
    '.....mnoooookQQQkkkkQQQknnmm....',
    '..BBB.mnnnnnnkkknnnnkkknmmBBB...',
    '.BUUuBBUUuummUUUuummUUuuBBUUuBB.',
    'BUuuuuUuuuuuUuuuuuuUuuuuuUuuuuvB',
    '.BBvuvvvvuuvvvvuuvvvvvuuvvvvvBB.',
    '...BBBBBBBBBBBBBBBBBBBBBBBBBB...',
  ],
  outline: 'm',
  head: { x: 9, y: 10 },
  waist: 28,
  blink: [
    {
      x: 3,
      y: 13,
      pixels: `
        .pp.
        pppp
        .pp.`,
    },
    {
      x: 11,
      y: 13,
      pixels: `
        .pp.
        pppp
        .pp.`,
    },
  ],
  gesture: [
    {
      x: 21,
      y: 13,
      pixels: `
        ........_..
        ......._m_.
        ........nm_
        ...........
        ..mmm......
        .mppom_m...
        mptt.......
        ...........
        .moo..m....
        ....m......
        ...mn......
        ...n...oonm
        ......onnm.
        ......nmm..
        .....mm....`,
    },
  ],
  young: { rows: [10, 12, 21, 27], columns: [17, 23, 25, 27] },
  // A pink scallop and a frond of kelp.
  grown: {
    behind: [
      {
        x: 20,
        y: 4,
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
          .1321.
          .1321.
          .1321.
          .1321.
          ..1...`,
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
    { x: 18, y: 9 },
  ],
};
