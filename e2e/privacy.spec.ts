import { links } from '../src/features/shell/routes';
import { expect, test } from './support';
import { jsonIn, restoreBackup, STORED } from './support/backups';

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
