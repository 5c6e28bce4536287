import { TIMER_DRAFT, type SessionDraft } from '@/domain/sessions/draft';
import {
  corrected,
  measuredTiming,
  paused,
  reopened,
  resumed,
  type Timer,
} from '@/domain/sessions/timer';
import { timingProblem } from '@/domain/sessions/timingProblem';
import { putDraft, readDraft } from '../drafts/drafts';
import { markPlaying } from '../games/markPlaying';
import { payForBreak } from '../gold/payForBreak';
import type { Journal, Tx } from '../journal';
import { newDraft } from '../sessions/newDraft';
import { clearTimer, getTimer, putTimer } from './storedTimer';

export interface Start {
  gameId: string;
  /** For a session that began before the button was pressed. */
  agoMs?: number;
  /** The session whose table is to be repeated. By default it is the game's last. */
  tableOf?: string;
}

/** There is one timer. False, and nothing changes, when it is already in use. */
export function startTimer(
  journal: Journal,
  { gameId, agoMs = 0, tableOf }: Start,
): Promise<boolean> {
  return journal.write(async (tx) => {
    if (await getTimer(tx)) return false;
    const now = tx.clock.now();
    const from = now - agoMs;
    const timer: Timer = {
      sessionId: tx.newId(),
      gameId,
      utcOffset: tx.clock.zone().offset(from),
      runs: [{ from, to: null }],
      finishedAt: null,
      breakPromptAt: null,
    };
    await putTimer(tx, timer);
    await markPlaying(tx, gameId);
    const draft = await newDraft(tx, gameId, tableOf);
    const timing = measuredTiming(timer, now);
    await putDraft(tx, TIMER_DRAFT, {
      ...draft,
      key: TIMER_DRAFT,
      purpose: 'finish',
      source: 'live',
      sessionId: timer.sessionId,
      timing,
      knownTiming: timing,
      keepsEnd: false,
    } satisfies SessionDraft);
    return true;
  });
}

function withTimer<T>(
  journal: Journal,
  work: (tx: Tx, timer: Timer, now: number) => Promise<T>,
): Promise<T | null> {
  return journal.write(async (tx) => {
    const timer = await getTimer(tx);
    return timer && work(tx, timer, tx.clock.now());
  });
}

export async function pauseTimer(journal: Journal): Promise<void> {
  await withTimer(journal, (tx, timer, now) => putTimer(tx, paused(timer, now)));
}

/** Gives the gold that the pause earned. */
export function resumeTimer(journal: Journal): Promise<number | null> {
  return withTimer(journal, async (tx, timer, now) => {
    if (timer.finishedAt !== null) return 0;
    await putTimer(tx, resumed(timer, now));
    return payForBreak(tx, timer);
  });
}

/** Freezes the end and gives the finish form's draft. Asking again gives the draft as it was left. */
export function finishTimer(journal: Journal): Promise<SessionDraft | null> {
  return withTimer(journal, async (tx, timer, now) => {
    const draft = await readDraft<SessionDraft>(tx, TIMER_DRAFT);
    if (!draft || timer.finishedAt !== null) return draft;
    await payForBreak(tx, timer);
    await putTimer(tx, { ...timer, finishedAt: now });
    const timing = measuredTiming(timer, now);
    const finished: SessionDraft = { ...draft, timing, knownTiming: timing, keepsEnd: false };
    await putDraft(tx, TIMER_DRAFT, finished);
    return finished;
  });
}

/** Leaves the finish form for the timer. What was typed there is kept, and so is a time that could be saved. */
export async function keepPlaying(journal: Journal): Promise<void> {
  await withTimer(journal, async (tx, timer, now) => {
    if (timer.finishedAt === null) return;
    const draft = await readDraft<SessionDraft>(tx, TIMER_DRAFT);
    const { startedAt, activeMs } = measuredTiming(timer, now);
    const changed = draft?.timing.startedAt !== startedAt || draft.timing.activeMs !== activeMs;
    const carried = draft && changed && timingProblem(draft, tx.clock) === null;
    await putTimer(tx, reopened(carried ? corrected(timer, draft.timing) : timer, now));
  });
}

export interface DiscardedTimer {
  timer: Timer;
  draft: SessionDraft | null;
}

/** Gives what undo needs. */
export function discardTimer(journal: Journal): Promise<DiscardedTimer | null> {
  return withTimer(journal, async (tx, timer) => {
    const draft = await readDraft<SessionDraft>(tx, TIMER_DRAFT);
    await clearTimer(tx);
    return { timer, draft };
  });
}

/** False when another timer has been started meanwhile. */
export function restoreTimer(journal: Journal, { timer, draft }: DiscardedTimer): Promise<boolean> {
  return journal.write(async (tx) => {
    if (await getTimer(tx)) return false;
    await putTimer(tx, timer);
    await putDraft(tx, TIMER_DRAFT, draft);
    return true;
  });
}

/** Adds to the running session's draft, ahead of the finish form. */
export function noteWhilePlaying(journal: Journal, change: Partial<SessionDraft>): Promise<void> {
  return journal.write(
    async (tx) => {
      const draft = await readDraft<SessionDraft>(tx, TIMER_DRAFT);
      if (draft) await putDraft(tx, TIMER_DRAFT, { ...draft, ...change });
    },
    { quiet: true },
  );
}
