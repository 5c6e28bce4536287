import { countingDriver } from '@/testing/countingDriver';
import { openDatabase } from './database';
import { insertMany } from './insertMany';
import { imports } from './schema';

test('each row is parsed once, however many columns it has', async () => {
  const driver = countingDriver();
  const { db } = await openDatabase(driver);
  const row = { id: 'a', fileName: '[1]', importedAt: 1 };
  const [{ sql, params }] = await driver.during(() => insertMany(db, imports, [row]));
  const steps = await driver.query(`explain ${sql}`, params);
  expect(steps.filter((step) => step.includes('jsonb(1)'))).toHaveLength(1);
  expect(await db.select().from(imports)).toEqual([row]);
});
