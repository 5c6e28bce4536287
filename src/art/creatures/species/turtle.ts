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
    '................................',
    '.....................kkkkkk.....',
    '...................kk555553kk...',
    '..................k5555544443k..',
    '........kkkkkk....k5554444443k..',
    '......kklllpppkk.k554kk4444wk3k.',
    '.....kllnppppnookk55kwkk444kk3k.',
    '....kllpnppppnoook54kkkk444kk3k.',
    '...kllppnppppnoook444kk4444433k.',
    '..klpppnnnnnnnnook3tt444144133k.',
    '..knnnnllpppppnnnnk3444441133k..',
    '.klppnlppppppoonoonk33333333k...',
    '.klppnpppppooonooonnkkkkkkkk....',
    '.kpppnnooooooonooonnk44443k.....',
    '.koooonnnnnnnnnoonnnk4443k......',
    '.koonoonooonoonnnnnnk443k.......',
    '.kzzzzzzzyyyyyyyyyxxxk3k........',
    '.kkyyxyyyxyyxxxxxxxxkkkkkkkkk...',
    'k44kkkkkkkkkkkkkkkkkkPPPPPPPPk..',
    '.kkkk5443k...k5553kkPPgPPPPrPPk.',
    '....k5443k...k544443kgggPPvP2Pk.',
    '...k54443k....k44443kPgQQQQyQQk.',
    '...k33333k....k333kkQQQkkkkQQQk.',
    '....kkkkk......kkk..kkk....kkk..',
  ],
  outline: 'k',
  head: { x: 23, y: 11 },
  waist: 21,
  blink: [
    {
      x: 20,
      y: 13,
      pixels: `
        .44.
        4444
        .44.`,
    },
    {
      x: 27,
      y: 13,
      pixels: `
        43
        43`,
    },
  ],
  gesture: [
    {
      x: 13,
      y: 25,
      pixels: `
        .kkkk...
        .5553...
        ..44443k
        _k......
        ..333kkQ
        ._kkk_..
        ..___...`,
    },
  ],
  young: { rows: [11, 22, 27, 29], columns: [6, 11, 12, 16] },
  // A small tree has taken root on its shell.
  grown: {
    behind: [
      {
        x: 4,
        y: 2,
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
    { x: 29, y: 22 },
  ],
};
