import type { GameKind } from '@/domain/games/game';
import type { Grid } from '../pixels';

// `L`, `M` and `D` are the light, middle and dark tones of the colour that each cover picks.

const gamepad = [
  '..kkkkkkkkkk..',
  '.kwwwwwwwwwjk.',
  'kwwgjjjjjjMjjk',
  'kwgggjjjjMjMik',
  'kjjgjjhhjjMjik',
  'kjjjjjjjjjjjik',
  'kjjjikkkkjjiik',
  'kijik....kiiik',
  '.kkk......kkk.',
];

const sword = [
  '..........kkk.',
  '.........kwwjk',
  '........kwwjik',
  '.......kwwjik.',
  '..kk..kwwjik..',
  '.kzyk.kwjik...',
  '.kyyykwjik....',
  '..kyyyjik.....',
  '...kyMyk......',
  '..kpkyyxk.....',
  '.kpok.kxxk....',
  'kLMk...kk.....',
  'kMDk..........',
  '.kk...........',
];

const rocket = [
  '.....kk.....',
  '....kLMk....',
  '...kLMMDk...',
  '...kwwjik...',
  '...kwUuik...',
  '...kwuvik...',
  '..kkwwjikk..',
  '.kLkwwjikDk.',
  'kLMkwjjikMDk',
  'kMMkkhhkkDDk',
  'kkk.czzc.kkk',
  '....cdzc....',
  '.....cc.....',
];

const potion = [
  '....kkkk....',
  '....kpok....',
  '...kkkkkk...',
  '...kwUUjk...',
  '....kUjk....',
  '..kkUUUjkk..',
  '.kUwUUUUjjk.',
  'kLwLLLLLLMDk',
  'kLwMMMLMMMDk',
  'kLMMMMMMMDDk',
  '.kMMLMMMDDk.',
  '..kDDDDDDk..',
  '...kkkkkk...',
];

const meeple = [
  '.....kkkk.....',
  '....kLLLMk....',
  '....kLMMMk....',
  '...kkLMMDkk...',
  '.kkLLMMMMMMkk.',
  'kLLMMMMMMMMMDk',
  'kMMMMMMMMMMDDk',
  '.kkkLMMMMDkkk.',
  '...kLMMMMDk...',
  '..kLMMMMMMDk..',
  '.kLMMDkkMMMDk.',
  '.kMDDk..kDDDk.',
  '.kkkkk..kkkkk.',
];

const die = [
  '.kkkkkkkkkk.',
  'kwwwwwwwwwfk',
  'kwDMwwwwDMfk',
  'kwMMwwwwMMfk',
  'kwwwwDMwwwfk',
  'kwwwwMMwwwfk',
  'kwDMwwwwDMfk',
  'kwMMwwwwMMfk',
  'kfffffffffek',
  'keeeeeeeeeEk',
  'kEEEEEEEEEEk',
  '.kkkkkkkkkk.',
];

const tower = [
  '.....kMMM...',
  '.....kLMMM..',
  '.....k......',
  'kkk.kkkk.kkk',
  'kwjkkwjkkjik',
  'kwjjjjjjjiik',
  '.kiiiiiihhk.',
  '.kwjjkkjjik.',
  '.kwjjzzjiik.',
  '.kwijjjjjik.',
  '.kwjjkkjjik.',
  'kwjjkonkjiik',
  'kjjikonkiihk',
  'kkkkkkkkkkkk',
];

const cottage = [
  '......kk..kkk.',
  '.....kLMk.kik.',
  '....kLLMMkkik.',
  '...kLLMMMMkhk.',
  '..kLLMMMMMDDk.',
  '.kLLMMMMMMMDDk',
  'kDDDDDDDDDDDDk',
  '.kkeeeeeeeEkk.',
  '..kwzzfkkfek..',
  '..kwzyfonfek..',
  '..kffffonfek..',
  '..kkkkkkkkkk..',
];

const hand = [
  '.....kkkkkkkk.',
  '.kkkkkwwwwwwfk',
  'kLLLLkwrwwwwfk',
  'kLMMMkwwwwwwfk',
  'kLMDMkwssrsrfk',
  'kLDLDkwsrrrrfk',
  'kLMDMkwwrrrwfk',
  'kLMMMkwwwrwwfk',
  'kLMDMkwwwwwwfk',
  'kLDLDkwwwwwrfk',
  'kLMDMkffffffek',
  'kMMMMMkkkkkkk.',
  '.kkkkkkk......',
];

