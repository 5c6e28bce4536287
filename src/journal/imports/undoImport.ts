import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { games, imports, outsideIds, players, sessions } from '@/db/schema';
import { readDraft, removeDraft } from '../drafts/drafts';
import { findGame, type Game } from '../games/gameChoices';
import type { Journal, Reader, Tx } from '../journal';
import { keepQuestsFeasible } from '../quests/quests';
import type { GameChange } from './plan';

export type PastImport = typeof imports.$inferSelect;

/** Where an import keeps what it changed in games that were already there. */
export function changesKey(importId: string): string {
  return `import:${importId}`;
}

/** The latest first. */
export function pastImports({ db }: Reader): Promise<PastImport[]> {
  return db
    .select()
    .from(imports)
    .orderBy(desc(sql`rowid`));
}

async function revertChanges(tx: Tx, importId: string): Promise<void> {
  for (const [id, { before, after }] of (await readDraft<[string, GameChange][]>(
    tx,
    changesKey(importId),
  )) ?? []) {
    const game = await findGame(tx, id);
    const untouched = Object.entries(before).filter(
      ([field]) => game?.[field as keyof Game] === after[field as keyof Game],
    );
    if (untouched.length > 0)
      await tx.db.update(games).set(Object.fromEntries(untouched)).where(eq(games.id, id));
  }
  await removeDraft(tx, changesKey(importId));
}

/** Made by an import that is undone, never edited, and named by no import that stands. */
function abandoned(table: 'games' | 'players'): SQL {
  return sql.raw(`import_id is not null and import_id not in (select id from imports) and edited_at is null
    and not exists (select 1 from outside_ids where local_id = ${table}.id and import_id in (select id from imports))`);
}

/** Removes its unedited sessions, and the games and players that nothing else uses. Gives how many sessions stay. */
export function undoImport(journal: Journal, importId: string): Promise<number> {
  return journal.write(async (tx) => {
    const { db } = tx;
    await db.delete(imports).where(eq(imports.id, importId));
    await revertChanges(tx, importId);
    await db
      .delete(sessions)
      .where(and(eq(sessions.importId, importId), isNull(sessions.editedAt)));
    await db.delete(games).where(sql`${abandoned('games')} and android_package is null
      and not exists (select 1 from sessions where game_id = games.id)
      and not exists (select 1 from photos where game_id = games.id)
      and id not in (select game_id from timer)`);
    await db.delete(players).where(sql`${abandoned('players')}
      and not exists (select 1 from seats where player_id = players.id)`);
    // Forgetting what was removed lets the same file be imported afresh. What stays is still recognised.
    await db.delete(outsideIds)
      .where(sql`import_id not in (select id from imports) and local_id not in (
      select id from sessions where import_id is not null
      union all select id from games where import_id not in (select id from imports) and import_id is not null
      union all select id from players where import_id not in (select id from imports) and import_id is not null)`);
    await keepQuestsFeasible(tx);
    return db.$count(sessions, eq(sessions.importId, importId));
  });
}
