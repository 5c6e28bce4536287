import type { Notifications } from '@/platform/notifications/Notifications';
import { putDraft, readDraft } from '../drafts/drafts';
import type { Journal } from '../journal';

const ASKED_DRAFT = 'askedToNotify';

/** Asks for leave to notify when the first timer runs, and never again. True when it has just asked. */
export async function askOnce(journal: Journal, notifications: Notifications): Promise<boolean> {
  const first = await journal.write(
    async (tx) => {
      if (await readDraft(tx, ASKED_DRAFT)) return false;
      await putDraft(tx, ASKED_DRAFT, true);
      return true;
    },
    { quiet: true },
  );
  if (first) await notifications.askPermission();
  return first;
}
