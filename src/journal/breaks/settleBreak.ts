import { breakDueAt } from '@/domain/breaks/breakPrompt';
import { isRunning } from '@/domain/sessions/timer';
import { SECOND } from '@/domain/time/clock';
import type { Notice, Notifications } from '@/platform/notifications/Notifications';
import { keepDraft, readDraft } from '../drafts/drafts';
import type { Journal } from '../journal';
import { getSettings } from '../settings/settings';
import { getTimer, putTimer } from '../timer/storedTimer';

const NOTICE_DRAFT = 'breakNotice';
/** The notification comes this much later, so that an open app can speak first and cancel it. */
const HEAD_START_MS = 20 * SECOND;

/** What was last handed to the system, which never reports that it has shown it. */
interface ScheduledNotice {
  sessionId: string;
  at: number;
}

export type BreakStep =
  | { step: 'none' }
  | { step: 'wait'; dueAt: number }
  /** The caller must now show the prompt: no other will. */
  | { step: 'prompt'; sessionId: string };

/** Sets the session's one flag. False when it was already set. */
function claimPrompt(journal: Journal, sessionId: string): Promise<boolean> {
  return journal.write(async (tx) => {
    const timer = await getTimer(tx);
    if (timer?.sessionId !== sessionId || timer.breakPromptAt !== null) return false;
    await putTimer(tx, { ...timer, breakPromptAt: tx.clock.now() });
    return true;
  });
}

/**
 * Brings the scheduled notification in step with the stored timer, and says what the app has to
 * do about the break. `inFront` is whether a prompt in the app would be seen.
 */
export async function settleBreak(
  journal: Journal,
  notifications: Notifications | null,
  notice: Notice,
  inFront: boolean,
): Promise<BreakStep> {
  const timer = await getTimer(journal);
  const { breakReminder } = await getSettings(journal);
  const scheduled = await readDraft<ScheduledNotice>(journal, NOTICE_DRAFT);
  const now = journal.clock.now();

  async function withdraw(): Promise<void> {
    if (!scheduled) return;
    await notifications?.cancelBreak();
    await keepDraft(journal, NOTICE_DRAFT, null);
  }

  const ripe = scheduled && scheduled.sessionId === timer?.sessionId && scheduled.at <= now;
  const delivered =
    ripe && (await notifications?.isAllowed()) && !(await notifications?.isBreakWaiting());
  if (delivered) await claimPrompt(journal, scheduled.sessionId);

  if (!timer || !breakReminder || !isRunning(timer)) {
    await withdraw();
    return { step: 'none' };
  }
  const dueAt = delivered ? null : breakDueAt(timer, now);
  if (dueAt === null) return { step: 'none' };

  const { sessionId } = timer;
  if (dueAt <= now) {
    if (!inFront) return { step: 'none' };
    await withdraw();
    return (await claimPrompt(journal, sessionId))
      ? { step: 'prompt', sessionId }
      : { step: 'none' };
  }
  if (await notifications?.isAllowed()) {
    const at = dueAt + HEAD_START_MS;
    await notifications?.scheduleBreak(notice, at);
    await keepDraft(journal, NOTICE_DRAFT, { sessionId, at } satisfies ScheduledNotice);
  } else {
    await withdraw();
  }
  return { step: 'wait', dueAt };
}
