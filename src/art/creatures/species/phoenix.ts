import type { CreatureArt } from '../creatureArt';

/** A round scarlet chick with a flame crest, wings flung up, still in half its eggshell. */
export const phoenix: CreatureArt = {
  grid: [
    '................................',
    '................a...............',
    '...............aza..............',
    '..............azza..............',
    '..............azdzaa............',
    '............aazddzaza...........',
    '...........azazdcdzza...........',
    '...........azzdccddza...........',
    '.a..........qqqqqqqqa.........a.',
    'aza.......qqtttttttrqq.......aza',
    'azda.....qtttttttssssrq.....adza',
    'azddaa..qttttsssssssssrq..aaddza',
    '.adddcaqtttssssssssssssrqacddda.',
    'azddccqtttkksssssssskksrrqccddza',
    'azdccsqttkwwksssssskwwkrrqsccdza',
    '.adccsqtskwkksssssskwkkrrqsccda.',
    '..accsqtskkkksszzsskkkkrrqscca..',
    '...aasqtsskksszzyysskksrrqsaa...',
    '.....aqtsssssssxxssssssrrqa.....',
    '......qrssssddddddddssrrrq......',
    '.......qsssddddddddddsrrq.......',
    '......kqssdddzkzzkzdddrrqk......',
    '.....kPksskdzkPkkPkzdkrrkPk.....',
    '.....kPPkkPkkPPPPPPkkPkkPPk.....',
    '.....kPPPPPPPPPPPPPPPPPPPPk.....',
    '.....kPPPPPPPPPPPPPPPPPPPPk.....',
    '.....kPPuPPPPPPPPPPPPPPvPPk.....',
    '......kPPPPPPuuPPuuPPPPPPk......',
    '......kPPPPPPPPPPPPPPPPPPk......',
    '.......kPPPPPPPPPPPPPPPPk.......',
    '........kkPPPPPPPPPPPPkk........',
    '..........kkkkkkkkkkkk..........',
  ],
  outline: 'a',
  head: { x: 15, y: 9 },
  waist: 25,
  blink: [
    {
      x: 9,
      y: 13,
      pixels: `
        .ss.
        ssss
        ssss
        .ss.`,
    },
    {
      x: 19,
      y: 13,
      pixels: `
        .ss.
        ssss
        ssss
        .ss.`,
    },
  ],
  gesture: [
    {
      x: 0,
      y: 8,
      pixels: `
        ._.....
        ___....
        _a__...
        ..a___.
        az.a___
        ....aa.
        _a.ddc.
        az.d.c.
        azd....
        .adcc..
        ..accs.
        ...aas.
        .....aa`,
    },
    {
      x: 11,
      y: 1,
      pixels: `
        ...a._..
        ..az.__.
        ..az.a_.
        ..azdza_
        ..zd.za.
        _azdcdz.
        ........
        a.......`,
    },
    {
      x: 25,
      y: 8,
      pixels: `
        ....._.
        ....___
        ...__a_
        .___a..
        ___a.za
        .aa....
        .cdd.a_
        .c.d.za
        ....dza
        ..ccda.
        .scca..
        .saa...
        aa.....`,
    },
  ],
  young: { rows: [3, 6, 24, 26, 28], columns: [3, 8, 23, 28] },
  // Long fiery tail plumes.
  grown: {
    behind: [
      {
        x: 0,
        y: 18,
        pixels: `
          ..aa..
          .azza.
          azddza
          adssda
          adssd.
          .addc.
          ..aac.
          .azdc.
          azdsd.
          azddza
          .aaaa.`,
      },
      {
        x: 26,
        y: 18,
        pixels: `
          ..aa..
          .azza.
          azddza
          adssda
          .dssda
          .cdda.
          .caa..
          .cdza.
          .dsdza
          azddza
          .aaaa.`,
      },
    ],
  },
  // The crest burns white and the shell turns to gold.
  master: {
    inks: { P: 'z', Q: 'y' },
    over: [
      {
        x: 14,
        y: 4,
        pixels: `
          .w..
          .ww.
          wwww
          .ww.`,
      },
    ],
  },
  glints: [
    { x: 3, y: 6 },
    { x: 28, y: 4 },
    { x: 20, y: 2 },
  ],
};
