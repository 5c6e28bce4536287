import { and, desc, eq, lte } from 'drizzle-orm';
import { stretches } from '@/db/schema';
import { DAY } from '@/domain/time/clock';
import type { UsageEvent } from '@/domain/usage/events';
import { inOrder, newStretches } from '@/domain/usage/stretches';
import type { UsageSource } from '@/platform/usage/UsageSource';
import { putDraft, readDraft } from '../drafts/drafts';
import type { Journal, Tx } from '../journal';
import { forgetUnlinkedApps, linkedGames, READ_AT_DRAFT } from './links';

/** Android keeps events for about this long. */
const KEPT_MS = 10 * DAY;
/** Reaches back to the start of a game that was still open at the last reading. */
const OVERLAP_MS = DAY;

async function storeStretches(
  { db, clock }: Tx,
  androidPackage: string,
  events: readonly UsageEvent[],
): Promise<void> {
  // A stretch from a clock that was set ahead must not hide all that come after the correction.
  const row = await db
    .select()
    .from(stretches)
    .where(and(eq(stretches.androidPackage, androidPackage), lte(stretches.startedAt, clock.now())))
    .orderBy(desc(stretches.startedAt))
    .limit(1)
    .get();
  const latest = row && {
    startedAt: row.startedAt,
    endedAt: row.startedAt + row.durationMs,
    waiting: row.state === 'new',
  };
  for (const { startedAt, endedAt } of newStretches(androidPackage, events, latest)) {
    const durationMs = endedAt - startedAt;
    await db
      .insert(stretches)
      .values({ androidPackage, startedAt, durationMs, state: 'new' })
      .onConflictDoUpdate({
        target: [stretches.androidPackage, stretches.startedAt],
        set: { durationMs },
      });
  }
}

/**
 * Reads the usage log into the inbox. What is new is decided inside the transaction, so the app
 * and the background task may both run it at once.
 */
export async function refreshStretches(journal: Journal, usage: UsageSource): Promise<void> {
  await journal.write(forgetUnlinkedApps, { quiet: true });
  if ((await linkedGames(journal)).length === 0 || !(await usage.isGranted())) return;
  const now = journal.clock.now();
  const readAt = await readDraft<number>(journal, READ_AT_DRAFT);
  const from = readAt === null || readAt > now ? 0 : readAt - OVERLAP_MS;
  const read = await usage.events(Math.max(from, now - KEPT_MS), now);
  if (!read) return;
  const events = inOrder(read);

  await journal.write(async (tx) => {
    // A game linked meanwhile needs the whole log, which its own refresh will read.
    if (readAt !== null && (await readDraft(tx, READ_AT_DRAFT)) === null) return;
    for (const { packageName } of await linkedGames(tx)) {
      await storeStretches(tx, packageName, events);
    }
    await putDraft(tx, READ_AT_DRAFT, now);
  });
}
