import type { Zone } from 'luxon';
import { countedGenres, type GameKind } from '../games/game';
import type { Genre } from '../games/genres';
import { addDays, dayIn, instantAt } from '../time/days';
import { STARTER, type SpeciesId } from './speciesIds';

/** Minutes a day that feed at the full rate. Later ones feed at half. */
export const FULL_RATE_MINUTES = 180;
export const XP_PER_LEVEL = 100;

const RIPENING = { hour: 4, minute: 0 };

/** What a meal tastes of: the game's genres or, when it has none, its kind. */
export type Flavour = Genre | GameKind;

/** All the food that a creature has digested, by flavour. */
export type Diet = Partial<Record<Flavour, number>>;

/** One session's food. Every resident eats it, so it is stored once and not for each of them. */
export interface Meal {
  fullMinutes: number;
  halfMinutes: number;
  flavours: Flavour[];
  /** The species whose own activity the session was, whether or not they have arrived. */
  favoured: SpeciesId[];
}

export function flavoursOf(game: { kind: GameKind; genres: readonly Genre[] }): Flavour[] {
  const genres = countedGenres(game);
  return genres.length > 0 ? genres : [game.kind];
}

export function portion(meal: Omit<Meal, 'flavours'>, species: SpeciesId): number {
  const affinity = species === STARTER ? 0.3 : meal.favoured.includes(species) ? 0.5 : 0.1;
  return (meal.fullMinutes + meal.halfMinutes / 2) * affinity;
}

/** The first 04:00 after the instant. */
export function ripensAt(endedAt: number, zone: Zone): number {
  const day = dayIn(zone, endedAt);
  const sameDay = instantAt(day, RIPENING, zone);
  return sameDay > endedAt ? sameDay : instantAt(addDays(day, 1), RIPENING, zone);
}

export function digested(
  creature: { speciesId: SpeciesId; xp: number; diet: Diet },
  meals: readonly Meal[],
): { xp: number; diet: Diet } {
  const diet = { ...creature.diet };
  let { xp } = creature;
  for (const meal of meals) {
    const food = portion(meal, creature.speciesId);
    xp += food;
    for (const flavour of meal.flavours) {
      diet[flavour] = (diet[flavour] ?? 0) + food / meal.flavours.length;
    }
  }
  // Sums of tenths drift, and 99.99999999 XP must not hold back a level.
  return { xp: Math.round(xp * 1e6) / 1e6, diet };
}

export function levelOf(xp: number): number {
  return 1 + Math.floor(xp / XP_PER_LEVEL);
}
