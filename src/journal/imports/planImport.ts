import { offsetsIn } from '@/domain/imports/playResult';
import type { Reading } from '@/domain/imports/reading';
import { MINUTE } from '@/domain/time/clock';
import type { Reader } from '../journal';
import { readKnown } from './known';
import { emptyPlan, type ImportChoices, type Plan, type Planning } from './plan';
import { planGames, planPriorTime } from './planGames';
import { knownMe, planPlayers } from './planPlayers';
import { planSessions } from './planSessions';

export interface Planned extends Planning {
  /** By file. Undefined where the user has yet to say. */
  me: (string | null | undefined)[];
}

/** Works out an import without writing anything. The files are taken in turn. */
export async function planImport(
  reader: Reader,
  readings: readonly Reading[],
  choices: ImportChoices,
): Promise<Planned> {
  const known = await readKnown(reader);
  const planning: Planning = {
    world: reader,
    offsetAt: offsetsIn(reader.clock.zone()),
    importId: reader.newId(),
    known,
    plan: emptyPlan(),
  };
  const me = readings.map((reading, file) => {
    const chosen = choices.me?.[file];
    const mine = chosen === undefined ? knownMe(known, reading) : chosen;
    for (const flaw of reading.flaws) planning.plan.flaws.push({ ...flaw, file });
    const games = planGames(planning, reading);
    const players = planPlayers(planning, reading, mine ?? null);
    planSessions(planning, reading, { file, games, players }, choices.withDuplicates ?? false);
    planPriorTime(planning, reading, games);
    return mine;
  });
  return { ...planning, me };
}

export interface ImportCounts {
  sessions: number;
  games: number;
  players: number;
  changedGames: number;
}

export function countsOf({ sessions, games, players, changes }: Plan): ImportCounts {
  return {
    sessions: sessions.length,
    games: games.length,
    players: players.length,
    changedGames: changes.size,
  };
}

export function addsAnything(counts: ImportCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export interface Sampled {
  title: string;
  day?: string;
  activeMs?: number | null;
}

export interface Preview
  extends Pick<Plan, 'knownSessions' | 'deleted' | 'duplicates' | 'flaws'>, Pick<Planned, 'me'> {
  counts: ImportCounts;
  knownGames: number;
  /** The first of the sessions to come, or of a library's games, to check by eye. */
  sample: Sampled[];
  /** Plays on BoardGameGeek that are in none of the pages seen so far. */
  missingPlays: number;
}

const SAMPLED = 3;

function sampleOf({ plan: { sessions, games }, known }: Planned): Sampled[] {
  if (sessions.length === 0)
    return games
      .slice(0, SAMPLED)
      .map(({ title, priorMinutes }) => ({ title, activeMs: priorMinutes * MINUTE }));
  return sessions.slice(0, SAMPLED).map(({ gameId, day, activeMs }) => ({
    title: known.games.byId.get(gameId)?.title ?? '',
    day,
    activeMs,
  }));
}

function missingPlays({ known }: Planned, readings: readonly Reading[]): number {
  const pages = readings.filter(({ playsInAll }) => playsInAll);
  const earlier = known.links.stored.filter(
    ({ subject, source }) => subject === 'session' && source === 'bgg',
  );
  const ids = [
    ...earlier.map(({ outsideId }) => outsideId),
    ...pages.flatMap(({ plays }) => plays.map(({ id }) => id)),
  ];
  // A play that stands for several sessions is still one play there.
  const seen =
    new Set(ids.filter((id) => id.endsWith('/1'))).size +
    pages.flatMap(({ flaws }) => flaws).length;
  return Math.max(0, ...pages.map(({ playsInAll = 0 }) => playsInAll - seen));
}

export async function previewImport(
  reader: Reader,
  readings: readonly Reading[],
  choices: ImportChoices,
): Promise<Preview> {
  const planned = await planImport(reader, readings, choices);
  const { plan, me } = planned;
  const { knownSessions, deleted, duplicates, flaws } = plan;
  return {
    counts: countsOf(plan),
    knownGames: plan.knownGames.size,
    knownSessions,
    deleted,
    duplicates,
    flaws: flaws.sort((a, b) => a.file - b.file || a.row - b.row),
    me,
    sample: sampleOf(planned),
    missingPlays: missingPlays(planned, readings),
  };
}
