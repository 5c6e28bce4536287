import type { GameKind } from '@/domain/games/game';

/**
 * Wikidata's "instance of" values by kind of game. The search matches exact classes, so the common
 * subclasses are listed. An item in two lists gets the earlier kind.
 */
// prettier-ignore
export const classesByKind: readonly (readonly [GameKind, readonly string[]])[] = [
  ['video', ['Q7889', 'Q4393107', 'Q65963104', 'Q60997816', 'Q848991', 'Q21125433', 'Q865493', 'Q209163', 'Q1066707']],
  ['phone', ['Q1121542']],
  ['ttrpg', ['Q1643932', 'Q160738']],
  ['board', ['Q131436', 'Q4931403', 'Q1783817', 'Q60474521']],
  ['card', ['Q142714', 'Q734698', 'Q3177859', 'Q15804899', 'Q1191150']],
  ['board', ['Q3244175', 'Q1272194', 'Q1515156', 'Q573573', 'Q839864', 'Q14947863', 'Q1509934', 'Q299191', 'Q532716']],
];

/** "Game": too broad to search by, but enough to keep a hit. */
export const ANY_GAME = 'Q11410';

export const phonePlatforms: readonly string[] = ['Q94', 'Q48493'];

export const platformNames: Readonly<Record<string, string>> = {
  Q1406: 'PC',
  Q14116: 'Mac',
  Q388: 'Linux',
  Q94: 'Android',
  Q48493: 'iOS',
  Q19610114: 'Switch',
  Q122761124: 'Switch 2',
  Q203597: '3DS',
  Q170323: 'DS',
  Q8079: 'Wii',
  Q56942: 'Wii U',
  Q10677: 'PlayStation',
  Q10680: 'PlayStation 2',
  Q10683: 'PlayStation 3',
  Q5014725: 'PlayStation 4',
  Q63184502: 'PlayStation 5',
  Q48263: 'Xbox 360',
  Q13361286: 'Xbox One',
  Q98973368: 'Xbox Series',
};
