import { eq } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import { draftSeat, type SessionDraft } from '@/domain/sessions/draft';
import { hasOpponents } from '@/domain/sessions/result';
import { putDraft, readDraft, type OpenedDraft } from '../drafts/drafts';
import type { Journal, Reader } from '../journal';
import { getTimer } from '../timer/storedTimer';
import { logKey, newDraft } from './newDraft';
import { readSession } from './storedSession';

export function editKey(sessionId: string): string {
  return `edit:${sessionId}`;
}

export async function openLog(
  reader: Reader,
  gameId: string | null,
  tableOf?: string,
): Promise<OpenedDraft<SessionDraft>> {
  const key = logKey(gameId);
  const stored = await readDraft<SessionDraft>(reader, key);
  return {
    key,
    draft: stored ?? (await newDraft(reader, gameId, tableOf)),
    restored: stored !== null,
  };
}

export async function openEdit(
  reader: Reader,
  sessionId: string,
): Promise<OpenedDraft<SessionDraft> | null> {
  const stored = await readSession(reader, sessionId);
  if (!stored) return null;
  const key = editKey(sessionId);
  const typed = await readDraft<SessionDraft>(reader, key);
  if (typed) return { key, draft: typed, restored: true };
  const { session, seats, moments, photos } = stored;
  const { day, startedAt, utcOffset, activeMs, pauses, gameId, source, mode, scoring, outcome } =
    session;
  const timing = { day, startedAt, utcOffset, activeMs, pauses };
  const draft: SessionDraft = {
    key,
    purpose: 'edit',
    sessionId,
    source,
    gameId,
    timing,
    knownTiming: timing,
    keepsEnd: false,
    mode,
    scoring,
    seats: seats.map(draftSeat),
    // Stored winners are the truth. Only a table that has no result at all listens to new scores.
    winnersByHand: hasOpponents(mode) && seats.some((seat) => seat.winner || seat.score !== null),
    outcome,
    ...(hasOpponents(mode) && !seats.some((seat) => seat.winner) && { unmarkedOutcome: outcome }),
    moments,
    mood: session.mood,
    note: session.note ?? '',
    location: session.location ?? '',
    leftOut: session.leftOut,
    photos,
    scoreSheet: session.scoreSheet,
    gameChanges: {},
  };
  return { key, draft, restored: false };
}

/** Whether the draft's session has yet to be saved or, for an edit, is still there. */
export async function isOpen(reader: Reader, draft: SessionDraft): Promise<boolean> {
  if (draft.purpose === 'finish') return (await getTimer(reader))?.sessionId === draft.sessionId;
  const saved = await reader.db.$count(sessions, eq(sessions.id, draft.sessionId));
  return saved > 0 === (draft.purpose === 'edit');
}

/** Stores the form as it is typed. A keystroke that arrives after Save brings nothing back. */
export function keepSessionDraft(journal: Journal, draft: SessionDraft): Promise<void> {
  return journal.write(
    async (tx) => {
      if (await isOpen(tx, draft)) await putDraft(tx, draft.key, draft);
    },
    { quiet: true },
  );
}
