import { sql } from 'drizzle-orm';
import { MINUTE } from '@/domain/time/clock';
import type { Reader } from '../journal';

/** Sums over every stored session, those left out of statistics too, for checking an import against its source. */
export async function journalTotals({
  db,
}: Reader): Promise<Record<string, number | string | null>> {
  const [totals] = await db.get<[string]>(sql`select json_object(
    'games', (select count(*) from games),
    'sessions', count(*),
    'minutes', cast(round(total(active_ms) / ${MINUTE}) as integer),
    'untimed', count(*) filter (where active_ms is null),
    'firstPlaces', count(*) filter (where played and outcome in ('win', 'draw')),
    'priorMinutes', (select coalesce(sum(prior_minutes), 0) from games),
    'firstDay', min(day),
    'lastDay', max(day)) from sessions`);
  return JSON.parse(totals) as Record<string, number | string | null>;
}
