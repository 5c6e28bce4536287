import { once } from 'node:events';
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

  /** The running browser's folder, and a way to end all its processes without warning. */
  async process(): Promise<{ folder: string; kill: () => Promise<unknown> }> {
    const browser = this.browser.browser();
    const session = await browser.newBrowserCDPSession();
    const { commandLine } = await session.send('SystemInfo.getInfo');
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const { id } = processInfo.find(({ type }) => type === 'browser');
    return {
      folder: /--user-data-dir=(.+?) --/.exec(commandLine)[1],
      kill() {
        // Playwright starts each browser as the leader of a process group of its own.
        process.kill(-id, 'SIGKILL');
        return once(browser, 'disconnected');
      },
    };
  }

  async close(): Promise<void> {
    await this.browser?.close();
    this.browser = undefined;
  }
}
