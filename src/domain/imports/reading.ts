import type { GameKind, GameStatus, Mode, Scoring } from '../games/game';
import type { Genre } from '../games/genres';
import type { DraftSeat } from '../sessions/draft';
import type { Outcome } from '../sessions/result';
import type { Moment, Mood } from '../sessions/session';
import type { Day, TimeOfDay } from '../time/days';

/** Whose ids a file uses. They are stored, so they never change. `diary` is our own export. */
export type Source = 'bgstats' | 'bgg' | 'hltb' | 'playnite' | 'grouvee' | 'sheet' | 'diary';

export interface GameFacts {
  rating?: number | null;
  year?: number | null;
  maker?: string | null;
  platform?: string | null;
  stopNote?: string | null;
}

export interface OutsideGame extends GameFacts {
  id: string;
  title: string;
  kind: GameKind;
  bggId?: string | null;
  status?: GameStatus | null;
  genres?: Genre[];
  tags?: string[];
  mode?: Mode;
  scoring?: Scoring;
  /** All the time ever played, which includes any sessions that the journal has. */
  lifetimeMinutes?: number;
  /** Time played apart from sessions. */
  priorMinutes?: number;
}

export interface OutsidePlayer {
  id: string;
  name: string;
}

/** `gameId` and each seat's `playerId` are the file's own ids. */
export interface OutsidePlay {
  id: string;
  /** Its row or place in the file, from 1. */
  row: number;
  gameId: string;
  day: Day;
  time?: TimeOfDay | null;
  utcOffset?: number | null;
  activeMs: number | null;
  seats: DraftSeat[];
  mode?: Mode | null;
  scoring?: Scoring | null;
  /** The file has no way to mark winners, so the scores propose them. */
  byScores?: boolean;
  /** Mine, for when no winner is marked. */
  outcome?: Outcome | null;
  leftOut?: boolean;
  mood?: Mood | null;
  moments?: Moment[];
  note?: string | null;
  location?: string | null;
  variant?: string | null;
  expansions?: string[];
}

/** The first five leave the row out. The rest leave out one value. */
export type Flaw =
  | 'noGame'
  | 'badDate'
  | 'future'
  | 'extraCells'
  | 'badRecord'
  | 'badLength'
  | 'badTime'
  | 'badScore'
  | 'badValue';

export interface RowFlaw {
  row: number;
  flaw: Flaw;
  /** What stood there. */
  text: string;
}

/** What every reader makes of its file. */
export interface Reading {
  source: Source;
  games: OutsideGame[];
  players: OutsidePlayer[];
  plays: OutsidePlay[];
  /** Null when the file does not say. */
  me: string | null;
  flaws: RowFlaw[];
  /** How many plays the whole account has, where a file is one page of them. */
  playsInAll?: number;
}

export function library(source: Source, games: OutsideGame[], flaws: RowFlaw[]): Reading {
  return { source, games, players: [], plays: [], me: null, flaws };
}

/** An id made from a record's content, for a file that gives it none. */
export function madeId(...content: unknown[]): string {
  return `~${content.join('|')}`;
}

export function isMadeId(id: string): boolean {
  return id.startsWith('~');
}

/** Tells identical records apart by their order, so that each is kept, and kept once. */
export function numbering(): (id: string) => string {
  const seen = new Map<string, number>();
  return (id) => {
    const count = (seen.get(id) ?? 0) + 1;
    seen.set(id, count);
    return `${id}#${count}`;
  };
}
