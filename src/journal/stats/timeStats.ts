import { max, sql } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import type { DayTally } from '@/domain/stats/timeline';
import { DAY, HOUR, MINUTE } from '@/domain/time/clock';
import type { Day } from '@/domain/time/days';
import type { Reader } from '../journal';
import { counted, type StatsScope } from './scope';

export interface PlayDay extends DayTally {
  /** How many of its sessions have no length. */
  untimed: number;
}

export async function lastPlayDay({ db }: Reader): Promise<Day | null> {
  const [last] = await db.select({ day: max(sessions.day) }).from(sessions);
  return last?.day ?? null;
}

/** Each day with play, in order. Ten years of them cross from SQLite quicker as one value than as rows. */
export async function playDays({ db }: Reader, scope: StatsScope): Promise<PlayDay[]> {
  const [days] = await db.get<[string]>(sql`
    select json_group_array(json_array(day, n, ms, n - timed)) from (
      select day, count(*) n, coalesce(sum(active_ms), 0) ms, count(active_ms) timed
      from sessions where ${counted(scope)} group by day order by day)`);
  return (JSON.parse(days) as [string, number, number, number][]).map(
    ([day, count, activeMs, untimed]) => ({
      day,
      sessions: count,
      activeMs,
      untimed,
    }),
  );
}

/**
 * The active time in each hour of the day, by the clock at each session's start.
 *
 * The time that an hour of the day has had up to some instant depends only on that instant. A run
 * of play adds the value at its end and takes away the value at its start, so it is enough to sum
 * the ends and the starts by their own hour.
 */
export async function hoursOfDay({ db }: Reader, scope: StatsScope): Promise<number[]> {
  const [day, hour] = [sql.raw(String(DAY)), sql.raw(String(HOUR))];
  const edges = await db.values<[number, number, number, number]>(sql`
    with timed as not materialized (
      select started_at + utc_offset * ${sql.raw(String(MINUTE))} as start, ended_at - started_at as span, active_ms, pauses
      from sessions where ${counted(scope)} and ended_at is not null),
    paused as (
      select start + (p.value ->> 'afterMs') + (select total(q.value ->> 'lengthMs') from json_each(pauses) q where q.key < p.key) as start,
        p.value ->> 'lengthMs' as span
      from timed, json_each(pauses) p where timed.span > active_ms),
    edges(at, sign) as (
      select start, -1 from timed union all select start + span, 1 from timed
      union all select cast(start as integer), 1 from paused union all select cast(start + span as integer), -1 from paused)
    select at % ${day} / ${hour}, sum(sign), sum(sign * (at % ${hour})), sum(sign * (at / ${day})) from edges group by 1`);
  return Array.from({ length: 24 }, (_, wanted) =>
    edges.reduce(
      (sum, [at, signs, intoHour, wholeDays]) =>
        sum + wholeDays * HOUR + (at > wanted ? signs * HOUR : at === wanted ? intoHour : 0),
      0,
    ),
  );
}
