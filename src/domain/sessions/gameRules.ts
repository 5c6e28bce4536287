import type { Rules } from '../games/game';
import { modeOf, type DraftTable, type SessionDraft } from './draft';
import { withMode } from './seating';

/** Sets rules that the user did not choose, so that the game does not learn them. */
export function withOfferedRules(draft: SessionDraft, rules: Partial<Rules>): SessionDraft {
  const { mode, scoring } = draft.offeredRules ?? draft;
  return { ...draft, ...rules, offeredRules: { mode, scoring, ...rules } };
}

/** What saving the form teaches its game. An edit speaks of one old session only. */
export function chosenRules(draft: SessionDraft): Partial<Rules> {
  const { offeredRules: offered, mode, scoring } = draft;
  if (!offered || draft.purpose === 'edit') return {};
  return {
    ...(mode !== offered.mode && modeOf(draft) !== 'solo' && { mode }),
    ...(scoring !== offered.scoring && { scoring }),
  };
}

/**
 * The form after a game is picked, given how that game is usually played. A form that had no game
 * takes the whole table. Otherwise the seats stay, and so do rules that a result already rests on.
 */
export function withGame(
  draft: SessionDraft,
  gameId: string,
  { table, location }: { table: DraftTable; location: string },
): SessionDraft {
  if (gameId === draft.gameId) return draft;
  const settled = draft.purpose === 'edit' || draft.seats.some((seat) => seat.scoreText !== '');
  const { mode, scoring } = settled ? draft : table;
  const seated = draft.gameId === null ? { ...table, location } : withMode(draft, mode);
  return withOfferedRules({ ...draft, ...seated, gameId, gameChanges: {} }, { mode, scoring });
}
