import { expect, test } from './support';
import { press, visit } from './support/controls';

test('a covered list draws nothing more, and comes back where it was left', async ({ page }) => {
  await page.goto('/more');
  await press(page, /See a sample journal/);
  await expect(page.getByTestId('sample-bar')).toBeVisible({ timeout: 60_000 });
  await visit(page, '/journal');
  const rows = page.getByTestId('session-row');
  const list = page.locator('main [tabindex="0"]').filter({ has: rows });
  await expect.poll(() => list.evaluate((it) => ((it.scrollTop = 4000), it.scrollTop))).toBe(4000);
  // Without scrolling to it.
  await rows.last().dispatchEvent('click');
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await press(page, 'Back');
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
  expect(await list.evaluate((it) => it.scrollTop)).toBe(4000);
});
