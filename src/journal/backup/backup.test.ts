import { copyFileSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs';
import { dump, load } from '@/db/dump';
import { migrations } from '@/db/migrate';
import { blobSource } from '@/platform/files/blobSource';
import { allPictures, allRows, fullJournal, madeUpPhoto } from '@/testing/fullJournal';
import { nodeDriver } from '@/testing/nodeDriver';
import { nodeSource } from '@/testing/nodeFileStore';
import { logPlay, testJournal } from '@/testing/testJournal';
import { addGame } from '../games/addGame';
import { deleteGame } from '../games/removeGame';
import { sessionTotals } from '../sessions/listSessions';
import { discardTimer } from '../timer/timerCommands';
import {
  exportBackup,
  openArchive,
  restore,
  restoreAnew,
  sweepUnused,
  takeDailySnapshot,
  undoRestore,
} from '.';
import { backupIsDue, recordBackup } from './reminder';
import { listSnapshots } from './snapshotList';
import { readZip } from './zip';

const sourceOf = (bytes) => blobSource(new Blob([bytes]));
const restoreBytes = async (journal, bytes, watcher?) =>
  restore(journal, await openArchive(journal, sourceOf(bytes)), watcher);
const state = async (journal) => ({
  rows: await allRows(journal),
  pictures: await allPictures(journal),
});

async function exported(journal) {
  await exportBackup(journal, 'out/backup.zip');
  return journal.files.read('out/backup.zip');
}

/** Unzips, lets `change` at the files, and zips again compressed, as ordinary tools do. */
async function rezipped(bytes, change) {
  const files = {};
  for (const [path, file] of await readZip(sourceOf(bytes), () => true))
    files[path] = await file.read();
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  for (const [path, content] of Object.entries(change(files)))
    await zip.add(path, new Uint8ArrayReader(content));
  return zip.close();
}

const withManifest = (change) => (files) => ({
  ...files,
  'manifest.json': Buffer.from(
    JSON.stringify(change(JSON.parse(Buffer.from(files['manifest.json']).toString()))),
  ),
});

let original, backup;
beforeAll(async () => {
  const journal = await fullJournal();
  backup = await exported(journal);
  original = await state(journal);
});

test('a backup made straight after a save restores every row of every table and every file', async () => {
  expect(Object.keys(original.rows).filter((table) => original.rows[table].length === 0)).toEqual(
    [],
  );
  const fresh = await testJournal();
  await restoreBytes(fresh, backup);
  expect(await state(fresh)).toEqual(original);
});

test('unzipped and zipped again, in a folder and with strays, it restores the same', async () => {
  const moved = (files) =>
    Object.fromEntries([
      ['__MACOSX/copy/._manifest.json', Buffer.from('x')],
      ...Object.entries(files).map(([path, bytes]) => [`copy/${path}`, bytes]),
    ]);
  const fresh = await testJournal();
  await restoreBytes(fresh, await rezipped(backup, moved));
  expect(await state(fresh)).toEqual(original);
});

test.each([
  ['notBackup', async () => Buffer.from('Date,Game')],
  ['notBackup', async () => new Uint8Array()],
  ['notBackup', () => rezipped(backup, () => ({ 'notes.txt': Buffer.from('hello') }))],
  ['damaged', async () => backup.slice(0, -100)],
  [
    'damaged',
    () =>
      rezipped(backup, (files) =>
        Object.fromEntries(Object.entries(files).filter(([path]) => !path.endsWith('small.jpg'))),
      ),
  ],
  [
    'damaged',
    () =>
      rezipped(
        backup,
        withManifest((it) => ({ ...it, tables: it.tables.slice(1) })),
      ),
  ],
  [
    'newer',
    () =>
      rezipped(
        backup,
        withManifest((it) => ({ ...it, format: migrations.length + 1 })),
      ),
  ],
  [
    'badPath',
    () =>
      rezipped(
        backup,
        withManifest((it) => ({ ...it, pictures: [{ ...it.pictures[0], path: 'database.txt' }] })),
      ),
  ],
  [
    'badPath',
    () => rezipped(backup, (files) => ({ ...files, '../outside.jpg': Buffer.from('x') })),
  ],
  [
    'tooLarge',
    () =>
      rezipped(
        backup,
        withManifest((it) => ({ ...it, pictures: [{ ...it.pictures[0], size: 2 ** 30 }] })),
      ),
  ],
])('a file is refused as %s, and no row changes', async (why, file) => {
  const journal = await testJournal();
  await addGame(journal, { title: 'Kept', kind: 'card' });
  const before = await allRows(journal);
  await expect(restoreBytes(journal, await file())).rejects.toMatchObject({ why });
  expect(await allRows(journal)).toEqual(before);
});

test.each([
  ['games.kind', `update games set kind = 'pinball'`],
  ['sessions.day', `update sessions set day = '12.03.2026'`],
  ['sessions.active_ms', `update sessions set active_ms = 'an hour'`],
  ['sessions.mood', `update sessions set mood = 9`],
  ['sessions.pauses', `update sessions set pauses = '{}'`],
  ['creatures.species_id', `update creatures set species_id = 'yeti' where rowid = 1`],
  ['photos.thumb_path', `update photos set thumb_path = 'database.txt'`],
  ['meals.flavours', `update meals set flavours = '['`],
  ['settings.language', `update settings set value = '"fr"' where key = 'language'`],
  ['game_tags', `PRAGMA foreign_keys = OFF; update game_tags set game_id = 'gone'`],
])('a whole backup with a wrong value in %s is refused by that name', async (detail, edit) => {
  const [edited, journal] = [await testJournal(), await testJournal()];
  await restoreBytes(edited, backup);
  await edited.database.alone((driver) => driver.exec(edit));
  const before = await allRows(journal);
  await expect(restoreBytes(journal, await exported(edited))).rejects.toMatchObject({
    why: 'damaged',
    detail,
  });
  expect(await allRows(journal)).toEqual(before);
});

test('a picture with the same name and other bytes is kept, and Undo shows it again', async () => {
  const journal = await testJournal();
  await restoreBytes(journal, backup);
  await discardTimer(journal);
  const shown = async () => journal.files.read((await allRows(journal)).photos[0].path);
  const [whole, retouched] = [await shown(), Uint8Array.of(1, 2, 3)];
  await journal.files.write(original.rows.photos[0].path, retouched);
  const undo = await restoreBytes(journal, backup);
  expect([...(await shown())]).toEqual([...whole]);
  await undoRestore(journal, undo);
  expect([...(await shown())]).toEqual([...retouched]);
});

test('a running timer, too little space and Cancel each stop a restore before anything changes', async () => {
  const journal = await fullJournal({ seed: 2 });
  await expect(restoreBytes(journal, backup)).rejects.toMatchObject({ why: 'timerRunning' });
  await discardTimer(journal);
  const before = await state(journal);
  const cramped = { ...journal, files: { ...journal.files, freeSpace: async () => 1000 } };
  await expect(restoreBytes(cramped, backup)).rejects.toMatchObject({ why: 'noSpace' });
  const stop = new AbortController();
  const onProgress = (done) => done > 0.99 && stop.abort();
  await expect(
    restoreBytes(journal, backup, { signal: stop.signal, onProgress }),
  ).rejects.toMatchObject({ why: 'cancelled' });
  await expect(exportBackup(journal, 'out/x.zip', { signal: stop.signal })).rejects.toMatchObject({
    why: 'cancelled',
  });
  expect([await state(journal), await journal.files.list('out')]).toEqual([before, []]);
});

test('500 truncations and changed bytes are each refused, or restore identical data', async () => {
  const small = await testJournal();
  await logPlay(small, await addGame(small, { title: 'Moth Tower', kind: 'video' }), {
    photos: [await madeUpPhoto(small)],
  });
  const [whole, wanted] = [await exported(small), await state(small)];
  const target = await testJournal();
  const verdicts = { refused: 0, restored: 0 };
  let before = await state(target);
  for (let run = 0; run < 500; run++) {
    const at = target.random() % whole.length;
    const bytes = whole.slice(0, run % 4 === 0 ? at : undefined);
    if (run % 4 > 0) bytes[at] ^= 1 + (target.random() % 255);
    const refusal = await restoreBytes(target, bytes).then(
      () => null,
      (error) => error,
    );
    verdicts[refusal ? 'refused' : 'restored']++;
    expect(refusal?.why ?? refusal ?? 'restored').toMatch(
      /restored|damaged|notBackup|badPath|tooLarge/,
    );
    expect(await state(target)).toEqual(refusal ? before : wanted);
    before = refusal ? before : wanted;
  }
  expect(verdicts.refused).toBeGreaterThan(300);
});

test('a restore is undone from its snapshot, pictures included, also after a sweep', async () => {
  const journal = await fullJournal({ seed: 3 });
  await discardTimer(journal);
  const before = await state(journal);
  const undo = await restoreBytes(journal, backup);
  expect((await allRows(journal)).timer).toHaveLength(1);
  journal.clock.pass(60);
  await sweepUnused(journal, journal.clock.now(), () => true);
  await undoRestore(journal, undo);
  expect(await state(journal)).toMatchObject(before);
});

test('daily snapshots are pruned to a week, and a deleted picture goes only with the last that names it', async () => {
  const journal = await testJournal();
  await takeDailySnapshot(journal);
  expect(await listSnapshots(journal)).toEqual([]);
  const game = await addGame(journal, { title: 'Gone', kind: 'board' });
  await addGame(journal, { title: 'Kept', kind: 'board' });
  await logPlay(journal, game, { photos: [await madeUpPhoto(journal)] });
  const left = [];
  for (let day = 0; day < 9; day++) {
    await takeDailySnapshot(journal);
    await takeDailySnapshot(journal);
    await deleteGame(journal, game);
    journal.clock.pass(24 * 60);
    await sweepUnused(journal, journal.clock.now(), () => true);
    left.push((await journal.files.list('pictures')).length);
  }
  expect([left, (await listSnapshots(journal)).length]).toEqual([[2, 2, 2, 2, 2, 2, 2, 0, 0], 7]);
});

test('a backup fills a new database when the old one cannot be opened', async () => {
  const { files, ...world } = await testJournal();
  const driver = nodeDriver();
  await restoreAnew(
    { ...world, files },
    driver,
    await openArchive({ ...world, files }, sourceOf(backup)),
  );
  expect(await state(await testJournal({ driver, files }))).toMatchObject({
    rows: { sessions: original.rows.sessions },
    pictures: original.pictures,
  });
});

test('pictures that only a damaged journal named outlive the recovery', async () => {
  const damaged = await testJournal();
  const { path } = await madeUpPhoto(damaged);
  const driver = nodeDriver();
  await restoreAnew(damaged, driver, await openArchive(damaged, sourceOf(backup)));
  const recovered = await testJournal({ driver, files: damaged.files });
  await sweepUnused(recovered, Infinity, () => true);
  expect(await recovered.files.list('pictures')).toContain(path);
});

test('the journal from before a run of restores can be had back for a month', async () => {
  const journal = await testJournal();
  const undos = [];
  for (let tries = 0; tries < 5; tries++) {
    undos.push(await restoreBytes(journal, backup));
    await discardTimer(journal);
    journal.clock.pass(1);
  }
  const kept = [];
  for (const days of [1, 30]) {
    journal.clock.pass(days * 24 * 60);
    await takeDailySnapshot(journal);
    kept.push((await listSnapshots(journal)).some(({ path }) => path === undos[0]));
  }
  expect(kept).toEqual([true, false]);
});

test('an older format goes through the later migrations as it is restored', async () => {
  const older = await (await fullJournal()).database.alone(dump);
  const driver = nodeDriver();
  await load(driver, older, {
    scripts: [...migrations, `alter table games add column shelf text default 'top'`],
  });
  expect(await driver.query('select distinct shelf from games', [])).toEqual([['top']]);
});

test('the reminder waits for something to lose, and rests for a month after a backup', async () => {
  expect(await backupIsDue(await testJournal())).toBe(false);
  const journal = await fullJournal();
  const due = [await backupIsDue(journal)];
  await recordBackup(journal);
  journal.clock.pass(31 * 24 * 60);
  due.push(await backupIsDue(journal));
  await logPlay(journal, await addGame(journal, { title: 'New', kind: 'card' }));
  expect([...due, await backupIsDue(journal)]).toEqual([true, false, true]);
});

const FIXTURES = join(__dirname, 'fixtures');

test.each(migrations.map((_, index) => index + 1))(
  'the stored journal and backup of format %d open whole',
  async (format) => {
    expect(readdirSync(FIXTURES)).toContain(`format-${format}.db`);
    const expected = JSON.parse(readFileSync(join(FIXTURES, `format-${format}.json`), 'utf8'));
    const copy = join(mkdtempSync(join(tmpdir(), 'diary-fixture-')), 'journal.db');
    copyFileSync(join(FIXTURES, `format-${format}.db`), copy);
    const restored = await testJournal();
    await restore(
      restored,
      await openArchive(restored, nodeSource(join(FIXTURES, `format-${format}.zip`))),
    );
    for (const journal of [await testJournal({ driver: nodeDriver(copy) }), restored]) {
      const rows = await allRows(journal);
      for (const [table, count] of Object.entries(expected.rows))
        expect([table, rows[table].length]).toEqual([table, count]);
      expect(await sessionTotals(journal, {})).toEqual(expected.totals);
    }
    expect(Object.keys(await allPictures(restored))).toHaveLength(2);
  },
);
