import type { Grid } from '../pixels';

/** Small things for shelves and tables, in the room's inks. */
export const bottles: readonly Grid[] = [
  ['.HH.', '.22.', '.21.', '.21.', '2221', '3221', '3ee1', '2eE1', '2221', '1111'],
  ['..H..', '..i..', '.ihh.', 'strrq', 'srrrq', 'rrrrq', '.qqq.'],
  ['.f.', '.x.', '.x.', 'yxa', 'yxa', 'eeE', 'eEE', 'yxa', 'aaa'],
  ['.GGG.', '.ihh.', 'uvvvB', 'uvvvB', 'vvvvB', 'vvvBB', 'BBBBB', '.BBB.'],
  ['.rr.', '.76.', '.76.', '.76.', '8776', '8776', '7ff6', '7ee6', '7776', '6666'],
  ['.EEE..', '.eeE..', 'feeEEE', 'feeE.E', 'bbbaEE', 'eeeE..', '.EE...'],
  ['.H.', '.T.', 'VT1', 'VT1', 'TT1', 'TT1', '111'],
];

export const mug: Grid = [
  '.wwf...',
  'wwwff..',
  'wHGfAA.',
  'AHGFA.A',
  'AihgA.A',
  'AHGFAA.',
  '.AAA...',
];

export const candle: Grid = ['.z.', '.w.', '.k.', 'wfe', 'wfe', 'ffe', 'ffe', 'yxx'];

export const candlestick: Grid = ['.wfe.', '.wfe.', '.ffe.', '.ffe.', 'zyyxx', '..x..', '.yxx.'];

export const books: Grid = [
  '...BB.....',
  'ZZ.vB.....',
  'rZ.yx11...',
  'yxAvB21...',
  'rZAvByx...',
  'rZAyx21.fe',
  'rZAvB21.eE',
];

export const keg: Grid = [
  '....AAAAAA....',
  '..AAhhhhggAA..',
  '.AhhHGGFGFggA.',
  '.AhHHGGFGFFgA.',
  'AhHGHGGFGFFDgA',
  'AhHGHGGFGFFDgA',
  'AhHGHGzyAFFDgA',
  'AgGGGGyxAFDDgA',
  'AgGGGFyxAFDDgA',
  '.AgGFFFxDDDgA.',
  '.AggFFFDDDggA.',
  '..AAggggggAA..',
  '.ADDAAAAAADDA.',
];

export const barrel: Grid = [
  '....AAAAAAAA....',
  '..AAHHHHHGGGAA..',
  '.AHHFFFFFFFFGGA.',
  '.AHFGGGGGGGGFFA.',
  '.AHHFFFFFFFFGFA.',
  '.AFGHHHHGGGGFDA.',
  'AhGFGGFFFDFDDCgA',
  'AGihhhhhhgggggCA',
  'AGHFGGFFFDFFDDCA',
  'AGHFGGFFFDFFDDCA',
  'AGHFGGFFFDFFDDCA',
  'AGGFGGFFFDFFDDCA',
  'AGGFGGFFFDFFDDCA',
  'AhGFGGFFFDFDDCgA',
  '.AihhhhhhgggggA.',
  '.AFDFFDFFCDDCCA.',
  '..AAFFDDDCDCAA..',
  '....AAAAAAAA....',
];

export const crate: Grid = [
  '....rs..rs......',
  '..rsrrZrrrZ.34..',
  'AArrZZsrZZrZ23AA',
  'AHZZAArrZAZZ22GA',
  'AHHHHHHHHHHHGGGA',
  'AGFFFFFFFFFFFFFA',
  'AGCCCCCCCCCCCCFA',
  'AGGGGGGGGGGGFFFA',
  'AGFFFFFFFFFFFDFA',
  'AGCCCCCCCCCCCCFA',
  'AGGGGGGGGGGFFFFA',
  'AFDDDDDDDDDDDDDA',
  'AAAAAAAAAAAAAAAA',
];

export const sack: Grid = [
  '...AA.AA...',
  '...AeAEA...',
  '....AxA....',
  '..AAeeEAA..',
  '.AeeeeEEEA.',
  'AeeeeEEEEYA',
  'AeeEYYEEEYA',
  'AeEEYEEEEYA',
  'AEEEEEEEYYA',
  '.AYYYYYYYA.',
  '..AAAAAAA..',
];

export const logs: Grid = [
  '.....AAAA.....',
  '....AHHGFA....',
  '....AHFGDA....',
  '..AAAGGFDAAA..',
  '.AHHGAAAAHHGA.',
  '.AHFGDAAHHFGA.',
  '.AGGFDAAGGGDA.',
  'AAAAAAAAAAAAAA',
  'AHHGAHHGFAHHGA',
  'AHFGAHFGDAHFGA',
  'AGGDAGGFDAGGDA',
  '.AAA.AAAA.AAA.',
];

