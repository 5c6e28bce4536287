import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dump, load } from '@/db/dump';
import { formatVersion, migrate, migrations } from '@/db/migrate';
import { Faults } from '@/testing/faults';
import { allRows, fullJournal } from '@/testing/fullJournal';
import { nodeDriver } from '@/testing/nodeDriver';
import { nodeFileStore } from '@/testing/nodeFileStore';
import { mustSave, testJournal } from '@/testing/testJournal';
import { deleteGame } from '../games/removeGame';
import { discardTimer, finishTimer } from '../timer/timerCommands';
import { upkeep } from '../upkeep';
import { exportBackup, openArchive, restore } from '.';

const scratch = mkdtempSync(join(tmpdir(), 'diary-faults-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const verified = async (journal, path) => openArchive(journal, await journal.files.source(path));
const later = [
  ...migrations,
  'alter table games add column shelf text; update games set shelf = title',
];

/** Each prepares a full journal and gives the operation to be failed. */
const operations = {
  async saving(journal) {
    journal.clock.pass(90);
    const draft = await finishTimer(journal);
    return () => mustSave(journal, draft);
  },
  async digesting(journal) {
    journal.clock.pass(8 * 24 * 60);
    return () => upkeep(journal);
  },
  async deleting(journal) {
    const [{ gameId }] = (await allRows(journal)).timer;
    return () => deleteGame(journal, gameId);
  },
  migrating: async (journal) => () => journal.database.alone((driver) => migrate(driver, later)),
  exporting: async (journal) => () => exportBackup(journal, 'out/backup.zip'),
  async restoring(journal) {
    const other = await fullJournal({ seed: 9, files: nodeFileStore(join(scratch, 'other')) }, 3);
    await exportBackup(other, 'out/other.zip');
    const archive = await verified(other, 'out/other.zip');
    await discardTimer(journal);
    return () => restore(journal, archive);
  },
};

describe.each(['once', 'persistently'])('failing operation N %s, for every N', (manner) => {
  test.each(Object.keys(operations))('%s ends all or nothing', async (name) => {
    const faults = new Faults();
    const [driver, files] = [nodeDriver(), nodeFileStore(join(scratch, name + manner))];
    const journal = await fullJournal(
      { driver: faults.driver(driver), files: faults.files(files) },
      3,
    );
    const operation = await operations[name](journal);
    const start = await dump(driver);
    const contents = async () => JSON.stringify(await dump(driver));
    const before = await contents();
    const ends = new Set<string>();
    let n = 0;
    for (; ; n++) {
      faults.arm(n, manner === 'persistently');
      const failed = await operation().then(
        () => false,
        () => true,
      );
      faults.heal();
      const now = await contents();
      expect(await driver.query('PRAGMA integrity_check', [])).toEqual([['ok']]);
      for (const [path] of await driver.query('select path from photos', []))
        expect(await files.size(path)).toBe(600);
      if (!faults.struck) {
        expect([...ends].filter((end) => end !== before && end !== now)).toEqual([]);
        expect([failed, now === before]).toEqual([false, name === 'exporting']);
        break;
      }
      // A failure is never swallowed, and only a whole change may stand in spite of one.
      expect(failed).toBe(true);
      ends.add(now);
      if (now !== before) await load(driver, start);
    }
    expect(n).toBeGreaterThan(3);
    expect(await formatVersion(driver)).toBe(
      name === 'migrating' ? later.length : migrations.length,
    );
  });
});

test('50 kills of a process in mid-write lose no save that it had acknowledged', async () => {
  const [writer, path] = [join(scratch, 'writer.cjs'), join(scratch, 'killed.db')];
  buildSync({
    entryPoints: ['src/testing/saveForever.ts'],
    outfile: writer,
    bundle: true,
    platform: 'node',
    loader: { '.sql': 'text' },
  });
  const acknowledged = [];
  for (let kill = 0; kill < 50; kill++) {
    const child = spawn(process.execPath, ['--no-warnings', writer, path], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let said = '';
    child.stdout.on('data', (text) => (said += text));
    await once(child.stdout, 'data');
    await new Promise((resolve) => setTimeout(resolve, (kill * 7) % 23));
    child.kill('SIGKILL');
    await once(child, 'close');
    acknowledged.push(...said.split('\n').slice(0, -1));
  }
  const driver = nodeDriver(path);
  expect(await driver.query('PRAGMA integrity_check', [])).toEqual([['ok']]);
  const { sessions, meals } = await allRows(await testJournal({ driver }));
  const saved = sessions.map(({ id }) => id);
  expect(acknowledged.filter((id) => !saved.includes(id))).toEqual([]);
  expect(meals.map(({ sessionId }) => sessionId)).toEqual(saved);
  expect(acknowledged.length).toBeGreaterThanOrEqual(50);
});
