import { fold } from '../../text/fold';
import { HOUR } from '../../time/clock';
import { lengthUnits, plainNumber, readLength, readNumber, type LengthUnit } from '../amounts';
import { dateOrderOf, readDate, readTime, type DateOrder } from '../dates';
import { columnOf, decimalMarkOf, type Grid } from './grid';
import { roleOfHeading, type HeadingRole, type Role } from './roles';

/** What the user has settled about a sheet. */
export interface SheetChoices {
  /** By column. Null leaves it out. */
  roles?: Record<number, Role | null>;
  dateOrder?: DateOrder;
}

export type Question =
  | { about: 'gameColumn' }
  | { about: 'dateOrder'; sample: string }
  | { about: 'lengthUnit'; column: number; sample: string };

export interface Layout {
  roles: (Role | null)[];
  dateOrder: DateOrder;
  /** What must be answered before the sheet can be imported. */
  question: Question | null;
}

/** Under this, every h:mm in a column called "Time" is more likely a length than a time of day. */
const LONGEST_PLAY_MS = 6 * HOUR;
/** Bare lengths that are all below this could as well be hours as minutes. */
const FEW = 10;
/** Dates that a list of games has. */
const GAME_DATES =
  /add|finish|complet|beat|releas|last|start|bought|purchas|acquir|modif|updat|добав|выход|выпуск|пройд|прохожд|последн|покуп|начал/i;
/** These may stand in several columns. Of the others only the first is read. */
const repeating: readonly Role[] = [
  'players',
  'opponents',
  'score',
  'scoreOf',
  'winner',
  'won',
  'team',
  'role',
  'playerId',
  'note',
  'minutes',
  'hours',
];

const numbers: readonly Role[] = [
  'score',
  'scoreOf',
  'minutes',
  'hours',
  'prior',
  'rating',
  'year',
];

export function isLength(role: string | null): role is LengthUnit {
  return role !== null && role in lengthUnits;
}

function settle(
  grid: Grid,
  guesses: (HeadingRole | null)[],
  column: number,
): Role | 'length' | null {
  const guess = guesses[column] ?? null;
  const has = (role: HeadingRole): boolean => guesses.includes(role);
  const cells = (): string[] => columnOf(grid, column);
  const numeric = (): boolean =>
    cells().length > 0 && cells().every((cell) => readNumber(cell) !== null);
  switch (guess) {
    case 'name':
      return has('game') ? 'players' : 'game';
    case 'time': {
      if (has('length') || guesses.some(isLength)) return 'start';
      const late = (cell: string): boolean =>
        readNumber(cell) === null &&
        readTime(cell) !== null &&
        (readLength(cell, 'minutes') ?? Infinity) >= LONGEST_PLAY_MS;
      return has('date') && cells().some(late) ? 'start' : 'length';
    }
    // "Players: 4" is a head count, and in a list of games "Score" is a rating.
    case 'players':
      return numeric() ? null : guess;
    case 'score':
      return has('date') ? guess : has('rating') ? null : 'rating';
    case 'start':
      return has('date') || !cells().every((cell) => /\d{4}.*\d:\d\d/.test(cell)) ? guess : 'date';
    case 'won':
      return guesses.filter((role) => role === 'players').length > 1 || has('playerId')
        ? guess
        : 'result';
    case null: {
      // Without its dates a sheet of plays would pass for a list of games.
      const dates =
        !has('date') && cells().length > 0 && !numeric() && cells().every((cell) => readDate(cell));
      if (dates && !GAME_DATES.test(grid.headings[column] ?? '')) return 'date';
      const winners = columnOf(grid, guesses.indexOf('winner'));
      const name = fold(grid.headings[column] ?? '');
      return numeric() && winners.some((winner) => fold(winner) === name) ? 'scoreOf' : null;
    }
    default:
      return guess;
  }
}

/** Guesses what each column holds, from its heading and its cells, unless the user has said. */
export function layoutOf(grid: Grid, choices: SheetChoices): Layout {
  const guesses = grid.headings.map(roleOfHeading);
  const settled = guesses.map((_, column) => settle(grid, guesses, column));
  // A "Day" of weekdays may stand before the real dates.
  const dated = settled.findIndex(
    (role, column) => role === 'date' && columnOf(grid, column).some((cell) => /\d/.test(cell)),
  );
  const chosen = choices.roles ?? {};
  const taken = new Set(Object.values(chosen));
  let unitQuestion: Question | null = null;

  const roles = settled.map((guess, column): Role | null => {
    if (column in chosen) return chosen[column] ?? null;
    if (guess === null || (guess === 'date' && column < dated)) return null;
    if (guess !== 'length') {
      if (taken.has(guess) && !repeating.includes(guess)) return null;
      taken.add(guess);
      return guess;
    }
    if (settled.some(isLength)) return null;
    const bare = columnOf(grid, column).filter((cell) => readNumber(cell));
    const unsure = dated < 0 || bare.every((cell) => (readNumber(cell) ?? 0) < FEW);
    if (bare[0] && unsure) unitQuestion ??= { about: 'lengthUnit', column, sample: bare[0] };
    return 'minutes';
  });

  const dates = columnOf(grid, roles.indexOf('date'));
  const order = choices.dateOrder ?? dateOrderOf(dates);
  const question: Question | null = !roles.includes('game')
    ? { about: 'gameColumn' }
    : order
      ? unitQuestion
      : {
          about: 'dateOrder',
          sample: dates.find((date) => !dateOrderOf([date])) ?? dates[0] ?? '',
        };
  return { roles, dateOrder: order ?? 'dayFirst', question };
}

/** A row's cells by what they mean. */
export interface Cells {
  row: number;
  all(role: Role): string[];
  /** The first that is not empty. */
  one(role: Role): string;
  /** Takes the sheet's own way of writing numbers out of a text that is one. */
  plain: (text: string) => string;
}

export function cellsOf(grid: Grid, { roles }: Layout): Cells[] {
  const columns = new Map<Role | null, number[]>();
  roles.forEach((role, column) => columns.set(role, [...(columns.get(role) ?? []), column]));
  const mark = decimalMarkOf(
    grid,
    numbers.flatMap((role) => columns.get(role) ?? []),
  );
  const plain = (text: string): string => plainNumber(text, mark);
  return grid.rows.map(({ number, cells }) => {
    const all = (role: Role): string[] =>
      (columns.get(role) ?? []).map((column) =>
        numbers.includes(role) ? plain(cells[column] ?? '') : (cells[column] ?? ''),
      );
    return { row: number, all, plain, one: (role) => all(role).find(Boolean) ?? '' };
  });
}
