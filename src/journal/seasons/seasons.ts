import { and, between, desc, eq, lt, sql } from 'drizzle-orm';
import { seasonDays, seasons } from '@/db/schema';
import { earnedForMinutes, playGold } from '@/domain/gold/gold';
import {
  cosmeticAt,
  LEVEL_GOLD,
  LEVEL_XP,
  levelsFilled,
  SEASON_LEVELS,
  seasonOf,
  seasonXp,
} from '@/domain/seasons/season';
import { ranOver, type PlayedSession } from '@/domain/sessions/playedSession';
import { calendarWeek, daysBetween, today, type Day } from '@/domain/time/days';
import { pay } from '../gold/ledger';
import type { Reader, Tx } from '../journal';
import { creditMinutes } from '../rewards/creditMinutes';
import { grantCosmetic } from '../shop/grantCosmetic';

export type Season = typeof seasons.$inferSelect;

export async function addSeasonXp({ db }: Tx, day: Day, xp: number): Promise<void> {
  if (xp === 0) return;
  await db
    .insert(seasons)
    .values({ firstDay: seasonOf(day), xp })
    .onConflictDoUpdate({ target: seasons.firstDay, set: { xp: sql`${seasons.xp} + ${xp}` } });
}

/** A day earns once for each reason, by its place among the week's days that have. */
async function dayXp({ db }: Tx, reason: 'playDays' | 'keepsake', day: Day): Promise<number> {
  const { from, to } = calendarWeek(day);
  const before = await db
    .select()
    .from(seasonDays)
    .where(and(eq(seasonDays.reason, reason), between(seasonDays.day, from, to)));
  const xp = seasonXp[reason][before.length];
  if (xp === undefined || before.some((it) => it.day === day)) return 0;
  await db.insert(seasonDays).values({ reason, day });
  return xp;
}

/** Only a recent session earns any: one of the current season, or one that ran over into it. */
export async function earnSeasonXp(tx: Tx, session: PlayedSession): Promise<number> {
  const { day } = session;
  const now = today(tx.clock);
  const open = seasonOf(day) === seasonOf(now) || ranOver(session, seasonOf(now), tx.clock.zone());
  if (!open || daysBetween(day, now) > playGold.withinDays) return 0;
  const credit = await creditMinutes(tx, 'season', session, seasonXp.caps);
  let xp = credit ? earnedForMinutes(credit.weekBefore, credit.counted, seasonXp.minutesPerXp) : 0;
  if (credit?.first) xp += await dayXp(tx, 'playDays', day);
  if (session.newKeepsake) xp += await dayXp(tx, 'keepsake', day);
  await addSeasonXp(tx, day, xp);
  return xp;
}

export async function claimLevels(tx: Tx, { firstDay, xp, claimedLevels }: Season): Promise<void> {
  for (let level = claimedLevels + 1; level <= levelsFilled(xp); level++) {
    await pay(tx, {
      key: `season:${firstDay}:${level}`,
      reason: 'season',
      amount: LEVEL_GOLD,
      day: today(tx.clock),
      subject: String(level),
    });
    const cosmetic = cosmeticAt(firstDay, level);
    if (cosmetic) await grantCosmetic(tx, cosmetic);
  }
  await tx.db
    .update(seasons)
    .set({ claimedLevels: levelsFilled(xp) })
    .where(eq(seasons.firstDay, firstDay));
}

/** The current season first, then those before it. */
export async function listSeasons({ db, clock }: Reader): Promise<[Season, ...Season[]]> {
  const firstDay = seasonOf(today(clock));
  const all = await db.select().from(seasons).orderBy(desc(seasons.firstDay));
  const current = all.find((it) => it.firstDay === firstDay) ?? {
    firstDay,
    xp: 0,
    claimedLevels: 0,
  };
  return [current, ...all.filter((it) => it.firstDay < firstDay)];
}

export async function claimPastSeasons(tx: Tx): Promise<void> {
  const unclaimed = sql`${seasons.claimedLevels} < min(${SEASON_LEVELS}, cast(${seasons.xp} / ${LEVEL_XP} as integer))`;
  const ended = await tx.db
    .select()
    .from(seasons)
    .where(and(lt(seasons.firstDay, seasonOf(today(tx.clock))), unclaimed));
  for (const season of ended) await claimLevels(tx, season);
}
