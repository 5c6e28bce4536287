import type { GameKind } from '../games/game';
import type { Genre } from '../games/genres';
import type { Day } from '../time/days';
import type { TableResult } from './draft';
import type { Moment, Mood } from './session';
import type { Timing } from './timing';

/** A session that has just been saved, with all that the reward rules ask about it. */
export interface PlayedSession extends Timing, TableResult {
  id: string;
  endedAt: number | null;
  endUtcOffset: number;
  game: { id: string; title: string; kind: GameKind; genres: Genre[] };
  moments: Moment[];
  mood: Mood | null;
  note: string | null;
  photoCount: number;
  leftOut: boolean;
  /** No other session has been fed on its day. */
  firstOfDay: boolean;
  /** The day of the game's session before this one. */
  previousDay: Day | null;
}
