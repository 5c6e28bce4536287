import { gameKinds, type GameKind } from '../games/game';
import { genres, type Genre } from '../games/genres';
import type { Goal, Measure } from '../measures/measure';

export const tiers = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof tiers)[number];

export const shelves = [
  'play',
  'company',
  'journal',
  'kinds',
  'genres',
  'tools',
  'tavern',
] as const;
export type Shelf = (typeof shelves)[number];

export interface Ladder {
  shelf: Shelf;
  measure: Measure;
  targets: readonly number[];
}

function ladder(shelf: Shelf, measure: Measure, ...targets: number[]): Ladder {
  return { shelf, measure, targets };
}

function each<Key extends GameKind | Genre>(
  keys: readonly Key[],
  shelf: Shelf,
  ...targets: number[]
): Record<Key, Ladder> {
  return Object.fromEntries(
    keys.map((key) => [key, ladder(shelf, `sessions:${key}`, ...targets)]),
  ) as Record<Key, Ladder>;
}

/** A trophy's id is its ladder's and its target, such as `wins-25`. Ids are stored, so they never change. */
export const ladders = {
  sessions: ladder('play', 'sessions', 1, 5, 10, 25, 50, 100, 250, 500, 1000, 2000),
  hours: ladder('play', 'hours', 1, 5, 10, 25, 50, 100, 250, 500, 1000, 2500),
  games: ladder('play', 'games', 2, 5, 10, 20, 35, 50, 100, 200),
  genres: ladder('play', 'genres', 2, 4, 7, 10, 15, 21),
  days: ladder('play', 'days', 3, 7, 30, 100, 365, 1000),
  weeks: ladder('play', 'weeks', 2, 4, 13, 26, 52, 156, 260),
  kinds: ladder('play', 'kinds', 2, 3, 5),
  platforms: ladder('play', 'platforms', 2, 4, 7),
  mostPlays: ladder('play', 'mostPlays', 5, 10, 25, 100),
  mostHours: ladder('play', 'mostHours', 10, 50, 100, 250),
  comebacks: ladder('play', 'sessions:comeback', 1, 5, 20),
  wins: ladder('company', 'sessions:win', 1, 5, 10, 25, 50, 100, 250, 500),
  company: ladder('company', 'sessions:company', 1, 5, 10, 25, 50, 100, 250, 500),
  players: ladder('company', 'players', 1, 3, 5, 10, 20, 40),
  bestFriend: ladder('company', 'bestFriend', 5, 25, 100),
  losses: ladder('company', 'sessions:loss', 1, 10, 50, 200),
  coopWins: ladder('company', 'sessions:coopWin', 1, 10, 50),
  teams: ladder('company', 'sessions:teams', 1, 10, 50),
  notes: ladder('journal', 'sessions:note', 1, 5, 25, 100, 365),
  photos: ladder('journal', 'photos', 1, 10, 50, 200),
  moments: ladder('journal', 'sessions:moment', 1, 5, 25, 100),
  bosses: ladder('journal', 'sessions:boss', 1, 10, 50),
  moods: ladder('journal', 'sessions:mood', 1, 10, 50, 200),
  library: ladder('journal', 'library', 1, 10, 50, 150),
  finished: ladder('journal', 'finished', 1, 3, 10, 25, 50),
  rated: ladder('journal', 'rated', 1, 10, 50),
  ...each(gameKinds, 'kinds', 1, 10, 50, 200),
  ...each(genres, 'genres', 3, 15, 60),
  rolls: ladder('tools', 'diceRolled', 1, 100, 1000),
  firstPlayer: ladder('tools', 'firstPlayerPicked', 1, 10, 50),
  turns: ladder('tools', 'turnsPassed', 10, 100, 1000),
  sheets: ladder('tools', 'scoreSheetSaved', 1, 10, 50),
  residents: ladder('tavern', 'residents', 2, 6, 12, 20, 36),
  topLevel: ladder('tavern', 'topLevel', 2, 5, 15, 30),
  cosmetics: ladder('tavern', 'cosmetics', 1, 6, 16, 32),
  quests: ladder('tavern', 'quests', 1, 10, 50, 150),
  breaks: ladder('tavern', 'breaks', 1, 10, 50),
  gold: ladder('tavern', 'gold', 100, 1000, 10000),
  seasonLevels: ladder('tavern', 'seasonLevels', 5, 30, 100),
};

