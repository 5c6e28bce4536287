import { PNG } from 'pngjs';
import { expect, setClock, test } from './support';
import { button, chooseFile, downloadFrom, press, visit } from './support/controls';

const minutesIn = (text: string) =>
  Number(text.replace(/,/g, '').match(/(\d+) h/)?.[1] ?? 0) * 60 +
  Number(text.match(/(\d+) min/)?.[1] ?? 0);

test('periods nest, a calendar day opens its sessions, and a card is a picture 1080 wide', async ({
  page,
}) => {
  await setClock(page, '2026-05-25T12:00:00Z');
  await page.goto('/more');
  await press(page, /See a sample journal/);
  await expect(page.getByText('Sample journal. Nothing is kept.')).toBeVisible({ timeout: 60_000 });
  await visit(page, '/stats');

  let shorter = 0;
  for (const name of ['Week', 'Month', 'Season', 'Year', 'All time']) {
    await page.getByRole('radio', { name, exact: true }).click();
    const total = async () => minutesIn(await page.getByTestId('total-time').innerText());
    await expect.poll(total).toBeGreaterThan(shorter);
    shorter = await total();
  }

  await page.getByRole('radio', { name: 'Month' }).click();
  await expect
    .poll(async () => minutesIn(await page.getByTestId('total-time').innerText()))
    .toBeLessThan(shorter);
  await press(page, /Calendar/);
  const day = page.getByTestId('chart-line').first();
  const sessions = Number((await day.innerText()).match(/(\d+) session/)![1]);
  await day.click();
  await expect(page).toHaveURL(/journal\?.*from=(2026-05-\d\d).*to=\1/);
  await expect(page.getByTestId('session-row')).toHaveCount(sessions);

  await visit(page, '/share');
  await expect(page.getByTestId('card-template')).toHaveCount(9);
  await page.getByRole('radio', { name: 'Year', exact: true }).click();
  const card = PNG.sync.read(await downloadFrom(page, 'Share'));
  expect(card.width).toBe(1080);
  // A blank picture would have a colour or two.
  expect(new Set(new Uint32Array(Uint8Array.from(card.data).buffer)).size).toBeGreaterThan(20);
});

test('an old history with no lengths opens on all time, and is never shown as 0 min', async ({
  page,
}) => {
  const period = (name: string) => page.getByRole('radio', { name, exact: true });
  await setClock(page, '2026-05-25T12:00:00Z');
  await page.goto('/stats');
  await expect(period('Week')).toBeChecked();
  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, /^Import and export/);
  await chooseFile(page, 'Choose a file', 'plays.csv', 'Date,Game\n2025-01-14,Go\n2025-03-02,Go');
  await press(page, 'Import');
  await press(page, 'See statistics');
  await expect(period('All time')).toBeChecked();
  await expect(button(page, '2 Sessions')).toBeVisible();
  await expect(page.getByTestId('total-time')).toBeHidden();

  await period('Year').click();
  await expect(page.getByText('A quiet time')).toBeVisible();
  await expect(page.getByText('the period before')).toBeHidden();
  await press(page, 'See everything');
  await expect(period('All time')).toBeChecked();
  await press(page, 'Year in games');
  await expect(page.getByTestId('year-page')).toHaveText(
    'Your year at play2Sessions1Games2Play days',
  );

  await page.goto('/games');
  await expect(page.getByTestId('game-row')).toContainText('2 sessions');
  await page.goto('/share');
  for (const card of ['Game', 'Week', 'Season', 'Year']) {
    await period(card).click();
    await expect(page.getByText(/\bGo$/)).toBeVisible();
    await expect(page.getByText('0 min'), card).toBeHidden();
  }
});
