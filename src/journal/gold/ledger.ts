import { and, between, desc, eq, sql } from 'drizzle-orm';
import { gold } from '@/db/schema';
import type { GoldReason } from '@/domain/gold/gold';
import type { DayRange } from '@/domain/time/days';
import type { Page, Reader, Tx } from '../journal';

export type Payment = Omit<typeof gold.$inferInsert, 'id'>;

/** Gives what was really paid: nothing when the key has been paid before. A purchase is negative. */
export async function pay({ db }: Tx, payment: Payment): Promise<number> {
  if (payment.amount === 0) return 0;
  const paid = await db
    .insert(gold)
    .values(payment)
    .onConflictDoNothing()
    .returning({ id: gold.id });
  return paid.length > 0 ? payment.amount : 0;
}

export async function goldBalance({ db }: Reader): Promise<number> {
  const row = await db
    .select({ total: sql<number>`total(${gold.amount})` })
    .from(gold)
    .get();
  return row?.total ?? 0;
}

export async function paymentsMade(
  { db }: Reader,
  reason: GoldReason,
  { from, to }: DayRange,
): Promise<number> {
  return db.$count(gold, and(eq(gold.reason, reason), between(gold.day, from, to)));
}

export type LedgerLine = typeof gold.$inferSelect;

/** Where every coin came from and went, the latest first. */
export function goldHistory({ db }: Reader, _: null, page: Page): Promise<LedgerLine[]> {
  return db.select().from(gold).orderBy(desc(gold.id)).limit(page.limit).offset(page.offset);
}
