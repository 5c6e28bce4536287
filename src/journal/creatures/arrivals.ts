import { sql } from 'drizzle-orm';
import { creatures } from '@/db/schema';
import { species } from '@/domain/creatures/species';
import { speciesIds, type SpeciesId } from '@/domain/creatures/speciesIds';
import { isMet, progressTo, type Goal, type Measure } from '@/domain/measures/measure';
import { today } from '@/domain/time/days';
import type { Reader, Tx } from '../journal';
import { readMeasures, readRisen } from '../measures/readMeasures';

const OWN_PLAY = { skipImported: true };

async function stillAway({ db }: Reader): Promise<(Goal & { id: SpeciesId })[]> {
  const here = await db.select({ id: creatures.speciesId }).from(creatures);
  return speciesIds.flatMap((id) => {
    const { arrival } = species[id];
    return arrival && !here.some((it) => it.id === id) ? [{ id, ...arrival }] : [];
  });
}

/** The species whose own activity this session is. */
export async function favouredBy(reader: Reader, sessionId: string): Promise<SpeciesId[]> {
  const measureOf = (id: SpeciesId): Measure => `sessions:${species[id].activity}`;
  const readings = await readMeasures(reader, speciesIds.map(measureOf), { only: sessionId });
  return speciesIds.filter((id) => readings[measureOf(id)]);
}

/** Lets in everyone whose rule is met. A newcomer eats `mealId` and what follows, or else only what follows. */
export async function bringArrivals(
  tx: Tx,
  sessionId: string | null,
  mealId?: number,
): Promise<SpeciesId[]> {
  const away = await stillAway(tx);
  const readings = await readRisen(
    tx,
    away.map(({ measure }) => measure),
    OWN_PLAY,
    sessionId,
  );
  const arrived = away.filter((goal) => isMet(goal, readings)).map(({ id }) => id);
  if (arrived.length === 0) return [];
  const firstMealId = mealId ?? sql`(select coalesce(max(id), 0) + 1 from meals)`;
  await tx.db
    .insert(creatures)
    .values(arrived.map((speciesId) => ({ speciesId, firstMealId, arrivedOn: today(tx.clock) })));
  return arrived;
}

export type Approach = Goal & { progress: number };

/** How near each species that has not arrived is. */
export async function approaches(reader: Reader): Promise<Partial<Record<SpeciesId, Approach>>> {
  const away = await stillAway(reader);
  const readings = await readMeasures(
    reader,
    away.map(({ measure }) => measure),
    OWN_PLAY,
  );
  return Object.fromEntries(
    away.map(({ id, ...goal }) => [id, { ...goal, progress: progressTo(goal, readings) }]),
  );
}
