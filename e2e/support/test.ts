import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { WEB_APP } from '../../scripts/web/build';
import { startServer } from '../../scripts/web/server.mjs';
import { BrowserErrors } from './browserErrors';
import { Profile } from './profile';

interface Fixtures {
  browserErrors: BrowserErrors;
  profile: Profile;
}

/** Each test gets an empty journal, and fails on any error in the browser. */
export const test = base.extend<Fixtures, { appAddress: string }>({
  appAddress: [
    async ({}, provide) => {
      const server = await startServer(WEB_APP, 0);
      await provide(server.address);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appAddress }, provide) => provide(appAddress),

  browserErrors: async ({}, provide) => {
    const errors = new BrowserErrors();
    await provide(errors);
    expect(errors.unexpected(), 'errors in the browser').toEqual([]);
  },

  context: async ({ context, browserErrors }, provide) => {
    browserErrors.watch(context);
    await provide(context);
  },

  profile: async ({ playwright, browserErrors }, provide) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'diary-profile-'));
    const profile = new Profile(async () => {
      const context = await playwright.chromium.launchPersistentContext(folder);
      browserErrors.watch(context);
      return context;
    });
    await provide(profile);
    await profile.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  },
});
