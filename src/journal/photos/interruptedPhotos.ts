import type { StoredPicture } from '@/domain/photos/picture';
import { keepDraft, putDraft, readDraft, removeDraft } from '../drafts/drafts';
import type { Journal, Reader } from '../journal';

// Android may close the app while a picker is open, and at the next launch gives what was picked
// without saying for whom. An owner is the key of a session's draft, or a game's `albumOwner`.

const PICKING_DRAFT = 'pickingFor';

function waitingKey(owner: string): string {
  return `photos:${owner}`;
}

export function albumOwner(gameId: string): string {
  return `album:${gameId}`;
}

/** Null once the picker has answered. */
export function setPickingFor(journal: Journal, owner: string | null): Promise<void> {
  return keepDraft(journal, PICKING_DRAFT, owner);
}

export function pickingFor(reader: Reader): Promise<string | null> {
  return readDraft<string>(reader, PICKING_DRAFT);
}

export async function waitingPhotos(reader: Reader, owner: string): Promise<StoredPicture[]> {
  return (await readDraft<StoredPicture[]>(reader, waitingKey(owner))) ?? [];
}

/** Ends an interrupted pick. Its photos wait until their owner is next on screen. */
export function setPhotosAside(
  journal: Journal,
  owner: string,
  photos: StoredPicture[],
): Promise<void> {
  return journal.write(async (tx) => {
    await removeDraft(tx, PICKING_DRAFT);
    if (photos.length === 0) return;
    await putDraft(tx, waitingKey(owner), [...(await waitingPhotos(tx, owner)), ...photos]);
  });
}

/** Gives them once. */
export function claimPhotos(journal: Journal, owner: string): Promise<StoredPicture[]> {
  return journal.write(async (tx) => {
    const photos = await waitingPhotos(tx, owner);
    await removeDraft(tx, waitingKey(owner));
    return photos;
  });
}
