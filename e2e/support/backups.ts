import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js/index-native.cjs';

/** A full journal, in Russian and with a running timer. */
export const STORED = readFileSync('src/journal/backup/fixtures/format-1.zip');

export async function pickBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import backup' }).click();
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

/** From Settings. */
export async function restoreBackup(page: Page, buffer: Buffer): Promise<void> {
  await pickBackup(page, buffer);
  await page.getByRole('button', { name: 'Replace everything' }).click();
  await expect(page.getByRole('button', { name: /Harbor Lights/ })).toBeVisible();
}

export async function jsonIn<T>(zip: Buffer, path: string): Promise<T> {
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip))).getEntries();
  const entry = entries.find(({ filename }) => filename === path);
  if (!entry || entry.directory) throw new Error(`The backup has no ${path}`);
  return JSON.parse(await entry.getData(new TextWriter()));
}
