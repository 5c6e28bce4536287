import { openDatabase } from '@/db/database';
import { createJournal, type Journal } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';
import { openFileStore } from '@/platform/files';
import { openSqlite } from '@/platform/sqlite';
import { systemClock, systemId, systemRandom } from '@/platform/system';

/** The device's journal, caught up with the clock. If it cannot be opened it is left as it is. */
export async function openJournal(onElsewhere: () => void): Promise<Journal> {
  const driver = await openSqlite('journal.db', onElsewhere);
  try {
    const journal = createJournal(await openDatabase(driver), {
      clock: systemClock,
      newId: systemId,
      random: systemRandom,
      files: openFileStore('journal'),
    });
    await upkeep(journal);
    return journal;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
