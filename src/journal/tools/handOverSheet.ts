import { SHEET_DRAFT, type SessionDraft } from '@/domain/sessions/draft';
import { timingFrom } from '@/domain/sessions/timing';
import { MINUTE } from '@/domain/time/clock';
import { sheetLength, withSheet } from '@/domain/tools/scoreSheet';
import type { Table } from '@/domain/tools/table';
import { putDraft, readDraft, type OpenedDraft } from '../drafts/drafts';
import type { Journal, Reader } from '../journal';
import { newDraft } from '../sessions/newDraft';
import { openLog } from '../sessions/sessionDrafts';
import { tally } from '../tallies/tally';
import { finishTimer } from '../timer/timerCommands';
import { TABLE_DRAFT } from './table';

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

/** The sheet's own form, apart from any that was left half filled for the game. */
interface SheetDraft extends SessionDraft {
  /** Tells a sheet that comes back corrected from the next one. */
  sheetStartedAt: number | null;
}

async function formFor(reader: Reader, { startedAt }: Table, gameId: string): Promise<SheetDraft> {
  const stored = await readDraft<SheetDraft>(reader, SHEET_DRAFT);
  const typed = stored?.sheetStartedAt === startedAt ? stored : null;
  if (typed?.gameId === gameId) return typed;
  return {
    ...(await newDraft(reader, gameId)),
    ...(typed && { note: typed.note, photos: typed.photos, mood: typed.mood }),
    key: SHEET_DRAFT,
    sheetStartedAt: startedAt,
  };
}

/** Fills in the form for logging this game, as a session that has just ended. */
export async function logFromSheet(
  journal: Journal,
  sheet: NamedSheet,
  gameId: string,
  lengthMs: number | null = null,
): Promise<SessionDraft> {
  const draft = await formFor(journal, sheet.table, gameId);
  const now = Math.floor(journal.clock.now() / MINUTE) * MINUTE;
  const activeMs =
    lengthMs ?? sheetLength(sheet.table, journal.clock.now()) ?? draft.timing.activeMs;
  const timing = timingFrom(now - (activeMs ?? 0), activeMs, journal.clock.zone());
  return handOverSheet(journal, sheet, { ...draft, timing });
}

/** The form that `logFromSheet` filled in. Once that is saved, its link opens the game's usual one. */
export async function openSheetLog(
  reader: Reader,
  gameId: string | null,
): Promise<OpenedDraft<SessionDraft>> {
  const draft = await readDraft<SessionDraft>(reader, SHEET_DRAFT);
  return draft ? { key: SHEET_DRAFT, draft, restored: false } : openLog(reader, gameId);
}

/** Finishes the running session with the sheet on its form. Null when none is running. */
export async function finishWithSheet(
  journal: Journal,
  sheet: NamedSheet,
): Promise<SessionDraft | null> {
  const draft = await finishTimer(journal);
  return draft && handOverSheet(journal, sheet, draft);
}
