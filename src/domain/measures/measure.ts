import type { GameKind } from '../games/game';
import type { Genre } from '../games/genres';
import type { TallyName } from '../tallies';

/** What can be counted over sessions. */
export type Count = 'sessions' | 'hours' | 'days' | 'weeks' | 'games';

/** What can be true of a session. `journal/measures/traits.ts` defines each. */
// prettier-ignore
export type Trait =
  | 'firstOfDay' | 'firstPlay' | 'comeback' | 'longGap' | 'familiar'
  | 'win' | 'loss' | 'draw' | 'decided' | 'coopWin' | 'together' | 'teams' | 'solo' | 'company' | 'pair' | 'crowd'
  | 'note' | 'photo' | 'mood' | 'happy' | 'moment' | 'boss' | 'credits' | 'complete' | 'place' | 'role' | 'rested'
  | 'short' | 'unhurried' | 'dawn' | 'daytime' | 'evening' | 'boardNight' | 'night' | 'weekday' | 'weekend'
  | 'acrossMidnight' | 'newYear' | 'leapDay' | 'friday13' | 'halloween' | 'valentine' | 'piDay' | 'lunch'
  | 'oneMinute' | 'minutes42' | 'happyMonday' | 'happyLoss' | 'sadWin' | 'zeroScore' | 'negativeScore'
  | 'hugeScore' | 'byOnePoint' | 'lowWin' | 'overruled' | 'eightSeats' | 'strangers' | 'watched' | 'longNote'
  | 'fullPage' | 'antique' | 'brandNew';

/** A choice of sessions: by their game's kind or genre, or by a trait. */
export type Activity = GameKind | Genre | Trait;

/** Totals that are not a plain count of sessions. */
// prettier-ignore
export type Total =
  | 'genres' | 'kinds' | 'platforms' | 'players' | 'places' | 'photos' | 'mostPlays' | 'mostHours' | 'bestFriend'
  | 'library' | 'finished' | 'rated' | 'ratedZero'
  | 'residents' | 'topLevel' | 'seated' | 'cosmetics' | 'gold' | 'breaks' | 'quests' | 'seasonLevels';

/** The one set of numbers that creatures, trophies and quests ask about: `hours:rpg`, `weeks`, `players`. */
export type Measure = Count | `${Count}:${Activity}` | Total | TallyName;

export interface Goal {
  measure: Measure;
  target: number;
}

export type Readings = Partial<Record<Measure, number>>;

export function isMet({ measure, target }: Goal, readings: Readings): boolean {
  return (readings[measure] ?? 0) >= target;
}

/** Whole units, and never past the target. */
export function progressTo({ measure, target }: Goal, readings: Readings): number {
  return Math.min(target, Math.floor(readings[measure] ?? 0));
}

/** What a measure counts: `hours` for `hours:rpg`. */
export function unitOf(measure: Measure): string {
  return measure.split(':')[0] ?? measure;
}