export type LadderId = keyof typeof ladders;

function secret(tier: Tier, measure: Measure, target = 1): Goal & { tier: Tier } {
  return { tier, measure, target };
}

export const secrets = {
  natural20: secret('silver', 'natural20'),
  natural1: secret('bronze', 'natural1'),
  cardShared: secret('bronze', 'cardShared'),
  backupMade: secret('gold', 'backupMade'),
  draw: secret('bronze', 'sessions:draw'),
  dawn: secret('silver', 'sessions:dawn'),
  acrossMidnight: secret('bronze', 'sessions:acrossMidnight'),
  newYear: secret('silver', 'sessions:newYear'),
  leapDay: secret('platinum', 'sessions:leapDay'),
  friday13: secret('silver', 'sessions:friday13'),
  halloween: secret('silver', 'sessions:halloween'),
  valentine: secret('gold', 'sessions:valentine'),
  piDay: secret('silver', 'sessions:piDay'),
  lunch: secret('bronze', 'sessions:lunch'),
  oneMinute: secret('bronze', 'sessions:oneMinute'),
  minutes42: secret('silver', 'sessions:minutes42'),
  happyMonday: secret('bronze', 'sessions:happyMonday'),
  happyLoss: secret('gold', 'sessions:happyLoss'),
  sadWin: secret('silver', 'sessions:sadWin'),
  zeroScore: secret('bronze', 'sessions:zeroScore'),
  negativeScore: secret('silver', 'sessions:negativeScore'),
  hugeScore: secret('silver', 'sessions:hugeScore'),
  byOnePoint: secret('gold', 'sessions:byOnePoint'),
  lowWin: secret('bronze', 'sessions:lowWin'),
  overruled: secret('gold', 'sessions:overruled'),
  eightSeats: secret('gold', 'sessions:eightSeats'),
  strangers: secret('silver', 'sessions:strangers'),
  watched: secret('bronze', 'sessions:watched'),
  longNote: secret('silver', 'sessions:longNote'),
  fullPage: secret('gold', 'sessions:fullPage'),
  credits: secret('silver', 'sessions:credits'),
  complete: secret('gold', 'sessions:complete'),
  antique: secret('silver', 'sessions:antique'),
  brandNew: secret('bronze', 'sessions:brandNew'),
  role: secret('bronze', 'sessions:role'),
  ratedZero: secret('bronze', 'ratedZero'),
  places: secret('silver', 'places', 5),
  seated: secret('bronze', 'seated', 3),
};

export type SecretId = keyof typeof secrets;

export type Trophy = Goal & { id: string; tier: Tier } & (
    { ladder: LadderId; rung: number } | { secret: SecretId }
  );

/** The top of a ladder of four or more is platinum, and the other rungs share the three metals. */
function tierOf(rung: number, rungs: number): Tier {
  const metals = rungs < tiers.length ? rungs : rungs - 1;
  return tiers[Math.floor((3 * rung) / metals)] ?? 'platinum';
}

export const ladderIds = Object.keys(ladders) as LadderId[];

export function rungsOf(id: LadderId): Trophy[] {
  const { measure, targets } = ladders[id];
  return targets.map((target, rung) => ({
    id: `${id}-${target}`,
    ladder: id,
    rung,
    measure,
    target,
    tier: tierOf(rung, targets.length),
  }));
}

export const allTrophies: readonly Trophy[] = [
  ...ladderIds.flatMap(rungsOf),
  ...(Object.keys(secrets) as SecretId[]).map((id) => ({ id, secret: id, ...secrets[id] })),
];
