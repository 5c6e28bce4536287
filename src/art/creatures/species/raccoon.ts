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
    '........kjGGGGGGwwHHwwGGGGGGHk..',
    '.......kjGGGGwwGGwHHwGGwwGGGGHk.',
    '...kk..kIGGGwwkkGGHHGGkkwwGGGHk.',
    '..kGGk.kwwGGwkkkGwwwwGkkkwGGffk.',
    '.kGGGGkkfwwGGkkGwwwwwwGkkGGfffk.',
    '.kGGGGGkkffwwwwwwwkkwwwwwffffk..',
    'kjIIIIIk.kkfffwwwwwwwwfffffkk...',
    'kIIIIIHk...kkkffffffffffkkk.....',
    'kGGGGGGk...kjjkkkkkkkkkkHHk.....',
    'kGGGGGGk...kkkIkkkkkkkkIHHk.....',
    'kjIIIIHk...kHHkPPPPPPPPkkkk.....',
    'kIIIIIHGk.kkHGkPgPPPPrPkHHkk....',
    '.kIGGGGGIkUUkkPgggPPvP2kHGkTk...',
    '.kGGGGGIIkTTTkQPgQQQQyQQkkTTk...',
    '..kGGGIIHHkUVkQQQkkkkQQQkTTk....',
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
  waist: 28,
  blink: [
    {
      x: 12,
      y: 11,
      pixels: `
        .GG.
        GGGG
        IIII
        .GG.`,
    },
    {
      x: 22,
      y: 11,
      pixels: `
        .GG.
        GGGG
        IIII
        .GG.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 11,
      pixels: `
        ...kk..........
        ..kGGk.........
        .kG..Gk........
        ......G........
        kjIIIII........
        .I....H........
        .GGGGGG........
        ............kk.
        .jIIIIH.....HHk
        .I.....Gk....G.
        _k.GGGG.Ik..kkP
        ..G....I....U..
        ._k...I.H......
        .._kkI.H.k.....
        ...__kkkk_.....
        .....____......`,
    },
  ],
  young: { rows: [6, 8, 10, 18, 27], columns: [11, 17, 20, 26] },
  // The lid is propped up behind it, with a sack of loot.
  grown: {
    behind: [
      {
        x: 23,
        y: 0,
        pixels: `
          ..k.
          .kjk
          kjj.
          kj..`,
      },
      {
        x: 29,
        y: 5,
        pixels: `
          .k.
          .hk
          hhk
          hhk
          .k.`,
      },
    ],
    over: [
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
    { x: 20, y: 2 },
    { x: 29, y: 20 },
  ],
};
