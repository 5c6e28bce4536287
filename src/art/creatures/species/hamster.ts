import type { CreatureArt } from '../creatureArt';

/** A tiny golden hamster with stuffed cheeks, behind an unplugged gamepad bigger than itself. */
export const hamster: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '............................k.k.',
    '...........................kzkzk',
    '...........................kjjik',
    '...........................kjiik',
    '............................kHk.',
    '.........mmm........mmm.....kHk.',
    '........mdddm......mddcm...kHHk.',
    '.......mdSSddmmmmmmddttcm..kHk..',
    '.......mdStddddddddddttcm..kHk..',
    '........mdddddddddddddcm...kHHk.',
    '.......mdddkkddwwddkkdccm...kHk.',
    '.......mddkwkkdwwdkwkkccm...kHHk',
    '......mmddkkkkdwwdkkkkdcmm...kHk',
    '.....mwwwddkkwwwwwwkkddwffm..kHk',
    '.....mwwwwwwwwwsswwwwwwwffm..kHk',
    '.....mwttwwwwwmwwmwwwwwtsfm..kHk',
    '.....mwttwwwwwwmmwwwwwwtsfm..kHk',
    '.....mfwmmwwwwwwwwwwwwwfffm.kHHk',
    '......mmttmwwwwwwwwwwmmffm..kHk.',
    '......kmStmkkkkkkkkkmttmkk.kHHk.',
    '.....kPPmmPPPPPPPPPPmStmPPkHHk..',
    '....kPPPggPPPPPPPPPPPmmrPPQkk...',
    '...kPPggggggPPPPPPPPvvPP22PQk...',
    '...kPPggggggPhhPhhPPvvPP22PQk...',
    '...kPPPPggPPPPPPPPPPPPyyPPQQk...',
    '...kQPPPPPQQQQQQQQQQQQQPPQQQk...',
    '....kQQQQQkkkkkkkkkkkkQQQQQk....',
    '.....kkkkk............kkkkk.....',
  ],
  outline: 'm',
  head: { x: 15, y: 12 },
  waist: 22,
  blink: [
    {
      x: 10,
      y: 14,
      pixels: `
        .dd.
        dddd
        .dd.`,
    },
    {
      x: 18,
      y: 14,
      pixels: `
        .dd.
        dddd
        .dd.`,
    },
  ],
  gesture: [
    {
      x: 7,
      y: 21,
      pixels: `
        .ww.
        fmmw
        .t..
        mStm
        .mm.`,
    },
    {
      x: 20,
      y: 21,
      pixels: `
        .mm.
        mttm
        .S..
        PmmP
        .Pr.`,
    },
    {
      x: 27,
      y: 4,
      pixels: `
        ._._.
        _k_k_
        .zkz.
        ..j..
        kjiik
        .....
        _k...
        ..Hk.
        .....
        ..k_.
        kH...
        ...k_
        .kH..`,
    },
    {
      x: 27,
      y: 21,
      pixels: `
        ._k..
        ...Hk
        _k...
        k.Hk.
        .Hk..`,
    },
  ],
  young: { rows: [9, 13, 21, 23, 29], columns: [5, 7, 24, 26] },
  // Headphones.
  grown: {
    behind: [
      {
        x: 4,
        y: 7,
        pixels: `
          ........kkkkkkkk........
          ......kkuuuuuuuukk......
          ....k...vvvvvvvv...k....
          ...k.....kkkkkk.....k...
          ..k..................k..
          ..k..................k..
          .kuv................vuk.
          .ku..................uk.
          kss..................ssk
          kt....................tk
          k......................k
          k......................k`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 26, y: 3 },
    { x: 17, y: 4 },
  ],
};
