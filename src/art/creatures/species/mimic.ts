import type { CreatureArt } from '../creatureArt';

/** An oak chest with its lid thrown open like a jaw, tongue lolling to the floor. */
export const mimic: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '.......kkk......................',
    '......klzykkkkk.................',
    '.....klpzylkkllkkkkk............',
    '....klppzykzzkplllllkkkkk.......',
    '....kpppzkzzkzkppppkkpppyk......',
    '....kooozkzzkzkpppkzzkpoyxk.....',
    '....knnnzykkokoookzkzzkoyxok....',
    '....kzzzzznnnnnookzkzzkoyxonk...',
    '.....kkkkkzzzzynnnknkkooyxonk...',
    '....kwwfkwkkkkkyyyyynnnnyxnnk...',
    '....kwwfkkwfqwwkkkkkyyyyyxnnk...',
    '.....kwk.kwfqqwfqwwfkkkkkyyxk...',
    '......k...kqqqqqqqwqqwfqqkkkk...',
    '..........kqqqqqqqqqqqqqqqqqk...',
    '.......qqqqqqqqqqqqqqqqqqqqqk...',
    '.....qqsssssrqqwqqqwqqqwqqqqk...',
    '....qsstttsssrqwfqwwfqwwfqqqk...',
    '...qsttssrrrrqkkkkkkkkkkkkkkk...',
    '..qstsssrrqqqzzzyyyyyyyyyyyxk...',
    '..qstsrsrqxxxxxxxxxxxxxxxxxxk...',
    '..qsssrsrqppppppppkkkkpppyxok...',
    '..qsssrsrqoooooookzzyxkooyxnk...',
    '.qsssrssrqnnnnnnnkykkxknnyxmk...',
    '.qssssrrqyppppppokyykxkooyxnk...',
    '..qrrrqqzyooooooookxxkooonxnk...',
    '...qqqkzzyyyyyyxxxxxxxxxxyxxk...',
    '......kkkkkkkkkkkkkkkkkkkkkkk...',
    '......kyyxxk...........kxxyyk...',
    '.......kkkk.............kkkk....',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 16,
  blink: [
    {
      x: 9,
      y: 5,
      pixels: `
        ..ll..........
        .pppp.........
        yppppp....pl..
        ykk.ko...pppp.
        .oo.o...oooppo
        ........ok.kko
        .........n.oo.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 25,
      pixels: `
        _q..sr
        _q...s
        ._q..r
        .._..q`,
    },
  ],
  young: { rows: [4, 15, 18, 30], columns: [3, 15, 16, 23] },
  // Horns on the lid and a mouthful of coins.
  grown: {
    behind: [
      {
        x: 6,
        y: 0,
        pixels: `
          .k...
          kwk..
          kwfk.
          k...k`,
      },
      {
        x: 22,
        y: 2,
        pixels: `
          ...k.
          ..kwk
          .kwfk
          kwffk
          ...ek`,
      },
    ],
    over: [
      {
        x: 19,
        y: 16,
        pixels: `
          ..zy.....
          .zyyx.zy.
          zyxzyzyyx`,
      },
    ],
  },
  // Rubies and a royal blue finish.
  master: {
    over: [
      {
        x: 14,
        y: 6,
        pixels: `
          ktsk
          .srk
          .kk.`,
      },
    ],
  },
  glints: [
    { x: 2, y: 5 },
    { x: 29, y: 4 },
    { x: 20, y: 3 },
  ],
};
