import type { Page } from '@playwright/test';
import { expect, passTime, setClock, test } from './support';
import { press } from './support/controls';

const EVENING = '2026-03-11T19:00:00Z';

async function addBoardGame(page: Page) {
  await page.getByRole('textbox', { name: 'Find or add a game' }).fill('Harbor Lights');
  await page.getByRole('dialog').getByRole('button', { name: /Board/ }).click();
}

async function startSession(page: Page) {
  await setClock(page, EVENING);
  await page.goto('/play');
  await press(page, 'Start');
  await addBoardGame(page);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

async function seatGuest(page: Page) {
  await press(page, /Guest$/);
}

test('acceptance check 5: 40 and 40 on the score sheet are two winners and a draw', async ({
  page,
}) => {
  await page.goto('/play/score-sheet');
  await seatGuest(page);
  await page.getByLabel('Me, Round 1').focus();
  for (const score of ['15', '40', '20+5']) {
    await page.locator('input:focus').fill(score);
    await page.keyboard.press('Enter');
  }
  await page.getByLabel('Guest, Round 2').fill('1.2.3');
  await expect(page.getByRole('alert')).toContainText('Not a score: Guest, Round 2');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await page.getByLabel('Guest, Round 2').fill('');
  await expect(page.getByLabel(/: 40, in the lead/)).toHaveCount(2);

  await press(page, 'Details');
  await addBoardGame(page);
  await expect(page).toHaveURL(/play\/log/);
  await page.goto('/play/score-sheet');
  await expect(page.getByLabel('Me, Round 2')).toHaveValue('20+5');
  await press(page, 'Save');
  await page.getByRole('radio', { name: '45 min' }).click();
  await press(page, /^Harbor Lights/);
  await expect(page).toHaveURL(/journal\/./);
  await expect(page.getByText('45 min').last()).toBeVisible();
  await expect(page.getByTestId('seat').getByLabel('Winner')).toHaveCount(2);
  await expect(page.getByText('Draw', { exact: true }).last()).toBeVisible();
  await expect(page.getByTestId('saved-sheet')).toContainText('Round 11540Round 225–Total4040');
});

test('acceptance check 6: 3d100 shows three values and their sum in the history', async ({
  page,
}) => {
  await page.goto('/play/dice');
  await page.getByRole('radio', { name: 'd100' }).click();
  await press(page, 'More dice');
  await press(page, 'More dice');
  await press(page, 'Roll');
  const row = await page.getByTestId('roll').innerText();
  const [, ...numbers] = row.match(/^3d100: (\d+) \+ (\d+) \+ (\d+) = (\d+)$/)!.map(Number);
  const sum = numbers.pop();
  expect(numbers.filter((value) => value >= 1 && value <= 100)).toHaveLength(3);
  expect(numbers.reduce((total, value) => total + value)).toBe(sum);
  await page.reload();
  await expect(page.getByTestId('roll')).toHaveText(row);
});

test('acceptance check 7: the break prompt comes once, after 90 minutes, on any tab', async ({
  page,
}) => {
  await startSession(page);
  const prompt = page.getByTestId('break-prompt');
  await passTime(page, { minutes: 89 });
  await expect(page.getByRole('timer').first()).toHaveText(/^1:29/);
  await expect(prompt).toHaveCount(0);
  await page.getByRole('tab', { name: 'Games' }).click();
  await passTime(page, { minutes: 1 });
  await prompt.getByRole('button', { name: 'Keep playing' }).click();

  await passTime(page, { minutes: 100 });
  await page.goto('/play');
  await expect(page.getByRole('timer').first()).toHaveText(/^3:1/);
  await press(page, 'Score sheet');
  await seatGuest(page);
  await page.getByRole('radio', { name: 'Low wins' }).click();
  await page.getByLabel('Me, Round 1').fill('10');
  await page.getByLabel('Guest, Round 1').fill('20');
  await expect(prompt).toHaveCount(0);

  // A sheet kept during a session is offered when it finishes.
  await press(page, 'Back');
  await press(page, 'Finish');
  await press(page, 'Use the sheet');
  await expect(page.getByRole('button', { name: 'Use the sheet' })).toHaveCount(0);
  await press(page, 'Save');
  await page.getByTestId('session-row').click();
  await expect(page.getByTestId('seat').filter({ has: page.getByLabel('Winner') })).toContainText(
    '10',
  );
});

test('a 60 s turn timer, locked for 90 s, shows 0 and signals once', async ({ page }) => {
  let alarms = 0;
  await page.exposeFunction('buzz', (pattern: number[]) => void (pattern.length > 5 && alarms++));
  await page.addInitScript('navigator.vibrate = (pattern) => (window.buzz(pattern), true)');
  await setClock(page, EVENING);
  await page.goto('/play/first-player');
  await seatGuest(page);
  await press(page, 'Pick');
  const meFirst = (await page.getByTestId('first-player').innerText()) === 'Me';

  await page.goto('/play/turn-timer');
  const turn = page.getByTestId('turn');
  await expect(turn).toContainText(`Turn 1${meFirst ? 'Me' : 'Guest'}1:00`);
  await turn.click();
  await expect(turn).toContainText('Tap to pass');
  await passTime(page, { seconds: 90 });
  await expect(turn).toContainText('0:00');
  await expect.poll(() => alarms).toBe(1);

  await page.reload();
  await expect(turn).toContainText('Time is up!');
  await turn.click();
  await expect(turn).toContainText(`Turn 2${meFirst ? 'Guest' : 'Me'}`);
  expect(alarms).toBe(1);
});
