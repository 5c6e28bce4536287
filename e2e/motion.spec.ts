import type { Page } from '@playwright/test';
import * as t from '@/i18n/en';
import { expect, test } from './support';
import { addGame, press, visit } from './support/controls';
import { settled } from './support/faults';

/** Longer than several frames of anything that moves here. */
const WATCH_MS = 700;

/** Whether what `selector` finds takes more looks than the `expected` ones during and after `act`. */
async function moves(page: Page, selector: string, expected: number, act: () => Promise<unknown>) {
  const looks = await page.evaluateHandle((watched) => {
    const seen = new Set<string>();
    const note = () => {
      const found = [...document.querySelectorAll(watched)].filter((it) => it.checkVisibility());
      const look = found.map((it) => `${it.className} ${it.getAttribute('style')}`).join();
      if (look) seen.add(look);
    };
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    note();
    return seen;
  }, selector);
  await act();
  await page.waitForTimeout(WATCH_MS);
  return (await looks.evaluate((seen) => seen.size)) > expected;
}

// The run with motion shows that each measure would see it.
for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  const moving = reducedMotion !== 'reduce';
  test(`things ${moving ? 'move by default' : 'stand still under reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const pressFor = (name, testId) => async () => {
      await press(page, name);
      await expect(page.getByTestId(testId)).toBeVisible();
    };
    await addGame(page, 'Harbor Lights');
    await press(page, t.play.logPast);
    const reward = await moves(
      page,
      ':has(> [data-testid=reward-moment])',
      1,
      pressFor('Save', 'reward-moment'),
    );

    await page.goto('/play/dice');
    const dice = await moves(page, '[style*=rotate]', 0, pressFor('Roll', 'roll'));

    await visit(page, '/play/first-player');
    for (let guest = 0; guest < 2; guest++) await press(page, t.sessions.seatPlayer('Guest'));
    await settled(page);
    const light = await moves(
      page,
      '[aria-live] + * > *',
      2,
      pressFor(t.tools.first.pick, 'first-player'),
    );

    const byItself = async (link, testId) => {
      await visit(page, link);
      await expect(page.getByTestId(testId)).toBeVisible();
      await settled(page);
      const before = await page.screenshot();
      for (let shot = 0; shot < 4; shot++) {
        await page.waitForTimeout(WATCH_MS / 4);
        if (!before.equals(await page.screenshot())) return true;
      }
      return false;
    };
    const tavern = await byItself('/tavern', 'tavern-scene');
    const year = await byItself('/year', 'year-page');
    expect({ reward, dice, light, tavern, year }).toEqual({
      reward: moving,
      dice: moving,
      light: moving,
      tavern: moving,
      year: false,
    });
  });
}
