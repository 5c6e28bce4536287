import { links } from '../src/features/shell/routes';
import { expect, test } from './support';
import { jsonIn, restoreBackup, STORED } from './support/backups';
import { addGame, choosePictures, downloadFrom } from './support/controls';

test('opening every screen of a full journal sends nothing anywhere', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await page.goto('/settings');
  await restoreBackup(page, STORED);

  for (const link of Object.values(links).flatMap((tab) => Object.values<string>(tab))) {
    const table = link.replace('journal', 'sessions').split('/')[0];
    const rows = link.includes(':id')
      ? await jsonIn<string[][]>(STORED, `tables/${table}-1.json`)
      : [];
    await page.goto(`/${link.replace(':id', rows[0]?.[0] ?? '').replace('/:year?', '')}`);
    await expect(page.getByRole('heading').first(), link).toBeVisible();
  }

  expect(requests).toContain(`GET ${baseURL}/settings`);
  const own = (request: string) => request.replace('blob:', '').startsWith(`GET ${baseURL}/`);
  expect(requests.filter((request) => !own(request))).toEqual([]);
});

test("a backup holds a photo without the original's metadata", async ({ page }) => {
  await addGame(page, 'Harbor Lights');
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const exif = Buffer.from('Exif\0\0MM\0*\0\0\0\x08\0\0\0\0\0\0GPS 59.91 N 10.75 E', 'latin1');
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, exif.length + 2]), exif]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  await choosePictures(page, { name: 'table.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByTestId('photo')).toHaveCount(1);
  await page.goto('/settings');
  // Nothing in a backup is compressed, so its bytes can be searched.
  const backup = await downloadFrom(page, 'Export backup');
  expect([backup.includes('-small.jpg'), backup.includes('GPS 59.91')]).toEqual([true, false]);
});
