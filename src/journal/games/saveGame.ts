import { eq } from 'drizzle-orm';
import { gameGenres, games, gameTags } from '@/db/schema';
import { defaultRules, type GameStatus } from '@/domain/games/game';
import {
  blankGameForm,
  gameFormProblems,
  overStored,
  readPriorMinutes,
  readTags,
  readYear,
  usualSpelling,
  writePriorHours,
  type Facts,
  type GameForm,
  type GameFormProblem,
  type Standing,
} from '@/domain/games/gameForm';
import type { Genre } from '@/domain/games/genres';
import { fold, textOrNull } from '@/domain/text/fold';
import { today, type Day } from '@/domain/time/days';
import { bringArrivals } from '../creatures/arrivals';
import { readDraft, removeDraft, type OpenedDraft } from '../drafts/drafts';
import type { Journal, Reader, Tx } from '../journal';
import { findGame, type Game } from './gameChoices';
import { libraryWords, tagsOf } from './library';

/** Null is the form for a new game. */
export function gameDraftKey(gameId: string | null): string {
  return `game:${gameId ?? ''}`;
}

export async function storedGameForm(reader: Reader, gameId: string): Promise<GameForm | null> {
  const game = await findGame(reader, gameId);
  if (!game) return null;
  const facts: Facts = {
    kind: game.kind,
    year: String(game.year ?? ''),
    maker: game.maker ?? '',
    genres: game.genres,
    platform: game.platform ?? '',
    cover: { path: game.coverPath, source: game.coverSource },
  };
  const filled = (field: keyof Facts): boolean =>
    field === 'cover' ? game.coverPath !== null : facts[field].length > 0;
  const { title, status, rating, scoring, usualMode, catalogueId } = game;
  return {
    ...facts,
    gameId,
    title,
    status,
    rating,
    scoring,
    usualMode,
    catalogueId,
    stopNote: game.stopNote ?? '',
    tags: (await tagsOf(reader, gameId)).join(', '),
    priorHours: writePriorHours(game.priorMinutes),
    own: (Object.keys(facts) as (keyof Facts)[]).filter(filled),
  };
}

export async function openGameForm(
  reader: Reader,
  gameId: string | null,
): Promise<OpenedDraft<GameForm> | null> {
  const fresh =
    gameId === null ? blankGameForm(reader.newId()) : await storedGameForm(reader, gameId);
  if (!fresh) return null;
  const key = gameDraftKey(gameId);
  const typed = await readDraft<GameForm>(reader, key);
  const draft = gameId === null ? (typed ?? fresh) : overStored(typed ?? fresh, fresh);
  return { key, draft, restored: typed !== null };
}

async function setLabels(
  { db }: Tx,
  gameId: string,
  genres: Genre[],
  tags: string[],
): Promise<void> {
  await db.delete(gameGenres).where(eq(gameGenres.gameId, gameId));
  await db.delete(gameTags).where(eq(gameTags.gameId, gameId));
  if (genres.length > 0)
    await db.insert(gameGenres).values(genres.map((genre) => ({ gameId, genre })));
  if (tags.length > 0) await db.insert(gameTags).values(tags.map((tag) => ({ gameId, tag })));
}

/** A game that was added as finished has no such day, and gains none. */
function finishedOn({ clock }: Reader, before: Game | null, status: GameStatus): Day | null {
  if (!before || status !== 'finished') return null;
  return before.finishedOn ?? (before.status === 'finished' ? null : today(clock));
}

/** Adds the form's game, or changes it. The form must have no problems. */
export async function putGame(tx: Tx, form: GameForm): Promise<void> {
  const { gameId: id, kind, status, rating, catalogueId } = form;
  const before = await findGame(tx, id);
  const words = await libraryWords(tx);
  const year = readYear(form.year);
  const rules = defaultRules(kind);
  const row = {
    kind,
    status,
    rating,
    catalogueId,
    title: form.title.trim(),
    searchKey: fold(form.title),
    platform: usualSpelling(
      form.platform,
      words.platforms.filter((it) => it !== before?.platform),
    ),
    stopNote: textOrNull(form.stopNote),
    coverPath: form.cover.path,
    coverSource: form.cover.source,
    year: year === 'invalid' ? null : year,
    maker: textOrNull(form.maker),
    usualMode: form.usualMode ?? rules.mode,
    scoring: form.scoring ?? rules.scoring,
    priorMinutes: Number(readPriorMinutes(form.priorHours)),
    finishedOn: finishedOn(tx, before, status),
  };
  const now = tx.clock.now();
  await (before
    ? tx.db
        .update(games)
        .set({ ...row, editedAt: now })
        .where(eq(games.id, id))
    : tx.db.insert(games).values({ ...row, id, createdAt: now }));
  await setLabels(tx, id, form.genres, readTags(form.tags, words.tags));
}

/** `before` is the game ahead of a run of taps, so that a slip and its correction lose nothing. */
export function changeStanding(
  journal: Journal,
  before: Game,
  part: Partial<Standing>,
): Promise<void> {
  return journal.write(async (tx) => {
    const day = part.status && { finishedOn: finishedOn(tx, before, part.status) };
    await tx.db
      .update(games)
      .set({ ...part, ...day, editedAt: tx.clock.now() })
      .where(eq(games.id, before.id));
  });
}

/** Gives what is wrong with the form, and saves it when that is nothing. */
export function saveGame(
  journal: Journal,
  draftKey: string,
  form: GameForm,
): Promise<GameFormProblem[]> {
  return journal.write(async (tx) => {
    const problems = gameFormProblems(form);
    if (problems.length > 0) return problems;
    const stored = await storedGameForm(tx, form.gameId);
    await putGame(tx, stored ? overStored(form, stored) : form);
    await removeDraft(tx, draftKey);
    // A new kind or genre applies to the sessions that the game already has.
    if (draftKey !== gameDraftKey(null)) await bringArrivals(tx, null);
    return [];
  });
}
