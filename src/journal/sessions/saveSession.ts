import { eq } from 'drizzle-orm';
import { games } from '@/db/schema';
import { hasInvalidScore, tableResult, type SessionDraft } from '@/domain/sessions/draft';
import { chosenRules } from '@/domain/sessions/gameRules';
import { sessionSearchKey } from '@/domain/sessions/searchKey';
import { endOf, pausesWithin, zoneOf } from '@/domain/sessions/timing';
import { timingProblem, type TimingProblem } from '@/domain/sessions/timingProblem';
import { textOrNull } from '@/domain/text/fold';
import type { Clock } from '@/domain/time/clock';
import { removeDraft } from '../drafts/drafts';
import { findGame, type Game } from '../games/gameChoices';
import { markPlaying } from '../games/markPlaying';
import type { Journal, Tx } from '../journal';
import { rewardSession, type Rewards } from '../rewards/rewardSession';
import { clearTimer } from '../timer/storedTimer';
import { isOpen } from './sessionDrafts';
import {
  insertSession,
  readSession,
  removeSession,
  type Session,
  type StoredSession,
} from './storedSession';

export type SaveProblem = TimingProblem | 'noGame' | 'invalidScore';

export type SaveResult =
  | { status: 'saved'; sessionId: string; rewards: Rewards; before: StoredSession | null }
  /** A second press of Save, or a session that has been deleted meanwhile. */
  | { status: 'closed' }
  | { status: 'refused'; problem: SaveProblem };

function toStored(
  draft: SessionDraft,
  gameId: string,
  before: Session | undefined,
  clock: Clock,
): StoredSession {
  const { seats, ...result } = tableResult(draft);
  const endedAt = endOf(draft.timing);
  const note = textOrNull(draft.note);
  const location = textOrNull(draft.location);
  const moments = draft.moments.map(({ kind, label }) => ({ kind, label: textOrNull(label) }));
  const session: Session = {
    variant: null,
    expansions: null,
    importId: null,
    createdAt: clock.now(),
    ...before,
    ...draft.timing,
    ...result,
    id: draft.sessionId,
    gameId,
    endedAt,
    endUtcOffset:
      endedAt === null
        ? draft.timing.utcOffset
        : zoneOf(draft.timing, clock.zone()).offset(endedAt),
    pauses: pausesWithin(draft.timing),
    scoring: draft.scoring,
    leftOut: draft.leftOut,
    source: draft.source,
    mood: draft.mood,
    note,
    location,
    searchKey: sessionSearchKey(note, location, moments),
    scoreSheet: draft.scoreSheet,
    editedAt: before ? clock.now() : null,
  };
  return { session, seats, moments, photos: draft.photos };
}

/** The game learns the rules that were chosen for it, and takes what the form said about it. */
async function updateGame(
  tx: Tx,
  game: Game,
  draft: SessionDraft,
  session: Session,
): Promise<void> {
  const { stopNote, finished, rating } = draft.gameChanges;
  const { mode, scoring } = chosenRules(draft);
  const changes: Partial<Game> = {
    ...(scoring && { scoring }),
    ...(mode && { usualMode: mode }),
    ...(stopNote !== undefined && { stopNote: textOrNull(stopNote) }),
    ...(rating !== undefined && { rating }),
    ...(finished && { status: 'finished', finishedOn: session.day }),
  };
  if (Object.keys(draft.gameChanges).length > 0) changes.editedAt = tx.clock.now();
  if (game.status === 'backlog') await markPlaying(tx, game.id);
  if (Object.keys(changes).length > 0)
    await tx.db.update(games).set(changes).where(eq(games.id, game.id));
}

function hasKeepsake(stored: StoredSession | null): boolean {
  return stored !== null && (stored.session.note !== null || stored.photos.length > 0);
}

/** A finish form that was moved to before its timer began is back-dated like any other. */
function wasTimed({ purpose, knownTiming }: SessionDraft, { endedAt }: Session): boolean {
  return purpose === 'finish' && (endedAt ?? 0) >= (knownTiming?.startedAt ?? Infinity);
}

/** The whole of a save, as a step of a larger command. */
export async function recordSession(tx: Tx, draft: SessionDraft): Promise<SaveResult> {
  if (!(await isOpen(tx, draft))) return { status: 'closed' };
  const game = draft.gameId === null ? null : await findGame(tx, draft.gameId);
  if (!game) return { status: 'refused', problem: 'noGame' };
  const problem = hasInvalidScore(draft) ? 'invalidScore' : timingProblem(draft, tx.clock);
  if (problem) return { status: 'refused', problem };

  const before = draft.purpose === 'edit' ? await readSession(tx, draft.sessionId) : null;
  const stored = toStored(draft, game.id, before?.session, tx.clock);
  const { session } = stored;
  if (before) await removeSession(tx, session.id);
  await insertSession(tx, stored);
  await updateGame(tx, game, draft, session);
  const newKeepsake = hasKeepsake(stored) && !hasKeepsake(before);
  const timed = wasTimed(draft, session);
  const rewards = await rewardSession(tx, { ...session, game, newKeepsake, timed });
  await (draft.purpose === 'finish' ? clearTimer(tx) : removeDraft(tx, draft.key));
  return { status: 'saved', sessionId: session.id, rewards, before };
}

/** One transaction saves the session with its rewards and clears the timer. If it fails, the draft stays. */
export function saveSession(journal: Journal, draft: SessionDraft): Promise<SaveResult> {
  return journal.write((tx) => recordSession(tx, draft));
}
