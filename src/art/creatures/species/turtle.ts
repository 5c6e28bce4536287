import type { CreatureArt } from '../creatureArt';

/** A low-domed turtle stretching its neck towards a gamepad on the floor. */
export const turtle: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '......................kkkkk.....',
    '....................kk55553kk...',
    '...................k555554443k..',
    '..................k55554444443k.',
    '..................k5kk44444kk3k.',
    '.......kkkkkk....k5kwkk444kwkk3k',
    '.....kklllpppkk..k5kkkk444kkkk3k',
    '....kllnppppnook.k54kk44444kk33k',
    '...kllpnppppnoookk4tt4414144tt3k',
    '..kllppnppppnooook3444441444333k',
    '.klpppnnnnnnnnoonnk34444444333k.',
    '.knnnnllpppppnnnnnkk333333333k..',
    'klppnlppppppoonoonnkk54443kkk...',
    'klppnpppppooonooonnk544443k.....',
    'kpppnnooooooonooonnk44443k......',
    'koooonnnnnnnnnoonnnk4443k.......',
    'koonoonooonoonnnnnnk333k........',
    'kzzzzzzzyyyyyyyyyxxxkkkkkkkkk...',
    '.kyyxyyyxyyxxkkkkxxkkPPPPPPPPk..',
    'k4kkkkkkkkkkk5553kkkPPgPPPPrPPk.',
    '.kkkk5443k..k544453kPgggPPvP2Pk.',
    '...k54443k...k444443kPgQQQQyQQk.',
    '...k33333k...k333kkkQQQkkkkQQQk.',
    '....kkkkk.....kkk...kkk....kkk..',
  ],
  outline: 'k',
  head: { x: 24, y: 11 },
  waist: 22,
  blink: [
    {
      x: 19,
      y: 12,
      pixels: `
        .54.
        5444
        .44.`,
    },
    {
      x: 26,
      y: 12,
      pixels: `
        .44.
        4443
        .44.`,
    },
  ],
  gesture: [
    {
      x: 12,
      y: 25,
      pixels: `
        .kkkk....
        k5553kk..
        ..44453..
        _k...443k
        ..333kkkQ
        ._kkk__..
        ..___....`,
    },
  ],
  young: { rows: [14, 16, 21, 22], columns: [4, 9, 13, 16] },
  // A small tree has taken root on its shell.
  grown: {
    behind: [
      {
        x: 3,
        y: 3,
        pixels: `
          ....1111....
          ..11444311..
          .1445433331.
          144543333321
          1443333s3321
          .133s3332221
          ..122222221.
          ...111on11..
          .....1on1...
          .....1on1...`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 4 },
    { x: 28, y: 4 },
    { x: 29, y: 23 },
  ],
};
