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
    '.......mwwwkwwwwwwkwffm.mmm.....',
    '.......mwwkwkwwwwkwkffmmlppm....',
    '.....mmmwwkkkwwwwkkkfmmlmmmpm...',
    '....mwwfwwkkkwwwwkkkmwwfmmmpm...',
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
  waist: 26,
  blink: [
    {
      x: 10,
      y: 19,
      pixels: `
        .w.
        w.w
        ...
        www`,
    },
    {
      x: 17,
      y: 19,
      pixels: `
        .w.
        w.w
        ...
        www`,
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
  young: { rows: [6, 10, 12, 18, 30], columns: [3, 13, 16, 26] },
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
  master: {},
  glints: [
    { x: 2, y: 19 },
    { x: 29, y: 7 },
    { x: 29, y: 19 },
  ],
};
