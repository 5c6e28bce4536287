// Stores a journal and a backup of the current format, which every later version must open.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { migrations } from '@/db/migrate';
import { exportBackup } from '@/journal/backup';
import { sessionTotals } from '@/journal/sessions/listSessions';
import { allRows, fullJournal } from '@/testing/fullJournal';

const FOLDER = 'src/journal/backup/fixtures';

async function main(): Promise<void> {
  const stem = `${FOLDER}/format-${migrations.length}`;
  const journal = await fullJournal();
  mkdirSync(FOLDER, { recursive: true });
  rmSync(`${stem}.db`, { force: true });
  await journal.database.alone((driver) => driver.query('vacuum into ?', [`${stem}.db`]));
  await exportBackup(journal, 'out/backup.zip');
  writeFileSync(`${stem}.zip`, await journal.files.read('out/backup.zip'));
  const rows = Object.fromEntries(
    Object.entries(await allRows(journal)).map(([table, all]) => [table, all.length]),
  );
  writeFileSync(
    `${stem}.json`,
    `${JSON.stringify({ rows, totals: await sessionTotals(journal, {}) }, null, 2)}\n`,
  );
}

void main();
