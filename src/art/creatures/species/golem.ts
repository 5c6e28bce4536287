import type { CreatureArt } from '../creatureArt';

/** A broad-shouldered heap of bright puzzle blocks with one fist raised. */
export const golem: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '.kkkkk..........................',
    'k44443k.........................',
    'k43332k..kkkkkkkkkkkkkk.........',
    'k43332k.kUUUUUUUUUUUUUVk........',
    'k43332k.kUwwVVVVVVVVVVTk........',
    'k32222k.kUwVVVVVVVVVVVTk........',
    '.kkkkk..kUVkkVVVVVVkkVTk........',
    'k4443k..kUkwkkVVVVkwkkTk........',
    'k4332k..kUkkkkVVVVkkkkTk........',
    'k4332k..kUVkkVVVVVVkkVTk........',
    'k3222k..kUttVVkVVkVVttTk.kkkkk..',
    '.kkkk...kUVVVVVkkVVVVVTkkddddck.',
    'k4443k..kUVVVVVVVVVVVVTkkdcccbk.',
    'k4332k..kVTTTTTTTTTTTTTkkdcccbk.',
    'k4332k.kkkkkkkkkkkkkkkkkkcbbbbk.',
    'k3222kkzzzzzzzykUUUUUUUUukkkkkk.',
    'kkkkk4kzyyyyyyxkUuuuuuuuvkddddck',
    'k43333kzyyyyyyxkUuuuuuuuvkdcccbk',
    'k32222kyxxxzyyxkuvvvUuuuvkdcccbk',
    '.kkkkkkkkkkzyyxkkkkkUuuuvkdcccbk',
    '.......kddkzyyxkdddkUuuvkkcbbbbk',
    '.......kdckzyyxkdcbkUuuvkkkkkkk.',
    '.......kcbkyxxxkcbbkuvvvkdddddck',
    '........kkkkkkk.kkkkkkkkkdccccbk',
    '........k9998k....ktttskkdccccbk',
    '........k9887k....ktssrkkcbbbbbk',
    '........k9887k....ktssrk.kkkkkk.',
    '.......k99887k....ktssrsk.......',
    '.......k88777k....ksrrrrk.......',
    '........kkkkk......kkkkk........',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 23,
  blink: [
    {
      x: 10,
      y: 8,
      pixels: `
        .VV.
        VVVV
        .VV.`,
    },
    {
      x: 18,
      y: 8,
      pixels: `
        .VV.
        VVVV
        .VV.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 2,
      pixels: `
        ._____.
        _kkkkk_
        ..4443.
        .......
        .......
        .4333..
        k32222k
        _kkkk..
        ..443..
        .......
        .433...
        k3222k.
        _kkkk_.
        ..443..
        .......
        .433...
        .3222k.
        .kkkk..`,
    },
  ],
  young: { rows: [6, 14, 19, 24, 28], columns: [3, 9, 22, 28] },
  // Blocks pile up on its head and shoulder.
  grown: {
    behind: [
      {
        x: 9,
        y: 0,
        pixels: `
          .kkkkkkkk.
          k99989998k
          k98879887k
          k87778777k`,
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
  // A ruby core and a golden arm.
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
    { x: 3, y: 25 },
    { x: 25, y: 2 },
  ],
};
