import Papa from 'papaparse';
import { decimalMarkIn, type DecimalMark } from '../amounts';
import type { RowFlaw } from '../reading';
import { MOST_RECORDS, Unreadable } from '../unreadable';
import { readDate } from '../dates';
import { roleOfHeading } from './roles';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Trimmed, and empty where the sheet has a dash. */
  cells: string[];
}

export interface Grid {
  headings: string[];
  rows: Row[];
  /** What a spreadsheet with this delimiter writes. */
  usualMark: DecimalMark;
  flaws: RowFlaw[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles, notes and blank lines may stand above the headings. */
const TOP_ROWS = 30;
const MOST_COLUMNS = 500;

const filled = (cells: string[]): number => cells.filter((cell) => cell.trim() !== '').length;

/** A row is the headings if it names the game's column or two others, and the more the surer. */
function likeness(cells: string[]): number {
  const roles = cells.slice(0, MOST_COLUMNS).flatMap((cell) => roleOfHeading(cell) ?? []);
  return roles.includes('game') || roles.includes('name') || roles.length > 1 ? roles.length : 0;
}

/** A spreadsheet that expects another delimiter puts each line in one cell, and saves it quoted. */
function unwrapped(cells: string[], delimiter: string): string[] {
  const [only] = cells;
  if (cells.length > 1 || !only?.includes(delimiter)) return cells;
  return Papa.parse<string[]>(only, { delimiter }).data[0] ?? cells;
}

function findHeadings(text: string): { delimiter: string; at: number | null } {
  const tries = DELIMITERS.map((delimiter) => {
    const top = Papa.parse<string[]>(text, { delimiter, preview: TOP_ROWS }).data.map(
      (cells, at) => (at === 0 ? unwrapped(cells, delimiter) : cells),
    );
    const scores = top.map(likeness);
    const score = Math.max(...scores);
    const wide = top.filter((cells) => filled(cells) > 1);
    const even = wide.filter((cells) => cells.length === wide[0]?.length).length;
    // With no known heading, a first row that has a date is already a play.
    const headless = wide[0]?.some((cell) => readDate(cell));
    const at = score > 0 ? scores.indexOf(score) : headless ? null : top.indexOf(wide[0]!);
    return { delimiter, at, score, even };
  });
  const [best] = tries.sort((a, b) => b.score - a.score || b.even - a.even);
  if (!best || (best.score === 0 && best.even < 2)) throw new Unreadable('unknown');
  return best;
}

/** Also takes off the apostrophe with which an export keeps text from running as a formula. */
function cellOf(raw: string): string {
  const cell = raw.trim();
  return /^([-–—]*|n\/a)$/i.test(cell) ? '' : cell.replace(/^'(?='*[=+\-@])/, '');
}

export function columnOf({ rows }: Grid, column: number): string[] {
  return rows.flatMap(({ cells }) => cells[column] || []);
}

/** Settled from these columns of numbers, or from the delimiter when they cannot tell. */
export function decimalMarkOf(grid: Grid, columns: readonly number[]): DecimalMark {
  return decimalMarkIn(columns.flatMap((column) => columnOf(grid, column))) ?? grid.usualMark;
}

export function readGrid(text: string): Grid {
  const { delimiter, at } = findHeadings(text);
  // A file typed by hand has a space after each comma, which would hide the quotation mark after it.
  const spaced = delimiter === ',' && /^[^\n,"]+(, [^\n,"]+)+\n/.test(text);
  const { data: parsed, errors } = Papa.parse<string[]>(
    spaced ? text.replace(/, "(?!")/g, ',"') : text,
    { delimiter, newline: '\n' },
  );
  const top = at === null ? [] : unwrapped(parsed[at]!, delimiter);
  const data = top.length === 1 ? parsed : parsed.map((cells) => unwrapped(cells, delimiter));
  // A stray quotation mark swallows the rows after it.
  if (errors[0]) throw new Unreadable('brokenQuotes', (errors[0].row ?? 0) + 1);
  const width = data.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  if (width > MOST_COLUMNS) throw new Unreadable('unknown');
  const headings =
    at === null ? Array<string>(width).fill('') : data[at]!.map((cell) => cell.trim());
  const grid: Grid = { headings, rows: [], usualMark: delimiter === ';' ? ',' : '.', flaws: [] };
  const repeated = headings.join();
  for (let index = (at ?? -1) + 1; index < data.length; index++) {
    const cells = data[index]!.map(cellOf);
    // A table copied from a chat ends in a code fence.
    if (cells.every((cell) => cell === '' || cell === '```')) continue;
    if (cells[0] === headings[0] && cells.join() === repeated) continue;
    // An unquoted delimiter has pushed the cells out of their columns.
    if (filled(cells.slice(headings.length)) > 0) {
      grid.flaws.push({ row: index + 1, flaw: 'extraCells', text: cells.join(delimiter) });
    } else grid.rows.push({ number: index + 1, cells });
  }
  if (grid.rows.length > MOST_RECORDS) throw new Unreadable('tooMany');
  return grid;
}
