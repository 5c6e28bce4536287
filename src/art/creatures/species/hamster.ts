import type { CreatureArt } from '../creatureArt';

/** A tiny golden hamster with stuffed cheeks, behind a gamepad bigger than itself. */
export const hamster: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '.........mmm........mmm.........',
    '........mdddm......mddcm........',
    '.......mdSSddmmmmmmddttcm.......',
    '.......mdStddddddddddttcm.......',
    '........mdddddddddddddcm........',
    '.......mdddkkddwwddkkdccm.......',
    '.......mddkwkkdwwdkwkkccm.......',
    '.......mddkkkkdwwdkkkkdcm.......',
    '......mwwddkkwwwwwwkkddwfm......',
    '.....mwwwwwwwwwsswwwwwwwffm.....',
    '.....mwttwwwwmwmmwmwwwwtsfm.....',
    '.....mwttwwwwwmwwmwwwwwtsfm.....',
    '.....mfwmmwwwwwwwwwwwwwfffm.....',
    '......mmttmwwwwwwwwwwmmffm......',
    '......kmStmkkkkkkkkkmttmkk......',
    '.....kPPmmPPPPPPPPPPmStmPPk.....',
    '....kPPPggPPPPPPPPPPPmmrPPQk....',
    '...kPPggggggPPPPPPPPvvPP22PQk...',
    '...kPPggggggPhhPhhPPvvPP22PQk...',
    '...kPPPPggPPPPPPPPPPPPyyPPQQk...',
    '...kQPPPPPQQQQQQQQQQQQQPPQQQk...',
    '....kQQQQQkkkkkkkkkkkkQQQQQk....',
    '.....kkkkk............kkkkk.....',
  ],
  outline: 'm',
  head: { x: 15, y: 13 },
  waist: 26,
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
  ],
  young: { rows: [12, 18, 20], columns: [4, 14, 17, 27] },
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
          kts..................stk
          ks....................sk
          k......................k`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 29, y: 22 },
  ],
};
