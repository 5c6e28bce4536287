import type { BrowserContext, Page } from '@playwright/test';
import { setClock } from './clock';

/** A browser profile on disk, whose journal outlives the browser's process. */
export class Profile {
  private browser: BrowserContext | undefined;

  constructor(private readonly launch: () => Promise<BrowserContext>) {}

  /** Quits the browser if it is running, and starts a new one at `link`. */
  async open(link: string, { at }: { at?: string } = {}): Promise<Page> {
    await this.close();
    this.browser = await this.launch();
    const page = await this.browser.newPage();
    if (at) await setClock(page, at);
    await page.goto(link);
    return page;
  }

  async close(): Promise<void> {
    await this.browser?.close();
    this.browser = undefined;
  }
}
