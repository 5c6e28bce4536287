import { levelOf, XP_PER_LEVEL, type Diet, type Flavour } from './food';

export const statNames = ['str', 'dex', 'int', 'wis', 'cha', 'con'] as const;
export type Stat = (typeof statNames)[number];
export type Stats = Record<Stat, number>;

export const BASE_STAT = 3;

/** A flavour gives two thirds of its food to the first stat and the rest to the second. */
const nourishes: Record<Flavour, readonly [Stat, Stat]> = {
  action: ['str', 'dex'],
  adventure: ['wis', 'con'],
  rpg: ['wis', 'str'],
  strategy: ['int', 'wis'],
  roguelike: ['con', 'int'],
  cards: ['int', 'cha'],
  platformer: ['dex', 'con'],
  puzzle: ['int', 'dex'],
  simulation: ['wis', 'int'],
  shooter: ['dex', 'str'],
  fighting: ['str', 'con'],
  racing: ['dex', 'int'],
  sports: ['str', 'cha'],
  horror: ['con', 'wis'],
  survival: ['con', 'str'],
  sandbox: ['int', 'con'],
  music: ['cha', 'dex'],
  party: ['cha', 'int'],
  casual: ['wis', 'cha'],
  coop: ['cha', 'wis'],
  dice: ['dex', 'cha'],
  video: ['dex', 'str'],
  board: ['int', 'cha'],
  card: ['cha', 'int'],
  ttrpg: ['wis', 'cha'],
  phone: ['dex', 'wis'],
};

/** A stat's own class, then the class of each pair of stats. */
const classes = {
  str: 'warrior',
  dex: 'rogue',
  int: 'wizard',
  wis: 'druid',
  cha: 'bard',
  con: 'guardian',
  'str dex': 'duellist',
  'str int': 'spellblade',
  'str wis': 'paladin',
  'str cha': 'captain',
  'str con': 'barbarian',
  'dex int': 'inventor',
  'dex wis': 'ranger',
  'dex cha': 'trickster',
  'dex con': 'monk',
  'int wis': 'sage',
  'int cha': 'illusionist',
  'int con': 'alchemist',
  'wis cha': 'healer',
  'wis con': 'wanderer',
  'cha con': 'innkeeper',
} as const;

export type CreatureClass = (typeof classes)[keyof typeof classes] | 'novice';

/** The levels at which a creature takes each of its four looks. */
export const STAGE_LEVELS = [1, 5, 15, 30] as const;
export type Stage = 0 | 1 | 2 | 3;

export interface Growth {
  level: number;
  /** Whole XP towards the next level. */
  levelXp: number;
  stage: Stage;
  stats: Stats;
  creatureClass: CreatureClass;
  /** Null until something has been digested. */
  favourite: Flavour | null;
}

function helpings(diet: Diet): [Flavour, number][] {
  return (Object.entries(diet) as [Flavour, number][]).filter(([, food]) => food > 0);
}

function foodByStat(diet: Diet): Stats {
  const fed: Stats = { str: 0, dex: 0, int: 0, wis: 0, cha: 0, con: 0 };
  for (const [flavour, food] of helpings(diet)) {
    const [main, side] = nourishes[flavour];
    fed[main] += (food * 2) / 3;
    fed[side] += food / 3;
  }
  return fed;
}

/** Returns diminish: the first point takes 4 food, the tenth 76 and the fiftieth 396. */
function statsFrom(fed: Stats): Stats {
  const stats = { ...fed };
  for (const stat of statNames) {
    stats[stat] = BASE_STAT + Math.floor(Math.sqrt(fed[stat]) / 2 + 1e-9);
  }
  return stats;
}

function classFrom(fed: Stats, stats: Stats): CreatureClass {
  const [first = 'str', second = 'dex'] = [...statNames].sort((a, b) => fed[b] - fed[a]);
  if (stats[first] === BASE_STAT) return 'novice';
  // One flavour alone leaves the second stat at half of the first, which is still a pure class.
  const leading = fed[second] >= fed[first] * 0.6 ? [first, second] : [first];
  const key = statNames.filter((stat) => leading.includes(stat)).join(' ');
  return classes[key as keyof typeof classes];
}

export function stageOf(xp: number): Stage {
  return (STAGE_LEVELS.filter((level) => level <= levelOf(xp)).length - 1) as Stage;
}

export function growthOf({ xp, diet }: { xp: number; diet: Diet }): Growth {
  const fed = foodByStat(diet);
  const stats = statsFrom(fed);
  return {
    level: levelOf(xp),
    levelXp: Math.floor(xp % XP_PER_LEVEL),
    stage: stageOf(xp),
    stats,
    creatureClass: classFrom(fed, stats),
    favourite: helpings(diet).sort((a, b) => b[1] - a[1])[0]?.[0] ?? null,
  };
}
