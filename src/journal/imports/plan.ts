import type { gameGenres, gameTags, moments, players, seats } from '@/db/schema';
import type { OffsetAt } from '@/domain/imports/playResult';
import type { RowFlaw } from '@/domain/imports/reading';
import type { Game } from '../games/gameChoices';
import type { World } from '../journal';
import type { Session } from '../sessions/storedSession';
import type { Known } from './known';

export interface ImportChoices {
  /** By file: the id of the player who is me, or null for none of them. */
  me?: Record<number, string | null>;
  /** Adds the plays that look like sessions which the journal has from elsewhere. */
  withDuplicates?: boolean;
}

export interface Duplicate {
  title: string;
  day: string;
}

/** Fields of a game that was already there, as they were and as the import sets them. */
export interface GameChange {
  before: Partial<Game>;
  after: Partial<Game>;
}

/** All that an import would write, and what it would pass over. */
export interface Plan {
  games: Game[];
  genres: (typeof gameGenres.$inferSelect)[];
  tags: (typeof gameTags.$inferSelect)[];
  changes: Map<string, GameChange>;
  players: (typeof players.$inferSelect)[];
  sessions: Session[];
  seats: (typeof seats.$inferSelect)[];
  moments: (typeof moments.$inferSelect)[];
  /** The journal's games that the files have too. */
  knownGames: Set<string>;
  knownSessions: number;
  /** Imported before and then deleted by the user. */
  deleted: number;
  duplicates: Duplicate[];
  flaws: (RowFlaw & { file: number })[];
}

export interface Planning {
  world: World;
  offsetAt: OffsetAt;
  importId: string;
  known: Known;
  plan: Plan;
}

export function emptyPlan(): Plan {
  return {
    games: [],
    genres: [],
    tags: [],
    changes: new Map(),
    players: [],
    sessions: [],
    seats: [],
    moments: [],
    knownGames: new Set(),
    knownSessions: 0,
    deleted: 0,
    duplicates: [],
    flaws: [],
  };
}
