import { eq } from 'drizzle-orm';
import { games, timer } from '@/db/schema';
import { TIMER_DRAFT } from '@/domain/sessions/draft';
import type { Timer } from '@/domain/sessions/timer';
import { removeDraft } from '../drafts/drafts';
import { gameLabel, type GameLabel } from '../games/gameChoices';
import type { Reader, Tx } from '../journal';

const ONLY_ROW = 1;

export type ActiveTimer = Timer & { game: GameLabel & { stopNote: string | null } };

export async function getTimer({ db }: Reader): Promise<ActiveTimer | null> {
  const row = await db
    .select({ timer, game: { ...gameLabel, stopNote: games.stopNote } })
    .from(timer)
    .innerJoin(games, eq(games.id, timer.gameId))
    .get();
  return row ? { ...row.timer, game: row.game } : null;
}

export async function putTimer({ db }: Tx, next: Timer): Promise<void> {
  const { sessionId, gameId, utcOffset, runs, finishedAt, breakPromptAt } = next;
  const row = { sessionId, gameId, utcOffset, runs, finishedAt, breakPromptAt };
  await db
    .insert(timer)
    .values({ id: ONLY_ROW, ...row })
    .onConflictDoUpdate({ target: timer.id, set: row });
}

export async function clearTimer(tx: Tx): Promise<void> {
  await tx.db.delete(timer).where(eq(timer.id, ONLY_ROW));
  await removeDraft(tx, TIMER_DRAFT);
}
