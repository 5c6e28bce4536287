import type { Mode, Scoring } from '../games/game';
import { ME } from '../players/player';
import { sumScores } from './score';

export const outcomes = ['win', 'loss', 'draw', 'none'] as const;
export type Outcome = (typeof outcomes)[number];

export interface Seat {
  /** Null for a guest, who needs no record. */
  playerId: string | null;
  guestName: string | null;
  /** From 0, and only when playing in teams. A seat without one is a side of its own. */
  team: number | null;
  role: string | null;
  score: number | null;
  winner: boolean;
}

type Contender = Pick<Seat, 'team' | 'score'>;

export function sameSide(mode: Mode, a: Pick<Seat, 'team'>, b: Pick<Seat, 'team'>): boolean {
  return a === b || mode === 'coop' || (mode === 'teams' && a.team !== null && a.team === b.team);
}

/** A seat's own score, or the sum of its team's. */
export function sideScore(mode: Mode, seats: readonly Contender[], seat: Contender): number | null {
  return sumScores(seats.filter((other) => sameSide(mode, seat, other)).map(({ score }) => score));
}

/** Who the scores say has won, by seat. A blank beats nobody, also when low wins. */
export function proposeWinners(
  mode: Mode,
  scoring: Scoring,
  seats: readonly Contender[],
): boolean[] {
  const totals = seats.map((seat) => (scoring === 'none' ? null : sideScore(mode, seats, seat)));
  const best = (scoring === 'low' ? Math.min : Math.max)(...totals.filter((it) => it !== null));
  return totals.map((total) => total === best);
}

/** A team, a whole co-op table, or one seat on its own. */
export interface Side extends Pick<Seat, 'team' | 'score' | 'winner'> {
  members: Seat[];
}

/** The marked winners first, then by score with blanks last, then as they sat. */
export function rankedSides(mode: Mode, scoring: Scoring, seats: readonly Seat[]): Side[] {
  const sides = seats.flatMap((seat): Side[] => {
    const members = seats.filter((other) => sameSide(mode, seat, other));
    if (members[0] !== seat) return [];
    const team = mode === 'teams' ? seat.team : null;
    const winner = members.some((member) => member.winner);
    return [{ members, team, winner, score: sideScore(mode, seats, seat) }];
  });
  const merit = ({ score }: Side): number =>
    score === null ? Number.MIN_SAFE_INTEGER : scoring === 'low' ? -score : score;
  return sides.sort((a, b) => Number(b.winner) - Number(a.winner) || merit(b) - merit(a));
}

/** Whether the winners are marked seat by seat. Otherwise the outcome is picked for the table. */
export function hasOpponents(mode: Mode): boolean {
  return mode === 'competitive' || mode === 'teams';
}

/** My outcome at a table of opponents. Without me, only a shared first place shows. */
export function outcomeFromWinners(
  mode: Mode,
  seats: readonly Pick<Seat, 'playerId' | 'team' | 'winner'>[],
): Outcome {
  const winners = seats.filter((seat) => seat.winner);
  const [first] = winners;
  if (!first) return 'none';
  const shared = winners.some((seat) => !sameSide(mode, first, seat));
  const me = seats.find((seat) => seat.playerId === ME);
  if (!me) return shared ? 'draw' : 'none';
  if (!winners.some((seat) => sameSide(mode, me, seat))) return 'loss';
  return shared ? 'draw' : 'win';
}
