import type { GameKind } from '../games/game';
import type { Genre } from '../games/genres';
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
}
