import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { links } from '@/features/shell/routes';
import { WEB_APP } from '../scripts/web/build';
import { writeServiceWorker } from '../scripts/web/offline/addOffline';
import { startServer } from '../scripts/web/server.mjs';
import { test as base, expect, passTime } from './support';
import { addGame, button, downloadFrom, press, tab, visit } from './support/controls';

/** A copy of the app on a server of its own, which a test may stop or update. */
const test = base.extend<{ site: { folder: string; address: string; close: () => void } }>({
  site: async ({}, provide, { outputDir: folder }) => {
    cpSync(WEB_APP, folder, { recursive: true });
    const server = await startServer(folder, 0);
    await provide({ folder, ...server });
    server.close();
  },
  baseURL: ({ site }, provide) => provide(site.address),
});

test.use({ serviceWorkers: 'allow' });

const stored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** As after a real release, a screen's file has a new name and the old one is gone. */
function release(folder: string) {
  const scripts = path.join(folder, '_expo/static/js/web');
  const renamed = (text: string) => text.replaceAll('ImportScreen-', 'ImportScreen2-');
  for (const name of readdirSync(scripts)) {
    const file = path.join(scripts, name);
    writeFileSync(file, renamed(readFileSync(file, 'utf8')));
    renameSync(file, renamed(file));
  }
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body', '<body data-release="2"'));
  writeServiceWorker(folder);
}

test('after one visit it can be installed, and every screen opens offline in both languages', async ({
  profile,
  site,
}) => {
  let page = await profile.open('/tavern');
  await stored(page);
  const chromium = await page.context().newCDPSession(page);
  expect(await chromium.send('Page.getAppManifest')).toMatchObject({ errors: [] });
  expect(await chromium.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  // The browser's ordinary cache would cover for a file that the service worker lacks.
  await chromium.send('Network.clearBrowserCache');
  site.close();
  page = await profile.open('/more');
  await press(page, /See a sample journal/);
  await expect(page.getByText('Sample journal. Nothing is kept.')).toBeVisible({ timeout: 60_000 });
  const plainLinks = Object.values(links)
    .flatMap((screens) => Object.values<string>(screens))
    .filter((link) => !link.includes(':id') && link !== links.play.finish);
  const title = page.getByRole('heading', { level: 1 }).filter({ visible: true });
  for (const link of plainLinks.reverse()) {
    const before = await title.innerText();
    await visit(page, `/${link.replace('/:year?', '')}`);
    await expect(title, link).not.toHaveText(before);
    await expect(page.getByText('This screen broke'), link).toBeHidden();
  }

  // Charts, the card's painter and the other language are fetched only when they are wanted.
  await tab(page, 'Stats').click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.locator('[_echarts_instance_]').first()).toBeVisible();
  await visit(page, '/share');
  await expect(page.getByTestId('card-template')).toHaveCount(9);
  expect(String(await downloadFrom(page, 'Share'))).toMatch(/^.PNG/);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(tab(page, 'Таверна')).toBeVisible();
  await page.goto('/import');
  await expect(button(page, 'Выбрать файл')).toBeVisible();
});

test('an update waits for the next launch, and the timer runs through it', async ({
  profile,
  site,
}) => {
  let page = await profile.open('/tavern', { at: '2026-03-11T19:00:00Z' });
  const stopwatch = () => page.getByRole('main').getByRole('timer');
  const released = () => page.locator('[data-release="2"]');
  await stored(page);
  await addGame(page, 'Tower');
  await press(page, 'Start session');
  await expect(stopwatch()).toBeVisible();
  await passTime(page, { minutes: 20 });

  release(site.folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await visit(page, '/import');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await expect(released()).toHaveCount(0);

  site.close();
  page = await profile.open('/import', { at: '2026-03-11T19:21:00Z' });
  await expect(released()).toHaveCount(1);
  await expect(button(page, 'Choose a file')).toBeVisible();
  await tab(page, 'Play').click();
  await expect(stopwatch()).toHaveText(/0:2[01]:\d\d/);
  await press(page, 'Finish');
  await press(page, 'Save');
  await expect(page.getByTestId('reward-moment')).toBeVisible();
  await page.goto('/journal');
  await expect(page.getByTestId('session-row')).toHaveText([/Tower.*2[0-2] min/]);
});
