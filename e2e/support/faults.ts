import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { sizes } from '@/ui/tokens';

/** Names that are written in Latin letters in Russian too. */
const NAMES =
  /Game Session Diary|English|BG Stats|BoardGameGeek|HowLongToBeat|Playnite|Grouvee|Markdown|Android|iOS|Steam Deck|Xbox Series|PlayStation|Switch|Wikidata|Wikipedia|Wikimedia Commons|GeoNames|Deutscher Wetterdienst|Open-Meteo|Press Start 2P|Tiny5|SIL OFL|\b(CSV|csv|MIT|RPG|PC)\b/g;

/** Gives what is wrong with the page as it stands. */
export type Check = (page: Page) => Promise<string[]>;

/** All that is shown or spoken. */
function texts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('body > div *')]
      .filter((it) => it.checkVisibility())
      .flatMap((it) => [
        ...[...it.childNodes].map((node) => (node instanceof Text ? node.data : '')),
        it.ariaLabel ?? '',
        it.getAttribute('placeholder') ?? '',
      ])
      .filter(Boolean),
  );
}

export async function settled(page: Page): Promise<void> {
  await expect(page.locator('h1').filter({ visible: true })).toHaveCount(1);
  let seen: string[] | undefined;
  await expect(async () => {
    const before = seen;
    seen = await texts(page);
    expect(seen).toEqual(before);
    expect(await page.locator('[aria-busy=true]').filter({ visible: true }).count()).toBe(0);
  }).toPass({ intervals: [80] });
}

/** English words and raw keys. A licence is quoted as it was written. */
export const notRussian: Check = async (page) =>
  (await texts(page))
    .filter((text) => !text.includes('SIL OPEN FONT LICENSE'))
    .flatMap((text) => text.replace(NAMES, '').match(/[A-Za-z]{3,}[\w .]*/g) ?? [])
    .map((words) => `Not Russian: ${words}`);

/** Contrast is among axe's rules. */
export const inaccessible: Check = async (page) => {
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0]?.html.replace(/ (class|style)=".*?"/g, '').slice(0, 200)}`,
    );
};

export const tooSmall: Check = (page) =>
  page.evaluate(
    (least) =>
      [...document.querySelectorAll<HTMLElement>('input, textarea, [role][tabindex="0"]')]
        .filter((it) => it.role !== 'presentation' && it.checkVisibility())
        .filter((it) => Math.min(it.offsetWidth, it.offsetHeight) < least)
        .map((it) => `Too small to tap: ${it.ariaLabel ?? it.textContent}`),
    sizes.touch,
  );

/** Whatever is past an edge of the window, with no scroller to bring it in. */
export const outOfReach: Check = (page) =>
  page.evaluate(() => {
    const scrolls = (it: Element | null, way: 'overflowX' | 'overflowY'): boolean =>
      it !== null &&
      (/auto|scroll/.test(getComputedStyle(it)[way]) || scrolls(it.parentElement, way));
    return [...document.querySelectorAll('[dir], button, input, [role=radio]')]
      .filter((it) => {
        const { left, right, top, bottom } = it.getBoundingClientRect();
        return (
          ((left < -1 || right > innerWidth + 1) && !scrolls(it, 'overflowX')) ||
          ((top < -1 || bottom > innerHeight + 1) && !scrolls(it, 'overflowY'))
        );
      })
      .map((it) => `Sticks out: ${it.ariaLabel ?? it.textContent}`);
  });

/** A word that is broken in two because its neighbours left it less than two thirds of the window. */
export const squeezed: Check = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir]')]
      .filter((it) => it.checkVisibility() && it.offsetWidth < (2 * innerWidth) / 3)
      .flatMap((it) => [...it.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/[\p{L}\d]+/gu)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      )
      .map(([word]) => `Broken in two: ${word}`),
  );
