import { nodeDriver } from '@/testing/nodeDriver';
import { openDatabase } from './database';
import { formatVersion, migrate, migrations, NewerJournalError } from './migrate';
import { tallies } from './schema';

test("a failed transaction does not take another caller's write with it", async () => {
  const { db, transaction } = await openDatabase(nodeDriver());
  const failing = transaction(async (tx) => {
    await tx.insert(tallies).values({ name: 'lost', count: 1 });
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Stopped');
  });
  const other = db.insert(tallies).values({ name: 'kept', count: 1 }).run();
  await expect(failing).rejects.toThrow('Stopped');
  await other;
  expect(await db.select().from(tallies)).toEqual([{ name: 'kept', count: 1 }]);
});

test('a journal from a newer app is refused untouched', async () => {
  const driver = nodeDriver();
  await driver.exec(`PRAGMA user_version = ${migrations.length + 1}`);
  await expect(openDatabase(driver)).rejects.toBeInstanceOf(NewerJournalError);
  expect(await driver.query('select count(*) from sqlite_master', [])).toEqual([[0]]);
});

test('a migration that fails leaves the format before it', async () => {
  const driver = nodeDriver();
  await expect(
    migrate(driver, ['create table a (x)', 'create table b (x); nonsense']),
  ).rejects.toThrow();
  expect(await formatVersion(driver)).toBe(1);
  expect(await driver.query('select name from sqlite_master', [])).toEqual([['a']]);
});
