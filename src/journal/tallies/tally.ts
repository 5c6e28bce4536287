import { sql } from 'drizzle-orm';
import { tallies } from '@/db/schema';
import type { TallyName } from '@/domain/tallies';
import type { Journal, Tx } from '../journal';

export async function tally({ db }: Tx, name: TallyName, by = 1): Promise<void> {
  await db
    .insert(tallies)
    .values({ name, count: by })
    .onConflictDoUpdate({ target: tallies.name, set: { count: sql`${tallies.count} + ${by}` } });
}

export function recordSharedCard(journal: Journal): Promise<void> {
  return journal.write((tx) => tally(tx, 'cardShared'));
}