export const lantern: Grid = [
  '...A...',
  '..AgA..',
  '.AhggA.',
  'AAAAAAA',
  'AdzzzdA',
  'AzzwzzA',
  'AzwwwzA',
  'AdzwzdA',
  'AcdddcA',
  'AAAAAAA',
  '..AgA..',
];

export const herbs: Grid = [
  '..G......G.....G..',
  '..G......G.....G..',
  '.1x1....feE...1x1.',
  '12211...feE..16771',
  '23221....G...67876',
  '22121...feE..78767',
  '.2121...eEE..6.7.6',
  '.1.1..............',
];

export const stool: Grid = [
  '..AAAAAAA..',
  '.AHHHHGGGA.',
  'AHHGGGGGGFA',
  'AGGGGGGGFFA',
  'ADFFFFFDDDA',
  '.AAAAAAAAA.',
  '.AFA...ADA.',
  '.AFDDDDDDA.',
  '.AFA...ADA.',
  '.AAA...AAA.',
];

export const boardGame: Grid = [
  '.AAAAAAAAAAAAAAAAAAAA.',
  'Aff22l2eeeyyxe22lvvvfA',
  'Af22s2leeeyxxeeevvuvfA',
  'Af2srr2lee22eezevvvvfA',
  'Afe2rleeu222lyyxevvefA',
  'Afeeeeeuvv2leexeeeeefA',
  'AfMMLeeevee22leeMMLefA',
  'AEEEEEEEEEEEEEEEEEEEEA',
  '.AAAAAAAAAAAAAAAAAAAA.',
];

export const dice: Grid = ['wwf.....', 'wkf.ssr.', 'ffe.swr.', '....rrq.'];

export const cards: Grid = [
  '......www..........',
  '.www..wkw...ZZZ....',
  '.wrw..www...ZyZ..zy',
  '.www..fff...ZZZ.zyx',
  '.fff........fff.xx.',
];

export const banner: Grid = [
  'yAAAAAAAAAAAAAAAAy',
  '.BvvvvvvvvvvvvvBB.',
  '.ByyyyyyyyyyyyxxB.',
  '.BvvvvvvvvvvvvBBB.',
  '.BvvvvvvvvvvvvBBB.',
  '.BvvvvvvzyvvvvBBB.',
  '.BvvvvvzyyxvvvBBB.',
  '.BvvvvvyyyxvvvBBB.',
  '.BvvvvvvyxvvvvBBB.',
  '.BvvzzyyyyyyyxBBB.',
  '.BvvyyyyyyyyxxBBB.',
  '.BvvvvyyyyyxvvBBB.',
  '.BvvvvyyyyyxvvBBB.',
  '.BvvvyyyxyyyxvBBB.',
  '.BvvvyyxvvyyxvBBB.',
  '.BvvvxxxvvxxxvBBB.',
  '.BvvvvvvvvvvvvBBB.',
  '.BvvvvvvvvvvvBBBB.',
  '.BvvvvvvBBvvvBBBB.',
  '.BvvvvBB..BBvBBBB.',
  '.BvvBB......BBBBB.',
  '.BBB..........BBB.',
];

export const arcade: Grid = [
  '..AAAAAAAAAAAAAAAA..',
  '.A7777777777777766A.',
  '.A7ssdzzdszzdsdsr6A.',
  '.A7rssddssddssdrr6A.',
  '.A6666666666666666A.',
  '.A7AAAAAAAAAAAAAA6A.',
  '.A7ABBBBBBBBBBBBA6A.',
  '.A7AB4B4B4B4B4BBA6A.',
  '.A7ABBBBBBBBBBBBA6A.',
  '.A7ABBuBuBBBuBuBA6A.',
  '.A7ABBBBBzBBBBBBA6A.',
  '.A7ABBBBBBBBBBBBA6A.',
  '.A7ABBBBBwBBBBBBA6A.',
  '.A7ABBBBwwwBBBBBA6A.',
  '.A7AAsAAAAAAAAAAA6A.',
  'A8888r8888888888877A',
  'A8777A7777z7u7s7776A',
  'A666666666666666666A',
  '.AAAAAAAAAAAAAAAAAA.',
  '.A7666666666666666A.',
  '.A7777777777777766A.',
  '.A77777AAAAA777766A.',
  '.A77777AcAcA777766A.',
  '.A77777AgggA777766A.',
  '.A77777AAAAA777766A.',
  '.A7777777777777766A.',
  '.A6666666666666666A.',
  '.AAAAAAAAAAAAAAAAAA.',
];
