import type { Mode } from '../games/game';
import { tableResult, type DraftSeat, type DraftTable } from './draft';
import { sameSide } from './result';

export const MOST_TEAMS = 6;

function hasWon(seats: readonly DraftSeat[], team: number): boolean {
  return seats.some((seat) => seat.team === team && seat.winner);
}

/** Seats without a team alternate between the first two, which is right for most tables. */
function dealtIntoTeams(table: DraftTable): DraftTable {
  if (table.mode !== 'teams') return table;
  const dealt = table.seats.map((seat, at) => ({ ...seat, team: seat.team ?? at % 2 }));
  return { ...table, seats: dealt.map((seat) => ({ ...seat, winner: hasWon(dealt, seat.team) })) };
}

export function withMode(table: DraftTable, mode: Mode): DraftTable {
  return dealtIntoTeams({ ...table, mode });
}

export function withSeat(table: DraftTable, seat: DraftSeat): DraftTable {
  const seated = seat.playerId !== null && table.seats.some((it) => it.playerId === seat.playerId);
  return seated ? table : dealtIntoTeams({ ...table, seats: [...table.seats, seat] });
}

export function withoutSeat(table: DraftTable, index: number): DraftTable {
  return { ...table, seats: table.seats.filter((_, at) => at !== index) };
}

export function withSeatChanged(
  table: DraftTable,
  index: number,
  change: Partial<DraftSeat>,
): DraftTable {
  return {
    ...table,
    seats: table.seats.map((seat, at) => (at === index ? { ...seat, ...change } : seat)),
  };
}

/** A seat that changes sides wins or loses with its new team. */
export function withTeam(table: DraftTable, index: number, team: number): DraftTable {
  return withSeatChanged(table, index, { team, winner: hasWon(table.seats, team) });
}

/** A tap on a team's number: on to the next of the teams at the table, of which there are two at least. */
export function withNextTeam(table: DraftTable, index: number): DraftTable {
  const teams = Math.max(1, ...table.seats.map((seat) => seat.team ?? 0)) + 1;
  return withTeam(table, index, ((table.seats[index]?.team ?? -1) + 1) % teams);
}

/** A tap on a crown: the seat's whole side gains or loses it, and the scores stay as they are. */
export function withWinnerToggled(table: DraftTable, index: number): DraftTable {
  const { mode, seats: shown } = tableResult(table);
  const tapped = shown[index];
  if (!tapped) return table;
  const winners = shown.map((seat) =>
    sameSide(mode, tapped, seat) ? !tapped.winner : seat.winner,
  );
  const seats = table.seats.map((seat, at) => ({ ...seat, winner: winners[at] ?? false }));
  return { ...table, seats, winnersByHand: true, unmarkedOutcome: undefined };
}
