import { removeDraft } from '../drafts/drafts';
import type { Journal } from '../journal';
import { editKey } from './sessionDrafts';
import { insertSession, readSession, removeSession, type StoredSession } from './storedSession';

/** Gives what undo needs. Nothing that the session earned is taken back. */
export function deleteSession(journal: Journal, id: string): Promise<StoredSession | null> {
  return journal.write(async (tx) => {
    const stored = await readSession(tx, id);
    await removeSession(tx, id);
    await removeDraft(tx, editKey(id));
    return stored;
  });
}

/** Undoes a deletion or an edit. */
export function restoreSession(journal: Journal, stored: StoredSession): Promise<void> {
  return journal.write(async (tx) => {
    await removeSession(tx, stored.session.id);
    await insertSession(tx, stored);
  });
}
