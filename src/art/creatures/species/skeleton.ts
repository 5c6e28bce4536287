import type { CreatureArt } from '../creatureArt';

/** A grinning big-skulled adventurer in a red bandana, sword held high. */
export const skeleton: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '....k......kkkkkkkk.............',
    '...kjk...kkwwwwwwwfkk...........',
    '..kjjik.kwwwwwwwwwwwfk..........',
    '..kjjikkttttsssssssssrk.........',
    '..kjjiktttsssssssssssrrkqq......',
    '..kjjikrrrrrrrrrrrrrrrrkssq.....',
    '..kjjikwwwwwwwwwwwwwwffkrq......',
    '..kjjikwwwkkwwwwwkkwwffkq.......',
    '..kjjikwwkwkkwwwkwkkwffkrq......',
    '..kjjikwwkkkkwwwkkkkwffkrq......',
    '..kjjikwwkkukwwwkkukwffkq.......',
    '..kjjikfwwkkwwwwwkkwfffk........',
    '..kjjikkttwwwwkkwwwfttk.........',
    '.kzzyyxkkfwwwwwwwwfffk..........',
    '..kkokk..kwkwkwwkwkfk...........',
    '...kokk..kffffffffffk...........',
    '...kkwfkk.kkkkkkkkkk............',
    '...kwffwfkkwwwwwwwfkk...........',
    '....kkkffk.kkkwfkkkwfk..........',
    '.......kk.kwwwwwwffkwfk.........',
    '...........kkkwfkkk.kwfk........',
    '..........kooozyoonkkffk........',
    '...........kkkkkkkk..kk.........',
    '..........kwfk..kfwk............',
    '..........kwfk..kfwk............',
    '..........kwfk..kfwk............',
    '.........koook..koook...........',
    '.........knnnk..knnnk...........',
    '..........kkk....kkk............',
  ],
  outline: 'k',
  head: { x: 14, y: 5 },
  waist: 28,
  blink: [
    {
      x: 9,
      y: 10,
      pixels: `
        .ww.
        w.ww
        .ww.
        w.kw
        .ww.`,
    },
    {
      x: 16,
      y: 10,
      pixels: `
        .ww.
        w.ww
        .ww.
        w.kw
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 15,
      pixels: `
        kzzyyx.
        _kkokk_
        ._..._.
        .._k...
        ...w...`,
    },
    {
      x: 2,
      y: 2,
      pixels: `
        ..k..
        .kjk.
        kj.ik`,
    },
    {
      x: 24,
      y: 7,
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
  young: { rows: [6, 9, 26, 27, 30], columns: [3, 13, 15, 25] },
  // A wooden shield.
  grown: {
    over: [
      {
        x: 20,
        y: 18,
        pixels: `
          ...kkkk...
          ..khhhhk..
          .khlppohk.
          khlpppoohk
          khppzyoohk
          .hppyxonhk
          .hpoooonhk
          ..hoonnhk.
          ..khhhhk..
          ...kkkk...`,
      },
    ],
  },
  // A golden blade.
  master: { inks: { j: 'z', i: 'y' } },
  glints: [
    { x: 7, y: 2 },
    { x: 28, y: 4 },
    { x: 29, y: 18 },
  ],
};
