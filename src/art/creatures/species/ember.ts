import type { CreatureArt } from '../creatureArt';

/** A round hearth flame with three tongues, orange to yellow, toasting a marshmallow on a stick. */
export const ember: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '..............a.................',
    '.............aca................',
    '............acca................',
    '...........accca....a...........',
    '..........accdcca..aca..........',
    '......a...acddcca.acca..........',
    '.....aca.accdddccaccca..........',
    '.....accaccddzddccccca..........',
    '.....accccddzzzddcdccba...aaa...',
    '....acccdddzzzzzddddcba..awwfa..',
    '....acddddzzzzzzzzdddcba.awwfa..',
    '...accdddzzzwwzzzzzddccbaawwfa..',
    '...accddzzzwwwwzzzzzdccbaaddea..',
    '...acddzzzzwwwwzzzzzddcbaacdca..',
    '...acddzzzzzwwzzzzzzzdcba.aaa...',
    '...acdzzzkkzzzzzzkkzzdcba.mom...',
    '...acdzzkwwkzzzzkwwkzdcba.mom...',
    '...acdzzkwkkzzzzkwkkzdcba.mom...',
    '..aacdzzkkkkzzzzkkkkzdcbaamom...',
    '.addcdzzzkkzzzzzzkkzzdccddddm...',
    '.addcdzttzzzaaaazzzttdcccddcm...',
    '..acccdzzzzzassazzzzdccbbbcbm...',
    '...aacddzzzzzaazzzzddcbaaamom...',
    '....abcdddzzzzzzzdddcbba...m....',
    '.....abccddddddddddcbba.........',
    '......aabbccccccbbbbaa..........',
    '.......aaaaaaaaaaaaaa...........',
    '.......abbbba..abbbba...........',
    '........aaaa....aaaa............',
  ],
  outline: 'a',
  head: { x: 14, y: 11 },
  waist: 26,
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
      x: 4,
      y: 3,
      pixels: `
        ........a._........
        .......ac.__.......
        .......ac.a_.......
        ............a..._..
        ...a.._a....ca.__..
        ...ca...c.d.ca__aca
        ...ca......d.caa.ca
        ....c.d...z.d....ca
        ac.........z...d...
        ...d...............`,
    },
  ],
  young: { rows: [4, 5, 7, 14, 16], columns: [2, 7, 20, 25] },
  // A taller, red blaze.
  grown: {
    behind: [
      {
        x: 2,
        y: 0,
        pixels: `
          .........a............
          ........asa...........
          .......assa........a..
          .......asssa......asa.
          ..a...assrs......assa.
          .asa..assr...a...assa.
          .assaassr.....a.asssa.
          .asssassr......assr.a.
          .ass.ssr.......ssr..a.
          ass...r.............a.
          ass.................sa
          asr..................a
          as...................a
          as....................`,
      },
    ],
  },
  // The blaze burns blue.
  master: { inks: { s: 'U', r: 'u' } },
  glints: [
    { x: 2, y: 3 },
    { x: 28, y: 4 },
    { x: 17, y: 3 },
  ],
};
