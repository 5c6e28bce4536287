import { hash, randomInt, randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, resolve } from 'node:path';
import { SystemZone } from 'luxon';
import { openDatabase } from '@/db/database';
import { readFile, type ReadFile } from '@/domain/imports/readFile';
import { MOST_BYTES, Unreadable } from '@/domain/imports/unreadable';
import { imports as words } from '@/i18n/en/imports';
import { previewImport } from '@/journal/imports/planImport';
import { runImport } from '@/journal/imports/runImport';
import { journalTotals } from '@/journal/imports/totals';
import { createJournal } from '@/journal/journal';
import { upkeep } from '@/journal/upkeep';
import { nodeDriver } from '@/testing/nodeDriver';
import { nodeFileStore } from '@/testing/nodeFileStore';

function read(given: string): ReadFile {
  // npm runs scripts from the project's root.
  const path = resolve(process.env.INIT_CWD ?? '', given);
  const name = basename(path);
  const file =
    statSync(path).size > MOST_BYTES
      ? new Unreadable('tooBig')
      : readFile(name, readFileSync(path));
  if (file instanceof Unreadable) throw new Error(`${name}: ${words.refusals[file.why](file.row)}`);
  const question = file.sheet?.layout.question;
  if (question)
    throw new Error(
      `${name}: ${words.questions[question.about]('sample' in question ? question.sample : '')}`,
    );
  return file;
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: npm run -s read-import -- FILE...');
  const journal = createJournal(await openDatabase(nodeDriver()), {
    clock: { now: Date.now, zone: () => SystemZone.instance },
    newId: randomUUID,
    sha256: async (bytes) => hash('sha256', bytes),
    random: () => randomInt(2 ** 32),
    files: nodeFileStore(tmpdir()),
  });
  await upkeep(journal);
  for (const path of paths) {
    const file = read(path);
    const { flaws, duplicates, missingPlays } = await previewImport(journal, [file.reading], {});
    const remarks = [
      ...flaws.map(({ row, flaw, text }) => words.flaw(row, words.flaws[flaw], text)),
      ...(duplicates.length > 0 ? [words.duplicates(duplicates.length)] : []),
      ...(missingPlays > 0 ? [words.missingPlays(missingPlays)] : []),
    ];
    for (const remark of remarks) console.error(`${file.name}: ${remark}`);
    await runImport(journal, [file]);
  }
  console.log(JSON.stringify(await journalTotals(journal)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
