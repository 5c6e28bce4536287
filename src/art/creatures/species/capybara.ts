import type { CreatureArt } from '../creatureArt';

/** A blunt-nosed capybara soaking in a wooden tub, too calm to look at its gamepad. */
export const capybara: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................m...............',
    '...............mom..mm..........',
    '..............monommoom.........',
    '.........mmmmmmooomonnom........',
    '.....mmmmlllllllllloonom........',
    '...mmlllllllpppppppppom.........',
    '..mooolppppppnnnnpppppom........',
    '.moooooppppppkkkkppppoom........',
    '.momoooppppppkwkkppppoom........',
    '.momooopppppppkkpppppoom........',
    '.moooooppppppppppppppoom........',
    '.moooooppppppppttppppoom........',
    '.mooomoopmppppppppppppom........',
    '..moommmmpppppppppppppom........',
    '...moooooooopppppppppppomm......',
    '....mmmmmmmmoooooopppppppom.....',
    '.....kkkkkkkkpppppppppppppom....',
    '....kPPPPPPPPkmmmmppppppppoom...',
    '...kPPgPPPPrPmopppmpppppppoom...',
    '...kPgggPPvP2moooompppppppoom...',
    '...kQPgQQQQyQQmmmmmmmmmmmmmmmmm.',
    '...kQQQkkkkQQQkUuuuuUUuuuuUUUuum',
    '....kkk.mllkkklllllllllllllppppm',
    '.........mlppolppolppolpponoonnm',
    '.........mjjiiiiiiiiiiiihhhhhhm.',
    '.........mlppolppolppolpponoonm.',
    '..........mppolppolppolpponoom..',
    '..........mjiiiiiiiiiiihhhhhhm..',
    '..........moonooonooonooonnnnm..',
    '...........mmmmmmmmmmmmmmmmmm...',
  ],
  outline: 'm',
  head: { x: 14, y: 6 },
  waist: 17,
  blink: [
    {
      x: 13,
      y: 8,
      pixels: `
        pppp
        pppp
        .pp.`,
    },
  ],
  gesture: [
    {
      x: 13,
      y: 18,
      pixels: `
        .mmmm.
        mopppm
        ..ooo.
        Pmmmmp
        .k....`,
    },
  ],
  young: { rows: [7, 11, 16, 18, 27], columns: [18, 20, 23, 26] },
  // An orange rests on its back, and a towel on the tub.
  grown: {
    behind: [
      {
        x: 24,
        y: 11,
        pixels: `
          ...mm..
          .mm43m.
          mdd3cm.
          dzdccbm
          ddcccbm
          ..bbbm.
          ...mm..`,
      },
    ],
    over: [
      {
        x: 22,
        y: 23,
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
    { x: 2, y: 5 },
    { x: 28, y: 4 },
    { x: 13, y: 2 },
  ],
};
