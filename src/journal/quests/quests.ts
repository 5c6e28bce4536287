import { and, eq, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { quests } from '@/db/schema';
import { progressTo } from '@/domain/measures/measure';
import { ME } from '@/domain/players/player';
import {
  questReward,
  questsInLine,
  questSlots,
  questTemplates,
  type Means,
  type QuestSlot,
} from '@/domain/quests/quests';
import { levelsFilled } from '@/domain/seasons/season';
import { ranOver, type PlayedSession } from '@/domain/sessions/playedSession';
import { addDays, calendarWeek, daysBetween, today, type Day } from '@/domain/time/days';
import { goldBalance, pay } from '../gold/ledger';
import type { Journal, Reader, Tx } from '../journal';
import { readMeasures } from '../measures/readMeasures';
import { addSeasonXp, claimLevels, listSeasons } from '../seasons/seasons';

export type Quest = typeof quests.$inferSelect;

function thisMonday({ clock }: Reader): Day {
  return calendarWeek(today(clock)).from;
}

function itself({ monday, slot }: Quest): SQL | undefined {
  return and(eq(quests.monday, monday), eq(quests.slot, slot));
}

export async function weekQuests(reader: Reader, monday = thisMonday(reader)): Promise<Quest[]> {
  const rows = await reader.db.select().from(quests).where(eq(quests.monday, monday));
  return rows.sort((a, b) => questSlots.indexOf(a.slot) - questSlots.indexOf(b.slot));
}

async function meansOf(reader: Reader): Promise<Means> {
  const monthAgo = addDays(thisMonday(reader), -30);
  const [games, kinds, genres, players, dustyGames, unplayedGames] = await reader.db.get<
    [number, number, number, number, number, number]
  >(sql`
    with shelf as materialized (
      select id, kind, (select max(day) from sessions where game_id = games.id) as last from games where status <> 'dropped')
    select count(*), count(distinct kind),
      (select count(distinct genre) from game_genres where game_id in (select id from shelf)),
      (select count(*) from players where not archived and id <> ${ME}),
      count(*) filter (where last <= ${monthAgo}), count(*) filter (where last is null)
    from shelf`);
  const daysLeft = 7 - daysBetween(thisMonday(reader), today(reader.clock));
  return { daysLeft, games, kinds, genres, players, dustyGames, unplayedGames };
}

/** This week's quests, which are set if they have not been. */
async function setQuests(tx: Tx): Promise<Quest[]> {
  const known = await weekQuests(tx);
  if (known.length > 0) return known;
  const monday = thisMonday(tx);
  const means = await meansOf(tx);
  const chosen = questSlots.flatMap((slot) =>
    questsInLine(slot, monday, means)
      .slice(0, 1)
      .map((templateId) => ({ monday, slot, templateId })),
  );
  await tx.db.insert(quests).values(chosen);
  return weekQuests(tx);
}

/**
 * Brings this week's quests up to date, and gives those that have moved. A session that ran over
 * from an earlier week moves that week's, on whose day it lies.
 */
export async function advanceQuests(tx: Tx, session?: PlayedSession): Promise<Quest[]> {
  const late = session && ranOver(session, thisMonday(tx), tx.clock.zone());
  const day = late ? session.day : today(tx.clock);
  const week = late ? await weekQuests(tx, calendarWeek(day).from) : await setQuests(tx);
  const open = week.filter((quest) => quest.doneOn === null);
  const measures = open.map((quest) => questTemplates[quest.templateId].measure);
  const readings = await readMeasures(tx, measures, {
    days: calendarWeek(day),
    skipLeftOut: true,
    skipImported: true,
  });
  const moved: Quest[] = [];
  for (const quest of open) {
    const template = questTemplates[quest.templateId];
    const progress = progressTo(template, readings);
    if (progress <= quest.progress) continue;
    const change = { progress, doneOn: progress === template.target ? day : null };
    await tx.db.update(quests).set(change).where(itself(quest));
    moved.push({ ...quest, ...change });
  }
  return moved;
}

async function claim(tx: Tx, quest: Quest): Promise<void> {
  const { monday, slot, templateId, doneOn, claimed } = quest;
  if (doneOn === null || claimed) return;
  await pay(tx, {
    key: `quest:${monday}:${slot}`,
    reason: 'quest',
    amount: questReward.gold,
    day: doneOn,
    subject: templateId,
  });
  await addSeasonXp(tx, doneOn, questReward.xp);
  await tx.db.update(quests).set({ claimed: true }).where(itself(quest));
}

export async function rewardsWaiting(reader: Reader): Promise<boolean> {
  const [week, [season]] = await Promise.all([weekQuests(reader), listSeasons(reader)]);
  return (
    levelsFilled(season.xp) > season.claimedLevels ||
    week.some(({ doneOn, claimed }) => doneOn !== null && !claimed)
  );
}

/** Claims this week's finished quests and then the season's filled levels. Gives the gold. */
export function claimRewards(journal: Journal): Promise<number> {
  return journal.write(async (tx) => {
    const before = await goldBalance(tx);
    for (const quest of await weekQuests(tx)) await claim(tx, quest);
    await claimLevels(tx, (await listSeasons(tx))[0]);
    return (await goldBalance(tx)) - before;
  });
}

/** One free swap a week, of a quest that is not done. False when there is nothing to swap it for. */
export function swapQuest(journal: Journal, slot: QuestSlot): Promise<boolean> {
  return journal.write(async (tx) => {
    const week = await weekQuests(tx);
    const quest = week.find((it) => it.slot === slot && it.doneOn === null);
    if (!quest || week.some((it) => it.swapped)) return false;
    const templateId = questsInLine(slot, quest.monday, await meansOf(tx)).find(
      (id) => id !== quest.templateId,
    );
    if (!templateId) return false;
    await tx.db.update(quests).set({ templateId, progress: 0, swapped: true }).where(itself(quest));
    await advanceQuests(tx);
    return true;
  });
}

/** After games are removed, an untouched quest that needed them gives way, and the free swap is kept. */
export async function keepQuestsFeasible(tx: Tx): Promise<void> {
  const quest = (await weekQuests(tx)).find((it) => it.slot === 'variety' && it.progress === 0);
  if (!quest) return;
  const feasible = questsInLine(quest.slot, quest.monday, await meansOf(tx));
  if (feasible.includes(quest.templateId)) return;
  await tx.db.update(quests).set({ templateId: feasible[0] }).where(itself(quest));
  await advanceQuests(tx);
}

/** Claims what earlier weeks finished, and sets this week's quests. */
export async function turnWeek(tx: Tx): Promise<void> {
  const unclaimed = and(
    lt(quests.monday, thisMonday(tx)),
    isNotNull(quests.doneOn),
    eq(quests.claimed, false),
  );
  for (const quest of await tx.db.select().from(quests).where(unclaimed)) await claim(tx, quest);
  await setQuests(tx);
}
