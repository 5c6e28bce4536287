import type { CreatureArt } from '../creatureArt';

/** A pink axolotl adrift, with three frilly gills a side and a finned tail. */
export const axolotl: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.....qq..................qq.....',
    '....qssq................qssq....',
    '....qsssq..............qsssq....',
    '.....qsssqqqqqqqqqqqqqqsssq.....',
    '.....qssqqSSSSSSSSSttsqqssq.....',
    '..qqq.qqSSSSSSSSSttttttsqq.qqq..',
    '.qsssqqSSSStttttttttttttsqqsssq.',
    'qsssssqSStttttttttttttttsqsssssq',
    '.qsrrqSStkkttttttttttkktssqrrsq.',
    '..qqqqSSkwkkttttttttkwkkssqqqq..',
    '.....qStkkkkttttttttkkkkssq.....',
    '....qqSttkkttttttttttkktssqq....',
    '..qqsqtssttttqttttqttttsssqsqq..',
    '.qsssqstttttttqqqqtttttsssqsssq.',
    '.qsssqqssttttttttttttssssqqsssq.',
    '..qqq..qqssssssssssssssqq..qqq..',
    '.........qqqqqqqqqqqqqq.....qq..',
    '.........qqSkkkkkkkksq.....q98q.',
    '........qStqPPPPPPPPkqq..qq998q.',
    '........qttqPgPPPPrPqStqq999s8q.',
    '.........qqPgggPPvP2qttqttts88q.',
    '..........kQPgQQQQyQQqqttts88q..',
    '..........kQQQkkkkQQQktts888q...',
    '..........qkkksssskkkq8888qq....',
    '..........qttsqqqqstsqqqqq......',
    '..........qssq....qssq..........',
    '...........qq......qq...........',
    '................................',
  ],
  outline: 'q',
  head: { x: 15, y: 8 },
  waist: 31,
  blink: [
    {
      x: 8,
      y: 12,
      pixels: `
        .tt.
        tttt
        .tt.`,
    },
    {
      x: 20,
      y: 12,
      pixels: `
        .tt.
        tttt
        .tt.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 4,
      pixels: `
        ....q._...
        ...qs.q_..
        ...qs..q_.
        ....qs..q_
        ....qs.r..
        ..___q....
        ._qqq_....
        _q...q....
        qs.ss.....
        .qsrr.....
        ..qqq.....`,
    },
    {
      x: 8,
      y: 21,
      pixels: `
        qStq
        .t..
        _qqP
        ._k.`,
    },
    {
      x: 22,
      y: 4,
      pixels: `
        ..._.q....
        .._q.sq...
        ._q..sq...
        _q..sq....
        ..r.sq....
        ....q___..
        ...._qqq_.
        ....q...q_
        .....ss.sq
        .....rrsq.
        .....qqq..`,
    },
  ],
  young: { rows: [5, 8, 10, 22, 29], columns: [3, 14, 17, 28] },
  // Longer gills and bubbles.
  grown: {
    behind: [
      {
        x: 0,
        y: 20,
        pixels: `
          ..B..
          .BUB.
          BUwUB
          .BuB.
          ..B..`,
      },
      {
        x: 3,
        y: 0,
        pixels: `
          ..q....
          .q9q...
          q99q...
          q988q..
          .q.88q.
          ....8q.
          .....8q`,
      },
      {
        x: 22,
        y: 0,
        pixels: `
          ....q..
          ...q9q.
          ...q99q
          ..q889q
          .q88.q.
          .q8....
          q8.....`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 9, y: 2 },
    { x: 22, y: 2 },
    { x: 7, y: 26 },
  ],
};
