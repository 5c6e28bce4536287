import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { Manifest } from '../src/journal/backup/manifest';
import { expect, test } from './support';
import { jsonIn, pickBackup, restoreBackup, STORED } from './support/backups';

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export backup' }).click();
  return readFileSync(await (await download).path());
}

/** Row counts and checksums. */
async function contents(zip: Buffer) {
  const { tables, pictures } = await jsonIn<Manifest>(zip, 'manifest.json');
  const compared = ['games', 'sessions', 'photos', 'creatures', 'gold'];
  return { tables: compared.map((it) => tables.find(({ name }) => name === it)), pictures };
}

test('acceptance check 10: backup round trip', async ({ page, profile, baseURL }) => {
  await page.goto('/settings');
  await pickBackup(page, STORED.subarray(0, -100));
  await expect(page.getByRole('alert')).toHaveText(/damaged or incomplete.*Nothing was changed/);
  await restoreBackup(page, STORED);
  await page.goto('/settings');
  // By keyboard, since the old timer's break prompt can lie over it.
  await page.getByRole('radio', { name: 'English' }).press('Enter');
  const backup = await exported(page);
  const original = await contents(backup);
  expect(original.pictures).toHaveLength(2);
  for (const table of original.tables) expect(table?.rows).toBeGreaterThan(0);

  const fresh = await profile.open(`${baseURL}/settings`);
  await restoreBackup(fresh, backup);
  await fresh.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(fresh.getByRole('timer')).toBeHidden();
  expect((await contents(await exported(fresh))).pictures).toEqual([]);

  await restoreBackup(fresh, backup);
  const reopened = await profile.open(`${baseURL}/settings`);
  expect(await contents(await exported(reopened))).toEqual(original);
});
