import { settings } from '@/db/schema';
import { defaultSettings, type Settings } from '@/domain/settings/settings';
import type { Journal, Reader, Tx } from '../journal';

export async function getSettings({ db }: Reader): Promise<Settings> {
  const rows = await db.select().from(settings);
  const stored = Object.fromEntries(
    rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]),
  );
  return { ...defaultSettings, ...stored };
}

export async function putSettings({ db }: Tx, changes: Partial<Settings>): Promise<void> {
  for (const [key, setting] of Object.entries(changes)) {
    const value = JSON.stringify(setting);
    await db
      .insert(settings)
      .values({ key, value })
      .onConflictDoUpdate({ target: settings.key, set: { value } });
  }
}

export function changeSettings(journal: Journal, changes: Partial<Settings>): Promise<void> {
  return journal.write((tx) => putSettings(tx, changes));
}
