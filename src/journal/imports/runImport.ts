import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { insertMany } from '@/db/insertMany';
import {
  gameGenres,
  games,
  gameTags,
  imports,
  moments,
  outsideIds,
  players,
  seats,
  sessions,
} from '@/db/schema';
import type { ReadFile } from '@/domain/imports/readFile';
import { putDraft } from '../drafts/drafts';
import type { Journal, Tx } from '../journal';
import { awardTrophies } from '../trophies/trophies';
import type { ImportChoices } from './plan';
import { addsAnything, countsOf, planImport, type ImportCounts } from './planImport';
import { changesKey } from './undoImport';

const ROWS_AT_ONCE = 1000;

export interface ImportSummary extends ImportCounts {
  /** Null when there was nothing new. */
  importId: string | null;
  fileName: string;
  trophies: number;
}

export interface Progress {
  /** From 0 to 1. */
  onProgress?(share: number): void;
  /** Aborting rolls everything back, and the import then gives null. */
  signal?: { aborted: boolean };
}

class Cancelled extends Error {}

async function importAll(
  tx: Tx,
  files: readonly ReadFile[],
  choices: ImportChoices,
  progress: Progress,
): Promise<ImportSummary> {
  const { plan, known, importId } = await planImport(
    tx,
    files.map(({ reading }) => reading),
    choices,
  );
  const counts = countsOf(plan);
  const fileName = files.map(({ name }) => name).join(', ');
  if (!addsAnything(counts)) return { ...counts, fileName, importId: null, trophies: 0 };

  const batches: [SQLiteTable, Record<string, unknown>[]][] = [
    [games, plan.games],
    [gameGenres, plan.genres],
    [gameTags, plan.tags],
    [players, plan.players],
    [sessions, plan.sessions],
    [seats, plan.seats],
    [moments, plan.moments],
    [outsideIds, known.links.added.map((link) => ({ ...link, importId }))],
  ];
  const inAll = batches.reduce((sum, [, rows]) => sum + rows.length, 0);
  let done = 0;
  for (const [table, rows] of batches) {
    for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
      const some = rows.slice(from, from + ROWS_AT_ONCE);
      await insertMany(tx.db, table, some);
      progress.onProgress?.((done += some.length) / inAll);
      if (progress.signal?.aborted) throw new Cancelled();
    }
  }
  for (const [id, { after }] of plan.changes)
    await tx.db.update(games).set(after).where(eq(games.id, id));
  if (plan.changes.size > 0) await putDraft(tx, changesKey(importId), [...plan.changes]);
  await tx.db.insert(imports).values({ id: importId, fileName, importedAt: tx.clock.now() });
  return { ...counts, fileName, importId, trophies: (await awardTrophies(tx, null)).length };
}

/** One transaction for all the files. Imported sessions earn trophies, and no other reward. */
export async function runImport(
  journal: Journal,
  files: readonly ReadFile[],
  choices: ImportChoices = {},
  progress: Progress = {},
): Promise<ImportSummary | null> {
  try {
    return await journal.write((tx) => importAll(tx, files, choices, progress));
  } catch (error) {
    if (error instanceof Cancelled) return null;
    throw error;
  }
}
