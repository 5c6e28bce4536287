import type { CreatureArt } from '../creatureArt';

/** A round hearth flame with three tongues, orange to yellow, toasting a marshmallow on a stick. */
export const ember: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '...............a................',
    '.............aaca...............',
    '............accca...............',
    '...........acccca...a...........',
    '......a...accdcca..aca..........',
    '.....aca..acddcca.acca..........',
    '.....accaaccdddccaccca..........',
    '....accccacddzddcccdcba...aaa...',
    '....accdcccdzzzddcddcba..awwfa..',
    '....accddddzzzzzddddccba.awwfa..',
    '....accddddzzzzdddddccba.awwfa..',
    '....acdddzzzzzzzzzdddcba.awwfa..',
    '...accddzwwzzzzzzzzddccbaafeea..',
    '...acddzwwwzzzzzzzzzddcba.aaa...',
    '...acddzzzzzzzzzzzzzzdcba.mom...',
    '...acdzzzkkzzzzzzkkzzdcba.mom...',
    '...acdzzkwwkzzzzkwwkzdcba.mom...',
    '...acdzzkwkkzzzzkwkkzdcba.mom...',
    '..aacdzzkkkkzzzzkkkkzdcbaamom...',
    '.addcdzzzkkzzzzzzkkzzdccddddm...',
    '.addcdzttzzzmzzmzzzttdcccddcm...',
    '..acccdzzzzzzmmzzzzzdccbbbcbm...',
    '...aacddzzzzzzzzzzzddcbaaamom...',
    '....abcdddzzzzzzzdddcbba...m....',
    '.....abccddddddddddcbba.........',
    '......aabbccccccbbbbaa..........',
    '........aaaaaaaaaaaa............',
    '.......acccba..abccca...........',
    '........aaaa....aaaa............',
  ],
  outline: 'a',
  head: { x: 13, y: 11 },
  waist: 27,
  blink: [
    {
      x: 8,
      y: 18,
      pixels: `
        .zz.
        zzzz
        zzzz
        .zz.`,
    },
    {
      x: 16,
      y: 18,
      pixels: `
        .zz.
        zzzz
        zzzz
        .zz.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 20,
      pixels: `
        .a.
        add
        ...
        _ac
        ._a
        .._`,
    },
    {
      x: 7,
      y: 3,
      pixels: `
        ....a..._........
        ...aca.___.......
        ...acc.a__.......
        a..ac...a...._...
        ca.......ca.__...
        ca.....d.ca__aca.
        .c......d.caa.ca.
        .......z.d..c.cba
        ........z....dcba
        .............d...`,
    },
  ],
  young: { rows: [10, 12, 14, 16, 26], columns: [5, 6, 21, 22] },
  // A red scarf, a second marshmallow and two sparks of its own.
  grown: {
    behind: [
      {
        x: 1,
        y: 2,
        pixels: `
          ...a..
          ..ada.
          .adda.
          adzdca
          adwzca
          .adca.
          ..aa..`,
      },
      {
        x: 19,
        y: 0,
        pixels: `
          ..a...
          .ada..
          .adda.
          adzdca
          .adca.
          ..aa..`,
      },
    ],
    over: [
      {
        x: 4,
        y: 25,
        pixels: `
          .qqqqqqqqqqqqqqqqqq.
          qtssssssssssssssrrrq
          .qrrssssssssrrssrrq.
          ..qqqqqqqqqqqqssrq..
          .............qsrrq..
          ..............qqq...`,
      },
      {
        x: 25,
        y: 5,
        pixels: `
          .aaa.
          aSSta
          aSSta
          aSSta
          attsa`,
      },
    ],
  },
  // Its edges burn blue.
  master: { inks: { c: 'v', d: 'u', b: 'a' } },
  glints: [
    { x: 7, y: 2 },
    { x: 29, y: 3 },
    { x: 17, y: 2 },
  ],
};
