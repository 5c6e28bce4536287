import type { CreatureArt } from '../creatureArt';

/** A barrel-round brown owl with ear tufts and saucer eyes, playing on top of two rule books. */
export const owl: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '......mm................mm......',
    '.....mppmm............mmonm.....',
    '.....mppppm..........mooonm.....',
    '......mpoppmmmmmmmmmmooonm......',
    '......mpoooppppllppooooonm......',
    '......mpoooopppooooooooonm......',
    '.....mpplllllloppollllllnnm.....',
    '.....mpfwwwwwwloolwwwwwwlnm.....',
    '....mpplwyyyywwllwwyyyywlnnm....',
    '....mpplywkkkywllwykkkwylnnm....',
    '....mpolykkkkywmmwykkkkylnnm....',
    '....mpolykkkkymzymykkkkylnnm....',
    '....mpolwyyyywmzymwyyyywlnnm....',
    '....mmmolwwwwwmyxmwwwwwlommm....',
    '...mpppmollllllmmllllllomponm...',
    '..mpooomoooffffffffffooompoonm..',
    '..mpooonmofkkkkkkkkkkfompooonm..',
    '..mpoooonmmPPPPPPPPPPmmpoooonm..',
    '...mnoooooomgPPPPPPrmlpoooonm...',
    '....mnooooomggPQQPvPmooooonm....',
    '.....mnnnnmPgPPPPPPyPmnnnnm.....',
    '.....mmmmmQQQQkkkkQQQQmmmmm.....',
    '......mnookQQkfeefkQQknnnm......',
    '.......mnnmmmmeeeemmmmnnm.......',
    '........mmyyyymmmmyyyymm........',
    '.....kkkkmymyxmkkmxymymkkkk.....',
    '....kuuuuumummuuuummumuuuuuk....',
    '....kvvffffffffffffffffffek.....',
    '....kvvvvvvvvvvvvvvvvvvvvvvk....',
    '.....kkkkkkkkkkkkkkkkkkkkkk.....',
  ],
  outline: 'm',
  head: { x: 15, y: 7 },
  waist: 20,
  blink: [
    {
      x: 8,
      y: 10,
      pixels: `
        .wwww.
        w.wwww
        kwwwwk
        w....w
        .wwww.`,
    },
    {
      x: 18,
      y: 10,
      pixels: `
        .wwww.
        wwww.w
        kwwwwk
        w....w
        .wwww.`,
    },
  ],
  gesture: [
    {
      x: 2,
      y: 14,
      pixels: `
        ...mm.....
        .mpppm....
        mpooo.....
        .....nm...
        .....onmm.
        _mn...ooom
        ._mn......
        ...mnnnnmg
        ....mmmmP.
        ....nook..`,
    },
  ],
  young: { rows: [3, 6, 9, 24, 26], columns: [3, 14, 17, 28] },
  // Longer tufts and a third book's ribbon.
  grown: {
    behind: [
      {
        x: 2,
        y: 0,
        pixels: `
          .m..
          mlm.
          mllm
          .ml.
          .ml.
          ..mp
          ...m`,
      },
      {
        x: 26,
        y: 0,
        pixels: `
          ..m.
          .mlm
          mllm
          .lm.
          .lm.
          pm..
          m...`,
      },
    ],
    over: [
      { x: 9, y: 8, pixels: 'ww' },
      { x: 21, y: 8, pixels: 'ww' },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 7 },
    { x: 29, y: 7 },
    { x: 29, y: 23 },
  ],
};
