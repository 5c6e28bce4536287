import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabaseAsync } from 'expo-sqlite';
import { nodeDriver } from '@/testing/nodeDriver';
import { openSqlite } from '.';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** expo-sqlite's calls, answered by Node's SQLite. */
async function phoneDriver() {
  const real = nodeDriver(join(mkdtempSync(join(tmpdir(), 'diary-phone-')), 'journal.db'));
  const unfinalized = new Set();
  openDatabaseAsync.mockResolvedValue({
    execAsync: real.exec,
    closeAsync: real.close,
    async prepareAsync(sql) {
      const statement = {
        executeForRawResultAsync: async (params) => ({
          getAllAsync: () => real.query(sql, params),
        }),
        finalizeAsync: async () => unfinalized.delete(statement),
      };
      unfinalized.add(statement);
      return statement;
    },
  });
  return { driver: await openSqlite(async () => 'journal.db'), unfinalized };
}

test("a phone's journal has a write-ahead log, and every commit reaches the disk", async () => {
  const { driver } = await phoneDriver();
  expect(await driver.query('select * from pragma_journal_mode, pragma_synchronous', [])).toEqual([
    ['wal', 2],
  ]);
});

test('statements stay prepared up to a limit, and none outlives a failure or the connection', async () => {
  const { driver, unfinalized } = await phoneDriver();
  await expect(driver.query('select nothing', [])).rejects.toThrow();
  expect(unfinalized.size).toBe(0);
  for (let at = 0; at < 300; at++) await driver.query(`select ${at}`, []);
  expect(unfinalized.size).toBe(200);
  await driver.close();
  expect(unfinalized.size).toBe(0);
});
