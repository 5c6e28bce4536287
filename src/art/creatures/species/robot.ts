import type { CreatureArt } from '../creatureArt';

/** A little arcade cabinet on treads with a joystick aerial and a blaster arm. */
export const robot: CreatureArt = {
  grid: [
    '.............kk.................',
    '............ktsk................',
    '............ksrk................',
    '.............kik................',
    '.............kik................',
    '.............kik................',
    '......kkkkkkkkkkkkkkkk..........',
    '.....kttssssssssssssrrk.........',
    '....ktsszzszzszzszzssrrk........',
    '....kPPPPPPPPPPPPPPPPPQk........',
    '....kPPBBBBBBBBBBBBBBQQk........',
    '....kPBvvBBBBBBBBBBBBBQk........',
    '....kPBvB555BBBB555BBBQk........',
    '....kPBBB554BBBB455BBBQk........',
    '....kPBBB444BBBB444BBBQk........',
    '....kPBBBBBBBBBBBBBBBBQk........',
    '....kPBBssBB4BB4BBssBBQk........',
    '....kPPBBBBBB44BBBBBBQQk........',
    '.....kQQQQQQQQQQQQQQQQk.........',
    '...kkkkkkkkkkkkkkkkkkkkkkkkk.k..',
    '..khiikkPPPPPPPPPPPPkkddddcckjk.',
    '.khhkk.kPPttPzyPuuPkhidwdcccjiuk',
    '.kiik..kPPrrPxxPvvPkhicccccbjiuk',
    '.kikik.kPPPPPPPPPPPPkkbbbbbbkik.',
    '..k.k..kPPPPhhhhPPPPk.kkkkkk.k..',
    '.......kPPPPPPPPPPPPk...........',
    '.......kkkkkkkkkkkkkk...........',
    '......khhhhhhhhhhhhhhk..........',
    '.....khgjggjggjggjggjhk.........',
    '.....khgiggiggiggiggihk.........',
    '......khhhhhhhhhhhhhhk..........',
    '.......kkkkkkkkkkkkkk...........',
  ],
  outline: 'k',
  head: { x: 13, y: 7 },
  waist: 24,
  blink: [
    {
      x: 9,
      y: 12,
      pixels: `
        BBB
        BBB`,
    },
    {
      x: 16,
      y: 12,
      pixels: `
        BBB
        BBB`,
    },
  ],
  gesture: [
    {
      x: 12,
      y: 0,
      pixels: `
        ._.k.
        _ktsk
        _ksrk`,
    },
  ],
  young: { rows: [4, 11, 15, 23, 28], columns: [3, 8, 19, 24] },
  // A shoulder rocket and a radar dish.
  grown: {
    behind: [
      {
        x: 0,
        y: 7,
        pixels: `
          .k..
          kik.
          kjik
          kjis
          kjii
          .kii
          ..kk`,
      },
      {
        x: 23,
        y: 7,
        pixels: `
          kkkkk...
          .PPPskk.
          .PPPssrk
          .QQQrkk.
          .kkkk...
          .k......`,
      },
    ],
  },
  // Gold plating.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 28, y: 17 },
  ],
};
