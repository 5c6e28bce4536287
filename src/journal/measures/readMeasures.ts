import { sql, type SQL } from 'drizzle-orm';
import { XP_PER_LEVEL } from '@/domain/creatures/food';
import type { Activity, Count, Measure, Readings, Total } from '@/domain/measures/measure';
import { ME } from '@/domain/players/player';
import { HOUR } from '@/domain/time/clock';
import type { DayRange } from '@/domain/time/days';
import { COUNTED_GENRES } from '../games/countedGenres';
import type { Reader } from '../journal';
import { conditionOf } from './traits';

/** Which sessions count. */
export interface Scope {
  only?: string;
  days?: DayRange;
  skipLeftOut?: boolean;
  skipImported?: boolean;
}

const counts: Record<Count, string> = {
  sessions: 'count(*)',
  hours: `total(s.active_ms) / ${HOUR}`,
  days: 'count(distinct s.day)',
  // The epoch was a Thursday, and weeks start on Monday.
  weeks: 'count(distinct (unixepoch(s.day) / 86400 + 3) / 7)',
  games: 'count(distinct s.game_id)',
};

const PLAYED = 'select game_id from s';
const COMPANY = `from s cross join seats on session_id = s.id where s.played and player_id <> '${ME}'`;
const paid = (reason: string): string => `select count(*) from gold where reason = '${reason}'`;

const totals: Record<Total, string> = {
  genres: `select count(distinct genre) from its_genres where game_id in (${PLAYED})`,
  kinds: `select count(distinct kind) from games where id in (${PLAYED})`,
  platforms: `select count(distinct platform) from games where id in (${PLAYED})`,
  players: `select count(distinct player_id) ${COMPANY}`,
  places: 'select count(distinct location) from s',
  photos: `select (select count(*) from photos) - count(*)
    from sessions cross join photos on session_id = id where left_out`,
  mostPlays: 'select max(n) from (select count(*) n from s group by game_id)',
  mostHours: `select max(n) from (select ${counts.hours} n from s group by game_id)`,
  bestFriend: `select max(n) from (select count(*) n ${COMPANY} group by player_id)`,
  library: 'select count(*) from games',
  finished: `select count(*) from games where status = 'finished'`,
  rated: 'select count(rating) from games',
  ratedZero: 'select count(*) from games where rating = 0',
  residents: 'select count(*) from creatures',
  topLevel: `select 1 + cast(max(xp) / ${XP_PER_LEVEL} as integer) from creatures`,
  seated: 'select count(fire_seat) from creatures',
  cosmetics: 'select count(*) from cosmetics',
  gold: 'select total(amount) from gold where amount > 0',
  breaks: paid('break'),
  quests: paid('quest'),
  seasonLevels: paid('season'),
};

function queryOf(measure: Measure): string {
  if (measure in totals) return totals[measure as Total];
  const [count, activity] = measure.split(':') as [Count, Activity?];
  if (!(count in counts)) return `select count from tallies where name = '${measure}'`;
  return `select ${counts[count]} from s ${activity ? `where ${conditionOf(activity)}` : ''}`;
}

/** Reads any number of measures in one statement. */
export async function readMeasures(
  { db }: Reader,
  wanted: readonly Measure[],
  scope: Scope,
): Promise<Readings> {
  const measures = [...new Set(wanted)];
  if (measures.length === 0) return {};
  const { only, days, skipLeftOut, skipImported } = scope;
  const conditions = [
    sql`true`,
    ...(only ? [sql`id = ${only}`] : []),
    ...(days ? [sql`day between ${days.from} and ${days.to}`] : []),
    ...(skipLeftOut ? [sql`left_out = 0`] : []),
    ...(skipImported ? [sql`source <> 'import'`] : []),
  ];
  // For one session the other tables are cut down to its own rows, or each condition would scan them.
  const ofGame = (column: string): SQL =>
    only ? sql`${sql.raw(column)} = (select game_id from sessions where id = ${only})` : sql`true`;
  // Not materialized, so that each measure gets the index that suits it.
  const values = await db.get<(number | null)[]>(sql`
    with s as not materialized (select rowid, * from sessions where ${sql.join(conditions, sql` and `)}),
      its_games as not materialized (select * from games where ${ofGame('id')}),
      its_genres as ${sql.raw(only ? '' : 'not')} materialized (select * from ${COUNTED_GENRES} where ${ofGame('game_id')}),
      its_moments as not materialized (select * from moments where ${only ? sql`session_id = ${only}` : sql`true`})
    select ${sql.raw(measures.map((measure) => `(${queryOf(measure)})`).join(', '))}`);
  return Object.fromEntries(measures.map((measure, index) => [measure, values[index] ?? 0]));
}

/**
 * The same, after one session was saved. A measure that the session adds nothing to cannot have
 * risen, so it is left out and the history is not scanned for it.
 */
export async function readRisen(
  reader: Reader,
  wanted: readonly Measure[],
  scope: Scope,
  sessionId: string | null,
): Promise<Readings> {
  if (sessionId === null) return readMeasures(reader, wanted, scope);
  const own = await readMeasures(reader, wanted, { ...scope, only: sessionId });
  return readMeasures(
    reader,
    wanted.filter((measure) => own[measure]),
    scope,
  );
}
