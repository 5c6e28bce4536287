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
    '.k.....ktskksssssskksrk.....k...',
    'k8kk...ktkwkksssskkwkrk...kk8k..',
    'k888kk.ktkkzksssskzkkrk.kk888k..',
    'k87888kktskksssssskkrrkk88878k..',
    'k878778ktsttssssssttrrk877878k..',
    'k878777ktsssksssskssrrk777878k..',
    'k8k77k7ktsssskkkksssrrk7k77k8k..',
    '.k.k7kkktsssswsswsssrrkkk7k.k...',
    '....k..krrkkkkkkkkkkrrk..k......',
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
  waist: 29,
  blink: [
    {
      x: 9,
      y: 11,
      pixels: `
        .ss.
        ssss
        .ss.`,
    },
    {
      x: 17,
      y: 11,
      pixels: `
        .ss.
        sssr
        .ss.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 10,
      pixels: `
        .k.....
        k8kk...
        ..88kk.
        ..7.88k
        ....778
        ......7
        ..k7.k.
        _k_k..k
        ._._k__
        ...._..`,
    },
    {
      x: 23,
      y: 10,
      pixels: `
        .....k.
        ...kk8k
        .kk88..
        k88.7..
        877....
        7......
        .k.7k..
        k..k_k_
        __k_._.
        .._....`,
    },
  ],
  young: { rows: [10, 18, 21, 24, 28], columns: [3, 6, 23, 25] },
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
          k.778k...
          ....78k..
          ......7..`,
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
          ...k877.k
          ..k87....
          ..7......`,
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
