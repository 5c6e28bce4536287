import type { CreatureArt } from '../creatureArt';

/** A broad-shouldered heap of bright puzzle blocks with huge fists. */
export const golem: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.........kkkkkkkkkkkkkk.........',
    '........kUUUUUUUUUUUUUVk........',
    '........kUwwVVVVVVVVVVTk........',
    '........kUwVVVVVVVVVVVTk........',
    '........kUVVVVVVVVVVVVTk........',
    '........kUVwkkVVVVwkkVTk........',
    '........kUVkkkVVVVkkkVTk........',
    '........kUVkkkVVVVkkkVTk........',
    '..kkkkk.kUVttVVVVVVttVTk.kkkkk..',
    '.k44443kkUVVVVkkkkVVVVTkkddddck.',
    '.k43332kkUVVVVVVVVVVVVTkkdcccbk.',
    '.k43332kkVTTTTTTTTTTTTTkkdcccbk.',
    '.k32222kkkkkkkkkkkkkkkkkkcbbbbk.',
    '.kkkkkkzzzzzzzykUUUUUUUUukkkkkk.',
    'k44443kzyyyyyyxkUuuuuuuuvkddddck',
    'k43332kzyyyyyyxkUuuuuuuuvkdcccbk',
    'k43332kyxxxzyyxkuvvvUuuuvkdcccbk',
    'k43332kkkkkzyyxkkkkkUuuuvkdcccbk',
    'k32222kkddkzyyxkdddkUuuvkkcbbbbk',
    '.kkkkkkkdckzyyxkdcbkUuuvkkkkkkk.',
    'k444443kcbkyxxxkcbbkuvvvkdddddck',
    'k433332kkkkkkkk.kkkkkkkkkdccccbk',
    'k433332kk9998k....ktttskkdccccbk',
    'k322222kk9887k....ktssrkkcbbbbbk',
    '.kkkkkk.k9887k....ktssrk.kkkkkk.',
    '.......k99887k....ktssrsk.......',
    '.......k88777k....ksrrrrk.......',
    '........kkkkk......kkkkk........',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 20,
  blink: [
    {
      x: 11,
      y: 9,
      pixels: `
        VVV
        VVV`,
    },
    {
      x: 18,
      y: 9,
      pixels: `
        VVV
        VVV`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 11,
      pixels: `
        ..kkkkk.
        .k44443k
        ...3332.
        ........
        ..3222..
        ..kkkkk.
        k44443..
        ..3332..
        ........
        ........
        .3222...
        _kkkkk..
        k444443.
        ..33332.
        ........
        .32222..
        _kkkkkk_
        .______.`,
    },
  ],
  young: { rows: [6, 15, 19, 24, 28], columns: [1, 8, 23, 30] },
  // Blocks pile up on its shoulders.
  grown: {
    behind: [
      {
        x: 1,
        y: 7,
        pixels: `
          .kkkk.
          k9998k
          k9887k
          k9887k
          k8777k`,
      },
      {
        x: 24,
        y: 3,
        pixels: `
          ...kkkk.
          ..ktttsk
          ..ktssrk
          ..ktssrk
          ..ksrrrk
          kkkrrrrk
          tsktttsk
          srktssrk
          srktssrk
          r.....rk`,
      },
    ],
  },
  // A glowing core and a golden arm.
  master: {
    inks: { 4: 'z', 3: 'y', 2: 'x' },
    over: [
      {
        x: 13,
        y: 18,
        pixels: `
          ...k..
          .kwtk.
          kwtssk
          ktssr.
          .ksrk.
          ...k..`,
      },
    ],
  },
  glints: [
    { x: 3, y: 4 },
    { x: 25, y: 2 },
  ],
};
