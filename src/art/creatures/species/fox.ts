import type { CreatureArt } from '../creatureArt';

/** A slim sitting fox with sharp cheeks and a white-tipped tail as big as itself. */
export const fox: CreatureArt = {
  grid: [
    '................................',
    '...m................m...........',
    '..mnm..............mnm..........',
    '..mnnm............mnnm..........',
    '..mnnnm..........mnnnm..........',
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
    'mffwttwwwwccccwwwwttfffmdccccbm.',
    '.mmffwwwwwwkkwwwwffffmmdccccccbm',
    '...mmfffwwwwwwfffffmmmdccccccbbm',
    '.....mmmffffffffmmm..mdccccccbbm',
    '.......mmmmmmmmmm....mdccccccbbm',
    '......mddwwwwwwcbm...mdccccccbbm',
    '.....mmdkkkkkkkkbm...mdcccccbbbm',
    '....monmPPPPPPPPkmm.mdccccccbbm.',
    '....mnnmPgPPPPrPmonmmccccccbbbm.',
    '.....mmPgggPPvP2mnnmccccccbbbm..',
    '.....mkQPgQQQQyQQmmccccccbbbm...',
    '.....mkQQQkkkkQQQkmccccbbbbm....',
    '.....mbkkkcwwckkkbmcbbbbbmm.....',
    '......mnnnnbbnnnnmbbbbmmm.......',
    '.....mnnnnnmmnnnnnmmmm..........',
    '......mmmmm..mmmmm..............',
  ],
  outline: 'm',
  head: { x: 11, y: 9 },
  waist: 28,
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
        monm
        .n..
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
  young: { rows: [6, 9, 19, 21, 28], columns: [2, 11, 21, 25] },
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
