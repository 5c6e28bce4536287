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
