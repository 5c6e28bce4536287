import { eq } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import { TIMER_DRAFT, type SessionDraft } from '@/domain/sessions/draft';
import { hasScores, wiped } from '@/domain/tools/scoreSheet';
import { laidFor, myTable, type Table } from '@/domain/tools/table';
import { keepDraft, readDraft } from '../drafts/drafts';
import type { Journal, Reader } from '../journal';

export const TABLE_DRAFT = 'table';

/** The table as it was left. A new session brings its own company, unless a sheet is under way. */
export async function getTable(reader: Reader): Promise<Table> {
  const left = (await readDraft<Table>(reader, TABLE_DRAFT)) ?? myTable;
  const saved = left.handedTo && (await reader.db.$count(sessions, eq(sessions.id, left.handedTo)));
  const table = saved ? wiped(left) : left;
  const timed = await readDraft<SessionDraft>(reader, TIMER_DRAFT);
  if (!timed || timed.sessionId === table.laidFor || hasScores(table)) return table;
  return laidFor(table, timed.sessionId, timed);
}

/** Stores the table as it is typed. It then differs from any copy handed to a session's form. */
export function keepTable(journal: Journal, table: Table): Promise<void> {
  return keepDraft(journal, TABLE_DRAFT, { ...table, handedTo: null });
}
