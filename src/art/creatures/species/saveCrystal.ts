import type { CreatureArt } from '../creatureArt';

/** A tall floating gem, pink to violet, with two shards in orbit. */
export const saveCrystal: CreatureArt = {
  grid: [
    '................................',
    '...............66...............',
    '..............6wS6..............',
    '.............6wwSt6.............',
    '............6wwSStt6............',
    '...........6wwwSSttt6...........',
    '..........6wwwSSSttt86..........',
    '.........6wwwSSSStttt86.........',
    '........6SwwSSSSStttt886........',
    '.......6SSSSwwwwwwww88886.......',
    '...6...6tSSwSSSSSSSSt8876.......',
    '..6w6..6tSSSSSSSSSSSt8876.......',
    '.6wSt6.6ttSkkSSSSSkkt8876.......',
    '.6SS86.6ttkwkkSSSkwkk8876...6...',
    '.69976.6ttkkkkSSSkkkk8876..6w6..',
    '..686..6ttSkkSSSSSkkt8876.6wSt6.',
    '...6...6ttssSS6S6SSss8876.6SS86.',
    '.......6ttSSSSS6SSStt8876.69976.',
    '.......6ttttSSSSSSttt8876..686..',
    '.......69999wwwwwwww77776...6...',
    '........6999999988887776........',
    '.........69999998887776.........',
    '.........69999998887776.........',
    '..........699999887776..........',
    '...........6999988776...........',
    '...........6999988776...........',
    '............69998776............',
    '.............699876.............',
    '..............6976..............',
    '..............6976..............',
    '...............66...............',
    '................................',
  ],
  outline: 'B',
  head: { x: 15, y: 5 },
  waist: 31,
  blink: [
    {
      x: 10,
      y: 12,
      pixels: `
        .SS.
        SSSS
        .SS.`,
    },
    {
      x: 17,
      y: 12,
      pixels: `
        .SS.
        SSSt
        .SS.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 10,
      pixels: `
        .._..
        ._6_.
        _6w6_
        .w.t.
        .SS8.
        69976
        .686.
        ..6..`,
    },
    {
      x: 26,
      y: 12,
      pixels: `
        ..6..
        .6w6.
        6wSt6
        .S.8.
        .997.
        _686_
        ._6_.
        .._..`,
    },
  ],
  young: { rows: [5, 10, 21, 23, 26], columns: [6, 9, 22, 25] },
  // More shards gather.
  grown: {
    behind: [
      {
        x: 2,
        y: 20,
        pixels: `
          ..6..
          .6U6.
          6UUu6
          6Uuv6
          6Uuv6
          .6v6.
          ..6..`,
      },
      {
        x: 4,
        y: 1,
        pixels: `
          ..6..
          .6U6.
          6UUu6
          6Uuv6
          .6v6.
          ..6..`,
      },
      {
        x: 23,
        y: 1,
        pixels: `
          ..6..
          .6U6.
          6uUU6
          6vuU6
          .6v6.
          ..6..`,
      },
      {
        x: 25,
        y: 20,
        pixels: `
          ..6..
          .6U6.
          6uUU6
          6vuU6
          6vuU6
          .6v6.
          ..6..`,
      },
    ],
  },
  // A golden ring circles it.
  master: {
    over: [
      {
        x: 6,
        y: 20,
        pixels: `
          .kk..............kk.
          kzykkk........kkkyxk
          .kzzzykkkkkkkkyyyxk.
          ..kkkzzzzyyyyyykkk..
          .....kkkkkkkkkk.....`,
      },
    ],
  },
  glints: [
    { x: 2, y: 6 },
    { x: 29, y: 2 },
    { x: 24, y: 27 },
  ],
};
