import { sql } from 'drizzle-orm';
import { tallies } from '@/db/schema';
import type { Tally } from '@/domain/tallies';
import type { Tx } from '../journal';

export async function tally({ db }: Tx, name: Tally, by = 1): Promise<void> {
  await db
    .insert(tallies)
    .values({ name, count: by })
    .onConflictDoUpdate({ target: tallies.name, set: { count: sql`${tallies.count} + ${by}` } });
}
