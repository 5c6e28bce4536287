import type { CreatureArt } from '../creatureArt';

/** A stout stone chess tower with battlements, stubby arms and a wide foot. */
export const rook: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.......kkk....kkkk....kkk.......',
    '......kwwwk..kwwwik..kjjik......',
    '......kwwwk..kwwwik..kjjik......',
    '......kwjjkkkkwjjikkkkjjik......',
    '......kwjjwwwwwjjjwjjjjjik......',
    '......kwjjjwwwwjjjjjjjjjik......',
    '......kwjjijjjjjjjjjjijjik......',
    '.......kPPPPPPPPPPPPPPPPk.......',
    '.......kihhhhhhhhhhhhhhgk.......',
    '........kwjjjjjjjjjjjjik........',
    '........kwjjjjjjjjjjjiik........',
    '........kwjkkjjjjjjkkiik........',
    '........kwkwkkjjjjkwkkik........',
    '.....kk.kwkkkkjjjjkkkkik.kk.....',
    '....kjjkkjjkkjjjjjjkkiikkjjk....',
    '....kjjjijttjjkjjkjjttiijjjk....',
    '.....kkiijjjjjjkkjjjjiiiikk.....',
    '.......kkjjjjjjjjjjjjiikk.......',
    '........kjiijjjjjjjjihik........',
    '........kjjjjjjjjjjjjjik........',
    '.......kjjjjjjiiiijjjjjik.......',
    '......kPPPPPPPPPPPPPPPPPPk......',
    '......kkhhhhhhhhhhhhhhhgkk......',
    '.....kjjjjjjjjjjjjjjjjjjjik.....',
    '....kjjjjijjjjjjjjjjjjijjiik....',
    '....kjjjjijjjjjjjjjjjjijjiik....',
    '....khhhhhhhhhhhhhhhhhhhhhhk....',
    '.....kkkkkkkkkkkkkkkkkkkkkk.....',
  ],
  outline: 'k',
  head: { x: 15, y: 6 },
  waist: 22,
  blink: [
    {
      x: 10,
      y: 15,
      pixels: `
        .jj.
        jjjj
        .jj.`,
    },
    {
      x: 18,
      y: 15,
      pixels: `
        .jj.
        jjji
        .jj.`,
    },
  ],
  gesture: [
    {
      x: 4,
      y: 15,
      pixels: `
        .kk..
        kjjk.
        kjjji
        _kkii
        ___kk
        .___k
        ..._.`,
    },
    {
      x: 23,
      y: 15,
      pixels: `
        ..kk.
        .kjjk
        ijjjk
        iikk_
        kk___
        k___.
        ._...`,
    },
  ],
  young: { rows: [6, 9, 13, 23, 28], columns: [6, 8, 23, 25] },
  // A banner flies from the top, and ivy climbs.
  grown: {
    behind: [
      {
        x: 15,
        y: 0,
        pixels: `
          .kkkkkkkk.
          kossssssrk
          kosssrkkk.
          kokkkk....`,
      },
    ],
    over: [
      {
        x: 4,
        y: 23,
        pixels: `
          ....11....
          ..114311..
          .14332141.
          1433214321
          132134321.
          .1431111..
          ..11......`,
      },
    ],
  },
  // Its bands turn to gold.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 29, y: 22 },
  ],
};
