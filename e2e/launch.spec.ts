import { globSync, readFileSync } from 'node:fs';
import { WEB_APP } from '../scripts/web/build';
import { expect, test } from './support';

/** A text that only each one's code holds. */
const marks = { charts: 'ecmeta_', towns: 'Reykjav', importers: 'gameRefId', Russian: 'Бестиарий' };

const escaped = (text: string) =>
  text.replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);

const foundIn = (scripts: string[]) =>
  Object.entries(marks)
    .filter(([, mark]) => scripts.some((it) => it.includes(mark) || it.includes(escaped(mark))))
    .map(([name]) => name);

test('a launch loads no charts, towns, importers or other language', async ({ page }) => {
  const read = (file: string) => readFileSync(file, 'utf8');
  const loaded: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('.js') && request.url().includes('/_expo/'))
      loaded.push(read(WEB_APP + new URL(request.url()).pathname));
  });
  await page.goto('/');
  await expect(page.getByTestId('tavern-scene')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(loaded.length).toBeGreaterThan(0);
  expect(foundIn(loaded)).toEqual([]);
  expect(foundIn(globSync(`${WEB_APP}/_expo/**/*.js`).map(read))).toEqual(Object.keys(marks));
});
