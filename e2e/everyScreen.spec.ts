import type { Page } from '@playwright/test';
import type { Dictionary } from '@/i18n/dictionary';
import * as en from '@/i18n/en';
import * as ru from '@/i18n/ru';
import { expect, test } from './support';
import { press, visit } from './support/controls';
import {
  inaccessible,
  notRussian,
  outOfReach,
  settled,
  squeezed,
  tooSmall,
  type Check,
} from './support/faults';
import { Walk } from './support/walk';

test.use({ reducedMotion: 'reduce' });
test.slow();

function checking(page: Page, t: Dictionary, checks: Check[]) {
  const faults = new Set<string>();
  const walk = new Walk(page, t, async (place) => {
    await settled(page);
    for (const check of checks)
      for (const fault of await check(page)) faults.add(`${place}. ${fault}`);
  });
  return { walk, faults };
}

test.describe('in Russian at 320 wide', () => {
  test.use({ locale: 'ru-RU', viewport: { width: 320, height: 640 } });
  const all = [inaccessible, notRussian, outOfReach, squeezed, tooSmall];

  test('every link and sheet is translated, within the screen, accessible and private', async ({
    page,
    baseURL,
  }) => {
    const outside: string[] = [];
    page.on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(baseURL!))
        outside.push(request.url());
    });
    const { walk, faults } = checking(page, ru, all);
    await walk.openSample();
    await walk.everyLink();
    await walk.everySheet();
    expect([...faults, ...outside]).toEqual([]);
  });

  test('a session, an import and a restore are translated, within the screen and accessible', async ({
    page,
  }) => {
    const { walk, faults } = checking(page, ru, all);
    await walk.openEmptyJournal();
    await walk.aSession();
    await walk.files();
    expect([...faults]).toEqual([]);
    await visit(page, '/play/log');
    await page.getByLabel(ru.sessions.startTime, { exact: true }).fill('19:05');
    await page.getByLabel(ru.sessions.hours, { exact: true }).focus();
    await expect(page.getByText('19:05', { exact: true })).toBeVisible();
  });

  test('text at 200% pushes nothing out and breaks no word', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const { walk, faults } = checking(page, ru, [outOfReach, squeezed]);
    await walk.openEmptyJournal();
    await expect(page.getByText(ru.shell.more.settings)).toHaveCSS('font-size', '32px');
    await walk.aSession();
    await walk.files();
    await walk.openSample();
    await walk.everyLink();
    await walk.everySheet();
    expect([...faults]).toEqual([]);

    // The header's own text grows little, and a dialog that it opens must not follow it.
    await visit(page, '/games');
    await page.getByTestId('game-row').first().click();
    await press(page, ru.games.moreActions);
    await expect(page.getByText(ru.games.merge)).toHaveCSS('font-size', '32px');
    await page.keyboard.press('Escape');

    // A card is a picture, and its text keeps its size.
    await visit(page, '/share');
    await expect(page.getByText(ru.common.appName).filter({ visible: true })).toHaveCSS(
      'font-size',
      '16px',
    );
  });
});

test('every link of an empty journal is accessible at a desk', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  const { walk, faults } = checking(page, en, [inaccessible, outOfReach, tooSmall]);
  await walk.openEmptyJournal();
  await walk.everyLink();
  expect([...faults]).toEqual([]);
});
