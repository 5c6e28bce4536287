import type { CreatureArt } from '../creatureArt';

/** A grinning big-skulled adventurer in a red bandana, sword held high. */
export const skeleton: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '..............kkkkkkkk..........',
    '............kkwwwwwwwfkk........',
    '....k......kwwwwwwwwwwwfk.......',
    '...kjk....kttttsssssssssrk..qq..',
    '...kjik..ktttsssssssssssrrkqssq.',
    '...kjik..krrrrrrrrrrrrrrrrksrq..',
    '...kjik..kwwwwwwwwwwwwwwffksq...',
    '...kjik..kwwwkkkwwwwkkkwffksrq..',
    '...kjik..kwwkwwkkwwkwwkkffkqrq..',
    '...kjik..kwwkwkkkwwkwkkkffk.q...',
    '...kjik..kwwkkkkkwwkkkkkffk.....',
    '...kjik..kwwwkkkwwwwkkkwffk.....',
    '...kjik..kfttwwwwkkwwwwttfk.....',
    '...kjik...kfwwwwwwwwwwfffk......',
    '..kkjikk...kfwkwEwwEwkffk.......',
    '.kzzzyyxk...kfwkkkkkkffk........',
    '..kkokkk.....kffffffffk.........',
    '..kwwfkkkkkk..kkkkkkkkkk........',
    '..kwffkwwwwfkkwwwwwwwkwfk.......',
    '...kokkkkkkk..kkkwfkkkkwfk......',
    '....k........kwwwwwwffkkwfk.....',
    '..............kkkwfkkk.kffk.....',
    '.............kooozyoonk.kk......',
    '.............kkkkkkkkkk.........',
    '.............kwfk..kfwk.........',
    '.............kwfk..kfwk.........',
    '............koook..koook........',
    '............knnnk..knnnk........',
    '.............kkk....kkk.........',
  ],
  outline: 'k',
  head: { x: 17, y: 5 },
  waist: 28,
  blink: [
    {
      x: 12,
      y: 10,
      pixels: `
        .www....www.
        w..ww..w..ww
        ..ww.....ww.
        w...w..w...w
        .www....www.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 16,
      pixels: `
        .k....k.
        kzzzyyxk
        _kkokkk_
        ..wwf._.
        ...f....
        ._kokf..
        .._k....
        ..._....`,
    },
    {
      x: 3,
      y: 4,
      pixels: `
        .k..
        kjk.
        ..ik`,
    },
    {
      x: 28,
      y: 6,
      pixels: `
        __.
        qq_
        ssq
        rq.
        srq
        q..
        _..`,
    },
  ],
  young: { rows: [7, 9, 22, 24, 27], columns: [7, 8, 26, 28] },
  // A wooden shield.
  grown: {
    over: [
      {
        x: 22,
        y: 19,
        pixels: `
          ...kkkk...
          ..khhhhk..
          .khlppohk.
          .hlpppoohk
          .hppzyoohk
          khppyxonhk
          .hpoooonhk
          .khoonnhk.
          ..khhhhk..
          ...kkkk...`,
      },
    ],
  },
  // A golden blade.
  master: { inks: { j: 'z', i: 'y' } },
  glints: [
    { x: 2, y: 3 },
    { x: 27, y: 4 },
    { x: 29, y: 17 },
  ],
};
