import type { CreatureArt } from '../creatureArt';

/** A sitting violet cat in a skull mask, green soul-fire burning on its tail. */
export const necroCat: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '....k..................k........',
    '...k9k................k7k.......',
    '...k99k..............k87k.......',
    '...k9t9k............k8t7k.......',
    '...k9tt9k..........k8tt7k..1....',
    '...k9tt89kkkkkkkkkk88ts7k.141...',
    '...k9t8889999999888888s7k.1441..',
    '...k98888wwwwwwwwwf88877k14441..',
    '...k988wwwwwwwwwwwwwf877k145431.',
    '...k98wwkkkwwwwwwkkkff87k455531.',
    '..k998wk544kwwwwk445kf877k55531.',
    '..k988wk4k4kwwwwk4k4kf877k3331..',
    '..k888wk3k3kwwwwk3k3kf877k111...',
    '..k8888fkkkwwwwwwkkkf8877k87k...',
    '..k788888fwwwsswfff888777k877k..',
    '...k788888wwwwwwff888777k.k77k..',
    '....k77888f7f77f7f87777k..k77k..',
    '.....kk77777777777777kk...k77k..',
    '.......kkkkkkkkkkkkkk.....k77k..',
    '.......k8877wwww7776k....k877k..',
    '.......k88777ww77776k..kk877k...',
    '......k8877wwffww7766kk88777k...',
    '......k887777ww777776k87777k....',
    '.....k8777777777777766k77kk.....',
    '.....k7777677777767766kkk.......',
    '.....k7777677667767766k.........',
    '.....k6777wwf66fww7666k.........',
    '......k666wff66ffw666k..........',
    '.......kkkkkkkkkkkkkk...........',
  ],
  outline: 'k',
  head: { x: 13, y: 9 },
  waist: 26,
  blink: [
    {
      x: 7,
      y: 12,
      pixels: `
        .www.
        wwwww
        .www.
        wk.kw
        .fww.`,
    },
    {
      x: 16,
      y: 12,
      pixels: `
        .www.
        wwwwf
        .www.
        wk.kf
        .fff.`,
    },
  ],
  gesture: [
    {
      x: 25,
      y: 7,
      pixels: `
        .._1..
        ._141.
        ......
        ....31
        4.....`,
    },
  ],
  young: { rows: [7, 17, 23, 25, 27], columns: [5, 13, 14, 22] },
  // A second tail.
  grown: {
    behind: [
      {
        x: 0,
        y: 11,
        pixels: `
          ..1...
          .14...
          14....
          14....
          13....
          .1....
          .k....
          k88...
          k87k..
          k87k..
          k87k..
          k877k.
          .k77k.
          .k777k
          ..k777
          ...k7.
          ....k.`,
      },
    ],
  },
  // A gold collar, and the fire burns gold.
  master: {
    inks: { 4: 'z', 3: 'y', 5: 'w', 1: 'a' },
    over: [
      {
        x: 9,
        y: 20,
        pixels: `
          kkkkkkkkkk
          zzyyyyyyxx
          kkkkzykkkk
          ....kk....`,
      },
    ],
  },
  glints: [
    { x: 2, y: 2 },
    { x: 28, y: 4 },
    { x: 29, y: 27 },
  ],
};
