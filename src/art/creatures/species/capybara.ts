import type { CreatureArt } from '../creatureArt';

/** A blunt-nosed capybara soaking in a wooden tub, too calm to look at its gamepad. */
export const capybara: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '..............mm..mm............',
    '.............mpnmmpnm...........',
    '.........mmmmmpnompnm...........',
    '.....mmmmllllllpplpom...........',
    '...mmlllllllllppppppom..........',
    '..mpppplllppppppppppom..........',
    '.mppppooppppkkkkpppppom.........',
    '.mpkoooopppppwkkpppppom.........',
    '.mpkoooopppppkkppppppomm........',
    '.mpooooopppppppppppppppomm......',
    '.mpooooopppppttppppppppppomm....',
    '.mnnnnoopppppppppppppppppppom...',
    '..mnoonnppppppppppppppppppppom..',
    '...mnnnoppppppppppppppppppppoom.',
    '....mkkkkkkkkpmmmmppppppppppoom.',
    '....kPPPPPPPPmopppmpppppppppoom.',
    '...kPPgPPPPrPmoooompppppppppoom.',
    '...kPgggPPvP2Pmmmmmmmmmmmmmmmmm.',
    '...kQPgQQQQyQQkUUuuuuUUUuuuuUUum',
    '...kQQQkkkkQQQkllllllllllllppppm',
    '....kkkolppkkkpolppolppoppoopnm.',
    '....miijjjiiiiiiiiiiiiiihhhhhhm.',
    '....mlpolppolppolppolppoppoopnm.',
    '....mlpolppolppolppolppoppoopnm.',
    '.....mijjjiiiiiiiiiiiiiihhhhhm..',
    '.....mpolppolppolppolppoppoonm..',
    '.....monooonooonooonooonoonnnm..',
    '......mmmmmmmmmmmmmmmmmmmmmmm...',
  ],
  outline: 'm',
  head: { x: 13, y: 8 },
  waist: 26,
  blink: [
    {
      x: 12,
      y: 10,
      pixels: `
        pppp
        kpp.`,
    },
  ],
  gesture: [
    {
      x: 13,
      y: 17,
      pixels: `
        .mmmm.
        mopppm
        ..ooo.
        Pmmmmp
        .k....`,
    },
  ],
  young: { rows: [5, 9, 13, 16, 19], columns: [9, 17, 24, 26] },
  // An orange rests on its back, and a towel on the tub.
  grown: {
    behind: [
      {
        x: 22,
        y: 8,
        pixels: `
          ..mm..
          mm43m.
          .d3cm.
          .dccbm
          ..ccbm
          ....m.`,
      },
    ],
    over: [
      {
        x: 21,
        y: 22,
        pixels: `
          mwwwfm
          mwwwfm
          msssrm
          mwwwfm
          mwwwfm
          .mmmm.`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 6 },
    { x: 28, y: 4 },
    { x: 20, y: 2 },
  ],
};
