import type { Zone } from 'luxon';
import type { GameKind } from '../games/game';
import type { Genre } from '../games/genres';
import { dayIn, type Day } from '../time/days';
import type { SessionSource } from './session';
import type { Timing } from './timing';

/** A session that has just been saved, with what the reward rules ask about it. */
export interface PlayedSession extends Pick<Timing, 'day' | 'activeMs'> {
  id: string;
  source: SessionSource;
  endedAt: number | null;
  game: { title: string; kind: GameKind; genres: Genre[] };
  /** This save gave it its first note or photo. */
  newKeepsake: boolean;
  /** This save finished its timer, so it is not back-dated however long the form stayed open. */
  timed: boolean;
}

/** It lies before the week or season that begins on `firstDay`, and could not be saved before that. */
export function ranOver(
  { day, endedAt, timed }: PlayedSession,
  firstDay: Day,
  zone: Zone,
): boolean {
  return day < firstDay && (timed || (endedAt !== null && dayIn(zone, endedAt) >= firstDay));
}
