import { defaultRules, type GameKind } from '@/domain/games/game';
import { isMadeId, type OutsideGame, type Reading } from '@/domain/imports/reading';
import { fold, textOrNull } from '@/domain/text/fold';
import { MINUTE } from '@/domain/time/clock';
import type { Game } from '../games/gameChoices';
import type { Planning } from './plan';

type Facts = Pick<Game, 'rating' | 'year' | 'maker' | 'platform' | 'stopNote'>;

function factsOf({ rating, year, maker, platform, stopNote }: OutsideGame): Facts {
  return {
    rating: rating ?? null,
    year: year ?? null,
    maker: textOrNull(maker),
    platform: textOrNull(platform),
    stopNote: textOrNull(stopNote),
  };
}

function change({ plan, importId }: Planning, game: Game, fields: Partial<Game>): void {
  for (const field of Object.keys(fields) as (keyof Game)[]) {
    if (game[field] === fields[field]) continue;
    if (game.importId !== importId) {
      const { before, after } = plan.changes.get(game.id) ?? { before: {}, after: {} };
      plan.changes.set(game.id, {
        before: { [field]: game[field], ...before },
        after: { ...after, [field]: fields[field] },
      });
    }
    Object.assign(game, { [field]: fields[field] });
  }
}

function addGame(
  { world, importId, known, plan }: Planning,
  outside: OutsideGame,
  played: boolean,
): Game {
  const rules = defaultRules(outside.kind);
  const game: Game = {
    ...factsOf(outside),
    id: world.newId(),
    title: outside.title,
    searchKey: fold(outside.title),
    kind: outside.kind,
    status: played || outside.lifetimeMinutes ? 'playing' : 'backlog',
    usualMode: outside.mode ?? rules.mode,
    scoring: outside.scoring ?? rules.scoring,
    priorMinutes: 0,
    coverPath: null,
    coverSource: null,
    catalogueId: null,
    androidPackage: null,
    finishedOn: null,
    importId,
    createdAt: world.clock.now(),
    editedAt: null,
  };
  known.games.put(game);
  plan.games.push(game);
  return game;
}

/** On first meeting a game, a file fills its blanks. More than that only if the user has never touched it. */
function fillIn(planning: Planning, game: Game, outside: OutsideGame): void {
  const blanks = Object.entries(factsOf(outside)).filter(
    ([field]) => game[field as keyof Facts] === null,
  );
  change(planning, game, {
    ...Object.fromEntries(blanks),
    priorMinutes: game.priorMinutes || Math.round(outside.priorMinutes ?? 0),
  });
  if (game.importId === null || game.editedAt !== null) return;
  // Another app's backlog is no news about a game that has been played.
  const stale = outside.status === 'backlog' && game.importId !== planning.importId;
  if (outside.status && !stale) change(planning, game, { status: outside.status });
  const { genres = [], tags = [] } = outside;
  const { known, plan } = planning;
  if (genres.length + tags.length === 0 || known.labelled.has(game.id)) return;
  known.labelled.add(game.id);
  for (const genre of genres) plan.genres.push({ gameId: game.id, genre });
  for (const tag of tags) plan.tags.push({ gameId: game.id, tag });
}

const onScreen = (kind: GameKind): boolean => kind === 'video' || kind === 'phone';

/** By BoardGameGeek's id and then by name, but never a game that is another record of the same source. */
function sameGame(
  { known }: Planning,
  { source }: Reading,
  outside: OutsideGame,
  taken: Set<string>,
): Game | undefined {
  const { games, links } = known;
  const free = ({ id }: Game): boolean =>
    !taken.has(id) && (isMadeId(outside.id) || !links.isClaimed(id, source));
  const bggId = outside.bggId && links.localId('game', 'bgg', outside.bggId);
  const byBggId = games.byId.get(bggId ?? '');
  if (byBggId && free(byBggId)) return byBggId;
  const named = games
    .under(fold(outside.title))
    .filter((game) => free(game) && !(outside.bggId && links.isClaimed(game.id, 'bgg')));
  // A board game and the video game made of it are two games. Only a sheet's kind is a mere guess.
  const akin = ({ kind }: Game): boolean =>
    source === 'sheet' || onScreen(kind) === onScreen(outside.kind);
  return named.find(({ kind }) => kind === outside.kind) ?? named.find(akin);
}

/** The journal's game for each of the file's. One that the user has deleted is missing, and stays so. */
export function planGames(planning: Planning, reading: Reading): Map<string, Game> {
  const { known, plan, importId } = planning;
  const { source } = reading;
  const played = new Set(reading.plays.map(({ gameId }) => gameId));
  const linkedId = ({ id }: OutsideGame): string | undefined =>
    source === 'diary' && known.games.byId.has(id) ? id : known.links.localId('game', source, id);
  const taken = new Set(reading.games.flatMap((outside) => linkedId(outside) ?? []));
  const games = new Map<string, Game>();

  for (const outside of reading.games) {
    const localId = linkedId(outside);
    const game = localId
      ? known.games.byId.get(localId)
      : (sameGame(planning, reading, outside, taken) ??
        addGame(planning, outside, played.has(outside.id)));
    if (!game) {
      if (!played.has(outside.id)) plan.deleted++;
      continue;
    }
    taken.add(game.id);
    games.set(outside.id, game);
    if (game.importId !== importId) plan.knownGames.add(game.id);
    const link = { subject: 'game', outsideId: outside.id, localId: game.id } as const;
    // A source's file of plays and its file of games each say different things about a game.
    const told = `${source}:${reading.plays.length > 0 ? 'plays' : 'games'}`;
    if (localId !== outside.id && !known.links.localId('game', told, outside.id))
      fillIn(planning, game, outside);
    known.links.add({ ...link, source });
    known.links.add({ ...link, source: told });
    if (outside.bggId) known.links.add({ ...link, source: 'bgg', outsideId: outside.bggId });
  }
  return games;
}

/** A lifetime total, less what the journal has logged, is the time played before. Each total counts once. */
export function planPriorTime(
  planning: Planning,
  { source, games: all }: Reading,
  games: Map<string, Game>,
): void {
  const { links, sessions } = planning.known;
  const totals = new Map<Game, { minutes: number; fresh: boolean }>();
  for (const { id, lifetimeMinutes } of all) {
    const game = games.get(id);
    if (!game || !lifetimeMinutes) continue;
    const seen = {
      subject: 'game',
      source: `${source}:total`,
      outsideId: `${id} ${Math.round(lifetimeMinutes)}`,
    } as const;
    const { minutes, fresh } = totals.get(game) ?? { minutes: 0, fresh: false };
    totals.set(game, {
      minutes: minutes + lifetimeMinutes,
      fresh: fresh || !links.localId('game', seen.source, seen.outsideId),
    });
    links.add({ ...seen, localId: game.id });
  }
  if (totals.size === 0) return;
  const loggedMs = new Map<string, number>();
  for (const { gameId, activeMs } of sessions.byId.values()) {
    loggedMs.set(gameId, (loggedMs.get(gameId) ?? 0) + (activeMs ?? 0));
  }
  for (const [game, { minutes, fresh }] of totals) {
    const priorMinutes = Math.max(0, Math.round(minutes - (loggedMs.get(game.id) ?? 0) / MINUTE));
    if (fresh) change(planning, game, { priorMinutes });
  }
}
