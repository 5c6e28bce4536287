import type { CreatureArt } from '../creatureArt';

/** A horned red battery with bat wings, a charge meter for a belly and a cable tail. */
export const batteryImp: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '........k............k..........',
    '.......kwk...kkkk...kwk.........',
    '.......kwfk.kjjjik.kfwk.........',
    '.......kwffkkjiihkkffwk.........',
    '........kkkkkkkkkkkkkk..........',
    '........kwwwwwwwwjjjik..........',
    '.......kttttttttsssssrk.........',
    '.......kttsssssssssssrk.........',
    '.......ktkksssssssskkrk.........',
    '.......ktkzkksssskkzkrk.........',
    '....kk.ktkzzksssskzzkrk.kk......',
    '...k88kktskksssssskkrrkk88k.....',
    '..k8778ktsssssssssssrrk8778k....',
    '.k87777ktsssksssskssrrk77778k...',
    '.k87777ktsssskwkksssrrk77778k...',
    '.k7k77kktsssssssssssrrkk77k7k...',
    '..k.kk.krrkkkkkkkkkkrrk.kk.k....',
    '.......ktsk44k44kggkrrk....k.k..',
    '.......kssk33k33kggkrrk...kzkzk.',
    '.......kssk22k22kggkrrk...kjjik.',
    '.......ktskkkkkkkkkkrrk...kjiik.',
    '.......kssssssssssssrrk....khk..',
    '.......kijjjjjjjjjjiiik....khk..',
    '........khhhhhhhhhhhhkkkkkkhhk..',
    '.........kkkkkkkkkkkkhhhhhhhk...',
    '..........krrk..krrk.kkkkkkk....',
    '..........krrk..krrk............',
    '.........krrrk..krrrk...........',
    '..........kkk....kkk............',
  ],
  outline: 'k',
  head: { x: 14, y: 7 },
  waist: 20,
  blink: [
    {
      x: 9,
      y: 11,
      pixels: `
        ss..
        ssss
        .kk.
        .ss.`,
    },
    {
      x: 17,
      y: 11,
      pixels: `
        ..ss
        sssr
        .kk.
        .ss.`,
    },
  ],
  gesture: [
    {
      x: 1,
      y: 12,
      pixels: `
        ...kk.
        ..k88k
        .k8778
        k87..7
        ......
        .7k..k
        _k_kk_
        ._.__.`,
    },
    {
      x: 23,
      y: 12,
      pixels: `
        .kk...
        k88k..
        8778k.
        7..78k
        ......
        k..k7.
        _kk_k_
        .__._.`,
    },
  ],
  young: { rows: [6, 10, 15, 22, 29], columns: [3, 5, 24, 26] },
  // Great horns and wider wings.
  grown: {
    behind: [
      {
        x: 0,
        y: 0,
        pixels: `
          .......k.
          ......kwk
          .....kwk.
          .....kwf.
          .....kw..
          .....kw..
          ......k..
          .k.....k.
          k8k......
          k88k.....
          k878k....
          k8778k...
          k87778k..
          k877..7..
          k87......
          k8.......
          k........`,
      },
      {
        x: 21,
        y: 0,
        pixels: `
          .k.......
          kwk......
          .kwk.....
          .fwk.....
          ..wk.....
          ..wk.....
          ..k......
          .k.....k.
          ......k8k
          .....k88k
          ....k878k
          ...k8778k
          ..k87778k
          ..7..778k
          ......78k
          .......8k
          ........k`,
      },
    ],
  },
  // Fully charged, with a bolt in hand.
  master: {
    inks: { 4: 'z', 3: 'y', 2: 'x' },
    over: [
      {
        x: 1,
        y: 20,
        pixels: `
          ...kk.
          ..kzzk
          .kzzk.
          kzzzyk
          .kkzyk
          .kyyk.
          .kyk..
          ..k...`,
      },
      {
        x: 17,
        y: 20,
        pixels: `
          zz
          yy
          xx`,
      },
    ],
  },
  glints: [
    { x: 2, y: 5 },
    { x: 28, y: 4 },
    { x: 18, y: 3 },
  ],
};
