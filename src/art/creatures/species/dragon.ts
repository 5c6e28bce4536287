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
    '......kkUUUUUUVTkk..............',
    '.....kUUUUUUVVVVVTk.............',
    '....kUUUUVVVVVVVVVTk............',
    '....kUwkVVVVVkkVVVTTk...........',
    '....kUkkVVVVkwwkVVTTk....kk.....',
    '...kkUkkVVVVkwkkVVTTk..kkcck....',
    '..kUUVVVVVVVkkkkVVTTkkkccdck....',
    '.kU1VV1VVVVVVkkVVVTTkccddbdck...',
    '.kVVVVVVVVVVVVVVVTTTkddbbddck...',
    '.kTVVVVVVV1VVVVttTTkdbbddddck...',
    '..kT111w11VVVVTTTTkcbdddbdkck...',
    '...kkTTTTTTTTTTTkkkcdddkbk.k....',
    '.....kkkkkkkkkkkVTkcdkk.k...kk..',
    '........kfffffUVVVTkk......kcbk.',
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
  waist: 23,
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
      x: 21,
      y: 12,
      pixels: `
        ....__...
        .._____..
        _.kkkk...
        k.cccc...
        c.d.b.dck
        d.b...dck
        b..dbdkck
        ..dkbk_k.
        d.k_k....
        k........`,
    },
  ],
  young: { rows: [5, 6, 10, 16, 25], columns: [2, 11, 22, 24] },
  // Long horns and a great wing.
  grown: {
    behind: [
      {
        x: 6,
        y: 0,
        pixels: `
          ...k.......kk.
          ..kwk.....kwfk
          .kwfk....kwfk.
          .kwfk...kwffk.
          kwf.k..kwf..k.
          kw.....kw.....
          k......k......`,
      },
      {
        x: 20,
        y: 3,
        pixels: `
          .........k.
          .......kkck
          .....kkccck
          ....kccdbck
          ...kcddbdck
          ..kcddbddck
          .kcddbdddck
          kcddbddddck
          .cdbddddbck
          .cbdddbbdck
          .cdddbdddck
          .c......kck
          .........k.`,
      },
    ],
  },
  // A golden belly and a puff of fire.
  master: {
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
    { x: 26, y: 2 },
  ],
};
