import type { SpeciesId } from '../creatures/speciesIds';
import { quarterOf } from '../seasons/season';
import { dayParts, type Day } from '../time/days';
import { cosmetics, seasonCosmetics, type CosmeticId, type Slot } from './cosmetics';

export type RoomSlot = Exclude<Slot, 'hat'>;

/** Where a cosmetic is on show: its place in the room, or the creature that wears it. */
export type Spot = RoomSlot | SpeciesId;

type Quarter = keyof typeof seasonCosmetics;

const QUARTERS = [1, 2, 3, 4] as const;
const LEVELS_APART = 5;

export interface SeasonReward {
  quarter: Quarter;
  level: number;
}

export function seasonRewardOf(id: CosmeticId): SeasonReward | null {
  const quarter = QUARTERS.find((it) => seasonCosmetics[it].includes(id));
  if (!quarter) return null;
  return { quarter, level: (seasonCosmetics[quarter].indexOf(id) + 1) * LEVELS_APART };
}

/**
 * A season's reward is sold once it has been missed: its quarter has ended since the journal was
 * begun. While that quarter runs again, it can only be earned.
 */
export function isForSale(id: CosmeticId, day: Day, begunOn: Day): boolean {
  const reward = seasonRewardOf(id);
  if (!reward) return true;
  const years = dayParts(day).year - dayParts(begunOn).year;
  const seasonsEnded = 4 * years + quarterOf(day) - quarterOf(begunOn);
  const seasonsAgo = (quarterOf(day) - reward.quarter + 4) % 4;
  return seasonsAgo > 0 && seasonsAgo <= seasonsEnded;
}

/** A hat goes on `wearer`. Anything else has one place of its own. */
export function spotFor(id: CosmeticId, wearer: SpeciesId): Spot {
  const { slot } = cosmetics[id];
  return slot === 'hat' ? wearer : slot;
}
