import type { Page } from '@playwright/test';
import { Duration, type DurationLikeObject } from 'luxon';

/**
 * Sets the browser's clock to an ISO instant, from which it keeps running. The first call must
 * come before the page loads.
 */
export async function setClock(page: Page, instant: string): Promise<void> {
  await page.clock.setSystemTime(instant);
}

/** Jumps ahead as a sleeping device does: each timer that fell due fires once. */
export async function passTime(page: Page, duration: DurationLikeObject): Promise<void> {
  await page.clock.fastForward(Duration.fromObject(duration).toMillis());
}
