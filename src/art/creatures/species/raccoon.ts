import type { CreatureArt } from '../creatureArt';

/** A masked raccoon peeking out of a dustbin, ringed tail curling over the side. */
export const raccoon: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '..........kk..............kk....',
    '.........kwwk............kwfk...',
    '........kwjjwk..........kwIIfk..',
    '........kwGGIwkkkkkkkkkkwIGGfk..',
    '........kwGGIIjjjjjjjjIIIIGGfk..',
    '.........kjIIIIjIIHHIIIIIIHHk...',
    '.........kjIwwwIIIHHIIIwwwIHk...',
    '........kjjwwwwwwIHHIwwwwwwHHk..',
    '........kjIHHHHHwwHHwwHHHHHHHk..',
    '.......kjIHHHkkHHwIIwHHkkHHHGHk.',
    '...kk..kIHHHkwkkHHIIHHkwkkHHGHk.',
    '..kggk.kwwHHkkkkHwwwwHkkkkHHffk.',
    '.kggggkkfwwHHkkHwwwwwwHkkHHfffk.',
    '.kgggggkkffwwwwwwwkkwwwwwffffk..',
    'kjIIIIIk.kkfffwwwwwwwwfffffkk...',
    'kIIIIIHk...kkkffffffffffkkk.....',
    'kggggggk...kjjkkkkkkkkkkHHk.....',
    'kggggggk...kkkIkkkkkkkkIHHk.....',
    'kjIIIIHk...kHHkPPPPPPPPkkkk.....',
    'kIIIIIHGk.kkHGkPgPPPPrPkHHkk....',
    '.kIgggggIkUUkkPgggPPvP2kHGkTk...',
    '.kgggggIIkTTTkQPgQQQQyQQkkTTk...',
    '..kgggIIHHkUVkQQQkkkkQQQkTTk....',
    '...kkIIHHkkUVTkkkTVVVkkkTTTk....',
    '.....kkkk.kUVTUVVTVVVTVVTTTk....',
    '..........kUVTUVVTVVVTVVTTTk....',
    '..........kUVTUVVTVVVTVVTTTk....',
    '..........kVVVVVVVVVVVVVTTTk....',
    '...........kTTTTTTTTTTTTTTk.....',
    '............kkkkkkkkkkkkkk......',
  ],
  outline: 'k',
  head: { x: 18, y: 7 },
  waist: 27,
  blink: [
    {
      x: 12,
      y: 11,
      pixels: `
        .HH.
        HHHH
        .HH.`,
    },
    {
      x: 22,
      y: 11,
      pixels: `
        .HH.
        HHHH
        .HH.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 11,
      pixels: `
        ...kk..........
        ..kggk.........
        .kg..gk........
        ......g........
        kjIIIII........
        .I....H........
        .gggggg........
        ............kk.
        .jIIIIH.....HHk
        .I.....Gk....G.
        _k.gggggIk..kkP
        ..g....I....U..
        ._k...I.H......
        .._kkI.H.k.....
        ...__kkkk_.....
        .....____......`,
    },
  ],
  young: { rows: [5, 8, 18, 26, 28], columns: [4, 7, 10, 27] },
  // A red kerchief and a sack of loot.
  grown: {
    over: [
      {
        x: 12,
        y: 17,
        pixels: `
          ..kkkkkkkkkk..
          ktsssssssssrrk
          ..k........kk.`,
      },
      {
        x: 23,
        y: 24,
        pixels: `
          ...k.k..
          ..kl.lk.
          ..kppk..
          .klppok.
          klpzypok
          kppyxook
          .kooook.
          ...kkk..`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 23, y: 2 },
    { x: 29, y: 20 },
  ],
};
