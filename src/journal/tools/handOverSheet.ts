import type { SessionDraft } from '@/domain/sessions/draft';
import { LONGEST_MS, timingFrom } from '@/domain/sessions/timing';
import { MINUTE } from '@/domain/time/clock';
import { withSheet } from '@/domain/tools/scoreSheet';
import type { Table } from '@/domain/tools/table';
import { putDraft } from '../drafts/drafts';
import type { Journal } from '../journal';
import { openLog } from '../sessions/sessionDrafts';
import { tally } from '../tallies/tally';
import { finishTimer } from '../timer/timerCommands';
import { TABLE_DRAFT } from './table';

/** A sheet filled in quicker than this was a final count, and says nothing of the game's length. */
const KEPT_THROUGHOUT_MS = 10 * MINUTE;

export interface NamedSheet {
  table: Table;
  names: readonly string[];
}

/** Puts the sheet on a session's form. It also stays on the table until that session is saved. */
export function handOverSheet(
  journal: Journal,
  { table, names }: NamedSheet,
  draft: SessionDraft,
): Promise<SessionDraft> {
  return journal.write(async (tx) => {
    const scored = withSheet(draft, table, names);
    await putDraft(tx, draft.key, scored);
    await putDraft(tx, TABLE_DRAFT, { ...table, handedTo: draft.sessionId });
    if (!draft.scoreSheet) await tally(tx, 'scoreSheetSaved');
    return scored;
  });
}

/** Fills in the form for logging this game, as a session that has just ended. */
export async function logFromSheet(
  journal: Journal,
  sheet: NamedSheet,
  gameId: string,
): Promise<SessionDraft> {
  const { draft } = await openLog(journal, gameId);
  const now = Math.floor(journal.clock.now() / MINUTE) * MINUTE;
  const keptMs = Math.ceil((now - (sheet.table.startedAt ?? now)) / MINUTE) * MINUTE;
  const timed = keptMs >= KEPT_THROUGHOUT_MS && keptMs <= LONGEST_MS;
  const activeMs = timed ? keptMs : draft.timing.activeMs;
  const timing = timingFrom(now - (activeMs ?? 0), activeMs, journal.clock.zone());
  return handOverSheet(journal, sheet, { ...draft, timing });
}

/** Finishes the running session with the sheet on its form. Null when none is running. */
export async function finishWithSheet(
  journal: Journal,
  sheet: NamedSheet,
): Promise<SessionDraft | null> {
  const draft = await finishTimer(journal);
  return draft && handOverSheet(journal, sheet, draft);
}
