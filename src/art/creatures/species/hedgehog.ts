import type { CreatureArt } from '../creatureArt';

/** A spiky ball seen from the side, pointed nose over its gamepad. */
export const hedgehog: CreatureArt = {
  grid: [
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '................................',
    '...............m................',
    '..........m...mlm...m...........',
    '.........mlm..mlpm.mlm..........',
    '.........mlpmmlpommlpm..m.......',
    '.......m.mlpomppomlpommmlm......',
    '......mlmmppopponpponmlpom......',
    '......mlpmpoolpoonponppom.mm....',
    '.......mpfeonfeonlpoononmmlpm...',
    '.......mffffffffeplpnnlpppom....',
    '......mfffffffffflttplpponm.....',
    '......mfffkkfffffltspnoonnmmm...',
    '..mm.mfffkwkkffffeppponnnlppomm.',
    '.mkkmffffkkkkffffeeoonnlpnoonnnm',
    '.mkkffffffkkfffffeennnnpponnnmm.',
    '..mffffffffffttffeenlpnoonnnm...',
    '...meemffmfffffffeenpponnlpoomm.',
    '....mmmmmwwwwwfffeenoonnnoonnnom',
    '....kkkkkkkkwmmmfeennnnponnnnmm.',
    '...kPPPPPPPPmffemeennnnoonnnm...',
    '..kPPgPPPPrPmfeemennnnnnnnonnm..',
    '..kPgggPPvP2Pmmmeennnnnnnnnnnnm.',
    '..kQPgQQQQyQQkeemmnnnnnnnnmmmm..',
    '..kQQQkkkkQQQkmeeemmmmmmmm......',
    '...kkk.meekkkmeeeem.............',
    '........mmmm..mmmm..............',
  ],
  outline: 'm',
  head: { x: 15, y: 11 },
  waist: 26,
  blink: [
    {
      x: 9,
      y: 17,
      pixels: `
        .ff.
        ffff
        .ff.`,
    },
  ],
  gesture: [
    {
      x: 12,
      y: 23,
      pixels: `
        .mmm.
        mffem
        ..e..
        Pmmme
        .kee.`,
    },
  ],
  young: { rows: [8, 10, 12, 16, 25], columns: [4, 23, 27, 29] },
  // An apple is stuck on its spines.
  grown: {
    behind: [
      {
        x: 20,
        y: 3,
        pixels: `
          ....qqq..
          ..qqn43q.
          .qssnssq.
          qstssssrq
          qstssssrq
          .sssssrrq
          ..ssrrrq.
          ..qr.qq..`,
      },
    ],
  },
  // A golden gamepad.
  master: { inks: { P: 'z', Q: 'y' } },
  glints: [
    { x: 3, y: 6 },
    { x: 29, y: 3 },
    { x: 17, y: 6 },
  ],
};
