import type { PlayedSession } from '../sessions/playedSession';
import { STARTER, type SpeciesId } from './speciesIds';

/** The species whose own activity this session was. */
export function favouredBy(session: PlayedSession): SpeciesId[] {
  return session.firstOfDay ? [STARTER] : [];
}
