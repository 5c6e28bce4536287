import { solidPng } from '../src/testing/madeUpCatalogue';
import { expect, passTime, setClock, test } from './support';
import { addGame, button, choosePictures, field, tab } from './support/controls';

const EVENING = '2026-03-11T19:00:00Z';

const stopwatch = (page) => page.getByRole('main').getByRole('timer');

async function save(page) {
  await button(page, 'Save').click();
  await expect(page.getByTestId('reward-moment')).toBeVisible();
}

/** From a game's screen. */
async function logHours(page, day, hours) {
  await button(page, 'Log past session').click();
  await page.getByLabel('Date').fill(day);
  await page.getByLabel('Start time').fill('10:00');
  await field(page, 'Hours').fill(String(hours));
  await field(page, 'Minutes').fill('0');
  await save(page);
}

test('acceptance check 3: the timer, and then the finish form, outlive the browser', async ({
  profile,
}) => {
  let page = await profile.open('/games', { at: EVENING });
  await addGame(page, 'Tower');
  await button(page, 'Start session').click();
  await expect(stopwatch(page)).toHaveText(/0:00:\d\d/);
  await passTime(page, { minutes: 20 });
  await expect(stopwatch(page)).toHaveText(/0:20:\d\d/);

  page = await profile.open('/play', { at: '2026-03-11T19:30:20Z' });
  await expect(stopwatch(page)).toHaveText(/0:(29|30):\d\d/);
  await button(page, 'Finish').click();
  await field(page, 'Note').fill('Found the key');
  // Reads queue behind writes, so the note is stored once the picker has its games.
  await button(page, /^Tower.*Change the game/).click();
  await expect(page.getByRole('dialog').getByText('Tower')).toBeVisible();

  page = await profile.open('/play', { at: '2026-03-11T22:00:00Z' });
  await expect(page).toHaveURL(/finish/);
  await expect(field(page, 'Note')).toHaveValue('Found the key');
  await button(page, 'Save').dblclick();
  await expect(page.getByTestId('reward-moment')).toBeVisible();
  await page.goto('/journal');
  await expect(page.getByTestId('session-row')).toHaveText([
    /^(?=.*Tower)(?=.*30 min)(?=.*Found the key)/,
  ]);
});

test('acceptance check 4: 2 h yesterday show in the week, and become XP after 04:00', async ({
  page,
}) => {
  await setClock(page, '2026-03-09T02:00:00Z');
  await addGame(page, 'Tower');
  await logHours(page, '2026-03-08', 2);
  await tab(page, 'Stats').click();
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await expect(page.getByTestId('total-time')).toHaveText('2 h');
  await page.goto('/creatures/ember');
  await expect(page.getByTestId('creature-xp')).toHaveText('0 / 100 XP');

  await setClock(page, '2026-03-09T04:01:00Z');
  await page.reload();
  await expect(page.getByTestId('creature-xp')).toHaveText('36 / 100 XP');
});

test('acceptance check 8: of 5 h in a day, the last 2 feed at half the rate', async ({ page }) => {
  await setClock(page, EVENING);
  await addGame(page, 'Tower');
  await logHours(page, '2026-03-11', 5);
  await page.goto('/creatures/ember');
  await expect(page.getByTestId('meal')).toHaveText(/3 h at full rate, 2 h at half\+72food/);
});

test('acceptance check 11: the tabs turn Russian with no restart, and stay so', async ({
  page,
}) => {
  const russian = ['Таверна', 'Игры', 'Играть', 'Итоги', 'Ещё'];
  await page.goto('/settings');
  await expect(page.getByRole('tab')).toHaveText(['Tavern', 'Games', 'Play', 'Stats', 'More']);
  const loadedAt = await page.evaluate(() => performance.timeOrigin);
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(page.getByRole('tab')).toHaveText(russian);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText(russian);
});

