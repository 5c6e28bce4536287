import type { CreatureArt } from '../creatureArt';

/** A huge brown bear sitting with its soles out, hunched over a tiny gamepad. */
export const bear: CreatureArt = {
  grid: [
    '......mmm..............mmm......',
    '.....mpppm............moonm.....',
    '....mpppppm..........moooonm....',
    '....mpfloopmmmmmmmmmmooollnm....',
    '....mplloooppppppppooooolpnm....',
    '.....mpoooooppooooooooonnnm.....',
    '......mpooooooooooooooonnm......',
    '......mpooooooooooooooonnm......',
    '......mpookkooooooookkonnm......',
    '......mpokwkkooooookwkkonm......',
    '.....mpookkkkooooookkkkonnm.....',
    '.....mooookkooooooookkoonnm.....',
    '.....moooooooffffffooooonnm.....',
    '.....moottoofffkkfffoottnnm.....',
    '.....mnooooofffkkfffooonnnm.....',
    '......mnoooofmffffmfoonnnm......',
    '......mmnnooffmmmmfonnnnmm......',
    '.....mppmmnnnnffffnnnnmmonm.....',
    '....mpppoommmmmmmmmmmmooonnm....',
    '....mppooooolllllllloooooonm....',
    '...mppommmolkkkkkkkklooooonnm...',
    '...mppmppomkPPPPPPPPklmmmonnm...',
    '...mpompooomPgPPPPrPPmooomnnm...',
    '...mpoomooomgggPPvP2mooonmnnm...',
    '..mmmmoommmQPgQQQQyQmoonmommmm..',
    '.mpppnmoookQQQkkkkQQQmmmompppnm.',
    'mplolonmoolkkkllllkkkloompololnm',
    'mpoooonmooollllllllllooompoooonm',
    'moolllonmooollllllllooompolllonm',
    'mnolllonmnnnnnnnnnnnnnnmnolllonm',
    '.mnnnnnmmmmmmmmmmmmmmmmmmnnnnnm.',
    '..mmmmm..................mmmmm..',
  ],
  outline: 'm',
  head: { x: 15, y: 4 },
  waist: 19,
  blink: [
    {
      x: 9,
      y: 8,
      pixels: `
        .oo.
        oooo
        .oo.`,
    },
    {
      x: 19,
      y: 8,
      pixels: `
        .oo.
        oooo
        .oo.`,
    },
  ],
  gesture: [
    {
      x: 6,
      y: 19,
      pixels: `
        .mmm..
        mppom.
        ..o.om
        om....
        .ommmP
        ..ook.`,
    },
  ],
  young: { rows: [5, 7, 18, 27], columns: [4, 7, 24, 27] },
  // A blue scarf, and a bee that follows it about.
  grown: {
    over: [
      {
        x: 7,
        y: 17,
        pixels: `
          .kkkkkkkkkkkkkkkk.
          kuuuvvvvvvvvvvvvBk
          .kkuuvvvvvvvvBvvBk
          ...kk........kvvBk
          ..............kkk.`,
      },
      {
        x: 26,
        y: 7,
        pixels: `
          ..kk.
          .kUUk
          kzkzk
          kykyk
          .k.k.`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 6 },
    { x: 29, y: 15 },
    { x: 3, y: 16 },
  ],
};
