import type { Page } from '@playwright/test';
import { expect, setClock, test } from './support';
import { addGame, press } from './support/controls';

const EVENING = '2026-03-11T19:00:00Z';

async function logSession(page: Page, game: string | undefined, day: string, hours: number) {
  await page.goto(`/play/log?game=${game}`);
  await page.getByLabel('Date').fill(day);
  await page.getByLabel('Start time').fill('10:00');
  await page.getByRole('textbox', { name: 'Hours' }).fill(String(hours));
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0');
  await press(page, 'Save');
  await expect(page.getByTestId('reward-moment')).toBeVisible();
}

/** Whether the scene changes at all within five beats of its clock. */
function moves(page: Page) {
  return page.getByTestId('tavern-scene').evaluate(
    (scene) =>
      new Promise((answer) => {
        const watch = { subtree: true, childList: true, attributes: true };
        new MutationObserver(() => answer(true)).observe(scene, watch);
        setTimeout(() => answer(false), 800);
      }),
  );
}

test('acceptance check 9: returning to a game after 100 days brings the corgi', async ({
  page,
}) => {
  await setClock(page, EVENING);
  const game = await addGame(page, 'Harbor Lights');
  await logSession(page, game, '2025-12-01', 1);
  await page.goto('/bestiary');
  const cells = page.getByTestId('creature-cell');
  await expect(cells).toHaveCount(36);
  await expect(cells.filter({ hasText: 'after 90 days' })).toHaveCount(1);
  await expect(cells.filter({ hasText: 'Corgi' })).toHaveCount(0);

  await logSession(page, game, '2026-03-11', 5);
  await page.goto('/tavern');
  await expect(page.getByTestId('arrival')).toContainText('at the door');
  await page.getByTestId('arrival').getByRole('button').first().click();
  await expect(page.getByTestId('arrival')).toBeHidden();

  await press(page, 'Empty seat 2 by the fire');
  await page.getByRole('dialog').getByRole('button', { name: /Corgi/ }).click();
  await press(page, 'Corgi, level 1, by the fire');
  // A newcomer eats the session that brought it and nothing earlier.
  await expect(page.getByTestId('meal')).toHaveText(/3 h at full rate, 2 h at half\+120food/);
  await press(page, 'Free the seat');
  await expect(page.getByRole('button', { name: 'Seat by the fire', exact: true })).toBeVisible();

  await setClock(page, '2026-03-12T04:01:00Z');
  await page.goto('/tavern');
  await page.getByTestId('growth-badge').click();
  await expect(page.getByTestId('growth').filter({ hasText: 'Corgi' })).toContainText(
    'Reached level 2!+120 XP',
  );
  await press(page, 'Done');
  await expect(page.getByTestId('growth-badge')).toBeHidden();
  await press(page, 'Bestiary');
  await cells.filter({ hasText: 'Corgi' }).click();
  await expect(page.getByTestId('creature-xp')).toHaveText('20 / 100 XP');
});

test('the window leads to a town, and asks Open-Meteo only once told to', async ({ page }) => {
  const asked: string[] = [];
  await page.route('https://api.open-meteo.com/**', (route) => {
    asked.push(route.request().url());
    const json = { current: { temperature_2m: -3.4, weather_code: 73, is_day: 0 } };
    return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await setClock(page, EVENING);
  await page.goto('/tavern');
  await expect(page.getByTestId('welcome')).toBeVisible();
  expect(await moves(page)).toBe(true);

  await page.getByTestId('tavern-window').click();
  await expect(page).toHaveURL(/\/settings$/);
  expect(await moves(page), 'under another screen').toBe(false);
  await press(page, 'Choose a town');
  await page.getByLabel('Town name').fill('осло');
  await page.getByTestId('town').filter({ hasText: 'Norway' }).click();
  await expect(page.getByTestId('weather')).toContainText(/Oslo: .*Typical weather/);
  expect(asked).toEqual([]);

  await page.getByRole('switch', { name: 'Live weather' }).click();
  await expect(page.getByTestId('weather')).toContainText('Oslo: snow, -3 °C');
  await press(page, 'Back');
  await expect(page.getByTestId('tavern-window')).toHaveAccessibleName(/Oslo: snow/);
  expect(asked).toEqual([expect.stringContaining('?latitude=59.91&longitude=10.75&current=')]);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => moves(page), { message: 'under reduced motion' }).toBe(false);
});
