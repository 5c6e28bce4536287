import type { CreatureArt } from '../creatureArt';

/** A teal whelp seen from the side, with a round snout, a bat wing and an arrow tail. */
export const dragon: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.........k......kk..............',
    '........kwk....kwfk.............',
    '.......kwfk...kwfek.............',
    '.......kkkkkkkkkfek.............',
    '......kkUUUUUUVTkk...........k..',
    '.....kUUUUUUVVVVVTk........kkck.',
    '....kUUUUVVVVVVVVVTk.....kkccck.',
    '....kUwkVVVVVkkVVVTTk...kccdbck.',
    '....kUkkVVVVkwwkVVTTk..kcddbdck.',
    '...kkUkkVVVVkwkkVVTTk.kcddbddck.',
    '..kUUVVVVVVVkkkkVVTTk.kcdbddkck.',
    '.kU1VV1VVVVVVkkVVVTTkkcdbdddkk..',
    '.kVVVVVVVVVVVVVVVTTTkcdbddkck...',
    '.kTVVVVVVV1VVVVttTTkcdbdkk.k....',
    '..kT111w11VVVVTTTTkcdbkk........',
    '...kkTTTTTTTTTTTkkkcdk..........',
    '.....kkkkkkkkkkkVTkkk.......kk..',
    '........kfffffUVVVTk.......kcbk.',
    '.......kfwwwwTfVTVVTk.....kcccbk',
    '.......keeeeeTeVTVVTk.....kccbk.',
    '.......kfwwwwwTwVVVTTk.....kVTk.',
    '.......keeeeeeVVVVVTTk....kVVTk.',
    '.......kewwwffTTVVVTTkkkkkVVVTk.',
    '........keeeeTVVVVVTTkUVVVVVTk..',
    '.......kkffeefVVVVTTTkVVVVTTk...',
    '......kUVVVkkVVVVTTTkTTTTTkk....',
    '......kfTfTkkfTfTTTkkkkkkk......',
    '.......kkkk..kkkkkk.............',
  ],
  outline: 'k',
  head: { x: 12, y: 9 },
  waist: 25,
  blink: [
    {
      x: 6,
      y: 11,
      pixels: `
        UV
        VV`,
    },
    {
      x: 12,
      y: 11,
      pixels: `
        .VV.
        VVVV
        VVVV
        .VV.`,
    },
  ],
  gesture: [
    {
      x: 20,
      y: 8,
      pixels: `
        ........._.
        .......____
        .....__kkk_
        .....kkcc..
        .....ccdb..
        ......db...
        .kcd..b.d..
        .cdb.....ck
        .dbd.....k.
        dbd........`,
    },
  ],
  young: { rows: [9, 18, 21, 23, 27], columns: [10, 17, 21, 24] },
  // Long horns and a great wing.
  grown: {
    behind: [
      {
        x: 6,
        y: 0,
        pixels: `
          ...k.......kk............
          ..kwk.....kwfk.........k.
          .kwfk....kwfk........kkck
          .kwfk...kwffk......kkccck
          kwf.k..kwf..k.....kccdbck
          kw.....kw........kcddbdck
          k......k........kcddbddck
          ...............kcddbdddck
          ..............kcddbddddck
          ..............kcdbddddbck
          ..............kcbdddb...k
          ...............cdd.......
          ...............cd........
          ...............c.........
          ...............k.........`,
      },
    ],
  },
  // A golden belly and a puff of fire.
  master: {
    inks: { f: 'z', e: 'y' },
    over: [
      {
        x: 0,
        y: 21,
        pixels: `
          ...aa.
          ..azda
          .azzda
          adzwca
          acdzca
          .acca.
          ..aa..`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 23, y: 2 },
    { x: 24, y: 21 },
  ],
};
