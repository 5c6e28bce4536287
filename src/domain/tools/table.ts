import { ME } from '../players/player';
import type { DraftSeat, DraftTable } from '../sessions/draft';

export const MOST_SEATS = 20;

export type Sitter = Pick<DraftSeat, 'playerId' | 'guestName'>;

export interface TableSeat extends Sitter {
  /** This seat's column of the score sheet as it is typed, by round. It may be short. */
  cells: string[];
}

/** Who is present, in turn order, with their score sheet. All the tools share one table. */
export interface Table {
  seats: TableSeat[];
  /** A round's own name, or nothing for "Round 3". */
  rounds: string[];
  scoring: 'high' | 'low';
  /** The toggle was pressed for this sheet. Otherwise the game knows better. */
  scoringChosen?: boolean;
  /** When the first score was written. */
  startedAt: number | null;
  /** The timed session that the table was last laid for. */
  laidFor: string | null;
  /** The session whose form holds this very sheet. Once that is saved, the sheet is done with. */
  handedTo: string | null;
}

export const myTable: Table = {
  seats: [{ playerId: ME, guestName: null, cells: [] }],
  rounds: [''],
  scoring: 'high',
  startedAt: null,
  laidFor: null,
  handedTo: null,
};

function emptySeat({ playerId, guestName }: Sitter): TableSeat {
  return { playerId, guestName, cells: [] };
}

export function withSitter(table: Table, sitter: Sitter): Table {
  const seated =
    sitter.playerId !== null && table.seats.some((it) => it.playerId === sitter.playerId);
  if (seated || table.seats.length >= MOST_SEATS) return table;
  return { ...table, seats: [...table.seats, emptySeat(sitter)] };
}

export function withoutSitter(table: Table, seat: number): Table {
  return { ...table, seats: table.seats.filter((_, at) => at !== seat) };
}

/** Moves a seat one place up the turn order. */
export function withSeatEarlier(table: Table, seat: number): Table {
  const seats = [...table.seats];
  seats.splice(Math.max(0, seat - 1), 0, ...seats.splice(seat, 1));
  return { ...table, seats };
}

/** Takes the company and scoring of a session that has begun. One with no company keeps those present. */
export function laidFor(table: Table, sessionId: string, { seats, scoring }: DraftTable): Table {
  return {
    ...table,
    seats: seats.length > 1 ? seats.slice(0, MOST_SEATS).map(emptySeat) : table.seats,
    scoring: scoring === 'none' ? table.scoring : scoring,
    scoringChosen: scoring === 'none' && table.scoringChosen,
    laidFor: sessionId,
  };
}

export function withGuestNamed(table: Table, seat: number, guestName: string): Table {
  return {
    ...table,
    seats: table.seats.map((it, at) => (at === seat ? { ...it, guestName } : it)),
  };
}
