import { openDatabase } from '@/db/database';
import { createJournal, type Journal } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';
import { scheduleBackgroundWork } from '@/platform/background';
import { openFileStore } from '@/platform/files';
import { openSqlite } from '@/platform/sqlite';
import { systemClock, systemId, systemRandom } from '@/platform/system';

async function connect(onElsewhere: () => void): Promise<Journal> {
  const driver = await openSqlite('journal.db', onElsewhere);
  try {
    const journal = createJournal(await openDatabase(driver), {
      clock: systemClock,
      newId: systemId,
      random: systemRandom,
      files: openFileStore('journal'),
    });
    void scheduleBackgroundWork();
    return journal;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

let connection: Promise<Journal> | null = null;

/**
 * The device's journal, caught up with the clock. If it cannot be opened it is left as it is.
 * The screens and the background task share it, so that their writes stand in one queue.
 */
export async function openJournal(onElsewhere: () => void): Promise<Journal> {
  connection ??= connect(onElsewhere).catch((error: unknown) => {
    connection = null;
    throw error;
  });
  const journal = await connection;
  await upkeep(journal);
  return journal;
}
