import type { Mode, Rules, Scoring } from '../games/game';
import type { StoredPicture } from '../photos/picture';
import { ME } from '../players/player';
import { textOrNull } from '../text/fold';
import {
  hasOpponents,
  outcomeFromWinners,
  proposeWinners,
  type Outcome,
  type Seat,
} from './result';
import { parseScore } from './score';
import type { Moment, Mood, SavedScoreSheet, SessionSource } from './session';
import type { Timing } from './timing';

export interface DraftSeat extends Omit<Seat, 'score'> {
  scoreText: string;
}

/** Who sat at the table and how it ended. */
export interface DraftTable {
  mode: Mode;
  scoring: Scoring;
  seats: DraftSeat[];
  /** Once a winner is tapped, or the session is saved, scores no longer propose any. */
  winnersByHand: boolean;
  /** Picked by hand, for solo and co-op play. */
  outcome: Outcome;
  /** An import may know my outcome and not who won. It stands until somebody is marked. */
  unmarkedOutcome?: Outcome;
}

/** The session form as it is typed. One shape serves finishing, logging and editing. */
export interface SessionDraft extends DraftTable {
  /** Where it is stored: `timer`, `sheet`, `log:<game id>` or `edit:<session id>`. */
  key: string;
  purpose: 'finish' | 'log' | 'edit';
  sessionId: string;
  source: SessionSource;
  gameId: string | null;
  /** The rules that the form came with. Only what differs from them was chosen for this game. */
  offeredRules?: Rules;
  timing: Timing;
  /** What the timer measured or the journal holds. Null for a session that is typed in. */
  knownTiming: Timing | null;
  /** Until a time is picked, a logged session grows backwards, as does a timed one that outgrew its timer. */
  keepsEnd: boolean;
  moments: Moment[];
  mood: Mood | null;
  note: string;
  location: string;
  leftOut: boolean;
  photos: StoredPicture[];
  scoreSheet: SavedScoreSheet | null;
  /** What the form changes about the game itself. */
  gameChanges: { stopNote?: string; finished?: boolean; rating?: number | null };
}

export const TIMER_DRAFT = 'timer';
export const SHEET_DRAFT = 'sheet';

export function blankSeat(playerId: string | null, guestName: string | null = null): DraftSeat {
  return { playerId, guestName, team: null, role: null, scoreText: '', winner: false };
}

export function draftSeat({ score, ...seat }: Seat): DraftSeat {
  return { ...seat, scoreText: score === null ? '' : String(score) };
}

/** One seat is solo play, whatever was chosen. Several seats never are. */
export function modeOf({ mode, seats }: Pick<DraftTable, 'mode' | 'seats'>): Mode {
  if (seats.length < 2) return 'solo';
  return mode === 'solo' ? 'coop' : mode;
}

export function hasInvalidScore({ scoring, seats }: DraftTable): boolean {
  return scoring !== 'none' && seats.some((seat) => parseScore(seat.scoreText) === 'invalid');
}

export interface TableResult {
  mode: Mode;
  seats: Seat[];
  outcome: Outcome;
  /** False when I had no seat, which keeps the outcome out of my record. */
  played: boolean;
}

/** The table as it will be stored, and as the form shows it meanwhile. */
export function tableResult(table: DraftTable): TableResult {
  const mode = modeOf(table);
  const scored = table.seats.map(({ scoreText, ...seat }): Seat => {
    const score = table.scoring === 'none' ? null : parseScore(scoreText);
    return {
      ...seat,
      guestName: textOrNull(seat.guestName),
      role: textOrNull(seat.role),
      team: mode === 'teams' ? seat.team : null,
      score: score === 'invalid' ? null : score,
    };
  });
  const played = scored.length === 0 || scored.some((seat) => seat.playerId === ME);
  if (!hasOpponents(mode)) {
    const seats = scored.map((seat) => ({ ...seat, winner: table.outcome === 'win' }));
    return { mode, seats, outcome: table.outcome, played };
  }
  const proposed = table.winnersByHand ? null : proposeWinners(mode, table.scoring, scored);
  const seats = scored.map((seat, index) => ({
    ...seat,
    winner: proposed?.[index] ?? seat.winner,
  }));
  const unmarked = played && !seats.some((seat) => seat.winner) ? table.unmarkedOutcome : undefined;
  return { mode, seats, outcome: unmarked ?? outcomeFromWinners(mode, seats), played };
}

/** Whether there are scores, and they would propose other winners than those marked by hand. */
export function overrulesScores(table: DraftTable): boolean {
  const marked = tableResult(table).seats;
  const proposed = tableResult({ ...table, winnersByHand: false }).seats;
  return (
    proposed.some((seat) => seat.winner) &&
    proposed.some((seat, at) => seat.winner !== marked[at]?.winner)
  );
}
