import type { CreatureArt } from '../creatureArt';

/** A huge brown bear sitting with its soles out, hunched over a tiny gamepad. */
export const bear: CreatureArt = {
  grid: [
    '................................',
    '.......mmm............mmm.......',
    '......mpppm..........moonm......',
    '.....mpppppmmmmmmmmmmoooonm.....',
    '.....mpfloompppppppnmoollnm.....',
    '.....mpllooppppoooooooolpnm.....',
    '......mpoooopoooooooooonnm......',
    '.......mpoooooooooooooonm.......',
    '......mpooooooooooooooonnm......',
    '......mppowkkoooooowkkonnm......',
    '......mpookkkooooookkkoonm......',
    '.....mpoookkkffffffkkkoonnm.....',
    '.....mooooooffkkkkffoooonnm.....',
    '.....moottooffffffffoottnnm.....',
    '.....mnooooofmfmmfmfooonnnm.....',
    '.....mmnoooofffmmfffoonnnmm.....',
    '....mppmnnoooffssffonnnnmonm....',
    '...mpppommnnnnnnnnnnnnmmoonnm...',
    '...mppoooommmmmmmmmmmmooooonm...',
    '..mppoppooookkkkkkkkooooooonnm..',
    '..mppmppooomPPPPPPPPkoooooonnm..',
    '..mpoomoooomPgPPPPrPmoooonmnnm..',
    '..mpooommmmPgggPPvP2mooonmnnnm..',
    '...mmmmoookQPgQQQQyQQmmmmmmmm...',
    '..mpppnmookQQQkkkkQQQkoompppnm..',
    '.mplolonmolkkkllllkkklompololnm.',
    '.mpoooonmollllllllllllompoooonm.',
    '.mpolllonmollllllllllompolllonm.',
    '.moolllonmoolllllllloomnolllonm.',
    '.mnolllnmnnnnnnnnnnnnnnmnlllonm.',
    '..mnnnnmmmmmmmmmmmmmmmmmmnnnnm..',
    '...mmmm..................mmmm...',
  ],
  outline: 'm',
  head: { x: 15, y: 4 },
  waist: 27,
  blink: [
    {
      x: 10,
      y: 9,
      pixels: `
        ooo
        ooo`,
    },
    {
      x: 19,
      y: 9,
      pixels: `
        ooo
        ooo`,
    },
  ],
  gesture: [
    {
      x: 5,
      y: 18,
      pixels: `
        .pp....
        m.....m
        omo....
        .ommmmP
        ..oook.`,
    },
  ],
  young: { rows: [5, 8, 12, 14, 20], columns: [4, 14, 17, 27] },
  // A blue scarf and a pot of honey.
  grown: {
    behind: [
      {
        x: 27,
        y: 11,
        pixels: `
          mmm..
          zzym.
          yzpom
          ppoom
          pooom
          .oom.
          ..m..`,
      },
    ],
    over: [
      {
        x: 7,
        y: 16,
        pixels: `
          .kkkkk......kkkkk.
          kuuvvvkkkkkkvvvvBk
          .kkuuuvvvvvvvvBvvk
          ...kk........kvvBk
          ..............kkk.`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 6 },
    { x: 29, y: 4 },
  ],
};
