import * as t from '@/i18n/en';
import { expect, passTime, setClock, test } from './support';
import { STORED } from './support/backups';
import { button, field, tab, visit } from './support/controls';
import { hit, tabTo, typeInto } from './support/keyboard';
import { Walk } from './support/walk';

test.use({ reducedMotion: 'reduce' });

const seatGuest = t.sessions.seatPlayer(t.common.guest);

test('a game is added, timed and saved with scores by keyboard', async ({ page }) => {
  await setClock(page, '2026-05-25T12:00:00Z');
  await page.goto('/tavern');
  await expect(page.getByRole('heading', { name: 'Tavern', exact: true })).toBeVisible();
  await hit(tab(page, 'Games'), 'Space');
  await expect(page.getByRole('heading', { name: 'Games', exact: true })).toBeFocused();
  await hit(button(page, 'Add game'));
  await hit(button(page, 'Back'));
  await expect(button(page, 'Add game')).toBeFocused();
  await page.keyboard.press('Space');
  await typeInto(field(page, 'Title'), 'Harbor Lights');
  await tabTo(page.getByRole('radio', { name: 'Video' }));
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Board' })).toBeChecked();
  await hit(button(page, 'Save'));
  await hit(button(page, 'Start session'));
  await expect(button(page, 'Pause')).toBeVisible();
  await passTime(page, { minutes: 30 });
  await hit(button(page, 'Pause'));
  await expect(button(page, 'Resume')).toBeFocused();
  await hit(button(page, 'Finish'));
  await hit(button(page, seatGuest));
  await expect(field(page, t.sessions.scoreOf('Me'))).toBeFocused();
  await page.keyboard.type('40\n31\n');
  await expect(page.getByTestId('outcome')).toHaveText('Win');
  await hit(button(page, 'Save'));

  const row = page.getByTestId('session-row').filter({ visible: true });
  await hit(row);
  await hit(button(page, 'Delete'));
  // The toast stands low, clear of what is being read.
  expect((await button(page, 'Undo').boundingBox())!.y).toBeGreaterThan(560);
  await expect(row).toBeHidden();
  await page.keyboard.press('Control+z');
  await expect(row).toContainText('30 min');
});

test('the table tools work by keyboard', async ({ page }) => {
  await page.goto('/play');
  const open = (tool) => hit(button(page, t.tools.names[tool]));
  await open('dice');
  await hit(button(page, 'More dice'), 'Space');
  await hit(button(page, 'Roll'));
  await expect(page.getByTestId('roll')).toContainText('2d20');
  await hit(button(page, 'Back'));

  await open('firstPlayer');
  await hit(button(page, seatGuest));
  await hit(button(page, t.tools.first.pick));
  await expect(page.getByTestId('first-player')).toBeVisible();
  await hit(button(page, 'Back'));

  await open('turnTimer');
  await hit(page.getByTestId('turn'), 'Space');
  await expect(button(page, 'Pause')).toBeEnabled();
  await page.keyboard.press('Space');
  await expect(page.getByTestId('turn')).toContainText(t.tools.turns.turn(2));
  await hit(button(page, 'Back'));

  await open('scoreSheet');
  await typeInto(page.getByRole('textbox').first(), '7\n9');
  await expect(page.getByTestId('standing')).toHaveText([/7$/, /9$/]);
  await hit(button(page, 'Save'));
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await page.keyboard.press(key);
  }
});

test('settings, backups and outside links work by keyboard', async ({ page }) => {
  await page.context().route('https://www.wikidata.org/**', (route) => route.fulfill({ body: '' }));
  await page.goto('/about');
  const opened = page.context().waitForEvent('page');
  await hit(page.getByRole('link', { name: /^Wikidata/ }));
  await (await opened).close();

  await page.goto('/settings');
  const liveWeather = page.getByRole('switch', { name: t.weather.live });
  await hit(liveWeather, 'Space');
  await expect(liveWeather).toBeChecked();
  const download = page.waitForEvent('download');
  await hit(button(page, 'Export backup'));
  await download;
  await expect(button(page, 'Export backup')).toBeFocused();
  const chooser = page.waitForEvent('filechooser');
  await hit(button(page, 'Import backup'));
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer: STORED });
  await hit(button(page, 'Replace everything'));
  await expect(button(page, /Harbor Lights/)).toBeVisible();
});

test('Tab goes down a long list in order, and keys work filters, photos and statistics', async ({
  page,
}) => {
  await new Walk(page, t, async () => undefined).openSample();
  await visit(page, '/journal');
  await tabTo(page.getByTestId('session-row').filter({ visible: true }).first());
  const placeInList = () =>
    page.locator('[data-testid=session-row]:focus').evaluate((row) => {
      const cell = row.closest<HTMLElement>('[style*="position: absolute"]')!;
      return { top: cell.offsetTop, bottom: cell.offsetTop + cell.offsetHeight };
    });
  for (let row = 0; row < 40; row++) {
    const { bottom } = await placeInList();
    await page.keyboard.press('Tab');
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
    );
    expect(Math.abs((await placeInList()).top - bottom), `after row ${row}`).toBeLessThan(3);
  }

  await visit(page, '/games');
  await hit(button(page, t.games.kind));
  await hit(page.getByRole('radio', { name: 'Card' }), 'Space');
  await expect(button(page, t.common.removeFilter('Card'))).toBeFocused();

  await visit(page, '/album');
  const photos = page.getByTestId('photo').filter({ visible: true });
  const second = await photos.nth(1).getAttribute('aria-label');
  await hit(photos.first());
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('dialog')).toHaveAccessibleName(second!);
  await page.keyboard.press('Escape');

  await visit(page, '/stats');
  await hit(page.getByRole('radio', { name: 'Month' }));
  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
  await expect(page.getByTestId('total-time')).toBeInViewport();
  await page.keyboard.press('End');
  await expect(page.getByTestId('total-time')).not.toBeInViewport();
});
