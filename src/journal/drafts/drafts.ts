import { eq, sql } from 'drizzle-orm';
import { drafts } from '@/db/schema';
import type { Journal, Reader, Tx } from '../journal';

export interface OpenedDraft<T> {
  key: string;
  draft: T;
  /** It holds typing that was left unsaved earlier. */
  restored: boolean;
}

export async function readDraft<T>({ db }: Reader, key: string): Promise<T | null> {
  const row = await db.select().from(drafts).where(eq(drafts.key, key)).get();
  return row ? (JSON.parse(row.value) as T) : null;
}

export async function putDraft({ db }: Tx, key: string, draft: unknown): Promise<void> {
  const value = JSON.stringify(draft);
  await db
    .insert(drafts)
    .values({ key, value })
    .onConflictDoUpdate({ target: drafts.key, set: { value } });
}

export async function removeDraft({ db }: Tx, key: string): Promise<void> {
  await db.delete(drafts).where(eq(drafts.key, key));
}

/** After a merge, drafts that name the game or player that is gone name the one that stays. */
export async function repointDrafts({ db }: Tx, goneId: string, keptId: string): Promise<void> {
  const gone = `Id":${JSON.stringify(goneId)}`;
  const kept = `Id":${JSON.stringify(keptId)}`;
  await db
    .update(drafts)
    .set({ value: sql`replace(${drafts.value}, ${gone}, ${kept})` })
    .where(sql`instr(${drafts.value}, ${gone})`);
}

/** Stores a form as it is typed. Null forgets it. */
export function keepDraft(journal: Journal, key: string, draft: unknown): Promise<void> {
  return journal.write((tx) => (draft === null ? removeDraft(tx, key) : putDraft(tx, key, draft)), {
    quiet: true,
  });
}
