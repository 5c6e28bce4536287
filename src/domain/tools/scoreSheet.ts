import type { Mode } from '../games/game';
import { blankSeat, type DraftSeat, type SessionDraft } from '../sessions/draft';
import { withOfferedRules } from '../sessions/gameRules';
import { proposeWinners } from '../sessions/result';
import { parseScore, sumScores } from '../sessions/score';
import { LONGEST_MS } from '../sessions/timing';
import { MINUTE } from '../time/clock';
import type { Table } from './table';

export const MOST_ROUNDS = 99;
/** A sheet filled in quicker than this was a final count, and says nothing of the game's length. */
const KEPT_THROUGHOUT_MS = 10 * MINUTE;

export interface Cell {
  round: number;
  seat: number;
}

export interface Standing {
  total: number | null;
  winner: boolean;
}

export function cellText({ seats }: Table, { round, seat }: Cell): string {
  return seats[seat]?.cells[round] ?? '';
}

function scoreOf(text = ''): number | null {
  const score = parseScore(text);
  return score === 'invalid' ? null : score;
}

export function hasScores({ seats }: Table): boolean {
  return seats.some(({ cells }) => cells.some((text) => text !== ''));
}

export function firstInvalidCell({ seats }: Table): Cell | null {
  for (const [seat, { cells }] of seats.entries()) {
    const round = cells.findIndex((text) => parseScore(text) === 'invalid');
    if (round >= 0) return { round, seat };
  }
  return null;
}

/** By seat. A column with nothing in it has no total and beats nobody. */
export function standings({ seats, scoring }: Table): Standing[] {
  const totals = seats.map(({ cells }) => sumScores(cells.map((text) => scoreOf(text))));
  const contenders = totals.map((score) => ({ team: null, score }));
  const winners = proposeWinners('competitive', scoring, contenders);
  return totals.map((total, seat) => ({ total, winner: winners[seat] ?? false }));
}

/** How long the game has lasted, in whole minutes, if the sheet can tell. */
export function sheetLength({ startedAt }: Table, now: number): number | null {
  const keptMs = Math.round((now - (startedAt ?? now)) / MINUTE) * MINUTE;
  return keptMs >= KEPT_THROUGHOUT_MS && keptMs <= LONGEST_MS ? keptMs : null;
}

export function withCell(table: Table, cell: Cell, text: string, now: number): Table {
  const seats = table.seats.map((seat, at) => {
    if (at !== cell.seat) return seat;
    const cells = table.rounds.map((_, round) =>
      round === cell.round ? text : (seat.cells[round] ?? ''),
    );
    return { ...seat, cells };
  });
  return { ...table, seats, startedAt: hasScores(table) ? table.startedAt : now };
}

export function withScoring(table: Table, scoring: Table['scoring']): Table {
  return { ...table, scoring, scoringChosen: true };
}

export function withRound(table: Table): Table {
  return table.rounds.length < MOST_ROUNDS ? { ...table, rounds: [...table.rounds, ''] } : table;
}

export function withRoundNamed(table: Table, round: number, name: string): Table {
  return { ...table, rounds: table.rounds.map((old, at) => (at === round ? name : old)) };
}

export function withoutRound(table: Table, round: number): Table {
  const others = (list: string[]): string[] => list.filter((_, at) => at !== round);
  const rounds = others(table.rounds);
  return {
    ...table,
    rounds: rounds.length > 0 ? rounds : [''],
    seats: table.seats.map((seat) => ({ ...seat, cells: others(seat.cells) })),
  };
}

/** For a rematch: the same people, and the rounds that have names, such as "Birds" and "Eggs". */
export function wiped(table: Table): Table {
  const named = table.rounds.filter((name) => name.trim() !== '');
  return {
    ...table,
    seats: table.seats.map((seat) => ({ ...seat, cells: [] })),
    rounds: named.length > 0 ? named : [''],
    scoringChosen: false,
    startedAt: null,
    handedTo: null,
  };
}

/** Along the round and then down. After the last cell it is the start of a round yet to be added. */
export function cellAfter({ seats }: Table, { round, seat }: Cell): Cell {
  return seat + 1 < seats.length ? { round, seat: seat + 1 } : { round: round + 1, seat: 0 };
}

/** Columns compete, unless the game is co-op or every one of them already has a team. */
function sheetMode({ mode, seats }: SessionDraft): Mode {
  const inTeams = mode === 'teams' && seats.every((seat) => seat.team !== null);
  return inTeams || mode === 'coop' ? mode : 'competitive';
}

/** The game's own rules stand wherever they can hold the sheet's scores. */
function withSheetRules(draft: SessionDraft, { scoring, scoringChosen }: Table): SessionDraft {
  const mode = sheetMode(draft);
  const ruled = mode === draft.mode ? draft : withOfferedRules(draft, { mode });
  if (scoringChosen) return { ...ruled, scoring };
  return draft.scoring === 'none' ? withOfferedRules(ruled, { scoring }) : ruled;
}

/** The session's form with the sheet's people and totals. `names` are the columns' headings. */
export function withSheet(
  draft: SessionDraft,
  table: Table,
  names: readonly string[],
): SessionDraft {
  const totals = standings(table);
  const unmatched = [...draft.seats];
  const seats = table.seats.map(({ playerId, guestName }, at): DraftSeat => {
    const match = unmatched.findIndex(
      (it) => it.playerId === playerId && it.guestName === guestName,
    );
    const [known = blankSeat(playerId, guestName)] = match < 0 ? [] : unmatched.splice(match, 1);
    return { ...known, scoreText: String(totals[at]?.total ?? ''), winner: false };
  });
  const rounds = table.rounds.map((name, round) => ({
    name: name.trim(),
    scores: table.seats.map(({ cells }) => scoreOf(cells[round])),
  }));
  // "Next" after the last score opens a round that was never played.
  while (rounds.at(-1)?.name === '' && rounds.at(-1)?.scores.every((score) => score === null)) {
    rounds.pop();
  }
  return {
    ...withSheetRules({ ...draft, seats }, table),
    winnersByHand: false,
    scoreSheet: {
      columns: table.seats.map(({ playerId }, at) => ({ playerId, name: names[at] ?? '' })),
      rounds,
    },
  };
}