const ace = [
  '.kkkkkkkkk.',
  'kwwwwwwwwfk',
  'kwDwwwwwwfk',
  'kwwwwMwwwfk',
  'kwwwLMMwwfk',
  'kwwLMMMDwfk',
  'kwLMMMMMDfk',
  'kwMMDMDDDfk',
  'kwwwwDwwwfk',
  'kwwwDDDwwfk',
  'kwwwwwwwDfk',
  'kffffffffek',
  '.kkkkkkkkk.',
];

const deck = [
  '.kkkkkkkkkk.',
  'kwwwwwwwwwfk',
  'kwLLLLLLLMfk',
  'kwLMMzzMMDfk',
  'kwLMzzyyMDfk',
  'kwLzzMDyyDfk',
  'kwLMzyyyMDfk',
  'kwLMMyyMMDfk',
  'kwMDDDDDDDfk',
  'kfffffffffek',
  'kEEEEEEEEEEk',
  'kfffffffffek',
  '.kkkkkkkkkk.',
];

const d20 = [
  '......k......',
  '....kkLkk....',
  '..kkLLDMMkk..',
  'kkLLLDwDMMMkk',
  'kLLLLDwDMMMDk',
  'kLLLDwLLDMMDk',
  'kLLLDLLLDMMDk',
  'kMLDLLLLLDMDk',
  'kMDDDDDDDDDDk',
  'kkMMDMMMDDDkk',
  '..kkMDMDDkk..',
  '....kkDkk....',
  '......k......',
];

const hat = [
  '.......kkkk...',
  '......kLMMDk..',
  '.....kLMDkkDk.',
  '.....kLMDk.k..',
  '....kLMzMDk...',
  '....kLzzzDk...',
  '...kLMMzMDk...',
  '...kLMMMMMDk..',
  '..kkzyyyyxxkk.',
  '.kLLMMMMMMMMDk',
  'kLMMMMMMMMDDDk',
  '.kkkkkkkkkkkk.',
];

const shield = [
  'kkkkkkkkkkkk',
  'kzzzzzyyyyxk',
  'kzLLLLwwwfxk',
  'kzLMMMwwwfxk',
  'kzLMMMwwwfxk',
  'kzLMMMfffexk',
  'kywwwfMMMDxk',
  'kywwwfMMMDxk',
  '.kywwfMMDxk.',
  '.kyfffMDDxk.',
  '..kyyeDxxk..',
  '...kkyxkk...',
  '.....kk.....',
];

const phone = [
  '.kkkkkkkk.',
  'kihhkkhhgk',
  'khLLLLLMgk',
  'khLMMMMMgk',
  'khMMwMMMgk',
  'khMMwwMMgk',
  'khMMwwwDgk',
  'khMMwwMDgk',
  'khMMwMDDgk',
  'khMMMDDDgk',
  'khDDDDDDgk',
  'khggjjgggk',
  '.kkkkkkkk.',
];

const gem = [
  '...kkkkkkk...',
  '..kwwLLLMMk..',
  '.kwwLLLLLMMk.',
  'kwLLLLLLLMMDk',
  'kLLMwwwwwDDDk',
  '.kLMLLLMMDDk.',
  '..kLMLLMDDk..',
  '...kMLMMDk...',
  '....kMMDk....',
  '.....kDk.....',
  '......k......',
];

const star = [
  '......k......',
  '.....kwk.....',
  '....kwLMk....',
  'kkkkkLLMkkkkk',
  'kwwLLLLLLLMDk',
  '.kLLLwLLLMDk.',
  '..kLLLLLMDk..',
  '..kLLLLLMMk..',
  '.kLLMMDMMMDk.',
  '.kLMDkkkDDDk.',
  '.kkkk...kkkk.',
];

/** What stands in the middle of a cover, so that its kind shows at a glance. */
export const motifs: Record<GameKind, readonly Grid[]> = {
  video: [gamepad, sword, rocket, potion],
  board: [meeple, die, tower, cottage],
  card: [hand, ace, deck],
  ttrpg: [d20, hat, shield],
  phone: [phone, gem, star],
};
