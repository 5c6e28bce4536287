import type { CreatureArt } from '../creatureArt';

/** An oak chest with its lid thrown open like a jaw, tongue lolling to the floor. */
export const mimic: CreatureArt = {
  grid: [
    '.........kkkk...................',
    '........kzzllkkk................',
    '.......kzzylllllkkk.............',
    '......kzzyppkkkllllkkk..........',
    '......kzyppkwwzkppplllkkkk......',
    '.....kzzyppkwkkkppppppplllkk....',
    '.....kzyoppkzkkkppppkkkppzyxk...',
    '.....kzyooookkkppppkwwzkppzyxk..',
    '.....kzzzzoooopppppkkkzkoozyxk..',
    '......kxyzzzzooooppkkkzkoozyxk..',
    '......kwwwxyzzzzooookkkonnzyxk..',
    '......kwwfkkkxyzzzznnnnnnnzyxk..',
    '.......kfk.kwwwkxyzzzznnnnyyxk..',
    '........k..kwwfkkkkxyyyyynyxxk..',
    '............kfk.kwwwkkxyyyyxxk..',
    '.............k...kfqqqkkkkkkkk..',
    '..................kkqqwwfqqqqk..',
    '............qqqqqqqqqqqfqqqqqk..',
    '........qqqqssssssssrqqqqqqqqk..',
    '.....qqqsssttttssssrrqqwqqqwqk..',
    '....qsstttsssrrrrrrrqqwwfqwwfk..',
    '...qsttssrrrqqqqqqqqkkkkkkkkkk..',
    '..qstsssrrqqzzzzzzyyyyyyyyyyxk..',
    '..qstsrsrqxxxxxxxkkkkkxxxxxxxk..',
    '..qsssrsrqyppppppkzzykpppppyxk..',
    '..qsssrsrqyooooookykxkoooooyxk..',
    '.qsssrssrqynnnnnnkyxxknnnnnyxk..',
    '.qssssrrqzyoooooookkkooooooyxk..',
    '..qrrrqqkzzyyyyyyxxxxxxxxxyxxk..',
    '...qqq..kkkkkkkkkkkkkkkkkkkkkk..',
    '........kyyxxk..........kxxyyk..',
    '.........kkkk............kkkk...',
  ],
  outline: 'k',
  head: { x: 17, y: 3 },
  waist: 21,
  blink: [
    {
      x: 11,
      y: 3,
      pixels: `
        .ppp.
        ppppp
        .ppp.
        pk..p
        .ppp.`,
    },
    {
      x: 19,
      y: 6,
      pixels: `
        .ppp.
        ppppp
        .ppp.
        p..ko
        .ooo.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 26,
      pixels: `
        _q..sr...
        _q....srq
        ..ssssrq.
        ...rrrq..
        ...qqq...`,
    },
  ],
  young: { rows: [15, 16, 17, 27], columns: [4, 7, 24, 25] },
  // Horns on the lid and a mouthful of coins.
  grown: {
    behind: [
      {
        x: 20,
        y: 0,
        pixels: `
          ..k.
          .kwk
          kwfk
          ..fk`,
      },
      {
        x: 27,
        y: 2,
        pixels: `
          ..k.
          .kwk
          kwfk
          .ffk
          ..ek`,
      },
    ],
    over: [
      {
        x: 21,
        y: 18,
        pixels: `
          ....zy..
          .zyzyxzy
          zyxzyzyx`,
      },
    ],
  },
  // A royal blue finish.
  master: { inks: { p: 'u', o: 'v', n: 'B', l: 'U' } },
  glints: [
    { x: 2, y: 6 },
    { x: 26, y: 2 },
    { x: 7, y: 16 },
  ],
};
