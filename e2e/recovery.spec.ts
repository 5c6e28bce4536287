import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { addGame, downloadFrom, press } from './support/controls';
import { pickBackup } from './support/backups';

/** Counts the browser's copies of the first database that are damaged, after damaging them if asked. */
function damagedDatabases(page: Page, damage: boolean) {
  return page.evaluate(async (write) => {
    // expo-sqlite keeps a file's name in a header of this size, and SQLite's own bytes after it.
    const HEADER = 4096;
    const SCRAWL = 'Not a database any more';
    let damaged = 0;
    const look = async (folder: FileSystemDirectoryHandle) => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await look(entry);
        else if (/journal\.db\0/.test(await (await entry.getFile()).slice(0, 512).text())) {
          if (write) {
            const writer = await entry.createWritable({ keepExistingData: true });
            await writer.write({ type: 'write', position: HEADER, data: SCRAWL });
            await writer.close();
          }
          damaged += Number(
            (await (await entry.getFile()).slice(HEADER).text()).startsWith(SCRAWL),
          );
        }
      }
    };
    await look(await navigator.storage.getDirectory());
    return damaged;
  }, damage);
}

test('a journal that cannot be opened is kept, and a backup can be restored in its place', async ({
  page,
}) => {
  await addGame(page, 'Harbor Lights');
  await page.goto('/settings');
  const backup = await downloadFrom(page, 'Export backup');
  // A page of the same site that does not hold the database open.
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  await expect(async () => expect(await damagedDatabases(page, true)).toBe(1)).toPass();

  await page.goto('/games');
  await expect(page.getByText('The journal cannot be opened')).toBeVisible();
  await pickBackup(page, backup);
  await press(page, 'Replace everything');
  await expect(page.getByTestId('game-row')).toContainText('Harbor Lights');
  await page.reload();
  await expect(page.getByTestId('game-row')).toContainText('Harbor Lights');
  await page.goto('/blank');
  expect(await damagedDatabases(page, false)).toBe(1);
});
