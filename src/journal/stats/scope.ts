import { sql, type SQL } from 'drizzle-orm';
import { sessions } from '@/db/schema';
import type { GameKind } from '@/domain/games/game';
import type { DayRange } from '@/domain/time/days';
import { ALL_TIME } from '@/domain/time/periods';
import { matching } from '../sessions/sessionFilter';

export type StatsScope = DayRange & { kind?: GameKind };

/** The sessions that a statistic counts. All time names no days, which frees SQLite to choose its index. */
export function counted({ from, to, kind }: StatsScope): SQL {
  const filter = matching(from === ALL_TIME.from ? { kind } : { from, to, kind });
  return sql`${sessions.leftOut} = 0 and ${filter ?? sql`true`}`;
}
