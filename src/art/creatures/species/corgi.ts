import type { CreatureArt } from '../creatureArt';

/** A long, low loaf of a corgi, all ears and grin, front paws on a gamepad and tail going. */
export const corgi: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.mm................mm...........',
    'mddm..............mcbm..........',
    'mdddm............mccbm..........',
    'mdttdm..........mcttbm..........',
    'mdtttdm........mcttsbm..........',
    'mdtsttdm......mcttssbm..........',
    'mdtsstcmmmmmmmmctsrsbm..........',
    '.mdssccdddwwcccccsrbm...........',
    '.mdcccccccwwccccccbbm.......mm..',
    '.mdcccccccwwccccccbbm......mwwm.',
    '.mdcffccccwwccccffbbm.....mwwfm.',
    '.mdcckkccwwwwcckkcbbm.....mccfm.',
    '.mcckwkkcwwwwckwkkcbm....mccbm..',
    'mdcckkkkwwwwwwkkkkcbbm...mcbm...',
    'mcccckkcwwwwwwckkccbbmmmmmmm....',
    'mwcccccwwkkkkwwccccbfmdccccbmm..',
    'mfwttwwwwwkkwwwwwtsffmcccccccbm.',
    '.mfwwwwkwwkkwwkwwfffmccccccccfm.',
    '..mffwwwkksskkwffffmccccccccwffm',
    '...mmfffffrrfffffmmccccccccwwffm',
    '...mmmkkkkkkkkkkmccccccbcccwwffm',
    '..mwwmPPPPPPPPPPkmmcccbcccccfffm',
    '.mwwwfmgPPPPPPrPmwwmwwbccccbbfm.',
    '.mwfffmggPQQPvPmwwwfmffbccbbbm..',
    '..mmmmPgPPPPPPymwfffmmmmwwffm...',
    '....kQQQQkkkkQQQmmmmeemwwwffm...',
    '.....kQQk....kQQk.meeemfffffm...',
    '......kk......kk...mmm.mmmmm....',
  ],
  outline: 'm',
  head: { x: 11, y: 11 },
  waist: 24,
  blink: [
    {
      x: 4,
      y: 15,
      pixels: `
        .cc.
        cccc
        .cc.`,
    },
    {
      x: 14,
      y: 15,
      pixels: `
        .cc.
        cccc
        .cc.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 24,
      pixels: `
        .mww..
        mw..fm
        ..ff..
        _mmmmg
        .__kP.`,
    },
    {
      x: 25,
      y: 12,
      pixels: `
        ...__..
        ..____.
        .___m..
        ._mmwwm
        _m.cwfm
        _mcbbfm
        ...mmm.`,
    },
  ],
  young: { rows: [8, 12, 13, 24], columns: [20, 22, 23, 25] },
  // A red saddle cloth with a gold fringe.
  grown: {
    over: [
      {
        x: 20,
        y: 17,
        pixels: `
          ..qqqq..
          ..ssssq.
          ..ssssrq
          ..ssssrq
          .ssssrrq
          rrzrrzq.
          qqqqqq..`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 5, y: 4 },
    { x: 28, y: 4 },
    { x: 23, y: 14 },
  ],
};
