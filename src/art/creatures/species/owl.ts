import type { CreatureArt } from '../creatureArt';

/** A barrel-round brown owl with ear tufts and saucer eyes, playing on top of a rule book. */
export const owl: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '.....mm..................mm.....',
    '....mllmm..............mmpom....',
    '.....mlllmm..........mmppom.....',
    '.....mlplllmmmmmmmmmmppppom.....',
    '......mlppllpppppppoppppom......',
    '......mlpppplppoooopppppom......',
    '.....mllpwwwwpoooopwwwwpoom.....',
    '.....mllwwwwwwpoopwwwwwwpom.....',
    '....mllwwkkkwwwppwwwkkkwwoom....',
    '....mllwkwwkkwwwwwwkwwkkwoom....',
    '....mlpwkwkkkwwwwwwkwkkkwoom....',
    '....mlpwkkkykwwdcwwkkkykwoom....',
    '....mlpwwkkkwwwdcwwwkkkwwoom....',
    '....moppwwwwwwwbbwwwwwwwooom....',
    '.....mmppffffffppffffffpoom.....',
    '....mppmppppllllllllppppomm.....',
    '...mpoonmplkkkkkkkkkklppmpnm....',
    '...mpooonmkPPPPPPPPPPklmpoonm...',
    '....mnooonmPgPPPPPPrPPmpooonm...',
    '.....mnnnnmgggPQQPvP2mpooonm....',
    '......mmmmPPgPPPPPPyPmnnnnm.....',
    '.......mokQQQQkkkkQQQQmmmm......',
    '........mokQQkollokQQkom........',
    '.........mommmoooommmom.........',
    '..........myyymmmmyyym..........',
    '...kkkkkkkmyxymkkmyxymkkkkkkk...',
    '..kuuuuuuuummmuuuummmuuuuuuuuk..',
    '..kvvwwwwwwwwwwwwwwwwwwffffek...',
    '..kvvvvvvvvvvvvvvvvvvvvvvvvvvk..',
    '...kkkkkkkkkkkkkkkkkkkkkkkkkk...',
  ],
  outline: 'm',
  head: { x: 15, y: 7 },
  waist: 16,
  blink: [
    {
      x: 8,
      y: 10,
      pixels: `
        .www.
        w..ww
        ..ww.
        w..kw
        .www.`,
    },
    {
      x: 19,
      y: 10,
      pixels: `
        .www.
        w..ww
        ..ww.
        w..kw
        .www.`,
    },
  ],
  gesture: [
    {
      x: 3,
      y: 15,
      pixels: `
        ..mm....
        .mppm...
        mpoonm..
        ....onm.
        _mn..onm
        ._mnnn..
        .._mmmmP
        ....opk.`,
    },
  ],
  young: { rows: [6, 7, 17, 25], columns: [3, 6, 25, 28] },
  // Longer tufts and snowy brows.
  grown: {
    behind: [
      {
        x: 1,
        y: 0,
        pixels: `
          .m...
          mlm..
          mllm.
          .ml..
          .mlp.
          ..mp.
          ...mm`,
      },
      {
        x: 26,
        y: 0,
        pixels: `
          ...m.
          ..mlm
          .mllm
          ..lm.
          .plm.
          .pm..
          mm...`,
      },
    ],
    over: [
      {
        x: 7,
        y: 6,
        pixels: `
          mmm....
          wwwmmm.
          mm....m
          ..mmmm.`,
      },
      {
        x: 18,
        y: 6,
        pixels: `
          ....mmm
          .mmmwww
          m....mm
          .mmmm..`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 2, y: 8 },
    { x: 29, y: 8 },
    { x: 29, y: 23 },
  ],
};
