import type { CreatureArt } from '../creatureArt';

/** A slim sitting fox with sharp cheeks and a white-tipped tail as big as itself. */
export const fox: CreatureArt = {
  grid: [
    '................................',
    '...m................m...........',
    '..mGm..............mGm..........',
    '..mGGm............mGGm..........',
    '..mGGGm..........mGGGm..........',
    '..mdfcdm........mccfbm..........',
    '..mdffcdm......mccffbm..........',
    '..mdfffcdmmmmmmccffebm..........',
    '..mdffcccddddcccccfebm......m...',
    '..mdcccccccccccccccbbm.....mwm..',
    '..mdcccccccccccccccbbm...mmwwm..',
    '..mdccccccccccccccccbm..mwwwfm..',
    '.mdcccckkcccccckkcccbbmmwwwwwfm.',
    '.mcccckwkkcccckwkkcccbmwwwwwwfm.',
    'mfwccckkkkcccckkkkccbffmwwwwffm.',
    '.mwwwwckkcccccckkcwwwfmdwdwwcfm.',
    'mffwttwwwccccccwwwttfffmdccccbm.',
    '.mmffwwwwwwkkwwwwffffmmdccccccbm',
    '...mmfffwwwwwwfffffmmmdccccccbbm',
    '.....mmmffffffffmmm..mdccccccbbm',
    '.......mmmmmmmmmm....mdccccccbbm',
    '......mddwwwwwwcbm...mdccccccbbm',
    '.....mmdkkkkkkkkbm...mdcccccbbbm',
    '....mHGmPPPPPPPPkmm.mdccccccbbm.',
    '....mGGmPgPPPPrPmHGmmccccccbbbm.',
    '.....mmPgggPPvP2mGGmccccccbbbm..',
    '.....mkQPgQQQQyQQmmccccccbbbm...',
    '.....mkQQQkkkkQQQkmccccbbbbm....',
    '.....mbkkkcwwckkkbmcbbbbbmm.....',
    '......mGGGGbbGGGGmbbbbmmm.......',
    '.....mGGGGGmmGGGGGmmmm..........',
    '......mmmmm..mmmmm..............',
  ],
  outline: 'm',
  head: { x: 11, y: 9 },
  waist: 24,
  blink: [
    {
      x: 6,
      y: 12,
      pixels: `
        .cc.
        cccc
        .cc.`,
    },
    {
      x: 14,
      y: 12,
      pixels: `
        .cc.
        cccc
        .cc.`,
    },
  ],
  gesture: [
    {
      x: 4,
      y: 21,
      pixels: `
        .m..
        mHGm
        .G..
        _mmP
        ..k.`,
    },
    {
      x: 23,
      y: 8,
      pixels: `
        ..m.._..
        .mwm___.
        .mwwm__.
        mw..fm_.
        .....fm_
        .....f..`,
    },
  ],
  young: { rows: [2, 3, 5, 8, 10], columns: [1, 10, 13, 22] },
  // A second tail.
  grown: {
    behind: [
      {
        x: 18,
        y: 19,
        pixels: `
          .bb
          mmm`,
      },
      {
        x: 22,
        y: 0,
        pixels: `
          .mm..
          mwfm.
          wwwfm
          wwwfm
          wwwfm
          cwcfm
          cccbm
          cccbm
          ccbm.
          cbm..
          bm...
          bm...`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 7, y: 2 },
    { x: 29, y: 4 },
    { x: 2, y: 21 },
  ],
};
