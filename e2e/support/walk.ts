import { expect, type Locator, type Page } from '@playwright/test';
import { STARTER } from '@/domain/creatures/speciesIds';
import { links } from '@/features/shell/routes';
import type { Dictionary } from '@/i18n/dictionary';
import { STORED } from './backups';
import { passTime, setClock } from './clock';
import { button, chooseFile, field, press, visit } from './controls';

/** Looks at the page as it stands. `place` names it in a report. */
export type Look = (place: string) => Promise<void>;

const patterns = Object.values(links)
  .flatMap((tab) => Object.values<string>(tab))
  .filter((pattern) => pattern !== links.play.finish);

/** Leads through the app in either language, and stops for a look wherever there is something new. */
export class Walk {
  private readonly ids: Record<string, string> = { creatures: STARTER };

  constructor(
    private readonly page: Page,
    private readonly t: Dictionary,
    private readonly look: Look,
  ) {}

  async openEmptyJournal(): Promise<void> {
    await setClock(this.page, '2026-05-25T12:00:00Z');
    await this.page.goto('/more');
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  async openSample(): Promise<void> {
    const { page, t } = this;
    await this.openEmptyJournal();
    await page.getByRole('button', { name: t.backup.sample.open }).click();
    await expect(page.getByTestId('sample-bar')).toBeVisible({ timeout: 60_000 });
    const rows = { games: 'game-row', journal: 'session-row', players: 'player-row' };
    for (const [list, row] of Object.entries(rows)) {
      await this.go(list);
      await this.first(row).click();
      await page.waitForURL(`/${list}/*`);
      this.ids[list] = page.url().split('/').at(-1)!;
    }
  }

  /** In an empty journal a link to a record leads to the screen that says it is gone. */
  async everyLink(): Promise<void> {
    for (const pattern of patterns) {
      const link = await this.go(pattern);
      await this.look(pattern);
      expect(new URL(this.page.url()).pathname).toBe(link);
    }
  }

  /** The sheets and dialogs of the sample. */
  async everySheet(): Promise<void> {
    const { page, t } = this;
    const openers: Record<string, (string | Locator)[]> = {
      [links.tavern.shop]: [this.first('ware')],
      [links.games.games]: [t.games.sort],
      [links.games.game]: [t.games.moreActions, t.common.delete],
      [links.play.play]: [t.play.start],
      [links.play.scoreSheet]: [
        t.tools.table.title,
        t.tools.sheet.editRound(t.tools.sheet.round(1)),
      ],
      [links.stats.stats]: [page.getByRole('button', { name: t.stats.asText('') }).first()],
      [links.more.players]: [t.players.add],
      [links.more.player]: [t.players.merge],
      [links.more.album]: [this.first('photo')],
      [links.more.trophies]: [this.first('ladder')],
      [links.more.settings]: [t.weather.chooseTown],
      [links.more.about]: [page.getByRole('button', { name: t.about.uses.fonts })],
    };
    for (const [pattern, controls] of Object.entries(openers)) {
      await this.go(pattern);
      for (const control of controls) await this.sheet(pattern, control);
    }
    await this.go(links.more.settings);
    await press(page, t.weather.chooseTown);
    await field(page, t.weather.findTown).fill('Oslo');
    await this.first('town').click();
    await expect(button(page, t.weather.changeTown)).toBeVisible();
    await this.go(links.tavern.tavern);
    await this.sheet(links.tavern.tavern, page.getByRole('button', { name: /Oslo|Осло/ }));
  }

  /** A first session, from the welcome to the next morning's report. */
  async aSession(): Promise<void> {
    const { page, t } = this;
    await this.go(links.tavern.tavern);
    await expect(page.getByTestId('welcome')).toBeVisible();
    await this.look('the welcome');
    await this.go(links.play.play);
    await press(page, t.play.start);
    await field(page, t.play.findOrAdd).fill('2048');
    await press(page, t.common.kinds.board);
    await expect(page.getByRole('timer')).toBeVisible();
    await passTime(page, { minutes: 95 });
    await expect(page.getByTestId('break-prompt')).toBeVisible();
    await this.look('the break prompt');
    await press(page, t.phone.breaks.take);
    await expect(button(page, t.play.resume)).toBeVisible();
    await this.look('play, with a timer');
    await press(page, t.play.finish);
    await press(page, t.sessions.seatPlayer(t.common.guest));
    await field(page, t.sessions.scoreOf(t.common.me)).fill('12+30');
    await press(page, t.sessions.moreFields);
    await this.look(links.play.finish);
    await this.sheet(links.play.finish, this.first('seat-row').getByRole('button'));
    await press(page, t.common.save);
    await expect(page.getByTestId('reward-moment')).toBeVisible();
    await this.look('the reward');
    await passTime(page, { days: 1 });
    await this.go(links.tavern.tavern);
    await this.sheet(links.tavern.tavern, this.first('growth-badge'));
    await this.sheet(links.tavern.tavern, t.tavern.fire.emptySeat(2));
  }

  /** A file on its way in: an import with a question, its summary, a toast, and a backup. */
  async files(): Promise<void> {
    const { page, t } = this;
    await this.go(links.more.import);
    await chooseFile(page, t.imports.choose, '1.csv', 'Дата,Игра\n2/3/23,Го\nскоро,Го');
    await press(page, t.imports.columns);
    await this.look('an import with a question');
    await page.getByRole('radio', { name: t.imports.dateOrders.dayFirst }).click();
    await press(page, t.imports.import);
    await expect(page.getByTestId('import-summary')).toBeVisible();
    await this.look('an import summary');
    await press(page, t.imports.undo);
    await page.getByRole('dialog').getByRole('button', { name: t.imports.undo }).click();
    await expect(page.getByTestId('import-summary')).toBeHidden();
    await this.look('a toast');
    await this.go(links.more.settings);
    await chooseFile(page, t.backup.import, 'backup.zip', STORED);
    await expect(button(page, t.backup.replace)).toBeVisible();
    await this.look('the question before a restore');
  }

  private first(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true }).first();
  }

  private async go(pattern: string): Promise<string> {
    const path = pattern.replace(/^(\w+)\/:id/, (_, list) => `${list}/${this.ids[list] ?? 'gone'}`);
    const link = `/${path.replace(/\/:\w+\?/, '')}`;
    await visit(this.page, link);
    return link;
  }

  /** By keyboard: the focus goes in, and Escape brings it back. */
  private async sheet(place: string, control: string | Locator): Promise<void> {
    const opener = typeof control === 'string' ? button(this.page, control) : control;
    const sheet = this.page.getByRole('dialog');
    await opener.press('Enter');
    await this.look(`${place}, ${await sheet.getAttribute('aria-label')}`);
    await expect(sheet.locator(':focus-visible:not([aria-hidden])')).toBeVisible();
    await this.page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    // An opener may go away a moment after its sheet, as the morning's badge does.
    await expect(async () => {
      if (await opener.isVisible()) await expect(opener).toBeFocused({ timeout: 200 });
    }).toPass({ timeout: 15_000 });
  }
}
