import type { BrowserContext } from '@playwright/test';

/** Other hosts are unreachable in tests, and Chromium logs each such request as an error. */
const OUTSIDE_REQUEST = /^Failed to load resource: .* https?:\/\/(?!127\.0\.0\.1[:/])/;

/** Collects console errors and uncaught exceptions from every page of the watched browsers. */
export class BrowserErrors {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [OUTSIDE_REQUEST];

  watch(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    });
    context.on('weberror', (event) => this.seen.push(event.error().stack || String(event.error())));
  }

  /** For a test that provokes an error on purpose. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter((error) => !this.allowed.some((pattern) => pattern.test(error)));
  }
}
