import { trophies } from '@/db/schema';
import { isMet, type Readings } from '@/domain/measures/measure';
import { today, type Day } from '@/domain/time/days';
import { allTrophies, type Trophy } from '@/domain/trophies/trophies';
import type { Journal, Reader, Tx } from '../journal';
import { readRisen } from '../measures/readMeasures';

/** The day on which each was earned, by id. */
export type Earned = Partial<Record<string, Day>>;

export async function earnedTrophies({ db }: Reader): Promise<Earned> {
  return Object.fromEntries(
    (await db.select().from(trophies)).map(({ id, earnedOn }) => [id, earnedOn]),
  );
}

/** The earned trophies, the newest first. */
export function latestTrophies(earned: Earned): Trophy[] {
  const byId = new Map(allTrophies.map((trophy) => [trophy.id, trophy]));
  return Object.entries(earned)
    .reverse()
    .sort(([, a = ''], [, b = '']) => Number(a < b) - Number(a > b))
    .flatMap(([id]) => byId.get(id) ?? []);
}

async function award(
  tx: Tx,
  candidates: readonly Trophy[],
  sessionId: string | null,
): Promise<{ won: Trophy[]; earned: Earned; readings: Readings }> {
  const earned = await earnedTrophies(tx);
  const open = candidates.filter(({ id }) => !earned[id]);
  const readings = await readRisen(
    tx,
    open.map(({ measure }) => measure),
    { skipLeftOut: true },
    sessionId,
  );
  const won = open.filter((trophy) => isMet(trophy, readings));
  const earnedOn = today(tx.clock);
  if (won.length > 0) await tx.db.insert(trophies).values(won.map(({ id }) => ({ id, earnedOn })));
  for (const { id } of won) earned[id] = earnedOn;
  return { won, earned, readings };
}

/** Awards what one saved session has earned or, given null, what the whole journal has. */
export async function awardTrophies(
  tx: Tx,
  sessionId: string | null,
  among: (trophy: Trophy) => boolean = () => true,
): Promise<Trophy[]> {
  return (await award(tx, allTrophies.filter(among), sessionId)).won;
}

export interface Cabinet {
  earned: Earned;
  /** For every ladder that is not finished. */
  readings: Readings;
}

/** What the Trophies screen shows. It also awards whatever was earned outside a save, such as by a roll. */
export function openCabinet(journal: Journal): Promise<Cabinet> {
  // A secret about a session is settled when that session is saved, so the history is not searched for those.
  const shown = allTrophies.filter(
    (trophy) => 'ladder' in trophy || !trophy.measure.startsWith('sessions:'),
  );
  return journal.write((tx) => award(tx, shown, null), { quiet: true });
}
