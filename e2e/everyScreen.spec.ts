import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { STARTER } from '@/domain/creatures/speciesIds';
import { links } from '@/features/shell/routes';
import { expect, setClock, test } from './support';
import { press, visit } from './support/controls';

test.use({ locale: 'ru-RU', viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

/** Names that are written in Latin letters in Russian too. */
const NAMES =
  /Game Session Diary|English|BG Stats|BoardGameGeek|HowLongToBeat|Playnite|Grouvee|Markdown|Android|iOS|Steam Deck|Xbox Series|PlayStation|Switch|Wikidata|Wikipedia|Wikimedia Commons|GeoNames|Deutscher Wetterdienst|Open-Meteo|Press Start 2P|Tiny5|SIL OFL|\b(CSV|MIT|RPG|PC)\b/g;

async function idBehind(page: Page, list: string, row: string) {
  await visit(page, list);
  await page.getByTestId(row).filter({ visible: true }).first().click();
  await page.waitForURL(`${list}/*`);
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

/** All that is shown or spoken, and whatever sticks out at the side without a scroller to hold it. */
function inspect(page: Page) {
  return page.evaluate(() => {
    const shown = [...document.querySelectorAll<HTMLElement>('#root *')].filter((it) =>
      it.checkVisibility(),
    );
    const text = shown.flatMap((it) => [
      ...[...it.childNodes].map((node) => (node instanceof Text ? node.data : '')),
      it.ariaLabel ?? '',
      it.getAttribute('placeholder') ?? '',
    ]);
    const scrolls = (it: Element | null): boolean =>
      it !== null &&
      (/auto|scroll/.test(getComputedStyle(it).overflowX) || scrolls(it.parentElement));
    const overflowing = shown
      .filter(
        (it) =>
          it.matches('[dir], button, input, [role=radio]') &&
          it.getBoundingClientRect().right > innerWidth + 1 &&
          !scrolls(it),
      )
      .map((it) => it.ariaLabel ?? it.textContent);
    return { text: text.join('\n'), overflowing };
  });
}

async function faultsOn(page: Page) {
  await expect(page.getByRole('heading', { level: 1 }).filter({ visible: true })).toHaveCount(1);
  let seen = await inspect(page);
  await expect(async () => {
    const before = seen;
    seen = await inspect(page);
    expect(seen).toEqual(before);
    await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0, {
      timeout: 1,
    });
  }).toPass({ intervals: [150] });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  seen = await inspect(page);
  return [
    ...new Set(
      seen.text
        .replace(NAMES, '')
        .match(/[A-Za-z]{3,}[\w .]*/g)
        ?.map((words) => `Not Russian: ${words}`),
    ),
    ...seen.overflowing.map((text) => `Sticks out: ${text}`),
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) =>
          `${id}: ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '').slice(0, 200)}`,
      ),
  ];
}

test('every link, in Russian at 320 wide: translated, within the screen, accessible and private', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const outside: string[] = [];
  page.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(baseURL!))
      outside.push(request.url());
  });
  await setClock(page, '2026-05-25T12:00:00Z');
  await page.goto('/more');
  await press(page, /Посмотреть пример/);
  await expect(page.getByText('Это пример')).toBeVisible({ timeout: 60_000 });
  const ids: Record<string, string> = {
    creatures: STARTER,
    games: await idBehind(page, '/games', 'game-row'),
    journal: await idBehind(page, '/journal', 'session-row'),
    players: await idBehind(page, '/players', 'player-row'),
  };

  const faults: string[] = [];
  const check = async (link: string) =>
    faults.push(...(await faultsOn(page)).map((fault) => `${link} ${fault}`));
  const patterns = Object.values(links).flatMap((tab) => Object.values<string>(tab));
  for (const pattern of patterns.filter((it) => it !== links.play.finish)) {
    const link = `/${pattern.replace(/^(\w+)\/:id/, (_, list) => `${list}/${ids[list]}`).replace(/\/:\w+\?/, '')}`;
    await visit(page, link);
    await check(pattern);
    expect(new URL(page.url()).pathname).toBe(link);
  }

  await visit(page, `/games/${ids.games}`);
  await press(page, 'Начать сессию');
  await press(page, 'Пауза');
  await check('play, with a timer');
  await press(page, 'Завершить');
  await page.waitForURL(`/${links.play.finish}`);
  await check(links.play.finish);
  expect({ faults, outside }).toEqual({ faults: [], outside: [] });
});
