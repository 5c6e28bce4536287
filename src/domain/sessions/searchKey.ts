import { fold } from '../text/fold';
import type { Moment } from './session';

/** The text in which the journal's search looks for a session. */
export function sessionSearchKey(
  note: string | null,
  location: string | null,
  moments: readonly Moment[] = [],
): string {
  return fold([note, location, ...moments.map((moment) => moment.label)].join(' '));
}

/** A pasted page would otherwise become a query too deep for SQLite. */
const MOST_WORDS = 20;

/** What a search looks for: all of these, in any order. The longest comes first, as the most telling. */
export function searchWords(search = ''): string[] {
  const words = new Set(fold(search).split(' ').filter(Boolean));
  return [...words].sort((a, b) => b.length - a.length).slice(0, MOST_WORDS);
}
