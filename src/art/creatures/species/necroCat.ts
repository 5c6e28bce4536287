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
    '..k998wk54kkwwwwkk45kf877k55531.',
    '..k988wk44kkwwwwkk44kf877k3331..',
    '..k888wkkkkkwwwwkkkkkf877k111...',
    '..k8888fkkkwwwwwwkkkf8877k87k...',
    '..k788888fwwwkkwfff888777k877k..',
    '...k788888wwwwwwff888777k.k77k..',
    '....k77888f6f66f6f87777k..k77k..',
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
  waist: 28,
  blink: [
    {
      x: 7,
      y: 12,
      pixels: `
        .www.
        wwwww
        .www.
        w...w
        .fww.`,
    },
    {
      x: 16,
      y: 12,
      pixels: `
        .www.
        wwwwf
        .www.
        w...f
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
  young: { rows: [4, 6, 10, 22, 26], columns: [4, 12, 15, 23] },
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
