import type { CreatureArt } from '../creatureArt';

/** A scarlet macaw on a perch, long tail hanging, gamepad gripped in one claw. */
export const parrot: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '..........kkkkkk................',
    '........kktttttrk...............',
    '.......kttttttttrk..............',
    '.....kkktwwwwwsssrk.............',
    '....kwwfkwwkkwwssrk.............',
    '...kwwwffkkwkkwsssrk............',
    '..kwwwfffkkkkkwsssrk............',
    '..kwwffekwwkkwwsssrk............',
    '..kwfGGGkwwwwwssssrk............',
    '..kwfkGGkssssssskkkkk...........',
    '..kfk.kksssssssktssskk..........',
    '...k....ksssssktssssrk..........',
    '........kssssskzzszzyyk.........',
    '...kkkkkkkkssskzzzyyyyk.........',
    '..kPPPPPPPPkssk43y33y32k........',
    '.kPPgPPPPrPPkssk3u32u2vk........',
    '.kPgggPPvPkkksskuuuvuvvk........',
    '.kQPgQQQQkIHkssskuuvvvvk........',
    '.kQQQkkkkQkkkrmmrkkuvvvkk.......',
    '..kkk..mmkkkmmIHmkkkkvvkvk......',
    '......mllllppmIHmppookkruvk.....',
    '.......mmmmmmmmmmmmmmmsrruvk....',
    '..............mpom....ksruvk....',
    '..............mpom....ksrruvk...',
    '..............mpom.....ksruvk...',
    '..............mpomm.....ksruvk..',
    '.............mlppoom.....kkuvk..',
    '............mlppooonm......kk...',
    '.............mmmmmmm............',
  ],
  outline: 'k',
  head: { x: 13, y: 5 },
  waist: 27,
  blink: [
    {
      x: 10,
      y: 7,
      pixels: `
        .ww.
        w.ww
        .ww.`,
    },
  ],
  gesture: [
    {
      x: 14,
      y: 11,
      pixels: `
        ...kk.k....
        ...tsssk...
        ......srk..
        skzz.zzyyk.
        sk.z.y..yk.
        sk43.33.32k
        ssk3u.2u.vk
        .sk.uuvu.vk
        .ssk.uv..vk
        ..sskku..vk
        ...rrrkk.v.
        .......mk..
        .......om..`,
    },
  ],
  young: { rows: [5, 13, 15, 25, 26], columns: [8, 16, 19, 24] },
  // A tall crest and a longer tail.
  grown: {
    behind: [
      {
        x: 12,
        y: 0,
        pixels: `
          .kk..kk...
          kzykkzykk.
          kzyyzyyuvk
          ....yyuuvk
          .....uvvk.
          ......kk..`,
      },
      {
        x: 24,
        y: 19,
        pixels: `
          kk......
          zykk....
          .zyykk..
          ..zyyyk.
          ...kyyyk
          ....kyyk
          .....kk.`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 6 },
    { x: 28, y: 4 },
    { x: 29, y: 18 },
  ],
};
