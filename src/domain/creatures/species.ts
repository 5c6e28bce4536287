import type { Activity, Goal, Measure } from '../measures/measure';
import type { SpeciesId } from './speciesIds';

export interface Species {
  /** What brings it to the door. The starter is there already. */
  arrival: Goal | null;
  /** The sessions that feed it best, and that it doubles the gold for from a seat by the fire. */
  activity: Activity;
}

function comes(measure: Measure, target: number, activity: Activity): Species {
  return { arrival: { measure, target }, activity };
}

/** Most rules count different days or weeks, so that a binge cannot rush them. */
export const species: Record<SpeciesId, Species> = {
  ember: { arrival: null, activity: 'firstOfDay' },
  slime: comes('hours:rpg', 10, 'rpg'),
  mimic: comes('games', 4, 'firstPlay'),
  goblin: comes('gold', 100, 'simulation'),
  d20: comes('days:ttrpg', 3, 'ttrpg'),
  meeple: comes('sessions:boardNight', 3, 'board'),
  necroCat: comes('sessions:night', 1, 'evening'),
  cardKnight: comes('days:card', 3, 'card'),
  golem: comes('days:puzzle', 4, 'puzzle'),
  ghost: comes('days:horror', 3, 'horror'),
  dragon: comes('mostPlays', 12, 'familiar'),
  mushroom: comes('days:survival', 4, 'survival'),
  robot: comes('days:shooter', 4, 'shooter'),
  rook: comes('weeks:strategy', 4, 'strategy'),
  skeleton: comes('days', 40, 'loss'),
  saveCrystal: comes('days:note', 5, 'note'),
  phoenix: comes('weeks', 36, 'moment'),
  kraken: comes('days:crowd', 3, 'crowd'),
  cartridge: comes('days:video', 3, 'video'),
  batteryImp: comes('days:phone', 3, 'phone'),
  corgi: comes('sessions:longGap', 1, 'comeback'),
  owl: comes('days', 25, 'solo'),
  frog: comes('days:platformer', 3, 'platformer'),
  fox: comes('weeks', 4, 'adventure'),
  hedgehog: comes('hours', 10, 'unhurried'),
  rabbit: comes('days:racing', 3, 'racing'),
  capybara: comes('weeks', 10, 'rested'),
  penguin: comes('days', 12, 'together'),
  raccoon: comes('games', 8, 'win'),
  axolotl: comes('topLevel', 10, 'happy'),
  turtle: comes('weeks', 48, 'weekday'),
  duck: comes('sessions', 3, 'daytime'),
  hamster: comes('weeks', 2, 'short'),
  otter: comes('bestFriend', 8, 'pair'),
  parrot: comes('days:party', 3, 'party'),
  bear: comes('weeks', 18, 'weekend'),
};
