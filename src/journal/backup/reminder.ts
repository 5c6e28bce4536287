import { desc, sql } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import { DAY } from '@/domain/time/clock';
import type { Journal, Reader } from '../journal';
import { getSettings, putSettings } from '../settings/settings';
import { tally } from '../tallies/tally';

const FIRST_AFTER_SESSIONS = 10;
const AGAIN_AFTER_MS = 30 * DAY;

/** Once there is something to lose, and again when the last backup is a month old and lacks a session. */
export async function backupIsDue(reader: Reader): Promise<boolean> {
  const { lastBackupAt } = await getSettings(reader);
  const latest = await reader.db
    .select({ at: sessions.createdAt })
    .from(sessions)
    .orderBy(desc(sql`rowid`))
    .limit(FIRST_AFTER_SESSIONS);
  if (lastBackupAt === null) return latest.length === FIRST_AFTER_SESSIONS;
  return (
    reader.clock.now() - lastBackupAt > AGAIN_AFTER_MS && latest.some(({ at }) => at > lastBackupAt)
  );
}

/** Once the file has been handed over. */
export function recordBackup(journal: Journal): Promise<void> {
  return journal.write(async (tx) => {
    await putSettings(tx, { lastBackupAt: tx.clock.now() });
    await tally(tx, 'backupMade');
  });
}
