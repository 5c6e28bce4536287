import type { CreatureArt } from '../creatureArt';

/** A plump yellow duck in profile, tail up, with a gamepad dangling by its cord from its bill. */
export const duck: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '.............mm.................',
    '............mzzm................',
    '..........mmzzmm................',
    '........mmzzzzzzmm..............',
    '.......mzzwwzzzzzym.............',
    '.......mzwwkkzzzzym.............',
    '......mzzzkwkkzzzzym............',
    '..mm..mmzzkkkkzzzzym............',
    '.mddmmddmzzkkzzzzzym............',
    '.mdddccccmzzzttzzzym............',
    '..mbbbbbbmzzzzzzzyym............',
    '...mcccbmzzzzzzzyym.........mm..',
    '....mmmmmyzzzzyyym.........mzzm.',
    '....k....myyyyyyymmmmmmmmmmzzym.',
    '....k...mzzzzzzzzzzzzzzzzzzzzym.',
    '....k..mzzwzzzzzzwwzzzzzzxzzyym.',
    '....k..mzwwzzzzxzzzzzzzzyxzzyym.',
    '....k..mzzzzzzzxzzzzzzxxxzzyyym.',
    '..kkkkkkkkzzzzzxyzzzzzyxzzzyym..',
    '.kPPPPPPPPkzzzzzxyyyyxxzzzyyym..',
    'kPPgPPPPrPPkzzzzzxxxxzzzzyyym...',
    'kPgggPPvP2Pkzzzzzzzzzzzyyyyxm...',
    'kQPgQQQQyQQkyzzzzzzzyyyyyxxm....',
    'kQQQkkkkQQQkyyyyyyyyyyyxxmm.....',
    '.kkk....kkkmmxxxxxxxxxxmm.......',
    '.............mmmmmmmmmm.........',
    '..............mcm..mbm..........',
    '.............mdccmmccbm.........',
    '............mdcccmccbbm.........',
    '.............mmmm.mmmm..........',
  ],
  outline: 'm',
  head: { x: 12, y: 4 },
  waist: 17,
  blink: [
    {
      x: 10,
      y: 7,
      pixels: `
        .zz.
        zzzz
        .zz.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 20,
      pixels: `
        ..__.__mzz..
        ._kkkkkkkkz.
        _k.P....P.kz
        ..P.P..PrP..
        .Pg.gPPvP2P.
        ..PgQQQQy...
        kQQQkkkkQQQk
        .kkk....kkk.`,
    },
    {
      x: 15,
      y: 16,
      pixels: `
        ..ww......x
        x.zz.....y.
        .......xxxz
        .y.....y.z.
        zxyyyyxxz..
        .zxxxxzz...
        ..zzzz.....`,
    },
  ],
  young: { rows: [3, 6, 19, 28, 29], columns: [20, 24, 26, 28] },
  // A red and white swim ring.
  grown: {
    over: [
      {
        x: 11,
        y: 22,
        pixels: `
          .mmmmmmmmmmmmmmmm.
          mwwtsswwwtsswwfsr.
          mffrrrfffrrrffeqqm
          .mmmmmmmmmmmmm..m.`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 29, y: 27 },
  ],
};
