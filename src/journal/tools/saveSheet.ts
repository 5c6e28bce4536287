import type { SessionDraft } from '@/domain/sessions/draft';
import { looksForgotten } from '@/domain/sessions/timer';
import type { Table } from '@/domain/tools/table';
import { findGame } from '../games/gameChoices';
import type { Journal, Reader } from '../journal';
import { overlappingGame } from '../sessions/listSessions';
import { recordSession, type SaveResult } from '../sessions/saveSession';

/** The sheet knows no teams or co-op outcome, and its crown is wrong for a game that scores the other way. */
async function needsALook(reader: Reader, draft: SessionDraft, table: Table): Promise<boolean> {
  const game = await findGame(reader, draft.gameId ?? '');
  return (
    draft.mode !== 'competitive' ||
    game?.usualMode === 'teams' ||
    draft.scoring !== table.scoring ||
    looksForgotten(draft.timing) ||
    (await overlappingGame(reader, draft.sessionId, draft.timing)) !== null
  );
}

/** Saves the form that a sheet was handed to, unseen. Null when that has something to ask or point out. */
export function saveSheet(
  journal: Journal,
  draft: SessionDraft,
  table: Table,
): Promise<Extract<SaveResult, { status: 'saved' }> | null> {
  return journal.write(async (tx) => {
    if (await needsALook(tx, draft, table)) return null;
    const result = await recordSession(tx, draft);
    return result.status === 'saved' ? result : null;
  });
}
