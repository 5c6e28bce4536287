import type { CreatureArt } from '../creatureArt';

/** A stout stone chess tower with battlements, bushy brows and a wide foot. */
export const rook: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '.......kkkk..kkkkkk..kkkk.......',
    '......kwwwwkkwwwwwikkjjjik......',
    '......kwwwwkkwwwwwikkjjjik......',
    '......kwjjjkkwjjjjikkjjjik......',
    '......kwjjjwwwjjjjjjjjjjik......',
    '......kwjjjjwwjjjjjjjjjjik......',
    '......kwjjijjjjjjjjjjijjik......',
    '.......kPPPPPPPPPPPPPPPPk.......',
    '........kihhhhhhhhhhhhgk........',
    '.........kwjjjjjjjjjiik.........',
    '.........kwjjjjjjjjjiik.........',
    '.........kwjkjjjjjjkiik.........',
    '......kk.kwkwkjjjjkwkik.kk......',
    '.....kjjkkwkkkjjjjkkkikkjjk.....',
    '.....kjjjijkkkjjjjkkkiijjjk.....',
    '......kkiijttjkjjkjttiiikk......',
    '........kkjjjjjkkjjjiikk........',
    '........kwjjjjjjjjjjjiik........',
    '........kjiijjjjjjjjiiik........',
    '........kjjjjjjjjjjjjiik........',
    '.......kjjjjjjiiiijjjiiik.......',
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
      x: 11,
      y: 15,
      pixels: `
        .j.
        jjj
        ...
        jjj`,
    },
    {
      x: 18,
      y: 15,
      pixels: `
        .j.
        jji
        ...
        jji`,
    },
  ],
  gesture: [
    {
      x: 5,
      y: 14,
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
      x: 22,
      y: 14,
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
  young: { rows: [6, 7, 9, 14, 28], columns: [5, 14, 17, 26] },
  // A banner flies from the top, and ivy climbs.
  grown: {
    behind: [
      {
        x: 21,
        y: 0,
        pixels: `
          .kkkkkk.
          kossssrk
          kossrkk.
          kokkk...`,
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
    { x: 28, y: 5 },
    { x: 29, y: 22 },
  ],
};