test('1 tap starts a recent game, 2 save it, and 8 log a game of 42 against 37', async ({
  page,
}) => {
  let taps = 0;
  const tap = (name) => {
    taps += 1;
    return button(page, name).click();
  };
  const type = async (name, digits) => {
    await expect(field(page, name)).toBeFocused();
    for (const key of digits) {
      taps += 1;
      await page.keyboard.press(key);
    }
  };
  await setClock(page, EVENING);
  await addGame(page, 'Harbor Lights', 'Board');
  const gameScreen = page.url();
  await page.goto('/players');
  await button(page, 'Add player').first().click();
  await field(page, 'Name').fill('Ann');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(gameScreen);
  await tap('Log past session');
  await tap('Add Ann');
  await type('Score: Me', ['4', '2', 'Enter']);
  await type('Score: Ann', ['3', '7']);
  await tap('Save');
  await expect(page.getByTestId('session-row')).toContainText('Ann');
  await expect(page.getByText('100%', { exact: true })).toBeVisible();
  expect(taps).toBeLessThanOrEqual(8);

  await tab(page, 'Play').click();
  await button(page, /^Harbor Lights.*Start$/).click();
  await expect(stopwatch(page)).toBeVisible();
  await passTime(page, { minutes: 40 });
  await button(page, 'Finish').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('session-row').filter({ hasText: '40 min' })).toBeVisible();
});

test('going back resumes the timer, and Save waits for photos that are being added', async ({
  page,
  context,
}) => {
  await setClock(page, EVENING);
  await addGame(page, 'Tower');
  await button(page, 'Start session').click();
  await expect(stopwatch(page)).toBeVisible();
  await passTime(page, { minutes: 10 });
  await button(page, 'Finish').click();
  await field(page, 'Note').fill('Not over yet');
  await passTime(page, { minutes: 3 });
  await button(page, 'Back').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await passTime(page, { minutes: 5 });
  await expect(stopwatch(page)).toHaveText(/0:15:\d\d/);
  await expect(field(page, 'Note')).toHaveValue('Not over yet');

  await button(page, 'Finish').click();
  await expect(button(page, 'Save')).toBeVisible();
  const buffer = solidPng(1600, 1200, 200);
  await choosePictures(
    page,
    ['a', 'b', 'c'].map((name) => ({ name, mimeType: 'image/png', buffer })),
  );
  await expect(page.getByText('Adding…')).toBeVisible();
  await save(page);

  const second = await context.newPage();
  await second.goto('/album');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('photo'), 'in the tab that took over').toHaveCount(3);
});

test('a timer left for 26 hours asks whether play has stopped, and not for a break', async ({
  page,
}) => {
  await setClock(page, EVENING);
  await addGame(page, 'Tower');
  await button(page, 'Start session').click();
  await expect(stopwatch(page)).toBeVisible();
  await setClock(page, '2026-03-12T21:00:00Z');
  await page.goto('/tavern');
  await expect(page.getByTestId('break-prompt')).toContainText('Still playing?');
  await button(page, 'I have stopped').click();
  await page.getByLabel('End time').fill('21:30');
  await save(page);
  await tab(page, 'Play').click();
  await expect(page.getByTestId('session-row')).toContainText(/2\sh\s(29|30)\smin/);
});

test('play earns gold, and what it buys is shown in the tavern', async ({ page }) => {
  await setClock(page, EVENING);
  await addGame(page, 'Tower');
  for (const day of ['09', '10', '11']) await logHours(page, `2026-03-${day}`, 3);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tab(page, 'Tavern').click();
  const shapes = page.getByTestId('tavern-scene').locator('path');
  const gold = async () => Number(await page.getByRole('main').getByTestId('gold').innerText());
  await expect(page.getByTestId('resident').first()).toBeVisible();
  await expect.poll(gold).toBeGreaterThanOrEqual(138);
  const before = { gold: await gold(), shapes: await shapes.count() };

  await button(page, 'Shop').click();
  await page.getByTestId('ware').filter({ hasText: 'Cactus' }).click();
  await button(page, 'Buy for 100').click();
  await expect(page.getByTestId('ware').filter({ hasText: 'Cactus' })).toContainText('On show');
  await button(page, 'Back').click();
  await expect.poll(gold).toBe(before.gold - 100);
  await expect.poll(() => shapes.count()).toBeGreaterThan(before.shapes);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit the whole app opens with no network', async ({ page, context }) => {
    await addGame(page, 'Tower');
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    await context.setOffline(true);
    await page.goto('/games');
    await expect(page.getByTestId('game-row')).toContainText('Tower');
    await page.goto('/play/dice');
    await expect(button(page, 'Roll')).toBeVisible();
  });
});
