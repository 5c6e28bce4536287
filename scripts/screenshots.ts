// Takes the README's picture from the sample journal.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { chromiumPath } from './chromium';
import { buildWeb, WEB_APP } from './web/build';
import { startServer } from './web/server.mjs';

const SCREEN = { width: 390, height: 780 };
const GAP = 12;

async function main(): Promise<void> {
  buildWeb();
  const server = await startServer(WEB_APP, 0);
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: ['--disable-background-networking'],
  });
  const page = await browser.newPage({
    viewport: SCREEN,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const press = (
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' = 'button',
  ): Promise<void> => page.getByRole(role, { name }).first().click();
  const shots: PNG[] = [];
  const shoot = async (): Promise<void> => {
    await page.waitForTimeout(1500);
    shots.push(
      PNG.sync.read(
        await page.screenshot({ style: '[data-testid=sample-bar] { display: none !important }' }),
      ),
    );
  };

  await page.goto(server.address);
  await press('See a sample journal');
  await page.getByTestId('sample-bar').waitFor();
  await shoot();
  await press('Play', 'tab');
  await shoot();
  await press('Stats', 'tab');
  await press('Earlier');
  await shoot();
  await press('More', 'tab');
  await press('Shop');
  await shoot();
  await browser.close();
  server.close();

  const sheet = new PNG({
    width: shots.length * (SCREEN.width + GAP) - GAP,
    height: SCREEN.height,
  });
  shots.forEach((shot, at) =>
    PNG.bitblt(shot, sheet, 0, 0, SCREEN.width, SCREEN.height, at * (SCREEN.width + GAP), 0),
  );
  writeFileSync('docs/images/screens.png', PNG.sync.write(sheet));
}

void main();
