import type { CreatureArt } from '../creatureArt';

/** A forager under a huge spotted cap, with a wicker basket of berries. */
export const mushroom: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '...........qqqqqqqq.............',
    '........qqqttttssssqqq..........',
    '......qqttttPPPsssssssqq........',
    '.....qttttsPPPPPssssssrrq.......',
    '....qtttsssPPPPQsssPPssrrq......',
    '...qttsssssssQQsssPPPPssrrq.....',
    '..qtPPsssssssssssssPQQsssrrq....',
    '.qtPPPPsssssssssssssssssrrrrq...',
    '.qsPPPQssssssssPPsssssssrPQrq...',
    'qsssQQsssssssssPQssssssrrQQrrq..',
    'qssssssssssssssssssrrrrrrrrrrq..',
    'qrrrrrrrrrrrrrrrrrrrrrrrrrrrrq..',
    '.qqrrrrrqqqqqqqqqqqqqqrrrrrqq...',
    '...qqqqqmeeeeeeeeeeeemqqqqq.....',
    '........mfffffffffffem..........',
    '........mwwwwwwwwwwwfm..........',
    '.......mwwkkwwwwwwkkffm.mmm.....',
    '.......mwkwkkwwwwkwkkfmmlppm....',
    '.....mmmwkkkkwwwwkkkkmmlmmmpm...',
    '....mwwfwwkkwwwwwwkkmwwfmmmpm...',
    '....mffewttwwmwwmwwttmlmmmmmpm..',
    '.....mmmwwwwwwmmwwwwfms8s3s8om..',
    '.......mwwwwwwwwwwwwmlllpppppom.',
    '.......mfwwwwwwwwwwffmpopoponm..',
    '........mfwwwwwwwwfffmopoponom..',
    '.........mffffffffffm.mpoooom...',
    '..........mmmmmmmmmm...mmmmm....',
    '..........mnnnmmnnnm............',
    '...........mmm..mmm.............',
  ],
  outline: 'm',
  head: { x: 15, y: 4 },
  waist: 27,
  blink: [
    {
      x: 9,
      y: 19,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
    {
      x: 17,
      y: 19,
      pixels: `
        .ww.
        w.wf
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 4,
      y: 19,
      pixels: `
        .mm.
        mwwf
        mffe
        _mmm
        ___m
        .__.`,
    },
  ],
  young: { rows: [6, 8, 12, 17, 26], columns: [4, 6, 24, 27] },
  // Two toadstools sprout from the cap.
  grown: {
    behind: [
      {
        x: 2,
        y: 0,
        pixels: `
          ..mmm..
          .mddcm.
          mdwccbm
          .mmfmm.
          ..mfm..
          ..mf...`,
      },
      {
        x: 22,
        y: 0,
        pixels: `
          ..mmmm..
          .m9988m.
          m99w887m
          .mmfemm.
          ..mfem..
          ..ffem..
          ...em...`,
      },
    ],
  },
  // The spots shine gold.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 19 },
    { x: 29, y: 7 },
    { x: 29, y: 19 },
  ],
};
