import { eq, inArray, sql } from 'drizzle-orm';
import {
  drafts,
  gameGenres,
  games,
  gameTags,
  outsideIds,
  photos,
  sessions,
  timer,
} from '@/db/schema';
import { SHEET_DRAFT, type SessionDraft } from '@/domain/sessions/draft';
import { readDraft, removeDraft, repointDrafts } from '../drafts/drafts';
import type { Journal, Reader, Tx } from '../journal';
import { keepQuestsFeasible } from '../quests/quests';
import { logKey } from '../sessions/newDraft';
import { editKey } from '../sessions/sessionDrafts';
import { clearTimer } from '../timer/storedTimer';
import { findGame } from './gameChoices';
import { gameDraftKey } from './saveGame';

export interface GameContents {
  sessions: number;
  photos: number;
  timerRunning: boolean;
}

/** What would go with the game. */
export async function gameContents({ db }: Reader, gameId: string): Promise<GameContents> {
  return {
    sessions: await db.$count(sessions, eq(sessions.gameId, gameId)),
    photos: await db.$count(photos, eq(photos.gameId, gameId)),
    timerRunning: (await db.$count(timer, eq(timer.gameId, gameId))) > 0,
  };
}

async function removeGame(tx: Tx, gameId: string): Promise<void> {
  await removeDraft(tx, gameDraftKey(gameId));
  await removeDraft(tx, logKey(gameId));
  const fromSheet = await readDraft<SessionDraft>(tx, SHEET_DRAFT);
  if (fromSheet?.gameId === gameId) await removeDraft(tx, SHEET_DRAFT);
  await tx.db.delete(games).where(eq(games.id, gameId));
  await keepQuestsFeasible(tx);
}

/** Its sessions, photos and timer go too. Food, gold, trophies and creatures stay. */
export function deleteGame(journal: Journal, gameId: string): Promise<void> {
  return journal.write(async (tx) => {
    if ((await gameContents(tx, gameId)).timerRunning) await clearTimer(tx);
    // An unsaved edit of one of its sessions would keep that session's note and photos for ever.
    const edits = tx.db
      .select({ key: sql`${editKey('')} || ${sessions.id}` })
      .from(sessions)
      .where(eq(sessions.gameId, gameId));
    await tx.db.delete(drafts).where(inArray(drafts.key, edits));
    await removeGame(tx, gameId);
  });
}

/** Everything moves to the game that is kept, and fills the fields that it has left blank. */
export function mergeGames(journal: Journal, goneId: string, keptId: string): Promise<void> {
  return journal.write(async (tx) => {
    const { db } = tx;
    const [gone, kept] = [await findGame(tx, goneId), await findGame(tx, keptId)];
    if (!gone || !kept || goneId === keptId) return;
    for (const table of [sessions, photos, timer]) {
      await db.update(table).set({ gameId: keptId }).where(eq(table.gameId, goneId));
    }
    for (const table of [gameGenres, gameTags]) {
      await db.run(
        sql`update or ignore ${table} set game_id = ${keptId} where game_id = ${goneId}`,
      );
    }
    await db.update(outsideIds).set({ localId: keptId }).where(eq(outsideIds.localId, goneId));
    await repointDrafts(tx, goneId, keptId);
    await db.run(sql`update or ignore ${drafts}
      set key = ${logKey(keptId)}, value = json_set(value, '$.key', ${logKey(keptId)}) where key = ${logKey(goneId)}`);
    await removeGame(tx, goneId);
    const blanks = [
      'platform',
      'rating',
      'stopNote',
      'year',
      'maker',
      'catalogueId',
      'androidPackage',
      'finishedOn',
    ] as const;
    const { coverPath, coverSource } = kept.coverPath === null ? gone : kept;
    await db
      .update(games)
      .set({
        ...Object.fromEntries(blanks.map((field) => [field, kept[field] ?? gone[field]])),
        coverPath,
        coverSource: coverSource ?? (coverPath === null ? kept.coverSource : null),
        status: kept.status === 'backlog' ? gone.status : kept.status,
        priorMinutes: kept.priorMinutes + gone.priorMinutes,
        editedAt: tx.clock.now(),
      })
      .where(eq(games.id, keptId));
  });
}
