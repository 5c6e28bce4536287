import { seasonCosmetics, type CosmeticId } from '../shop/cosmetics';
import { dayParts, type Day } from '../time/days';
import { periodRange } from '../time/periods';

export const SEASON_LEVELS = 30;
export const LEVEL_XP = 200;
export const LEVEL_GOLD = 20;
const COSMETIC_EVERY = 5;

export const seasonXp = {
  /** For a week's first, second and third play day. */
  playDays: [120, 40, 20],
  minutesPerXp: 2,
  caps: { day: 180, week: 300 },
  /** For a day with a note or a photo. */
  keepsake: [10, 10, 10],
} as const;

/** A season is a calendar quarter, and goes by its first day. */
export function seasonOf(day: Day): Day {
  return periodRange('season', day).from;
}

export function quarterOf(day: Day): 1 | 2 | 3 | 4 {
  return Math.ceil(dayParts(day).month / 3) as 1 | 2 | 3 | 4;
}

/** Each filled level has a reward. */
export function levelsFilled(xp: number): number {
  return Math.min(SEASON_LEVELS, Math.floor(xp / LEVEL_XP));
}

/** The level that is being filled. */
export function seasonLevel(xp: number): number {
  return Math.min(SEASON_LEVELS, levelsFilled(xp) + 1);
}

export function cosmeticAt(season: Day, level: number): CosmeticId | undefined {
  return level % COSMETIC_EVERY === 0
    ? seasonCosmetics[quarterOf(season)][level / COSMETIC_EVERY - 1]
    : undefined;
}
