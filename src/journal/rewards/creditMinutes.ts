import { sql } from 'drizzle-orm';
import { credits } from '@/db/schema';
import type { MinuteCaps, Purse } from '@/domain/gold/gold';
import { MINUTE } from '@/domain/time/clock';
import { calendarWeek, type Day } from '@/domain/time/days';
import type { Tx } from '../journal';

export interface Credit {
  id: number;
  /** Minutes that the session had not been credited for. */
  minutes: number;
  /** Those of them that fit under the caps. */
  counted: number;
  /** Counted minutes in the calendar week before these. */
  weekBefore: number;
  /** False when an edit has made the session longer. */
  first: boolean;
}

/** Records the minutes that a session has not been rewarded for yet. Null when there are none. */
export async function creditMinutes(
  { db }: Tx,
  purse: Purse,
  { id: sessionId, day, activeMs }: { id: string; day: Day; activeMs: number | null },
  caps: MinuteCaps,
): Promise<Credit | null> {
  const week = calendarWeek(day);
  const [already, dayBefore, weekBefore] = await db.get<[number, number, number]>(sql`
    select (select total(minutes) from credits where session_id = ${sessionId} and purse = ${purse}),
      total(counted) filter (where day = ${day}), total(counted)
    from credits where purse = ${purse} and day between ${week.from} and ${week.to}`);
  const minutes = (activeMs ?? 0) / MINUTE - already;
  if (minutes < 1e-6) return null;
  const counted = Math.max(0, Math.min(minutes, caps.day - dayBefore, caps.week - weekBefore));
  const { id } = await db
    .insert(credits)
    .values({ purse, sessionId, day, minutes, counted })
    .returning({ id: credits.id })
    .get();
  return { id, minutes, counted, weekBefore, first: already === 0 };
}
